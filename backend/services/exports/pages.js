import { loadViewer, restrictViewer } from "@tendbook/domain/access/viewer.js";
import { holdsFiles, listFiles } from "@tendbook/domain/schema/files.js";
import { ENTITIES, listTables } from "@tendbook/domain/schema/registry.js";
import { createReader } from "../../database/reader.js";
import { mapInSlices } from "../../utils/timeSlices.js";
import { findVisible } from "../records/lists.js";
import { listPrintFields, selectPrintedRows } from "./pdfs.js";

/** Other requests wait while a page is formatted. */
const PAGE_ROWS = 250;

const SUMMARY_PAGE_ROWS = 1000;

/** A PDF is printed only as the export is sent, and the progress bar needs its size before that. */
const ESTIMATED_PDF_BYTES = 100_000;

const EXPORTED_TABLES = listTables(({ exported }) => exported);

/** The files that rows show, as `{ row, file }`, less those whose key has been `met` before. */
const newFilesOf = async (db, { table, rows }, met) => {
  if (!holdsFiles(table)) return [];
  const keyLists = await mapInSlices(rows, (row) => listFiles(table, row));
  await db.prefetch(
    "media",
    keyLists.flat().filter((key) => !met.has(key)),
  );
  const files = [];
  for (const [index, row] of rows.entries()) {
    for (const key of keyLists[index]) {
      if (!met.has(key)) files.push({ row, file: await db.get("media", key) });
      met.add(key);
    }
  }
  return files;
};

/**
 * All that a user may export, as pages of `{ table, rows, files }` with the `ctx` that read them.
 * With `listColumns(table)`, a row may lack all other fields.
 */
export async function* exportPages(tx, user, { limit = PAGE_ROWS, listColumns } = {}) {
  const viewer = restrictViewer(await loadViewer(tx, user), "export");
  const met = new Set();
  for (const table of EXPORTED_TABLES) {
    for (let after; ;) {
      // A reader remembers every row that it meets, so each page gets a new one.
      const ctx = { db: createReader(tx), viewer };
      const rows = await findVisible(
        ctx,
        table,
        {},
        { after, limit, columns: listColumns?.(table) },
      );
      if (!rows.length) break;
      yield { ctx, table, rows, files: await newFilesOf(ctx.db, { table, rows }, met) };
      after = rows.at(-1).id;
    }
  }
}

const listSummaryColumns = (table) => [
  "id",
  ...ENTITIES[table].fileFields,
  ...listPrintFields(table),
];

/** How much an export would hold: `records` by table, and the number and size of its files. */
export const summarizeExport = ({ store }, user) =>
  store.read(async (tx) => {
    const summary = { records: {}, files: 0, sizeBytes: 0 };
    const pages = exportPages(tx, user, {
      limit: SUMMARY_PAGE_ROWS,
      listColumns: listSummaryColumns,
    });
    for await (const { table, rows, files } of pages) {
      summary.records[table] = (summary.records[table] ?? 0) + rows.length;
      const pdfCount = selectPrintedRows({ table, rows }).length;
      summary.files += files.length + pdfCount;
      summary.sizeBytes += pdfCount * ESTIMATED_PDF_BYTES;
      for (const { file } of files) summary.sizeBytes += file.sizeBytes;
    }
    return summary;
  });
