import { guessKind } from "../../equipment/catalog/guessKind.js";
import { isFilled, lineOf } from "../cells.js";
import { findLoneCell } from "./headings.js";

// A row that looks like a record may be none. Only the user can judge, so it is kept and flagged.

const EXAMPLE_WORDS =
  "example|sample|beispiel|exemple|ejemplo|exemplo|esempio|voorbeeld|contoh|пример|مثال|示例|例";
const EXAMPLE = new RegExp(
  String.raw`^(?:(?:${EXAMPLE_WORDS})(?: row| entry| only| ?\d)?(?:$| ?[:：–-] ?\D)|e\.g\.[ ,]|e[gxj]: )|\((?:${EXAMPLE_WORDS})\)`,
  "iu",
);

/** A lab has a real "Sample freezer", so these weaker signs count only in the first rows. */
const TEMPLATE_ROW_COUNT = 5;
const EXAMPLE_PREFIX = new RegExp(String.raw`^(?:${EXAMPLE_WORDS}) `, "iu");
const TEMPLATE_REMARK =
  /^(?:example|sample (?:row|data|entry))\W*$|\b(?:replace|delete|remove|overwrite) this (?:example|sample|row)\b/i;

/** A heading may have a number, a subtotal or a formula's zero beside it. */
const HEADING_FIELDS = ["price", "totalPrice"];
const IDENTITY_FIELDS = ["serial", "email", "phone"];
const MAX_SECTION_NUMBER_LENGTH = 3;
const ZERO = /^\p{Sc}?0([.,]0+)?$/u;

/** A row stands out if most others have this many times its facts, and at least two. */
const MIN_FACT_RATIO = 4;
const MAX_BARE_FACT_COUNT = 2;

const isFact = (cell, index) =>
  isFilled(cell) &&
  !ZERO.test(cell) &&
  (index > 0 || lineOf(cell).length > MAX_SECTION_NUMBER_LENGTH);

/** Returns, for each of `rows`, whether it has little but a name where most rows say far more. */
const listBareRows = (rows, columns, { nameFields }) => {
  const factIndexes = columns
    .filter(({ field, ignored }) => !ignored && ![...nameFields, ...HEADING_FIELDS].includes(field))
    .map(({ index }) => index);
  const counts = rows.map(
    ({ cells }) => factIndexes.filter((index) => isFact(cells[index], index)).length,
  );
  // Two thirds of the rows have at least this many.
  const usualCount = Uint16Array.from(counts).sort()[Math.floor(rows.length / 3)];
  const maxCount = Math.min(MAX_BARE_FACT_COUNT, usualCount / MIN_FACT_RATIO);
  const isIdentified = ({ cells }) =>
    columns.some(({ field, index }) => IDENTITY_FIELDS.includes(field) && isFilled(cells[index]));
  return rows.map((row, at) => usualCount >= 2 && counts[at] <= maxCount && !isIdentified(row));
};

/** True for a name of no known type that stands alone above a fuller row. */
const mayBeHeading = (row, nextRow) => {
  const cell = findLoneCell(row.cells);
  return Boolean(cell && nextRow) && !findLoneCell(nextRow.cells) && !guessKind(cell.text)?.type;
};

/** Returns a function that gives the code of the doubt about the row at `position`, if any. */
export const createDoubtFinder = (rows, columns, kind) => {
  const isNaming = ({ field }, order) => order === 0 || kind.nameFields.includes(field);
  const labelIndexes = columns.filter(isNaming).map(({ index }) => index);
  const isExample = ({ cells }, position) => {
    const hasLabel = (pattern) => labelIndexes.some((index) => pattern.test(cells[index]));
    if (hasLabel(EXAMPLE)) return true;
    if (position >= TEMPLATE_ROW_COUNT) return false;
    return hasLabel(EXAMPLE_PREFIX) || cells.some((cell) => TEMPLATE_REMARK.test(cell));
  };
  const continuesCount = (position) =>
    Number(rows[position].cells[0]) === Number(rows[position - 1]?.cells[0]) + 1;
  const bareRows = kind.flagsBareRows ? listBareRows(rows, columns, kind) : [];

  return (position, { hasSections }) => {
    const row = rows[position];
    if (isExample(row, position)) return "import_example_row";
    const isLone = kind.hasRoomHeadings && !hasSections && mayBeHeading(row, rows[position + 1]);
    return isLone || (bareRows[position] && !continuesCount(position))
      ? "import_lone_name"
      : undefined;
  };
};
