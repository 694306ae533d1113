import { Refusal } from "@tendbook/domain/errors/refusal.js";
import { MAX_BATCH_OPERATIONS } from "@tendbook/domain/features/sync/protocol.js";
import { detachFile } from "./detachFile.js";
import { toOperation } from "./entries.js";
import { isSameEpoch } from "./epochs.js";

/** Keeps a request small enough for a slow link, and mostly under a proxy's usual 1 MB. */
const MAX_BATCH_CHARACTERS = 600_000;
const MAX_ATTEMPTS = 3;

/** This device has run the operation, so only an older server can refuse it for these reasons. */
const OLD_SERVER_REASONS = ["unknown_command", "field_unknown"];

/** The server has acknowledged a replayed entry before, so that needs no receipt. */
const isApplied = ({ isReplay }, { status, code }) =>
  status === 200 || (isReplay && code === "receipt_swept");

/**
 * Decides which outbox entries go next, and what becomes of one that fails: a refusal parks it, and
 * any other failure delays it. `change(work)` runs a change to local state and shows the result.
 */
export const createSender = ({ outbox, records, uploader, backoff, change, reportError }) => {
  const { view } = records;
  let batchLimit = MAX_BATCH_OPERATIONS;

  const isHeld = ({ waitsFor }) => waitsFor && view.find(waitsFor.table, waitsFor.where).length > 0;

  /** Returns the delayed entries, and those that read a row which one before them writes. */
  const findBlocked = async (entries) => {
    const blocked = new Set();
    if (!entries.some(backoff.isDelayed)) return blocked;
    const blockedRowIds = new Set();
    for (const { entry, readIds, writtenIds } of await records.dryRun(entries)) {
      if (!backoff.isDelayed(entry) && !readIds.some((id) => id && blockedRowIds.has(id))) continue;
      blocked.add(entry);
      writtenIds.forEach((id) => blockedRowIds.add(id));
    }
    return blocked;
  };

  const listSendable = async () => {
    const entries = outbox.waiting();
    const blocked = await findBlocked(entries);
    return entries.filter((entry) => !blocked.has(entry) && !isHeld(entry));
  };

  /** Holds one epoch. Ends before a pending upload, so that what is ready does not wait for it. */
  const takeBatch = (entries) => {
    const batch = [];
    let size = 0;
    for (const entry of entries.slice(0, batchLimit)) {
      if (!isSameEpoch(entry.epoch, entries[0].epoch)) break;
      size += JSON.stringify(toOperation(entry)).length;
      if (batch.length && (uploader.findPendingFile(entry) || size > MAX_BATCH_CHARACTERS)) break;
      batch.push(entry);
    }
    return batch;
  };

  /** Gives `file` an entry of its own where possible, so that the rest goes. `failure` parks it. */
  const isolateFile = ({ id }, file, failure) =>
    change(async () => {
      const entry = outbox.get(id);
      if (!entry) return;
      const [rest, fileEntry] = detachFile(view, entry, file) ?? [null, entry];
      if (rest || failure) backoff.reset(entry);
      const isolated = failure ? { ...fileEntry, failure, failedFileKey: file.key } : fileEntry;
      await outbox.put([isolated, rest].filter(Boolean));
    });

  const uploadNextFile = async (entry, pull) => {
    const file = uploader.findPendingFile(entry);
    try {
      await uploader.upload(entry, file);
    } catch (error) {
      if (error.isRefusal || error instanceof Refusal) return isolateFile(entry, file, error.code);
      // This rejects if the fault lies with the connection or the session, and not with the file.
      await pull();
      const code = error.code === "offline" ? "upload_interrupted" : reportError(error);
      if (backoff.recordFailure(entry, code) === MAX_ATTEMPTS) await isolateFile(entry, file);
    }
  };

  const handleRefusal = async (entry, { code, reason }) => {
    if (code === "media_missing" && uploader.scheduleReupload(entry)) return;
    backoff.reset(entry);
    if (code === "receipt_swept") await outbox.parkWithoutEpoch(entry, reason);
    else await outbox.park(entry, reason);
  };

  return {
    /** Uploads what the next entries need, and returns them. `pull()` syncs without sending. */
    prepareBatch: async (pull) => {
      let entries = await listSendable();
      while (entries.length > 0 && uploader.findPendingFile(entries[0])) {
        await uploadNextFile(entries[0], pull);
        entries = await listSendable();
      }
      return takeBatch(entries);
    },

    /** Acknowledges, parks or delays each entry of `batch`. Runs inside `change`. */
    applyResults: async (batch, results) => {
      const acknowledged = [];
      const replayInputs = new Map();
      let isServerOld = false;
      for (const [index, result] of results.entries()) {
        const entry = batch[index];
        if (isApplied(entry, result)) {
          acknowledged.push(entry);
          replayInputs.set(entry.id, result.replayInput);
          backoff.reset(entry);
        } else if (OLD_SERVER_REASONS.includes(result.reason)) {
          backoff.recordFailure(entry, "protocol_too_new");
          // Later refusals may only follow from this one, so their entries go on waiting.
          isServerOld = true;
        } else if (!isServerOld) {
          await handleRefusal(entry, result);
        }
      }
      if (acknowledged.length) await outbox.acknowledge(acknowledged, replayInputs);
      if (results.length) batchLimit = Math.min(MAX_BATCH_OPERATIONS, batchLimit * 2);
    },

    /** A working server failed on this batch. Bisects it, so that one entry cannot block the rest. */
    handleBatchError: async (batch, error) => {
      const [entry] = batch;
      batchLimit = Math.ceil(batch.length / 2);
      if (batch.length > 1) return;
      if (error.isRefusal || backoff.recordFailure(entry, error.code) >= MAX_ATTEMPTS) {
        await change(() => handleRefusal(entry, { reason: error.code }));
      }
    },
  };
};
