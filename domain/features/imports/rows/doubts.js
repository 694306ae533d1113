import { guessKind } from "../../equipment/catalog/guessKind.js";
import { lineOf, saysNothing } from "../cells.js";
import { findLoneCell } from "./headings.js";

// A row that looks like a record may be none. Only the user can judge, so it is kept and flagged.

const EXAMPLE_WORDS =
  "example|sample|beispiel|exemple|ejemplo|exemplo|esempio|voorbeeld|contoh|пример|مثال|示例|例";
const EXAMPLE = new RegExp(
  String.raw`^(?:(?:${EXAMPLE_WORDS})(?: row| entry| only| ?\d)?(?:$| ?[:：–-] ?\D)|e\.g\.|e[gxj]: )|\((?:${EXAMPLE_WORDS})\)`,
  "iu",
);

/** A heading may have a number, a subtotal or a formula's zero beside it. */
const HEADING_FIELDS = ["reference", "price", "totalPrice"];
const MAX_SECTION_NUMBER_LENGTH = 3;
const ZERO = /^\p{Sc}?0([.,]0+)?$/u;

/** A row that has only a name stands out if this share of all rows has at least two facts more. */
const MIN_FULL_ROW_SHARE = 2 / 3;

const isFact = (cell, index) =>
  !saysNothing(cell) &&
  !ZERO.test(cell) &&
  (index > 0 || lineOf(cell).length > MAX_SECTION_NUMBER_LENGTH);

/** Returns, for each of `rows`, whether it has only a name where most rows say more. */
const listBareRows = (rows, columns, { nameFields }) => {
  const factIndexes = columns
    .filter(({ field, ignored }) => !ignored && ![...nameFields, ...HEADING_FIELDS].includes(field))
    .map(({ index }) => index);
  const hasFactIn =
    ({ cells }) =>
    (index) =>
      isFact(cells[index], index);
  const spans = rows.map((row) => [
    factIndexes.find(hasFactIn(row)),
    factIndexes.findLast(hasFactIn(row)),
  ]);
  const fullRowCount = spans.filter(([first, last]) => first !== last).length;
  return spans.map(
    ([first]) => first === undefined && fullRowCount >= rows.length * MIN_FULL_ROW_SHARE,
  );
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
  const bareRows = kind.flagsBareRows ? listBareRows(rows, columns, kind) : [];

  return (position, { hasSections }) => {
    const row = rows[position];
    if (labelIndexes.some((index) => EXAMPLE.test(row.cells[index]))) return "import_example_row";
    const isLone = kind.hasRoomHeadings && !hasSections && mayBeHeading(row, rows[position + 1]);
    return isLone || bareRows[position] ? "import_lone_name" : undefined;
  };
};
