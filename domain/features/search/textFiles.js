import { PDF } from "../media/files.js";
import { SOURCES } from "./sources.js";

/** The tables whose rows can have a file with searchable text. */
export const TEXT_FILE_TABLES = Object.keys(SOURCES).filter((table) => SOURCES[table].file);

export const getTextFileKey = (table, row) => row[SOURCES[table].file];

/**
 * Returns `{ table, row, mediaKey, isPdf }` once for each file of the rows of `listRows(table)`.
 * Units often share one manual, and a filed bill is both a document and a history entry's.
 */
export const listTextFiles = (listRows) => {
  const files = new Map();
  for (const table of TEXT_FILE_TABLES) {
    for (const row of listRows(table)) {
      const mediaKey = getTextFileKey(table, row);
      if (!mediaKey || files.has(mediaKey)) continue;
      // A bill is always a PDF.
      files.set(mediaKey, { table, row, mediaKey, isPdf: (row.mime ?? PDF) === PDF });
    }
  }
  return [...files.values()];
};
