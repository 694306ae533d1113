import { toCompactKey } from "../../search/search.js";
import { lineOf, wordList, yesOrNo } from "../cells.js";
import { pastDate } from "../dates.js";

const RETIRED_WORDS = wordList(`sold, archived, retired, disposed, scrapped, decommissioned,
  discarded, donated, recycled, trashed, garbage, thrown, given away, gave away, written off,
  write off, scrap, disposal, destroyed, junked, condemned, lost, stolen, verkauft, entsorgt,
  ausgemustert, vendu, vendido, مباع`);

const DETAIL = /[,(:].*| (in|on|to|for|of|at|\d+)\b.*|(?<=thrown) .*/i;

/** "Sold to Ana" and "Disposed of" say that an item is gone. "Lost property room" does not. */
export const saysRetired = (text) =>
  Boolean(text) && RETIRED_WORDS.includes(toCompactKey(text.replace(DETAIL, "")));

/** Reads a cell under a title such as "Sold" as a date, or else as whether the item is gone. */
export const readRetirement = (cell, context) => {
  if (saysRetired(lineOf(cell))) return { value: true };
  const answer = yesOrNo(cell);
  if (!answer.error) return answer;
  const date = pastDate(cell, context);
  const [year] = /\b(19|20)\d\d\b/.exec(lineOf(cell)) ?? [];
  return date.error && year ? pastDate(year, context) : date;
};

/**
 * Returns the day on which the row's item was retired, if it was. One that went on an unknown day
 * is retired on the day of the import. People also write "Sold" in place of the room.
 */
export const getRetiredDate = (row, { today }) => {
  const { values } = row;
  const textFields = row
    .listColumns(["status", "room"])
    .filter((column) => saysRetired(row.getResult(column).value))
    .map(({ field }) => field);
  const answerFields = ["retiredDate", "retired"].filter((field) => values[field] === true);
  const dateField = ["retiredDate", "retired"].find((field) => typeof values[field] === "string");
  row.spare("status");
  row.note(...textFields, ...(dateField ? [] : answerFields));
  if (row.getPrecision([dateField])) row.note(dateField);
  if (textFields.includes("room")) values.room = undefined;

  if (values[dateField] <= today) return values[dateField];
  if (dateField) row.flag(dateField, "import_future_date", "noted");
  return textFields.length || answerFields.length ? today : undefined;
};
