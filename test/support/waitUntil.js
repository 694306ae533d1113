import { setTimeout } from "node:timers/promises";

/** Resolves to the first truthy result of `check()`. Only the test's own timeout ends the wait. */
export const waitUntil = async (check) => {
  for (;;) {
    const result = await check();
    if (result) return result;
    await setTimeout(10, null, { ref: false });
  }
};
