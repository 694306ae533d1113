import { groupBy, sortedBy, unique } from "../../../utils/lists.js";
import { isFilled, lineOf } from "../cells.js";
import { TITLE_DEPTH } from "../limits.js";
import { parseTitle } from "./concepts.js";
import { isWeak, matchTitle } from "./patterns.js";
import { listCellShapes } from "./shapes.js";

export const LONGEST_TITLE = 80;

/** The concepts that a cell above several titles passes on to them. */
const GROUP_CONCEPTS = ["purchase", "install", "warranty", "retire", "billing", "site"];

/** A title as a person would write it, without Homebox's prefix. */
const titleOf = (cell) =>
  lineOf(cell)
    .slice(0, LONGEST_TITLE)
    .replace(/^HB[. ](field[. ])?/i, "")
    .replace(/_/g, " ")
    .trim();

const findField = (title, kind) =>
  matchTitle(title, kind.patterns).find((match) => !isWeak(match) && !match.unknownCount)?.field;

/** An id such as "EQ-001". A title such as "Phone2" has fewer digits. */
const ID = /^[A-Z]+-?\d{3,}$/;

export const isValue = (cell) =>
  ID.test(cell) ||
  listCellShapes(cell).some((shape) => ["date", "email", "phone", "number"].includes(shape));

const isYear = (cell) => listCellShapes(cell).includes("year");

/**
 * Finds the column titles among `rows` of `{ cells }`: the row that names the most fields, as
 * `{ index, score, hasValues }`. A score of 1 may be a caption, so the first row that is about as
 * wide as the table then wins, unless the sheet is a single-column list.
 */
export const findTitleRow = (rows, kind) => {
  const candidates = rows.slice(0, TITLE_DEPTH).map(({ cells }, index) => {
    const filled = cells.filter(isFilled);
    const titles = filled.filter((cell) => !isValue(cell)).map(titleOf);
    const fields = unique(titles.flatMap((title) => findField(title, kind) ?? []));
    const valueCount = filled.length - titles.length;
    // A record may hold one known word by chance, but titles may also be years.
    const penalty = Math.min(valueCount, fields.length > 1 || filled.some(isYear) ? 1 : 2);
    return {
      index,
      width: filled.length,
      hasValues: valueCount > 0,
      score: fields.length - penalty,
    };
  });
  const [best] = sortedBy(candidates, ({ score }) => -score);
  // A record such as "Computer, Office, Retired" may name more fields than the titles above it.
  if (best?.score > 1)
    return candidates.find(
      ({ score, width }) => score > Math.max(1, best.score / 2) && width >= best.width,
    );
  const maxWidth = Math.max(...candidates.map(({ width }) => width));
  const wideRows = candidates.filter(({ width }) => width > Math.max(1, maxWidth / 2));
  if (!wideRows.length) return best ?? { index: 0, score: 0 };
  const isSingleColumn = wideRows.length < candidates.length / 2;
  return isSingleColumn && best.score > wideRows[0].score ? best : wideRows[0];
};

const MIN_PREFIXED_TITLES = 4;

/** A database may begin every title with its table's abbreviation, which says nothing of a column. */
const dropCommonPrefix = (titles) => {
  const getPrefix = (title) => /^\p{L}+[ .](?=.)/u.exec(title)?.[0];
  const groups = [...groupBy(titles.filter(getPrefix), getPrefix)];
  const minCount = Math.max(MIN_PREFIXED_TITLES, titles.length * 0.75);
  const [prefix] = groups.find(([, { length }]) => length >= minCount) ?? [];
  if (!prefix || !parseTitle(prefix).unknownCount) return titles;
  return titles.map((title) => (title.startsWith(prefix) ? title.slice(prefix.length) : title));
};

/** True if `cellsBelow` divide a title of `cells`, as "Make" and "Model" do under "Equipment". */
export const isSecondTitleRow = (cells, cellsBelow) => {
  const indexes = [...cellsBelow.keys()].filter(
    (index) => isFilled(cellsBelow[index]) && cellsBelow[index] !== cells[index],
  );
  const isUntitled = (index) => !isFilled(cells[index]);
  const isUnderGroup = (index) =>
    isUntitled(index) || (indexes.includes(index + 1) && isUntitled(index + 1));
  return (
    indexes.length > 1 &&
    indexes.every((index) => isUnderGroup(index) && !isValue(cellsBelow[index])) &&
    indexes.some((index) => parseTitle(titleOf(cellsBelow[index])).concepts.size > 0)
  );
};

/**
 * Returns the titles in `cells`. "Date" under a "Warranty" in `cellsAbove` is "Warranty Date", and
 * a column with no title of its own has the one above.
 */
export const buildTitles = (cells, cellsAbove = [], kind) => {
  const isCaption = cellsAbove.findLastIndex(isFilled) <= cells.findIndex(isFilled);
  let group = "";
  const length = Math.max(cells.length, isCaption ? 0 : cellsAbove.findLastIndex(isFilled) + 1);
  const titles = Array.from({ length }, (_, index) => {
    const titleAbove = isCaption ? "" : titleOf(cellsAbove[index]);
    const title = titleOf(cells[index]) || titleAbove;
    group = titleAbove || group;
    const { concepts } = parseTitle(group);
    if (!title || title === group || !GROUP_CONCEPTS.some((one) => concepts.has(one))) return title;
    return findField(`${group} ${title}`, kind) ? `${group} ${title}` : title;
  });
  return dropCommonPrefix(titles);
};
