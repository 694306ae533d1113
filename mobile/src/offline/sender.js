import { MAX_BATCH_OPERATIONS } from "@tendbook/domain/features/sync/protocol.js";
import { serializeEntry } from "./outbox.js";

/** An acknowledged batch is one storage entry, and Android holds 2 MB an entry. */
const MAX_BATCH_CHARACTERS = 600_000;
const CRASHES_BEFORE_PARKING = 3;
const ROUNDS_TO_REST = 5;

/** Decides which outbox entries go next, uploads their files, and learns from failures. */
export const createSender = ({ outbox, view, fileStore, api, park, setStatus }) => {
  const uploaded = new Set();
  const reuploaded = new Set();
  const crashes = new Map();
  let batchLimit = MAX_BATCH_OPERATIONS;
  let restingRounds = 0;

  const isHeld = ({ waitsFor }) => waitsFor && view.find(waitsFor.table, waitsFor.where).length > 0;
  const unsentFiles = (entry) => entry.files.filter(({ key }) => !uploaded.has(key));

  const stall = (entry, error) => {
    if (error.status) restingRounds = ROUNDS_TO_REST;
    setStatus({ stalled: error.status ? { id: entry.id, code: error.code } : null });
  };

  const uploadFile = async (file, onProgress) => {
    const options = { fields: { id: file.key, name: file.name }, onProgress };
    const { mime } = await api.upload("/media", await fileStore.formPart(file), options);
    // The server converts HEIC, which most browsers cannot decode. Keep its JPEG instead.
    if (mime !== file.mime) await fileStore.put(file.key, await api.download(`/media/${file.key}`));
  };

  const uploadFiles = async (entry) => {
    const onProgress = (fraction) => setStatus({ upload: { id: entry.id, fraction } });
    for (const file of unsentFiles(entry)) {
      // If the device has lost the file, the server may still have it, and will say so if not.
      if (await fileStore.has(file.key)) await uploadFile(file, onProgress);
      uploaded.add(file.key);
    }
  };

  /** Resolves to "ready", "parked" or "stalled". */
  const prepare = async (entry) => {
    try {
      await uploadFiles(entry);
      return "ready";
    } catch (error) {
      await (error.isRefusal ? park(entry, error.code) : stall(entry, error));
      return error.isRefusal ? "parked" : "stalled";
    } finally {
      setStatus({ upload: null });
    }
  };

  const nextBatch = async () => {
    const batch = [];
    let size = 0;
    for (const entry of outbox.waiting().filter((waiting) => !isHeld(waiting))) {
      size += serializeEntry(entry).length;
      const uploads = unsentFiles(entry).length > 0;
      // What is ready goes now, instead of waiting behind an upload.
      if (batch.length && (uploads || batch.length >= batchLimit || size > MAX_BATCH_CHARACTERS))
        break;
      const state = uploads ? await prepare(entry) : "ready";
      if (state === "stalled") break;
      if (state === "ready") batch.push(entry);
    }
    return batch;
  };

  return {
    nextBatch: async () => (restingRounds-- > 0 ? [] : nextBatch()),
    wake: () => {
      restingRounds = 0;
    },
    delivered: () => {
      batchLimit = Math.min(MAX_BATCH_OPERATIONS, batchLimit * 2);
      setStatus({ stalled: null });
    },
    /** The server lacks one of the entry's files. True if it is worth uploading them again. */
    willUploadAgain: (entry) => {
      entry.files.forEach(({ key }) => uploaded.delete(key));
      return !reuploaded.delete(entry.id) && Boolean(reuploaded.add(entry.id));
    },
    /** A working server failed on this batch. Narrow it down, so one entry cannot block the rest. */
    crashed: async (batch, error) => {
      const [entry] = batch;
      batchLimit = Math.ceil(batch.length / 2);
      if (batch.length > 1) return;
      crashes.set(entry.id, (crashes.get(entry.id) ?? 0) + 1);
      await (crashes.get(entry.id) < CRASHES_BEFORE_PARKING
        ? stall(entry, error)
        : park(entry, error.code));
    },
  };
};
