import { invalid } from "../../errors/refusal.js";
import { squash } from "../search/search.js";
import { isFilled, textOf, wordList } from "./cells.js";
import { findTitleRow } from "./columns.js";
import { MAX_CELL_LENGTH, MAX_COLUMNS, MAX_ROWS, TITLE_DEPTH } from "./limits.js";

const TOTALS = wordList("total, totals, subtotal, grand total, sum, summe, gesamt, المجموع");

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

/** Splits a sheet into its `titles` and the `rows` below them, less repeats of the titles. */
export const toTable = (sheetRows, kind, { titled }) => {
  if (!titled) {
    const width = Math.max(0, ...sheetRows.map(({ cells }) => cells.length));
    return { titles: Array(width).fill(""), rows: withinLimit(sheetRows) };
  }
  const { index } = findTitleRow(sheetRows, kind);
  const titles = sheetRows[index]?.cells ?? [];
  const words = titles.map((cell) => textOf(cell).toLowerCase());
  const differs = ({ cells }) => words.some((word, at) => word !== textOf(cells[at]).toLowerCase());
  return { titles, rows: withinLimit(sheetRows.slice(index + 1).filter(differs)) };
};

const isTotal = (cells) => {
  const [label, ...figures] = cells.filter(isFilled);
  return TOTALS.includes(squash(textOf(label))) && !figures.some((cell) => /\p{Ll}/u.test(cell));
};

/** A separator inside an unquoted text pushes the rest of its row into the wrong columns. */
const isShifted = (cells, width) =>
  cells.length > width &&
  (cells.slice(width).some(isFilled) || cells.some((cell) => /^\s+"[^"]*$/.test(cell)));

/** The code of what keeps a whole row from being a record, if anything does. */
export const faultOf = ({ cells }, { titles }) => {
  if (isShifted(cells, titles.length)) return "import_shifted_row";
  return isTotal(cells) ? "import_totals_row" : null;
};
