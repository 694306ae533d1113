import { guessKind } from "../../equipment/catalog/guessKind.js";
import { splitWords } from "../../equipment/catalog/nameTerms.js";
import { isFilled, lineOf } from "../cells.js";
import { isRoomName } from "./roomNames.js";

export const MAX_HEADING_LENGTH = 60;

/** A heading with one of these words groups by kind, and is no room. */
export const CATEGORY_WORDS = splitWords(`appliances electronics furniture tools equipment jewelry
  jewellery clothing computers hvac plumbing electrical heating lighting fixtures systems items
  misc miscellaneous other`);

/** A cell that stands alone in one of these columns may be a record that has nothing else. */
const IDENTIFYING_FIELDS = ["type", "brand", "brandModel", "model", "serial", "email", "phone"];

/** Returns the `{ index, text }` of the only filled cell, if there is just one and it has a word. */
export const findLoneCell = (cells) => {
  const index = cells.findIndex(isFilled);
  if (index !== cells.findLastIndex(isFilled)) return undefined;
  const text = lineOf(cells[index]);
  return /\p{L}/u.test(text) ? { index, text } : undefined;
};

const isUpperCase = (text) => /\p{Lu}{3}/u.test(text) && !/\p{Ll}/u.test(text);

/** The first section's heading may stand above the titles, or be the name of the sheet. */
export const findFirstHeading = ({ rowsAbove }, sheet = "") =>
  [findLoneCell(rowsAbove.at(-1)?.cells ?? [])?.text ?? "", sheet].find(
    (text) => isRoomName(text) || guessKind(text)?.type,
  );

/**
 * Returns a function that gives the text of the row at `position`, if it is a heading. A lone name
 * is an item, unless it looks like a heading in a sheet that `hasSections`, which it has once one
 * has been found. A heading stands out most where it `followsBreak`: a total or an empty row.
 */
export const createHeadingFinder = (rows, columns, kind) => {
  const isFact = ({ field, example }) => field && field !== "notes" && example;
  const factIndexes = columns.filter(isFact).map(({ index }) => index);

  /** A room's heading may have a remark beside it. */
  const findRoomCell = ({ cells }) => {
    const filled = factIndexes.filter((index) => isFilled(cells[index]));
    const text = filled.length === 1 && factIndexes.length > 2 && lineOf(cells[filled[0]]);
    return text && isRoomName(text) ? { index: filled[0], text } : undefined;
  };

  const isHeadingAmongNames = ({ index, text }, position, { hasSections, followsBreak }) => {
    const isFirst = position === 0;
    if (isRoomName(text)) return hasSections || isFirst || isUpperCase(text);
    const { cells: nextCells } = rows[position + 1];
    if (guessKind(text)?.type || findLoneCell(nextCells)) return false;
    if (CATEGORY_WORDS.includes(splitWords(text).at(-1))) return true;
    const standsOut = isUpperCase(text) && !isUpperCase(lineOf(nextCells[index]));
    return isFirst
      ? standsOut || rows.some(findRoomCell)
      : hasSections && (standsOut || followsBreak);
  };

  return (position, context) => {
    const row = rows[position];
    const cell = rows[position + 1] && (findLoneCell(row.cells) ?? findRoomCell(row));
    if (!cell || cell.text.length > MAX_HEADING_LENGTH) return undefined;
    const { field } = columns.find(({ index }) => index === cell.index) ?? {};
    const isName = kind.nameFields.includes(field) || IDENTIFYING_FIELDS.includes(field);
    const fitsColumn = isName
      ? kind.hasRoomHeadings && isHeadingAmongNames(cell, position, context)
      : field === "room" || cell.index === columns[0]?.index;
    const isHeading = fitsColumn || row.isMergedAcross || cell.text.endsWith(":");
    return isHeading ? cell.text.replace(/\s*:$/, "") : undefined;
  };
};
