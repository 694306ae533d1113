import { listFiles } from "@tendbook/domain/schema/files.js";
import { entryOf } from "@tendbook/domain/utils/lists.js";

/**
 * Returns a function from an exported entry to its origin, or to null unless the entry and its
 * files match their `seals`. `readFile(key)` gives nothing for a file that the export lacks.
 */
export const createOriginVerifier = ({ sealEntry, sealFile }, { seals, readFile }) => {
  const fileVerdicts = new Map();
  const isFileIntact = (key) =>
    entryOf(fileVerdicts, key, async () => {
      const bytes = await readFile(key);
      return !bytes || seals[key] === sealFile(key, bytes);
    });

  return async (entry) => {
    if (seals[entry.id] !== sealEntry(entry)) return null;
    for (const key of listFiles("serviceRecords", entry)) {
      if (!(await isFileIntact(key))) return null;
    }
    return entry.origin;
  };
};
