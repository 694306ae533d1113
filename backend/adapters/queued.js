import { Refusal } from "@tendbook/domain/errors/refusal.js";
import pLimit from "p-limit";

/** Makes calls to slow `work` take turns. With `maxQueue` waiting, the next is refused at once. */
export const queued = (work, { concurrency, maxQueue }) => {
  const limit = pLimit(concurrency);
  return async (input) => {
    const isFull = limit.activeCount + limit.pendingCount >= concurrency + maxQueue;
    if (isFull) throw new Refusal(503, "busy");
    return limit(work, input);
  };
};
