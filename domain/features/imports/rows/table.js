import { invalid, invalidField } from "../../../errors/refusal.js";
import { isFilled, textOf } from "../cells.js";
import { buildTitles, findTitleRow, isSecondTitleRow } from "../columns/header.js";
import { MAX_CELL_LENGTH, MAX_COLUMNS, MAX_ROWS, TITLE_DEPTH } from "../limits.js";

const tooManyRows = () => invalid(`import_too_many_rows:${MAX_ROWS}`);

const withinLimit = (rows) => {
  if (rows.length > MAX_ROWS) throw tooManyRows();
  return rows;
};

/** Adds a row as `{ number, cells }` unless it is empty, and refuses one that is past a limit. */
export const keepRow = (rows, number, cells) => {
  const width = cells.findLastIndex(isFilled) + 1;
  if (width > MAX_COLUMNS) throw invalid(`import_too_many_columns:${MAX_COLUMNS}`);
  if (cells.some((cell) => cell?.length > MAX_CELL_LENGTH)) {
    throw invalid(`import_cell_too_long:${MAX_CELL_LENGTH}`);
  }
  if (width) rows.push({ number, cells: cells.slice(0, MAX_COLUMNS) });
  if (rows.length > MAX_ROWS + TITLE_DEPTH) throw tooManyRows();
};

/** `corrections` are the user's texts, by row number and column index. */
const correctRow = (row, corrections) =>
  corrections[row.number]
    ? { ...row, cells: Object.assign([...row.cells], corrections[row.number]) }
    : row;

/** True if most cells of a row recur below it, which titles do only all at once. */
const recursBelow = ([first, ...rowsBelow]) => {
  const cells = first?.cells ?? [];
  const recurs = (cell, index) =>
    isFilled(cell) && rowsBelow.some((row) => row.cells[index] === cell);
  const count = cells.filter(recurs).length;
  return count >= cells.filter(isFilled).length / 2 && count < cells.filter(isFilled).length;
};

/** Returns the index of the titles in `rows`, or -1 if the sheet has none. */
const findHeaderIndex = (rows, kind, { titled, headerRow }) => {
  if (titled === false) return -1;
  if (headerRow === undefined) {
    const { index, score, hasValues } = findTitleRow(rows, kind);
    const isRecord =
      (hasValues && score < 0) ||
      (score <= 0 && (rows.length === 1 || recursBelow(rows.slice(index, TITLE_DEPTH))));
    if (isRecord && !titled) return -1;
    const [first, second] = rows.slice(index, index + 2);
    return second && isSecondTitleRow(first.cells, second.cells) ? index + 1 : index;
  }
  const index = rows.findIndex(({ number }) => number === headerRow);
  if (index < 0) throw invalidField("headerRow", "invalid_value");
  return index;
};

/**
 * Splits a sheet into its `titles` and the `rows` below them, less repeats of the titles.
 * `headerRow` is the number of the titles' row, or null, and `rowsAbove` stand before it.
 */
export const toTable = (sheetRows, kind, options) => {
  const index = findHeaderIndex(sheetRows, kind, options);
  const rows = sheetRows.slice(index + 1).map((row) => correctRow(row, options.corrections));
  const header = sheetRows[index];
  if (!header) {
    const width = Math.max(0, ...rows.map(({ cells }) => cells.length));
    const titles = Array(width).fill("");
    return { titles, headerRow: null, rowsAbove: [], rows: withinLimit(rows) };
  }
  const words = Array.from(header.cells, (cell) => textOf(cell).toLowerCase());
  const differs = ({ cells }) => words.some((word, at) => word !== textOf(cells[at]).toLowerCase());
  return {
    titles: buildTitles(header.cells, sheetRows[index - 1]?.cells, kind),
    headerRow: header.number,
    rowsAbove: sheetRows.slice(0, index),
    rows: withinLimit(rows.filter(differs)),
  };
};
