import { withoutDefaultConsent } from "@tendbook/domain/commands/run.js";
import { coalesced } from "@tendbook/domain/utils/turns.js";
import { createBackoff } from "./backoff.js";
import { createDocumentTexts } from "./documentTexts.js";
import { createEntry } from "./entries.js";
import { NewerFormatError } from "./formatVersion.js";
import { createLocalState } from "./localState.js";
import { createRepairs } from "./repairs.js";
import { createSender } from "./sender.js";
import { createSyncRound } from "./syncRound.js";
import { createUploader } from "./uploader.js";

/**
 * One user's records on one device. Storage, files, the API and the error log are handed in, so the
 * same code runs on a phone, in a browser and under Node.
 */
export const createClient = ({ user, storage, fileStore, api, errorLog, now = Date.now }) => {
  const state = createLocalState({ user, storage, fileStore, api, now });
  const { status, records, cache, outbox, localRows, files, change, saveUnsent } = state;

  /** Logs an error of the sync loop, and returns the code to show for it. */
  const reportError = (error) => {
    const isKnown = error.name === "ApiError" || error instanceof NewerFormatError;
    const code = isKnown ? error.code : storage.isFullError(error) ? "device_full" : "sync_failed";
    if (code !== "offline" && !state.isClosed()) errorLog.record("sync", error);
    return code;
  };

  const backoff = createBackoff((stalled) => status.set({ stalled }), now);
  const uploader = createUploader({ fileStore, api, setStatus: status.set });
  const sender = createSender({ outbox, records, uploader, backoff, change, reportError });
  const syncRound = createSyncRound({ api, storage, cache, outbox, sender, files, change, now });
  const repairs = createRepairs({ outbox, records, files, change });
  const { view } = records;
  const texts = createDocumentTexts({ fileStore, api, view, change, reportError, now });

  let isRoundDue = false;
  const streamedEvents = [];

  const { run: catchUp } = coalesced(async () => {
    const needsRound = isRoundDue || status.get().connection !== "online";
    const events = streamedEvents.splice(0);
    isRoundDue = false;
    if (state.isClosed() || status.get().connection === "signedOut") return;
    try {
      await state.load();
      if (needsRound || !(await syncRound.takeStreamedPages(events))) {
        backoff.startRound();
        await syncRound.run();
        status.synced();
      }
    } catch (error) {
      if (!state.isClosed()) status.failed(reportError(error));
    }
    await state.saveSnapshot().catch(reportError);
  });

  const sync = () => {
    isRoundDue = true;
    return catchUp();
  };

  const receiveChange = (event) => {
    if (!event.page) return sync();
    streamedEvents.push(event);
    return catchUp();
  };

  let submittedDraft = null;

  const submitDraft = async (draft, save) => {
    submittedDraft = draft;
    try {
      return await save();
    } finally {
      if (submittedDraft === draft) submittedDraft = null;
    }
  };

  const runAll = (requests) => {
    const draftToken = submittedDraft?.token;
    return change(
      async () => {
        const update = records.beginUpdate();
        const results = await update.apply(
          requests.map((request) =>
            createEntry({ ...withoutDefaultConsent(request), draftToken }, now()),
          ),
        );
        await saveUnsent(
          requests.flatMap((request) => request.files ?? []),
          () => outbox.add(results.map(({ entry }) => entry)),
        );
        update.show();
        state.publish();
        return results.map(({ row }) => row);
      },
      { quietly: true },
    );
  };

  const stopWatching = state.watchOtherTabs((reloading) => reloading.then(sync, reportError));

  const close = () => {
    state.close();
    stopWatching();
  };

  return {
    user,
    view,
    texts,
    status,
    sync,
    /** Takes a "change" event of the server's stream. It syncs unless the event has the rows. */
    receiveChange,
    getRetryDelay: backoff.getRetryDelay,
    close,
    fetchFile: files.fetch,
    /** Resolves once `view` can show the first screen. */
    open: state.open,
    /** Resolves once `view` has every row. Until then, a read can throw `NotLoadedError`. */
    load: state.load,
    tidy: () =>
      change(() => outbox.forgetOldSent().then(files.dropUnused), { quietly: true }).catch(
        reportError,
      ),

    /**
     * Runs a command, and resolves to its row once the change is safe on this device.
     * `seen` holds the values before an edit. `files` are `{ key, name, mime, sizeBytes, content }`.
     * `waitsFor: { table, where }` holds the entry back while any such row exists.
     */
    run: async (name, input, options) => (await runAll([{ name, input, ...options }]))[0],
    /** The same for several `{ name, input, ...options }`: all of them are kept, or none. */
    runAll,

    /** `(draft, save)`: calls `save`, and stores `draft.token` in each entry that it adds. */
    submitDraft,
    getSubmittedDraft: () => submittedDraft,
    listSavedDraftTokens: async () =>
      [...outbox.all(), ...(await outbox.sent())].flatMap(({ draftToken }) => draftToken ?? []),

    retry: async (entry) => {
      if (entry?.failure) await repairs.unpark(entry);
      backoff.endDelays();
      await sync();
    },
    /** Resolves to the entries that `discard(entry)` removes with it. */
    listDependents: repairs.listDependents,
    discard: repairs.discard,
    /** `(entry, changes)`: changes the input of a parked entry, and queues it again. */
    editEntry: repairs.edit,
    /** `(entry, rowId)`: queues a parked entry, and those related to it, for another row. */
    retargetEntry: repairs.retarget,

    putLocal: (table, row, attached = []) =>
      change(() => saveUnsent(attached, () => localRows.put(table, row))),
    removeLocal: (table, id) => change(() => localRows.remove(table, id).then(files.dropUnused)),

    /** At sign-out: forgets the records, and keeps unsent work for when its author returns. */
    forget: () =>
      change(
        async () => {
          close();
          // A server that has forgotten the session may have forgotten more, as after a restore.
          if (status.get().connection === "signedOut") await outbox.resendAcknowledged();
          await cache.drop();
          await outbox.forgetSent();
          await outbox.forgetEpoch();
          await files.dropAllButUnsent();
        },
        { quietly: true },
      ),

    /** Once the account is deleted: erases all that this device holds for it, sent or not. */
    erase: () =>
      storage.exclusive(async () => {
        close();
        await storage.removeMany((await storage.keys()).filter((key) => key.includes(user.id)));
        for (const name of await fileStore.names()) await fileStore.remove(name);
      }),
  };
};
