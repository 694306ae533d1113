import { invalid, invalidField } from "@tendbook/domain/errors/refusal.js";
import { isFilled } from "@tendbook/domain/features/imports/cells.js";
import { findTitleRow } from "@tendbook/domain/features/imports/columns/header.js";
import { MAX_COLUMNS, MAX_ROWS, TITLE_DEPTH } from "@tendbook/domain/features/imports/limits.js";
import { createProblem } from "@tendbook/domain/features/imports/readSheet.js";
import { keepRow } from "@tendbook/domain/features/imports/rows/table.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { refuseAsDamaged } from "./archive.js";
import { openSheets } from "./xlsx.js";

/** A cell that is merged downwards stands in each of its rows, which list it in `mergedColumns`. */
const applyMerges = (rows, merges) => {
  const rowsByNumber = new Map(rows.map((row) => [row.number, row]));
  for (const { s: start, e: end } of merges) {
    const first = rowsByNumber.get(start.r + 1);
    if (!isFilled(first?.cells[start.c])) continue;
    if (end.c > start.c + 1) first.isMergedAcross = true;
    for (let index = start.r + 1; index <= Math.min(end.r, start.r + MAX_ROWS); index++) {
      const row = rowsByNumber.get(index + 1);
      if (!row) continue;
      if (row.mergedColumns?.includes(start.c)) break;
      row.cells[start.c] = first.cells[start.c];
      row.mergedColumns = [...(row.mergedColumns ?? []), start.c];
    }
  }
};

/** One more than can be titles, which tells whether a record follows them. */
const readTopRows = async (sheet) => {
  const rows = [];
  for await (const { cells } of sheet.read()) {
    if (cells?.some(isFilled)) rows.push({ cells: cells.slice(0, MAX_COLUMNS) });
    if (rows.length > TITLE_DEPTH) break;
  }
  return rows;
};

/** Returns each sheet that holds anything, with its `score`. A hidden one scores lowest. */
const listSheets = async (archive, kind) => {
  const sheets = [];
  for (const sheet of await openSheets(archive)) {
    const rows = await readTopRows(sheet);
    if (!rows.length) continue;
    const titleRow = findTitleRow(rows.slice(0, TITLE_DEPTH), kind);
    const score = rows.length > titleRow.index + 1 ? titleRow.score : -1;
    sheets.push({ ...sheet, score: sheet.isHidden ? -Infinity : score });
  }
  return sheets;
};

const readRows = async (sheet) => {
  const rows = [];
  const merges = [];
  for await (const { number, cells, merge } of sheet.read()) {
    if (merge) merges.push(merge);
    else keepRow(rows, number, cells);
  }
  applyMerges(rows, merges);
  return rows;
};

/** The `rows` of the `sheet` that was asked for, or else of the one with the most known titles. */
export const readWorkbook = async (archive, kind, options) => {
  const sheets = await listSheets(archive, kind).catch(refuseAsDamaged);
  if (!sheets.length) throw invalid("file_empty");
  const chosen = options.sheet
    ? sheets.find(({ name }) => name === options.sheet)
    : sortedBy(sheets, ({ score }) => -score)[0];
  if (!chosen) throw invalidField("sheet", "invalid_value");

  const rows = await readRows(chosen).catch(refuseAsDamaged);
  // No cell of a workbook can shift, so one beyond the last title is in a column without a title.
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  for (const { cells } of rows.slice(0, TITLE_DEPTH)) cells.length = width;

  const others = sheets.filter((other) => other !== chosen && other.score > 1);
  const value = others.map(({ name }) => name).join(", ");
  return {
    rows,
    sheet: chosen.name,
    sheets: sheets.map(({ name }) => name),
    problems: value && !options.sheet ? [createProblem("import_other_sheets", { value })] : [],
  };
};
