import { keepRow } from "@tendbook/domain/features/imports/rows/table.js";
import { unique } from "@tendbook/domain/utils/lists.js";

/**
 * Lays out records of title → cell as the `rows` of a sheet, so that a file that is no spreadsheet
 * gets the same preview. The titles are row 0, so each record's row is its position in the file.
 */
export const tabulate = (records) => {
  const listTitles = (record) => Object.keys(record).filter((title) => record[title]);
  const titles = unique(records.flatMap(listTitles));
  const rows = [];
  keepRow(rows, 0, titles);
  for (const [index, record] of records.entries()) {
    keepRow(
      rows,
      index + 1,
      titles.map((title) => record[title] || ""),
    );
  }
  return { rows, isTabulated: true };
};
