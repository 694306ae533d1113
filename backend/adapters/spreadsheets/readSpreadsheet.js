import { createReadStream } from "node:fs";
import { readFile } from "node:fs/promises";
import { buffer } from "node:stream/consumers";
import { invalid } from "@tendbook/domain/errors/refusal.js";
import { KINDS } from "@tendbook/domain/features/imports/kinds/index.js";
import { MAX_SHEET_BYTES, MAX_SHEET_MB } from "@tendbook/domain/features/imports/limits.js";
import { withIds } from "@tendbook/domain/features/imports/plan/ids.js";
import { readSheet } from "@tendbook/domain/features/imports/readSheet.js";
import { withArchive } from "./archive.js";
import { decodeText } from "./decodeText.js";
import { readDelimitedText } from "./delimitedText.js";
import { findHomeboxRoot, readHomeboxExport } from "./homebox.js";
import { isVCardText, readVCards } from "./vcards.js";

const ZIP = "504b0304";
const OLD_OFFICE = "d0cf11e0";

/** The titles of a tabulated file are the importer's own, so none was misunderstood. */
const TITLE_PROBLEMS = ["import_unmatched_columns", "import_column_guessed"];

const checkSheetSize = ({ size }) => {
  if (size > MAX_SHEET_BYTES) throw invalid(`file_too_large:${MAX_SHEET_MB}`);
};

const readZip = (file, options) =>
  withArchive(file.path, async (archive) => {
    const root = findHomeboxRoot(archive);
    if (root !== undefined) {
      if (options.kind !== "equipment") throw invalid("import_equipment_file");
      return readHomeboxExport(archive, root);
    }
    checkSheetSize(file);
    const { readWorkbook } = await import("./workbook.js");
    return readWorkbook(archive, KINDS[options.kind], options);
  });

const readText = async (file, options) => {
  checkSheetSize(file);
  const { text, ...decoding } = decodeText(await readFile(file.path), options);
  if (!isVCardText(text)) return { ...decoding, ...readDelimitedText(text, KINDS[options.kind]) };
  if (options.kind !== "customers") throw invalid("import_contacts_file");
  return { ...decoding, ...readVCards(text) };
};

/** A file is judged by its content: phones and browsers disagree on the names of these types. */
const readSource = async (file, options) => {
  if (!file.size) throw invalid("file_empty");
  const signature = (await buffer(createReadStream(file.path, { end: 3 }))).toString("hex");
  if (signature === OLD_OFFICE) throw invalid("import_old_workbook");
  return (signature === ZIP ? readZip : readText)(file, options);
};

/** Returns the `entries` of the file at `file.path`, each with its id, and all else that a preview shows. */
export const readSpreadsheet = async (file, options) => {
  const { isTabulated, ...source } = await readSource(file, options);
  const header = isTabulated && source.rows.length > 0 && { titled: true, headerRow: 0 };
  const { entries, topRows, problems, ...read } = readSheet(source, { ...options, ...header });
  return {
    ...read,
    entries: withIds(entries, KINDS[options.kind], options.placeId),
    problems: problems.filter(({ code }) => !isTabulated || !TITLE_PROBLEMS.includes(code)),
    topRows: isTabulated ? [] : topRows,
  };
};
