import { setImmediate as nextEventLoopTurn } from "node:timers/promises";
import { coalesced } from "@tendbook/domain/utils/turns.js";

/**
 * Returns `add(input)`. Inputs that arrive together, or while a batch is running, form the next
 * batch. `runBatch(inputs)` resolves to a result, or a promise of one, for each input.
 */
export const createBatcher = (runBatch) => {
  const pendingCalls = [];
  const flush = coalesced(async () => {
    await nextEventLoopTurn();
    const calls = pendingCalls.splice(0);
    if (!calls.length) return;
    await runBatch(calls.map(({ input }) => input)).then(
      (results) => calls.forEach(({ resolve }, index) => resolve(results[index])),
      (error) => calls.forEach(({ reject }) => reject(error)),
    );
  });

  return (input) =>
    new Promise((resolve, reject) => {
      pendingCalls.push({ input, resolve, reject });
      flush.run();
    });
};
