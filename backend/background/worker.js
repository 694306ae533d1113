import { MINUTE } from "@tendbook/domain/utils/dates.js";
import { coalesced } from "@tendbook/domain/utils/turns.js";
import { runTextJobs } from "../services/media/textExtraction.js";
import { readWaitingPapers } from "../services/papers/reading.js";
import { PERIODIC_JOBS } from "./areas/index.js";
import { createJobRunner } from "./jobRunner.js";

/** What the server does between requests. */
export const createWorker = (dependencies) => {
  const { logger, signals } = dependencies;
  const shutdown = new AbortController();
  const logFailure = (name, promise) =>
    promise.catch((error) => logger.error({ err: error }, `${name} failed`));

  const jobRunner = createJobRunner(dependencies, shutdown.signal);
  signals.on("backgroundJobs", jobRunner.wakeAccount);

  // No loop waits for another: a delivery can hang for a minute, and a long scan takes an hour.
  const dueJobs = coalesced(() => logFailure("finding due jobs", jobRunner.wakeDueAccounts()));
  const periodicJobs = coalesced(async () => {
    for (const [name, job] of Object.entries(PERIODIC_JOBS)) {
      await logFailure(name, job({ ...dependencies, shutdownSignal: shutdown.signal }));
    }
  });
  const textJobs = coalesced(() =>
    logFailure("text extraction", runTextJobs(dependencies, shutdown.signal)),
  );
  const papers = coalesced(() =>
    logFailure("paper reading", readWaitingPapers(dependencies, shutdown.signal)),
  );
  const loops = [dueJobs, periodicJobs, textJobs, papers];
  const runLoops = () => loops.forEach((loop) => loop.run());
  let timer;

  const runBackgroundJobs = () => dueJobs.run().then(jobRunner.waitUntilIdle);

  return {
    runBackgroundJobs,
    runPeriodicJobs: () => periodicJobs.run().then(runBackgroundJobs),
    extractTexts: textJobs.run,
    readPapers: papers.run,
    start: () => {
      signals.on("textJobs", textJobs.run);
      signals.on("papers", papers.run);
      timer = setInterval(runLoops, MINUTE);
      runLoops();
    },
    /** Finishes the running jobs. The others stay in the database. */
    stop: async () => {
      clearInterval(timer);
      shutdown.abort();
      dependencies.textReader.abortPageBatch();
      await Promise.all(loops.map((loop) => loop.idle()));
      await jobRunner.waitUntilIdle();
    },
  };
};
