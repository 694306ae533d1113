import { listFiles } from "@tendbook/domain/schema/files.js";

/** Returns the origin of an exported entry, or null unless it and its files match their `seals`. */
export const verifyOrigin = ({ sealer, seals, files }, entry) => {
  if (seals[entry.id] !== sealer.sealEntry(entry)) return null;
  return listFiles("serviceRecords", entry).every(files.isIntact) ? entry.origin : null;
};
