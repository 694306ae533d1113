import { buffer } from "node:stream/consumers";
import { invalid, Refusal } from "@tendbook/domain/errors/refusal.js";
import { MAX_UNPACKED_MB } from "@tendbook/domain/features/imports/limits.js";
import yauzl from "yauzl";

const MAX_ENTRIES = 100_000;

export const refuseAsDamaged = (error) => {
  throw error instanceof Refusal ? error : invalid("import_damaged_workbook");
};

const listEntries = async (zip, isListed) => {
  if (zip.entryCount > MAX_ENTRIES) throw invalid(`too_many:${MAX_ENTRIES}`);
  const entries = new Map();
  for await (const entry of zip.eachEntry()) {
    if (isListed(entry.fileName)) entries.set(entry.fileName, entry);
  }
  return entries;
};

/** yauzl fails an entry that unpacks to more than it declares, so the sizes can be trusted. */
export const checkUnpackedSize = (archive, names) => {
  const bytes = names.reduce((sum, name) => sum + archive.getSize(name), 0);
  if (bytes > MAX_UNPACKED_MB * 1024 ** 2) {
    throw invalid(`import_unpacks_too_large:${MAX_UNPACKED_MB}`);
  }
};

/**
 * Runs `work({ names, getSize(name), read(name), stream(name) })` on the ZIP file at `path`.
 * `isListed(name)` limits the entries that are held in memory.
 */
export const withArchive = async (path, work, isListed = () => true) => {
  const zip = await yauzl.openPromise(path, { autoClose: false }).catch(refuseAsDamaged);
  try {
    const entries = await listEntries(zip, isListed).catch(refuseAsDamaged);
    async function* stream(name) {
      try {
        yield* await zip.openReadStreamPromise(entries.get(name));
      } catch (error) {
        refuseAsDamaged(error);
      }
    }
    return await work({
      names: [...entries.keys()],
      getSize: (name) => entries.get(name)?.uncompressedSize ?? 0,
      read: (name) => buffer(stream(name)),
      stream,
    });
  } finally {
    zip.close();
  }
};
