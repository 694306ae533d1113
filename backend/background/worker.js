import { MINUTE } from "@tendbook/domain/utils/dates.js";
import { coalesced } from "@tendbook/domain/utils/turns.js";
import { runTextJobs } from "../services/media/textExtraction.js";
import { readWaitingPapers } from "../services/papers/reading.js";
import { CHORES } from "./duties/index.js";
import { runErrands } from "./errands.js";

/** What the server does between requests. */
export const createWorker = (parts) => {
  const logged = (name, work) =>
    work.catch((error) => parts.logger.error({ err: error }, `${name} failed`));
  const errands = coalesced(() => logged("errands", runErrands(parts)));
  const chores = coalesced(async () => {
    for (const [name, chore] of Object.entries(CHORES)) await logged(name, chore(parts));
    await errands.run();
  });
  // A long scan takes an hour, so text extraction has a loop of its own that nothing awaits.
  const shutdown = new AbortController();
  const textJobs = coalesced(() => logged("text extraction", runTextJobs(parts, shutdown.signal)));
  const papers = coalesced(() =>
    logged("paper reading", readWaitingPapers(parts, shutdown.signal)),
  );
  const runPeriodicJobs = () => {
    chores.run();
    textJobs.run();
    papers.run();
  };
  let timer;
  parts.signals.on("errands", errands.run);

  return {
    runErrands: errands.run,
    runChores: chores.run,
    extractTexts: textJobs.run,
    readPapers: papers.run,
    start: () => {
      parts.signals.on("textJobs", textJobs.run);
      parts.signals.on("papers", papers.run);
      timer = setInterval(runPeriodicJobs, MINUTE);
      runPeriodicJobs();
    },
    stop: async () => {
      clearInterval(timer);
      shutdown.abort();
      parts.textReader.abortPageBatch();
      await textJobs.idle();
      await papers.idle();
      await chores.idle();
      await errands.idle();
    },
  };
};
