import { notesRule } from "../../../schema/fieldTypes.js";
import { buildPrecision } from "../../../utils/precision.js";
import { fitted, lineOf, textOf } from "../cells.js";

const LONGEST_QUOTE = 200;

/**
 * One row on its way to a record. `columns` carry the `results` of reading their cells, and
 * `position` is this row's place among them. `role` is from `listRowRoles`, and `values` holds
 * what was read, by field.
 *
 * A problem's `outcome` says what becomes of it: the cell is `noted`, `dropped`, `kept` or `asked`
 * about, the name `shortened`, the notes `cut`, the record `named` by its other cells, the warranty
 * `started` on the day of the import, the entry `unattached` to any item, or the row `skipped`.
 */
export class Row {
  values = {};
  problems = [];
  #position;
  #columns;
  #isExact = true;
  #notedColumns = [];
  #spareFields = [null];

  constructor(source, position, columns, role) {
    this.source = source;
    this.role = role;
    this.#position = position;
    this.#columns = columns.filter(({ results }) => results[position]);
    for (const column of this.#columns) {
      const { value, precision, isNoted, error, outcome = "noted" } = this.getResult(column);
      if (error) this.#addProblem(column, { code: error, outcome });
      if (isNoted) this.noteColumns([column]);
      if (precision) this.#isExact = false;
      if (column.field) this.values[column.field] ??= value ?? undefined;
    }
  }

  #addProblem(column, { field = column.field, row = this.source.number, code, outcome }) {
    const value = lineOf(this.source.cells[column?.index]).slice(0, LONGEST_QUOTE);
    const problem = { row, column: column?.title ?? null, field, value, code, outcome };
    this.problems.push(row ? problem : { ...problem, columnIndex: column.index });
    if (column && ["noted", "shortened"].includes(outcome)) this.noteColumns([column]);
  }

  /** Returns the first column of `field` whose cell says anything. */
  getColumn(field) {
    return this.#columns.find((column) => column.field === field);
  }

  listColumns(fields) {
    return this.#columns.filter(({ field }) => fields.includes(field));
  }

  getResult(column) {
    return column.results[this.#position];
  }

  getText(column) {
    return lineOf(this.source.cells[column?.index]);
  }

  join(fields, separator) {
    const texts = fields.map((field) => this.getText(this.getColumn(field)));
    return texts.filter(Boolean).join(separator);
  }

  /** Returns the `precision` of a record that has these `fields`. */
  getPrecision(fields) {
    if (this.#isExact) return null;
    const columns = this.listColumns(fields);
    const entries = columns.map((column) => [column.field, this.getResult(column).precision]);
    return buildPrecision(Object.fromEntries(entries));
  }

  flag(field, code, outcome) {
    this.#addProblem(this.getColumn(field), { field, code, outcome });
  }

  /** Adds a problem that the preview shows once for the whole `column`. */
  flagColumn(column, code, outcome) {
    this.#addProblem(column, { row: null, code, outcome });
  }

  /** Keeps the cells of `columns` in the notes. */
  noteColumns(columns) {
    this.#notedColumns.push(...columns);
  }

  note(...fields) {
    this.noteColumns(this.listColumns(fields));
  }

  /** Treats these cells like those of unmatched columns. */
  spare(...fields) {
    this.#spareFields.push(...fields);
  }

  /** A name as the rule allows it. One that is cut stands whole in the notes, from its `fields`. */
  fit(rule, text, fields) {
    const { value, error } = fitted(rule, text);
    if (!error) return value;
    this.flag(fields.find((field) => this.getColumn(field)) ?? fields[0], error, "shortened");
    this.note(...fields);
    return value;
  }

  toNotes(withSpare) {
    const isKept = (column) =>
      column.field === "notes" ||
      this.#notedColumns.includes(column) ||
      (withSpare && this.#spareFields.includes(column.field));
    const lines = this.#columns
      .filter(isKept)
      .sort((a, b) => a.noteOrder - b.noteOrder)
      .map(({ label, index }) => label + textOf(this.source.cells[index]));
    if (!lines.length) return null;
    const { value, error } = fitted(notesRule, lines.join("\n"));
    if (error) this.flag("notes", error, "cut");
    return value;
  }
}
