import { loadViewer, restrictViewer } from "@tendbook/domain/access/viewer.js";
import { listFiles } from "@tendbook/domain/schema/files.js";
import { listTables } from "@tendbook/domain/schema/registry.js";
import { createReader } from "../../database/reader.js";
import { findVisible } from "../records/lists.js";
import { listPdfs } from "./pdfs.js";

/** Other requests wait while a page is formatted. */
const PAGE_ROWS = 250;

/** A PDF is printed only as the export is sent, and the progress bar needs its size before that. */
const ESTIMATED_PDF_BYTES = 100_000;

const EXPORTED_TABLES = listTables(({ exported }) => exported);

/** The files that rows show, as `{ row, file }`, less those whose key has been `met` before. */
const newFilesOf = async (db, { table, rows }, met) => {
  await db.prefetch(
    "media",
    rows.flatMap((row) => listFiles(table, row)),
  );
  const files = [];
  for (const row of rows) {
    for (const key of listFiles(table, row)) {
      if (!met.has(key)) files.push({ row, file: await db.get("media", key) });
      met.add(key);
    }
  }
  return files;
};

/** All that a user may export, as pages of `{ table, rows, files }` with the `ctx` that read them. */
export async function* exportPages(tx, user) {
  const viewer = restrictViewer(await loadViewer(tx, user), "export");
  const met = new Set();
  for (const table of EXPORTED_TABLES) {
    for (let after; ;) {
      // A reader remembers every row that it meets, so each page gets a new one.
      const ctx = { db: createReader(tx), viewer };
      const rows = await findVisible(ctx, table, {}, { after, limit: PAGE_ROWS });
      if (!rows.length) break;
      yield { ctx, table, rows, files: await newFilesOf(ctx.db, { table, rows }, met) };
      after = rows.at(-1).id;
    }
  }
}

/** How much an export would hold: `records` by table, and the number and size of its files. */
export const summarizeExport = ({ store }, user) =>
  store.read(async (tx) => {
    const summary = { records: {}, files: 0, sizeBytes: 0 };
    for await (const { table, rows, files } of exportPages(tx, user)) {
      summary.records[table] = (summary.records[table] ?? 0) + rows.length;
      const pdfCount = listPdfs({ table, rows }).length;
      summary.files += files.length + pdfCount;
      summary.sizeBytes += pdfCount * ESTIMATED_PDF_BYTES;
      for (const { file } of files) summary.sizeBytes += file.sizeBytes;
    }
    return summary;
  });
