import { MINUTE } from "@tendbook/domain/utils/dates.js";
import { coalesced } from "@tendbook/domain/utils/turns.js";
import { runTextJobs } from "../services/media/textExtraction.js";
import { readWaitingPapers } from "../services/papers/reading.js";
import { PERIODIC_JOBS } from "./areas/index.js";
import { runBackgroundJobs } from "./backgroundJobs.js";

/** What the server does between requests. */
export const createWorker = (parts) => {
  const logged = (name, work) =>
    work.catch((error) => parts.logger.error({ err: error }, `${name} failed`));
  const backgroundJobs = coalesced(() => logged("backgroundJobs", runBackgroundJobs(parts)));
  const periodicJobs = coalesced(async () => {
    for (const [name, job] of Object.entries(PERIODIC_JOBS)) await logged(name, job(parts));
    await backgroundJobs.run();
  });
  // A long scan takes an hour, so text extraction has a loop of its own that nothing awaits.
  const shutdown = new AbortController();
  const textJobs = coalesced(() => logged("text extraction", runTextJobs(parts, shutdown.signal)));
  const papers = coalesced(() =>
    logged("paper reading", readWaitingPapers(parts, shutdown.signal)),
  );
  const runAllJobs = () => {
    periodicJobs.run();
    textJobs.run();
    papers.run();
  };
  let timer;
  parts.signals.on("backgroundJobs", backgroundJobs.run);

  return {
    runBackgroundJobs: backgroundJobs.run,
    runPeriodicJobs: periodicJobs.run,
    extractTexts: textJobs.run,
    readPapers: papers.run,
    start: () => {
      parts.signals.on("textJobs", textJobs.run);
      parts.signals.on("papers", papers.run);
      timer = setInterval(runAllJobs, MINUTE);
      runAllJobs();
    },
    stop: async () => {
      clearInterval(timer);
      shutdown.abort();
      parts.textReader.abortPageBatch();
      await textJobs.idle();
      await papers.idle();
      await periodicJobs.idle();
      await backgroundJobs.idle();
    },
  };
};
