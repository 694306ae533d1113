import { invalid } from "@tendbook/domain/errors/refusal.js";
import { findTitleRow } from "@tendbook/domain/features/imports/columns/header.js";
import { MAX_COLUMNS, MAX_ROWS, TITLE_DEPTH } from "@tendbook/domain/features/imports/limits.js";
import { keepRow } from "@tendbook/domain/features/imports/rows/table.js";
import Papa from "papaparse";

// A tie goes to the first, and a title is likeliest to hold a comma.
const SEPARATORS = ["\t", ";", "|", ","];

const LAST_SHEET_ROW = 2 ** 20;
const MAX_TITLE_LINE_LENGTH = 16 * 1024;

/** Lines above the table would mislead Papa about the separator, so it is shown only the titles. */
const parseTitleLine = (text, kind) => {
  const lines = text
    .split(/\n+/, TITLE_DEPTH)
    .map((line) =>
      Papa.parse(line.slice(0, MAX_TITLE_LINE_LENGTH), { delimitersToGuess: SEPARATORS }),
    );
  const rows = lines.map(({ data: [cells = []] }) => ({ cells: cells.slice(0, MAX_COLUMNS) }));
  return lines[findTitleRow(rows, kind).index];
};

const splitCell = (cell) => Papa.parse(cell, { delimitersToGuess: SEPARATORS }).data[0] ?? [];

/**
 * A line that another program appended may have another separator than the titles. A spreadsheet
 * that did not know the separator saves each line as one quoted cell.
 */
const splitForeignLine = (cells, width) => {
  if (cells.length > 1 || width < 3 || !cells[0]) return cells;
  const otherCells = splitCell(cells[0]);
  return otherCells.length >= width ? otherCells : cells;
};

/**
 * In a file that was typed by hand, a comma before a space is part of a text. Such cells are
 * joined only if that gives the row exactly as many cells as there are titles.
 */
const joinUnquotedTexts = (cells, width, separator) => {
  if (cells.length <= width) return cells;
  const joined = [];
  for (const cell of cells) {
    const isContinuation = joined.length > 0 && /^ [^"]+$/.test(cell);
    joined.push(isContinuation ? joined.pop() + separator + cell : cell);
  }
  return joined.length === width ? joined : cells;
};

/** The `rows` of a CSV or TSV file, numbered as a spreadsheet shows them. */
export const readDelimitedText = (text, kind) => {
  const {
    meta,
    data: [titles = []],
  } = parseTitleLine(text, kind);
  const { length: width } = titles.length === 1 ? splitCell(titles[0]) : titles;
  const rows = [];
  let number = 0;
  Papa.parse(text, {
    delimiter: meta.delimiter,
    step: ({ data, errors }) => {
      number += 1;
      if (errors.length) throw invalid(`import_open_quote:${number}`);
      if (number > LAST_SHEET_ROW + 1) throw invalid(`import_too_many_rows:${MAX_ROWS}`);
      keepRow(
        rows,
        number,
        joinUnquotedTexts(splitForeignLine(data, width), width, meta.delimiter),
      );
    },
  });
  return { rows };
};
