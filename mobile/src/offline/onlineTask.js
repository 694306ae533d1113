import { coalesced } from "@tendbook/domain/utils/turns.js";

/**
 * While the device is online, runs `task` after each sync and each change to the records. `task`
 * must not reject, and resolves to the milliseconds until it should run again, or Infinity.
 */
export const startOnlineTask = (status, task) => {
  let { revision } = status.get();
  let isStopped = false;
  let timer;

  const { run } = coalesced(async () => {
    clearTimeout(timer);
    if (isStopped || status.get().connection !== "online") return;
    const delayMs = await task();
    if (!isStopped && Number.isFinite(delayMs)) timer = setTimeout(run, delayMs);
  });

  const runIfRecordsChanged = () => {
    if (status.get().revision === revision) return;
    revision = status.get().revision;
    run();
  };
  const unsubscribers = [status.onSynced(run), status.subscribe(runIfRecordsChanged)];
  run();

  const stop = () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
  return { run, stop };
};
