import { describe } from "../../errors/messages.js";
import { id } from "../../schema/fieldRules.js";
import { entryOf, sortedBy, unique } from "../../utils/lists.js";
import { checked, saysNothing, textOf } from "./cells.js";
import { describeColumns, noteLabel } from "./columns.js";
import { KINDS } from "./kinds.js";
import { mergeRepeats } from "./repeats.js";
import { openRow } from "./row.js";
import { faultOf, toTable } from "./table.js";

/** A cell that reads in two ways follows the rest of its column, or else the user's answer. */
const readColumn = (cells, read, { ask, ...context }) => {
  const known = new Map();
  const readCell = (cell) => (saysNothing(cell) ? {} : read(cell, context));
  const results = cells.map((cell) => entryOf(known, cell, () => readCell(cell)));
  const hints = unique(results.flatMap(({ hint }) => hint ?? []));
  return results.map((result, position) => {
    if (result.readings && hints.length === 1) return result.readings[hints[0]];
    return result.question ? ask(result, cells[position]) : result;
  });
};

const readColumns = (columns, rows, kind, options) => {
  const questions = new Map();
  const resultsOf = ({ index, title, field }) => {
    const ask = ({ question: key, readings }, cell) => {
      const answer = options[key] ?? null;
      const first = () => ({ key, column: title, example: textOf(cell), readings, answer });
      entryOf(questions, key, first);
      return readings[answer] ?? { error: "import_two_readings", outcome: "asked" };
    };
    const cells = rows.map((row) => row.cells[index]);
    return readColumn(cells, kind.readers[field], { ...options, ask });
  };
  const read = columns.map((column) => ({
    ...column,
    label: noteLabel(column, kind),
    results: column.field && resultsOf(column),
  }));
  return { read: sortedBy(read, ({ label }) => label), questions: [...questions.values()] };
};

const leftOut = (row, code, cells = []) => {
  const value = cells.map(textOf).filter(Boolean).join(", ").slice(0, 80);
  return { row, column: null, field: null, value, code, outcome: "skipped" };
};

/** An exported id or an asset tag names a record for good. A row count, 1, 2, 3, does not. */
const identityOf = (row) => {
  const { reference = "" } = row.values;
  const exportedId = checked(id, reference).value;
  if (exportedId) return { exportedId };
  row.spare("reference");
  return /^(\d{0,5}|[0-]+)$/.test(reference) ? {} : { tag: reference };
};

const toEntry = (row, kind, options) => {
  if (row.values.deletedAt) return { fault: "import_deleted_row" };
  const record = kind.toRecord(row, options);
  if (!record) return { fault: "import_no_name" };
  const identity = identityOf(row);
  return { ...identity, record: { ...record, notes: row.toNotes(options.notes) } };
};

const readRows = (table, columns, kind, options) => {
  const entries = [];
  const problems = [];
  for (const [position, source] of table.rows.entries()) {
    const row = openRow(source, position, columns);
    const entry = toEntry(row, kind, options);
    const fault = faultOf(source, table) ?? entry.fault;
    problems.push(...(fault ? [leftOut(source.number, fault, source.cells)] : row.problems));
    if (!fault) entries.push({ row: source.number, ...entry });
  }
  if (entries.length) return { entries: mergeRepeats(entries, kind), problems };
  if (!table.rows.length) return { entries, problems: [leftOut(null, "import_no_rows")] };
  const isNamed = columns.some(({ field }) => field === "name");
  return { entries, problems: isNamed ? problems : [leftOut(null, "import_no_name_column")] };
};

/**
 * Turns a sheet's rows of `{ number, cells }` into `entries` of `{ row, record }`, with all that a
 * preview shows. `options` are the user's choices, `today`, and the place's `currency` and `units`.
 */
export const readSheet = (rows, options) => {
  const kind = KINDS[options.kind];
  const fields = Object.keys(kind.readers).filter(
    (one) => one !== "unitId" || options.units?.length,
  );
  const table = toTable(rows, kind, options);
  const columns = describeColumns(table, kind, { fields, mapping: options.mapping });
  const { read, questions } = readColumns(columns, table.rows, kind, options);
  const { entries, problems } = readRows(table, read, kind, options);
  const worded = problems.map((problem) => ({ ...problem, message: describe(problem.code) }));
  return { entries, problems: worded, questions, columns, fields };
};
