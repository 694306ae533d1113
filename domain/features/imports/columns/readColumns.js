import { entryOf, sortedBy } from "../../../utils/lists.js";
import { saysNothing, textOf } from "../cells.js";
import { noteLabel } from "./columns.js";
import { parseTitle } from "./concepts.js";

/** One clear date settles up to this many others without a question. */
const MAX_SETTLED_BY_ONE_CELL = 2;

/** An amount in a cell that is merged over several rows counts once. */
const AMOUNT_FIELDS = ["price", "totalPrice", "cost"];

/** One object for all cells without a reader, of which a wide sheet has millions. */
const UNREAD = {};

const toUnreadResult = (cell) => (saysNothing(cell) ? null : UNREAD);

/**
 * Returns the result for each of `cells`, or null for one that says nothing. A cell that reads in
 * two ways follows the rest of its column, or else the user's answer.
 */
const readCells = (cells, read, { ask, ...context }) => {
  const resultsByCell = new Map();
  const readCell = (cell) => (saysNothing(cell) ? null : read(cell, context));
  const results = cells.map((cell) => entryOf(resultsByCell, cell, () => readCell(cell)));
  const hints = results.filter((result) => result?.hint).map(({ hint }) => hint);
  const hint = new Set(hints).size === 1 ? hints[0] : undefined;
  const unclearDates = results.filter((result) => result?.question === "dateOrder");
  const isDoubtful = hints.length === 1 && unclearDates.length > MAX_SETTLED_BY_ONE_CELL;

  return results.map((result, position) => {
    if (result?.readings?.[hint] && !isDoubtful) return result.readings[hint];
    if (!result?.question) return result;
    const { question: key, readings } = result;
    const suggestion = readings[hint] && hint;
    const answer = ask({ key, example: textOf(cells[position]), readings, suggestion });
    if (!answer) return { error: "import_two_readings", outcome: "asked" };
    // Only a date can lack the reading that holds for the rest of the sheet.
    return readings[answer] ?? { error: "import_not_a_date" };
  });
};

/** A column of row numbers is left out, apart from any other text in it. */
const readRowNumber = (cell) => (/^\d+\.?$/.test(textOf(cell)) ? null : {});

/**
 * Returns the `columns` that are not ignored, in the order in which they are read. Each has the
 * `results` of its cells in `rows`, its title's `concepts` and `numbers`, and its `label` in notes.
 */
export const readColumns = (columns, rows, kind, context) => {
  const readColumn = (column) => {
    const { index, title, field } = column;
    const isCounted = (row) => AMOUNT_FIELDS.includes(field) && row.mergedColumns?.includes(index);
    const cells = rows.map((row) => (isCounted(row) ? null : row.cells[index]));
    const ask = (question) => context.ask({ column: title, ...question });
    const read = column.countsRows ? readRowNumber : kind.readers[field];
    const results = read ? readCells(cells, read, { ...context, ask }) : cells.map(toUnreadResult);
    return { ...column, ...parseTitle(title), label: noteLabel(column), results };
  };
  const read = columns.filter(({ ignored, countsRows }) => !ignored || countsRows).map(readColumn);
  const inNoteOrder = sortedBy(read, ({ label, title }) => label || `\0${title.toLowerCase()}`);
  const ordered = inNoteOrder.map((column, noteOrder) => ({ ...column, noteOrder }));
  return sortedBy(kind.extendColumns?.(ordered) ?? ordered, ({ priority }) => priority);
};
