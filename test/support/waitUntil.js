import { setTimeout } from "node:timers/promises";

/** Resolves once `isDone()` is true. Only the test's own timeout ends the wait. */
export const waitUntil = async (isDone) => {
  while (!(await isDone())) await setTimeout(10, null, { ref: false });
};
