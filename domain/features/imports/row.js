import { notesRule } from "../../schema/fieldTypes.js";
import { fitted, lineOf, saysNothing, textOf } from "./cells.js";

const LONGEST_QUOTE = 200;

/**
 * One row on its way to a record. `columns` carry the `results` of reading their cells, and
 * `position` is this row's place among them. A problem's `outcome` says what becomes of it:
 * the cell is `noted` or `asked` about, the name `shortened`, the notes `cut`, the record `named`
 * by its other cells, the warranty `started` on the day of the import, or the row `skipped`.
 */
export const openRow = ({ number, cells }, position, columns) => {
  const filled = columns.filter(({ index, ignored }) => !ignored && !saysNothing(cells[index]));
  const columnOf = (field) => filled.find((column) => column.field === field);
  const noted = new Set(["notes"]);
  const spared = new Set([null]);
  const problems = [];
  const values = {};

  const flag = (field, code, outcome) => {
    const column = columnOf(field);
    const value = lineOf(cells[column?.index]).slice(0, LONGEST_QUOTE);
    problems.push({ row: number, column: column?.title ?? null, field, value, code, outcome });
    if (["noted", "shortened"].includes(outcome)) noted.add(field);
  };

  /** A name as the rule allows it. One that is cut stands whole in the notes, from its `fields`. */
  const fit = (rule, text, fields) => {
    const { value, error } = fitted(rule, text);
    if (!error) return value;
    flag(fields.find(columnOf) ?? "name", error, "shortened");
    fields.forEach((field) => noted.add(field));
    return value;
  };

  const toNotes = (withSpare) => {
    const kept = filled.filter(({ field }) => noted.has(field) || (withSpare && spared.has(field)));
    const lines = kept.map(({ label, index }) => label + textOf(cells[index]));
    const { value, error } = fitted(notesRule, lines.join("\n"));
    if (error) flag("notes", error, "cut");
    return value;
  };

  for (const { field, results } of filled.filter((column) => column.field)) {
    const { value, error, outcome = "noted" } = results[position];
    if (error) flag(field, error, outcome);
    values[field] = value ?? undefined;
  }

  return {
    values,
    problems,
    flag,
    fit,
    toNotes,
    /** Keeps these cells in the notes. */
    note: (...fields) => fields.forEach((field) => noted.add(field)),
    /** Treats these cells like those of unmatched columns. */
    spare: (...fields) => fields.forEach((field) => spared.add(field)),
    getTitle: (field) => columnOf(field).title,
    join: (fields, separator) =>
      fields
        .map((field) => lineOf(cells[columnOf(field)?.index]))
        .filter(Boolean)
        .join(separator),
  };
};
