import { CFB, read, utils } from "@e965/xlsx";
import { invalid, invalidField } from "@tendbook/domain/errors/refusal.js";
import { isFilled } from "@tendbook/domain/features/imports/cells.js";
import { findTitleRow } from "@tendbook/domain/features/imports/columns/header.js";
import { MAX_COLUMNS, MAX_ROWS, TITLE_DEPTH } from "@tendbook/domain/features/imports/limits.js";
import { createProblem } from "@tendbook/domain/features/imports/readSheet.js";
import { keepRow } from "@tendbook/domain/features/imports/rows/table.js";
import { entryOf, sortedBy } from "@tendbook/domain/utils/lists.js";
import { checkUnpackedSize, refuseAsDamaged } from "./archive.js";
import { createNumberReader } from "./numberFormats.js";

const READ_OPTIONS = {
  dense: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

const WORKBOOK_PART = /^(\[Content_Types\]\.xml|xl\/.*\.(xml|rels))$/;
const MAX_PARTS = 5000;

/** The library unpacks without a limit, so it gets the checked parts again, uncompressed. */
const openWorkbook = async (archive) => {
  const names = archive.names.filter((name) => WORKBOOK_PART.test(name));
  if (names.length > MAX_PARTS) throw invalid("import_damaged_workbook");
  checkUnpackedSize(archive, names);
  const container = CFB.utils.cfb_new();
  for (const name of names) {
    CFB.utils.cfb_add(container, name, await archive.read(name), { unsafe: true });
  }
  const workbook = read(CFB.write(container, { fileType: "zip", type: "buffer" }), READ_OPTIONS);
  if (workbook.SheetNames.some((name) => !workbook.Sheets[name])) {
    throw invalid("import_damaged_workbook");
  }
  return workbook;
};

/** Returns the function that turns one of the library's rows into the cells that it displays. */
const createRowReader = (workbook) => {
  const date1904 = workbook.Workbook?.WBProps?.date1904;
  const readersByFormat = new Map();
  const readCell = (cell) => {
    if (cell?.t === "e") return utils.format_cell(cell) ?? "#VALUE!";
    if (cell?.t !== "n" || !Number.isFinite(cell.v)) return cell?.v ?? null;
    const format = cell.z || "General";
    return entryOf(readersByFormat, format, () => createNumberReader(format, date1904))(cell.v);
  };
  return (cells) => Array.from(cells, readCell);
};

/** A cell that is merged downwards stands in each of its rows, which list it in `mergedColumns`. */
const applyMerges = (rows, merges = []) => {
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

/** Returns `{ name, score }` for each sheet that holds anything. A hidden one scores lowest. */
const listSheets = (workbook, readRow, kind) =>
  workbook.SheetNames.flatMap((name, index) => {
    const data = workbook.Sheets[name]["!data"] ?? [];
    const filled = data.filter((cells) => cells.some((cell) => isFilled(cell.v)));
    if (!filled.length || workbook.Sheets[name]["!type"] === "chart") return [];
    const rows = filled
      .slice(0, TITLE_DEPTH)
      .map((cells) => ({ cells: readRow(cells.slice(0, MAX_COLUMNS)) }));
    const isHidden = workbook.Workbook?.Sheets?.[index].Hidden;
    if (isHidden) return { name, score: -Infinity };
    const titleRow = findTitleRow(rows, kind);
    const hasRecords = filled.length > titleRow.index + 1;
    return { name, score: hasRecords ? titleRow.score : -1 };
  });

/** The `rows` of the `sheet` that was asked for, or else of the one with the most known titles. */
export const readWorkbook = async (archive, kind, options) => {
  const workbook = await openWorkbook(archive).catch(refuseAsDamaged);
  const readRow = createRowReader(workbook);
  const sheets = listSheets(workbook, readRow, kind);
  if (!sheets.length) throw invalid("file_empty");
  const chosen = options.sheet
    ? sheets.find(({ name }) => name === options.sheet)
    : sortedBy(sheets, ({ score }) => -score)[0];
  if (!chosen) throw invalidField("sheet", "invalid_value");

  const sheet = workbook.Sheets[chosen.name];
  const rows = [];
  sheet["!data"].forEach((cells, index) => keepRow(rows, index + 1, readRow(cells)));
  applyMerges(rows, sheet["!merges"]);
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
