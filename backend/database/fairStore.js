import { entryOf } from "@tendbook/domain/utils/lists.js";
import pLimit from "p-limit";

export const MAX_READS_PER_CLIENT = 2;

/** Its `run(keys, task)` starts `task` after all earlier tasks that share a key. */
const createKeyedMutex = () => {
  const lastTasks = new Map();
  const run = (keys, task) => {
    const result = Promise.allSettled(keys.map((key) => lastTasks.get(key))).then(task);
    for (const key of keys) lastTasks.set(key, result);
    return result.finally(() => {
      for (const key of keys) if (lastTasks.get(key) === result) lastTasks.delete(key);
    });
  };
  return { run, isLocked: (keys) => keys.some((key) => lastTasks.has(key)) };
};

/** Returns `run(key, task)`, which runs at most `concurrency` tasks of one key at a time. */
const createKeyedLimiter = (concurrency) => {
  const queues = new Map();
  return (key, task) => {
    const queue = entryOf(queues, key, () => ({ limit: pLimit(concurrency), taskCount: 0 }));
    queue.taskCount += 1;
    return queue.limit(task).finally(() => {
      queue.taskCount -= 1;
      if (!queue.taskCount) queues.delete(key);
    });
  };
};

/**
 * Keeps one client from taking every connection of `store`. A write waits for this process's other
 * holders of its locks before it takes a connection. `forClient(id)` returns the store for one
 * account or link, whose reads queue.
 */
export const createFairStore = (store) => {
  const mutex = createKeyedMutex();
  const limitReads = createKeyedLimiter(MAX_READS_PER_CLIENT);
  const fairStore = {
    ...store,
    write: (lockKeys, work) => mutex.run(lockKeys, () => store.write(lockKeys, work)),
    /** True if a write of this process holds or awaits one of `lockKeys`. */
    isLocked: mutex.isLocked,
    forClient: (clientId) => ({
      ...fairStore,
      read: (work) => limitReads(clientId, () => fairStore.read(work)),
    }),
  };
  return fairStore;
};
