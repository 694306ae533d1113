import { MINUTE } from "@tendbook/domain/utils/dates.js";
import { coalesced } from "@tendbook/domain/utils/turns.js";
import { PERIODIC_JOBS } from "./areas/index.js";
import { createJobRunner } from "./jobRunner.js";
import { QUEUES } from "./queues.js";

/** What the server does between requests. Until `start`, only the default queue runs by itself. */
export const createWorker = (dependencies) => {
  const { logger, signals } = dependencies;
  const shutdown = new AbortController();
  const logFailure = (name, promise) =>
    promise.catch((error) => logger.error({ err: error }, `${name} failed`));

  const runners = new Map(
    Object.keys(QUEUES).map((queue) => [
      queue,
      createJobRunner(queue, dependencies, shutdown.signal),
    ]),
  );
  let isStarted = false;
  let timer;
  signals.on("backgroundJobs", (queue, accountId) => {
    if (isStarted || queue === "default") runners.get(queue).wakeAccount(accountId);
  });

  // Neither waits for the other, since a periodic job can take minutes.
  const dueJobs = coalesced(async () => {
    for (const runner of runners.values()) {
      await logFailure("finding due jobs", runner.wakeDueAccounts());
    }
  });
  const periodicJobs = coalesced(async () => {
    for (const [name, job] of Object.entries(PERIODIC_JOBS)) {
      await logFailure(name, job({ ...dependencies, shutdownSignal: shutdown.signal }));
    }
  });
  const loops = [dueJobs, periodicJobs];
  const runLoops = () => loops.forEach((loop) => loop.run());

  const drainQueue = async (queue) => {
    await logFailure("finding due jobs", runners.get(queue).wakeDueAccounts());
    await runners.get(queue).waitUntilIdle();
  };

  return {
    runBackgroundJobs: () => drainQueue("default"),
    runPeriodicJobs: () => periodicJobs.run().then(() => drainQueue("default")),
    extractTexts: () => drainQueue("texts"),
    readPapers: () => drainQueue("papers"),
    start: () => {
      isStarted = true;
      timer = setInterval(runLoops, MINUTE);
      runLoops();
    },
    /** Finishes the running jobs. The others stay in the database. */
    stop: async () => {
      clearInterval(timer);
      shutdown.abort();
      await Promise.all(loops.map((loop) => loop.idle()));
      for (const runner of runners.values()) await runner.waitUntilIdle();
    },
  };
};
