// A seal is a keyed hash in an export's manifest, of an entry that has an `origin` or of one of its
// files. The key never leaves the database, so an edited export cannot bring the origin back.
import { createHash } from "node:crypto";
import { getParentId, pickParent } from "@tendbook/domain/features/equipment/recordParent.js";
import { serializeVouchedValues } from "@tendbook/domain/features/maintenance/origin.js";
import { listFiles } from "@tendbook/domain/schema/files.js";
import { loadJournalKey } from "../backups/journalKey.js";

export const loadSealer = async (db) => {
  const { hash } = await loadJournalKey(db);
  return {
    sealEntry: (entry) => {
      const segments = [entry.id, getParentId(entry), entry.origin, serializeVouchedValues(entry)];
      return hash(`entry seal/${segments.join("/")}`);
    },
    sealFile: (key, bytes) =>
      hash(`file seal/${key}/${createHash("sha256").update(bytes).digest("hex")}`),
  };
};

/** Returns the entries that have an origin among exported `rows`, those in the trash too. */
const listMarkedEntries = ({ table, rows }) => {
  if (table === "serviceRecords") return rows.filter(({ origin }) => origin);
  if (table !== "trashedRecords") return [];
  return rows
    .filter(({ values }) => values.origin)
    .map((row) => ({ ...row.values, id: row.id, ...pickParent(row) }));
};

/** Collects an export's `seals`, by an entry's id or a media key. Rows are added before files. */
export const createSealCollector = ({ sealEntry, sealFile }) => {
  const seals = {};
  const entryFileKeys = new Set();
  return {
    seals,
    addRows: (page) => {
      for (const entry of listMarkedEntries(page)) {
        seals[entry.id] = sealEntry(entry);
        for (const key of listFiles("serviceRecords", entry)) entryFileKeys.add(key);
      }
    },
    addFile: async (media, { id: key, storedAs }) => {
      if (entryFileKeys.has(key)) seals[key] = sealFile(key, await media.read(storedAs));
    },
  };
};
