import { appendFile, mkdir } from "node:fs/promises";
import path from "node:path";
import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { formatCsvHeader, formatCsvRows } from "../../utils/csv.js";
import { getShownName } from "../media/fileLinks.js";
import { toCsvTable } from "./csvTable.js";
import { createFileNamer } from "./fileNames.js";
import { csvPath, FILE_LIST, jsonPath } from "./layout.js";
import { exportPages } from "./pages.js";
import { listPdfs } from "./pdfs.js";
import { createSealCollector, loadSealer } from "./seals.js";

const FILE_COLUMNS = ["id", "path", "name", "mime", "sizeBytes"];

const toCell = (value) => (value && typeof value === "object" ? JSON.stringify(value) : value);

/** Writes each table as a JSON list and as a CSV under `directory`, a page at a time. */
const createTableWriter = (directory) => {
  const counts = {};
  const append = async (name, text) => {
    await mkdir(path.join(directory, path.dirname(name)), { recursive: true });
    await appendFile(path.join(directory, name), text);
  };

  return {
    addRows: async (table, rows, { columns, rows: csvRows }) => {
      if (!rows.length) return;
      if (!counts[table]) await append(csvPath(table), formatCsvHeader(columns));
      const cells = csvRows.map((row) => columns.map((column) => toCell(row[column])));
      await append(csvPath(table), formatCsvRows(cells));
      const lines = rows.map(({ scope, storedAs, ...row }) => JSON.stringify(row));
      await append(jsonPath(table), `${counts[table] ? "," : "["}\n${lines.join(",\n")}`);
      counts[table] = (counts[table] ?? 0) + rows.length;
    },
    finish: async () => {
      for (const table of Object.keys(counts)) await append(jsonPath(table), "\n]\n");
      return counts;
    },
  };
};

const listFiles = async ({ ctx, table, files }, namer) => {
  for (const [field, parent] of Object.entries(ENTITIES[table].parents)) {
    await ctx.db.prefetch(
      parent,
      files.map(({ row }) => row[field]),
    );
  }
  const listed = [];
  for (const shown of files) {
    const { id, mime, sizeBytes, storedAs } = shown.file;
    const name = getShownName(ctx.viewer, { table, ...shown });
    const filePath = await namer.claimFilePath(ctx, table, { ...shown, file: { name, mime } });
    listed.push({ id, path: filePath, name, mime, sizeBytes, storedAs });
  }
  return listed;
};

const isOwn = (viewer, property) =>
  !property.businessId && isPermitted(viewer, "readAll", property);

/**
 * Writes the records of `user` to `directory`, so that a slow download does not hold the database
 * snapshot open. Returns the row `counts` by table, the `files` that the rows reference, the
 * `pdfs` to print, the ids of the user's `ownProperties` and a `sealCollector` that has the rows.
 */
export const spoolRecords = ({ store }, user, directory) =>
  store.read(async (tx) => {
    const writer = createTableWriter(directory);
    const namer = createFileNamer();
    const files = [];
    const pdfs = [];
    const ownProperties = [];
    const sealCollector = createSealCollector(await loadSealer(tx));
    for await (const page of exportPages(tx, user)) {
      const { ctx, table, rows } = page;
      await writer.addRows(table, rows, await toCsvTable(page));
      const pageFiles = await listFiles(page, namer);
      await writer.addRows(FILE_LIST, pageFiles, { columns: FILE_COLUMNS, rows: pageFiles });
      files.push(pageFiles);
      pdfs.push(
        ...listPdfs(page).map((pdf) => ({ ...pdf, path: namer.claimPdfPath(pdf.segments) })),
      );
      sealCollector.addRows(page);
      if (table !== "properties") continue;
      ownProperties.push(...rows.filter((row) => isOwn(ctx.viewer, row)).map(({ id }) => id));
    }
    return {
      counts: await writer.finish(),
      files: files.flat(),
      pdfs,
      ownProperties,
      sealCollector,
    };
  });
