import { MINUTE } from "@tendbook/domain/utils/dates.js";
import { coalesced } from "@tendbook/domain/utils/turns.js";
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
  let timer;
  parts.signals.on("errands", errands.run);

  return {
    runErrands: errands.run,
    runChores: chores.run,
    start: () => {
      timer = setInterval(chores.run, MINUTE);
      chores.run();
    },
    stop: async () => {
      clearInterval(timer);
      await chores.idle();
      await errands.idle();
    },
  };
};
