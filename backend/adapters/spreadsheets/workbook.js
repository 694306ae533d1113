import { text } from "node:stream/consumers";
import { invalid, invalidField, Refusal } from "@tendbook/domain/errors/refusal.js";
import { isFilled } from "@tendbook/domain/features/imports/cells.js";
import { findTitleRow } from "@tendbook/domain/features/imports/columns.js";
import { MAX_UNPACKED_MB } from "@tendbook/domain/features/imports/limits.js";
import { keepRow } from "@tendbook/domain/features/imports/table.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import readExcelFile from "read-excel-file/universal";
import yauzl from "yauzl";
import { parseColumnNumber, readDisplayedValues } from "./displayedValues.js";
// Unlike the Node entry, this one unpacks by the ZIP's directory, which is what was measured.

export const LAST_SHEET_ROW = 2 ** 20;

const MAX_MILLION_CELLS = 5;

/** The address of a row or a cell, and the end of its tag if it is empty. */
const ADDRESS = /\sr\s*=\s*["']([^"']*)["']([^<>]{0,200}\/>)?/g;

/** The library fills the whole rectangle up to a sheet's farthest value, however empty it is. */
const cellsSpanned = (xml) => {
  let [height, width] = [0, 0];
  for (const [, address, isEmpty] of xml.matchAll(ADDRESS)) {
    const [, letters, row = Infinity] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
    if (row > LAST_SHEET_ROW) throw invalid("import_damaged_workbook");
    if (isEmpty || !letters) continue;
    height = Math.max(height, row);
    width = Math.max(width, parseColumnNumber(letters));
  }
  return height * width;
};

/** yauzl fails an entry that unpacks to more than it declares, so the sizes can be trusted. */
const checkSize = async (buffer) => {
  const zip = await yauzl.fromBufferPromise(buffer);
  let [bytes, cells] = [0, 0];
  for await (const entry of zip.eachEntry()) {
    bytes += entry.uncompressedSize;
    if (bytes > MAX_UNPACKED_MB * 1024 ** 2) {
      throw invalid(`import_unpacks_too_large:${MAX_UNPACKED_MB}`);
    }
    const content = await text(await zip.openReadStreamPromise(entry));
    if (/<(\w+:)?sheetData\b/.test(content)) cells += cellsSpanned(content);
    if (cells > MAX_MILLION_CELLS * 1e6)
      throw invalid(`import_too_many_cells:${MAX_MILLION_CELLS}`);
  }
};

const refuseAsDamaged = (error) => {
  throw error instanceof Refusal ? error : invalid("import_damaged_workbook");
};

const openSheets = async (buffer) => {
  await checkSize(buffer);
  return readExcelFile(new Blob([buffer]));
};

const titleScore = ({ data }, kind) =>
  findTitleRow(
    data.filter((cells) => cells.some(isFilled)).map((cells) => ({ cells })),
    kind,
  ).score;

/** The `rows` of the `sheet` that was asked for, or else of the one with the most known titles. */
export const readWorkbook = async (buffer, kind, options) => {
  const sheets = (await openSheets(buffer).catch(refuseAsDamaged)).filter(
    ({ data }) => data.length,
  );
  if (!sheets.length) throw invalid("file_empty");
  const chosen = options.sheet
    ? sheets.find(({ sheet }) => sheet === options.sheet)
    : sortedBy(sheets, (sheet) => -titleScore(sheet, kind))[0];
  if (!chosen) throw invalidField("sheet", "invalid_value");

  const values = await readDisplayedValues(buffer, chosen).catch(refuseAsDamaged);
  const rows = [];
  values.forEach((cells, index) => keepRow(rows, index + 1, cells));
  return { rows, sheet: chosen.sheet, sheets: sheets.map(({ sheet }) => sheet) };
};
