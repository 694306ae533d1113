import { buffer } from "node:stream/consumers";
import { MAX_FILE_BYTES } from "@tendbook/domain/features/media/files.js";
import { id, text } from "@tendbook/domain/schema/fieldRules.js";
import { derivedId } from "@tendbook/domain/utils/ids.js";
import pLimit from "p-limit";
import sharp from "sharp";
import { z } from "zod";
import { appendBatch, readBatches } from "../../../utils/batchFile.js";
import { yieldIfDue } from "../../../utils/timeSlices.js";
import { storeFile } from "../../media/files.js";
import { FILE_LIST } from "../layout.js";
import { createIdMap } from "./idMap.js";
import { checked } from "./json.js";
import { damaged, unpackEntry } from "./zipReader.js";

const FILES_AT_ONCE = 3;
const BLANK_PIXEL = { width: 1, height: 1, channels: 3, background: "white" };

const fileRules = z.object({ id, path: z.string(), name: text(255).catch("file") });

/** Makes an id from an export the user's own, so that it cannot name anyone else's file or job. */
export const toOwnId = (user, exportedId) => derivedId("restored", user.id, exportedId);

const streamFile = (exportPath, { entry, isBlankSignature }) => {
  if (isBlankSignature) return sharp({ create: BLANK_PIXEL }).png();
  if (!entry || entry.size > MAX_FILE_BYTES) throw damaged();
  return unpackEntry(exportPath, entry);
};

/**
 * Writes the export's files to the batch file at `path`, each as `{ key, name }` and where its bytes
 * are. Returns `mapKey(exportedKey)`, which gives that `key`, and `isIntact(exportedKey)`, which is
 * false for a file that the export has without a matching seal.
 */
export const readFiles = async ({ zip, readRows, user, sealer, seals, missingFiles }, path) => {
  const missingKeys = new Set(missingFiles);
  const ownKeys = createIdMap();
  const sealedKeys = createIdMap();
  const addFile = (exportedKey, source) => {
    const key = toOwnId(user, exportedKey);
    ownKeys.set(exportedKey, key);
    return { key, ...source };
  };

  for await (const rows of readRows(FILE_LIST)) {
    const files = [];
    for (const row of rows) {
      const { id: exportedKey, name, path: entryName } = checked(fileRules, row);
      if (missingKeys.has(exportedKey)) continue;
      const file = addFile(exportedKey, { name, entry: zip.findEntry(entryName) });
      files.push(file);
      const bytes = seals[exportedKey] && (await buffer(streamFile(zip.path, file)));
      if (bytes && seals[exportedKey] === sealer.sealFile(exportedKey, bytes)) {
        sealedKeys.set(exportedKey);
      }
      await yieldIfDue();
    }
    await appendBatch(path, files);
  }

  // A signature's lost file is replaced, because an invoiced job must keep its signature's row.
  for await (const rows of missingKeys.size ? readRows("jobSignatures") : []) {
    const blankSignatures = rows
      .filter(({ signatureKey }) => missingKeys.delete(signatureKey))
      .map((row) => addFile(row.signatureKey, { name: "signature.png", isBlankSignature: true }));
    await appendBatch(path, blankSignatures);
  }

  return {
    mapKey: (exportedKey) => {
      if (missingKeys.has(exportedKey)) return null;
      if (!ownKeys.has(exportedKey)) throw damaged();
      return ownKeys.get(exportedKey);
    },
    isIntact: (exportedKey) => !ownKeys.has(exportedKey) || sealedKeys.has(exportedKey),
  };
};

/** Returns the rows of the files among `keys` that the viewer has stored, by key. */
export const findStoredFiles = async ({ db, viewer }, keys) => {
  const files = await db.find("media", { id: keys, uploaderId: viewer.user.id });
  return new Map(files.map((file) => [file.id, file]));
};

/** Checks and keeps each file of the batch file at `listPath`, as if it were uploaded. */
export const storeFiles = async (dependencies, user, { exportPath, listPath }) => {
  const limit = pLimit(FILES_AT_ONCE);
  const store = (file) =>
    storeFile(dependencies, user, {
      id: file.key,
      name: file.name,
      bytes: streamFile(exportPath, file),
    });
  for await (const files of readBatches(listPath)) {
    await Promise.all(files.map((file) => limit(store, file))).finally(limit.clearQueue);
  }
};
