import { invalidField } from "../../errors/refusal.js";
import { groupBy, sortedBy, unique } from "../../utils/lists.js";
import { squash } from "../search/search.js";
import { isFilled, lineOf } from "./cells.js";
import { TITLE_DEPTH } from "./limits.js";

const LONGEST_TITLE = 80;

/** Columns of Tendbook's own export that would say nothing in the notes. */
const BOOKKEEPING = /^((property|unit|business)Id|propertyName|created(At|By)|sharedWithTenant)$/;

/** A title as a person would write it, without Homebox's prefix. */
const titleOf = (cell) =>
  lineOf(cell)
    .slice(0, LONGEST_TITLE)
    .replace(/^HB[. ](field[. ])?/i, "")
    .replace(/_/g, " ");

const keyOf = (title) => squash(title.replace(/#|\b(no|nr|num)\b/gi, "number"));

const TITLE_SUFFIX = /[([].*|\b(in )?(USD|EUR|GBP|CAD|AUD|CHF)$/i;

/** "Warranty (months)" is known with its brackets, and "Price (USD)" without. */
const meaningOf = (title, kind) =>
  kind.titles.get(keyOf(title)) ?? kind.titles.get(keyOf(title.replace(TITLE_SUFFIX, "")));

/**
 * Finds the column titles among `rows` of `{ cells }`: the row that names the most fields, as
 * `{ index, score }`. A score of 1 may be a caption, so the first multi-cell row then wins, unless
 * the sheet is a single-column list.
 */
export const findTitleRow = (rows, kind) => {
  const candidates = rows.slice(0, TITLE_DEPTH).map(({ cells }, index) => {
    const filled = cells.filter(isFilled);
    const fields = filled.flatMap((cell) => meaningOf(titleOf(cell), kind)?.field ?? []);
    return { index, width: filled.length, score: unique(fields).length };
  });
  const [best] = sortedBy(candidates, ({ score }) => -score);
  if (best?.score > 1) return best;
  const multiCellRows = candidates.filter(({ width }) => width > 1);
  if (!multiCellRows.length) return best ?? { index: 0, score: 0 };
  const isSingleColumn = multiCellRows.length < candidates.length / 2;
  return isSingleColumn && best.score > multiCellRows[0].score ? best : multiCellRows[0];
};

/** Each field goes to its most telling column that holds anything. Notes can have several. */
const matchByTitle = (columns, kind, fields) => {
  const claims = columns
    .map((column) => ({ column, ...meaningOf(column.title, kind) }))
    .filter(({ field }) => fields.includes(field));
  const matched = new Map();
  for (const [field, rivals] of groupBy(claims, (claim) => claim.field)) {
    const ranked = sortedBy(rivals, ({ column, rank }) => (column.example ? rank : Infinity));
    for (const { column } of field === "notes" ? ranked : [ranked[0]]) matched.set(column, field);
  }
  if (![...matched.values()].some((field) => /name$/i.test(field))) {
    const titled = (word) => columns.filter(({ title }) => keyOf(title) === word);
    matched.set(kind.lesserNames.flatMap(titled)[0], "name");
  }
  return matched;
};

const checkMapping = (mapping, fields) => {
  const chosen = Object.values(mapping).filter((field) => field && field !== "notes");
  const known = unique(chosen).filter((field) => fields.includes(field));
  if (known.length < chosen.length) throw invalidField("mapping", "invalid_value");
  return chosen;
};

/**
 * The sheet's columns as `{ index, title, example, field }`. `mapping` holds the user's choices
 * by index: a field, or null for a column that is `ignored` even for the notes.
 */
export const describeColumns = ({ titles, rows }, kind, { fields, mapping }) => {
  const chosen = checkMapping(mapping, fields);
  const columns = titles
    .map((cell, index) => {
      const example = lineOf(rows.find(({ cells }) => isFilled(cells[index]))?.cells[index]);
      return { index, title: titleOf(cell), example: example.slice(0, LONGEST_TITLE) };
    })
    .filter(({ title, example }) => title || example);
  const matched = matchByTitle(columns, kind, fields);

  return columns.map((column) => {
    const choice = mapping[column.index];
    const match = matched.get(column);
    const field = choice === undefined && match && !chosen.includes(match) ? match : choice;
    const ignored = choice === null || (!field && BOOKKEEPING.test(column.title));
    return { ...column, field: field ?? null, ignored };
  });
};

/** Splits camel case into lower-case words. A suffix such as "(EUR)" stays as it is. */
const normalizeTitle = (title) => {
  const name = title.replace(TITLE_SUFFIX, "");
  return name.replace(/([a-z])([A-Z])/g, "$1 $2").toLowerCase() + title.slice(name.length);
};

/** What stands before a column's text in the notes. Remarks need nothing. */
export const noteLabel = ({ title }, kind) => {
  const { field } = meaningOf(title, kind) ?? {};
  if (!title || field === "notes") return "";
  const [first, ...rest] = field ? normalizeTitle(title) : title;
  return `${first.toUpperCase()}${rest.join("")}: `;
};
