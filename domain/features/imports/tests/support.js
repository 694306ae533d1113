import { importOptions } from "../options.js";
import { readSheet } from "../readSheet.js";
import { keepRow } from "../rows/table.js";

export const today = "2027-01-07";

export const read = (grid, options) => {
  const rows = [];
  grid.forEach((cells, index) => keepRow(rows, index + 1, cells));
  const sheet = readSheet({ rows }, { ...importOptions.parse({}), today, ...options });
  const flags = sheet.problems.map(({ row, code, outcome }) => [row, code, outcome]);
  return { ...sheet, flags, records: sheet.entries.map(({ record }) => record) };
};

/** A sheet of one row, given as title → cell. */
export const readRow = (cells, options) => {
  const row = { Name: "Thing", ...cells };
  const sheet = read([Object.keys(row), Object.values(row)], options);
  return { ...sheet, record: sheet.records[0] };
};

export const readColumn = (field, cells, options) => {
  const sheet = read([["Name", field], ...cells.map((cell) => ["Thing", cell])], options);
  return { ...sheet, values: sheet.records.map((record) => record[field]) };
};

/** A sheet given as lines, with "|" between the cells. */
export const readLines = (lines, options) =>
  read(
    lines.map((line) => line.split("|")),
    options,
  );
