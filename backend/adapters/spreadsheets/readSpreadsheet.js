import { invalid } from "@tendbook/domain/errors/refusal.js";
import { KINDS } from "@tendbook/domain/features/imports/kinds.js";
import { withIds } from "@tendbook/domain/features/imports/matching.js";
import { readSheet } from "@tendbook/domain/features/imports/readSheet.js";
import { readDelimitedText } from "./delimitedText.js";
import { readWorkbook } from "./workbook.js";

const ZIP = "504b0304";
const OLD_OFFICE = "d0cf11e0";

/** A file is judged by its content: phones and browsers disagree on the names of these types. */
const readCells = (buffer, kind, options) => {
  const signature = buffer.toString("hex", 0, 4);
  if (!buffer.length) throw invalid("file_empty");
  if (signature === OLD_OFFICE) throw invalid("import_old_workbook");
  return (signature === ZIP ? readWorkbook : readDelimitedText)(buffer, kind, options);
};

export default async ({ bytes, options }) => {
  const kind = KINDS[options.kind];
  const { rows, ...source } = await readCells(Buffer.from(bytes), kind, options);
  const { entries, ...read } = readSheet(rows, options);
  return { ...source, ...read, entries: withIds(entries, kind, options.placeId) };
};
