import { appendFile, mkdir } from "node:fs/promises";
import path from "node:path";
import { seesAllOf } from "@tendbook/domain/access/rights.js";
import { TABLES } from "@tendbook/domain/tables/index.js";
import Papa from "papaparse";
import { createFileNamer } from "./fileNames.js";
import { csvPath, FILE_LIST, jsonPath } from "./layout.js";
import { exportPages } from "./pages.js";

const FILE_COLUMNS = ["id", "path", "name", "mime", "sizeBytes"];

// The library's own pattern misses a formula that runs over several lines.
const FORMULA = /^[=+\-@\t\r]/;

const toCell = (value) => (value && typeof value === "object" ? JSON.stringify(value) : value);

const csvLines = (lines) => `${Papa.unparse(lines, { escapeFormulae: FORMULA })}\r\n`;

/** Writes each table as a JSON list and as a CSV under `folder`, a page at a time. */
const createTableWriter = (folder) => {
  const counts = {};
  const append = async (name, text) => {
    await mkdir(path.join(folder, path.dirname(name)), { recursive: true });
    await appendFile(path.join(folder, name), text);
  };

  return {
    add: async (table, columns, rows) => {
      if (!rows.length) return;
      if (!counts[table]) await append(csvPath(table), Papa.BYTE_ORDER_MARK + csvLines([columns]));
      const cells = rows.map((row) => columns.map((column) => toCell(row[column])));
      await append(csvPath(table), csvLines(cells));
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

const listFiles = async ({ ctx, table, files }, pathFor) => {
  for (const [field, parent] of Object.entries(TABLES[table].parents ?? {})) {
    await ctx.db.prefetch(
      parent,
      files.map(({ row }) => row[field]),
    );
  }
  const listed = [];
  for (const shown of files) {
    const { id, name, mime, sizeBytes, storedAs } = shown.file;
    listed.push({ id, path: await pathFor(ctx, table, shown), name, mime, sizeBytes, storedAs });
  }
  return listed;
};

const isOwn = (viewer, property) => !property.businessId && seesAllOf(viewer, property);

/**
 * Writes a user's records to `folder` from one snapshot, which so lasts as long as the disk takes
 * and not as long as their download. Returns the `counts` of rows by table, the `files` that the
 * rows show and the ids of the user's `ownProperties`.
 */
export const spoolRecords = ({ store }, user, folder) =>
  store.read(async (tx) => {
    const writer = createTableWriter(folder);
    const pathFor = createFileNamer();
    const files = [];
    const ownProperties = [];
    for await (const page of exportPages(tx, user)) {
      const { ctx, table, rows } = page;
      await writer.add(table, ["id", ...TABLES[table].fields, "createdAt"], rows);
      files.push(await listFiles(page, pathFor));
      await writer.add(FILE_LIST, FILE_COLUMNS, files.at(-1));
      if (table !== "properties") continue;
      ownProperties.push(...rows.filter((row) => isOwn(ctx.viewer, row)).map(({ id }) => id));
    }
    return { counts: await writer.finish(), files: files.flat(), ownProperties };
  });
