import { isAscii } from "node:buffer";
import { invalid } from "@tendbook/domain/errors/refusal.js";
import { findTitleRow } from "@tendbook/domain/features/imports/columns.js";
import { MAX_COLUMNS, MAX_ROWS, TITLE_DEPTH } from "@tendbook/domain/features/imports/limits.js";
import { keepRow } from "@tendbook/domain/features/imports/table.js";
import chardet from "chardet";
import iconv from "iconv-lite";
import Papa from "papaparse";
import { LAST_SHEET_ROW } from "./workbook.js";

// eslint-disable-next-line no-control-regex -- No text holds these, and every picture does.
const NOT_TEXT = /^%PDF|[\x01-\x08]/;

// A tie goes to the first, and a title is likeliest to hold a comma.
const SEPARATORS = ["\t", ";", "|", ","];

const BLOCK = 16 * 1024;

/**
 * What chardet is shown: whole lines from where ASCII ends, since it takes seconds over a large
 * file, and their accents again, since with fewer than four it takes UTF-8 for Latin-1.
 */
const sampleOf = (buffer) => {
  let start = 0;
  while (start + BLOCK < buffer.length && isAscii(buffer.subarray(start, start + BLOCK))) {
    start += BLOCK;
  }
  const blocks = buffer.subarray(start, start + 4 * BLOCK);
  const lines = blocks.subarray(0, blocks.indexOf("\n", BLOCK) + 1 || undefined);
  const accents = lines.filter((byte) => byte > 0x7f);
  return Buffer.concat([lines, accents, accents, accents]);
};

/** Lines above the table would mislead Papa about the separator, so it is shown only the titles. */
const separatorOfTitles = (text, kind) => {
  const lines = text
    .split(/\n+/, TITLE_DEPTH)
    .map((line) => Papa.parse(line.slice(0, BLOCK), { delimitersToGuess: SEPARATORS }));
  const rows = lines.map(({ data: [cells = []] }) => ({ cells: cells.slice(0, MAX_COLUMNS) }));
  return lines[findTitleRow(rows, kind).index].meta.delimiter;
};

/** The `rows` of a CSV or TSV file, numbered as a spreadsheet shows them, and its `encoding`. */
export const readDelimitedText = (buffer, kind, options) => {
  const encoding = options.encoding ?? chardet.detect(sampleOf(buffer));
  if (!iconv.encodingExists(encoding)) throw invalid("import_unknown_encoding");
  const text = iconv.decode(buffer, encoding).replace(/\r+\n?/g, "\n");
  if (NOT_TEXT.test(text.slice(0, 200))) throw invalid("import_not_a_sheet");

  const rows = [];
  let number = 0;
  Papa.parse(text, {
    delimiter: separatorOfTitles(text, kind),
    step: ({ data, errors }) => {
      number += 1;
      if (errors.length) throw invalid(`import_open_quote:${number}`);
      if (number > LAST_SHEET_ROW + 1) throw invalid(`import_too_many_rows:${MAX_ROWS}`);
      keepRow(rows, number, data);
    },
  });
  return { rows, encoding };
};
