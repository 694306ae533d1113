import { describe } from "../../errors/messages.js";
import { id } from "../../schema/fieldRules.js";
import { entryOf, groupBy } from "../../utils/lists.js";
import { checked, isFilled, lineOf, textOf } from "./cells.js";
import { describeColumns, findColumnProblem, isUnmatched } from "./columns/columns.js";
import { isValue } from "./columns/header.js";
import { readColumns } from "./columns/readColumns.js";
import { KINDS } from "./kinds/index.js";
import { TITLE_DEPTH } from "./limits.js";
import { mergeRepeats } from "./rows/repeats.js";
import { listRowRoles } from "./rows/roles.js";
import { Row } from "./rows/row.js";
import { toTable } from "./rows/table.js";

const quoteCells = (cells) => cells.map(lineOf).filter(Boolean).join(", ").slice(0, 80);

/** Returns a problem of the whole sheet, unless `values` name its row or column. */
export const createProblem = (code, values) => ({
  row: null,
  column: null,
  field: null,
  value: "",
  code,
  outcome: "skipped",
  ...values,
});

const createRowProblem = (code, { number, cells }, outcome) =>
  createProblem(code, { row: number, value: quoteCells(cells), outcome });

/** An exported id or an asset tag names a record for good. A row count, 1, 2, 3, does not. */
const readIdentity = (row) => {
  const { reference } = row.values;
  if (!reference) return {};
  const exportedId = checked(id, reference).value;
  if (exportedId) return { exportedId };
  row.spare("reference");
  if (row.getColumn("reference").shapes.includes("count")) return { isNumbered: true };
  return /^[0-]+$/.test(reference) ? {} : { tag: reference };
};

const toEntry = (row, kind, context) => {
  if (row.values.deletedAt) return { fault: "import_deleted_row" };
  const { record, fault } = kind.toRecord(row, context);
  if (fault) return { fault };
  const identity = readIdentity(row);
  if (kind.readers.notes) record.notes = row.toNotes(context.notes);
  return { row: row.source.number, ...identity, record };
};

const readRows = (table, columns, kind, context) => {
  const entries = [];
  const problems = [];
  const roles = listRowRoles(table, columns, kind, context);
  const readableColumns = readColumns(columns, table.rows, kind, context);
  for (const [position, source] of table.rows.entries()) {
    const role = roles[position];
    const row = new Row(source, position, readableColumns, role);
    const entry = role.fault ? role : toEntry(row, kind, context);
    if (entry.fault) {
      const question = row.problems.find(({ outcome }) => outcome === "asked");
      problems.push(question ?? createRowProblem(entry.fault, source, "skipped"));
    } else {
      entries.push(entry);
      problems.push(...row.problems);
      if (role.doubt) problems.push(createRowProblem(role.doubt, source, "kept"));
    }
  }
  return { entries: mergeRepeats(entries, kind, new Set(context.skip)), problems };
};

const listColumnProblems = (columns, keepsNotes) =>
  columns.flatMap((column) => {
    const { code, outcome } = findColumnProblem(column, keepsNotes) || {};
    const { index: columnIndex, title, field, example: value } = column;
    return code ? createProblem(code, { column: title, columnIndex, field, value, outcome }) : [];
  });

const MAX_NAMED_COLUMNS = 12;

/** One problem names the unmatched columns, so that a title that was not understood is seen. */
const listUnmatchedProblems = (columns, keepsNotes) => {
  const titles = columns.filter(isUnmatched).map(({ title, example }) => title || example);
  const shown =
    titles.length > MAX_NAMED_COLUMNS ? [...titles.slice(0, MAX_NAMED_COLUMNS), "…"] : titles;
  const values = { value: shown.join(", "), outcome: keepsNotes ? "noted" : "dropped" };
  return titles.length ? [createProblem("import_unmatched_columns", values)] : [];
};

/** A caption or a form above the titles is no problem, but a row that is as wide as a record is. */
const listProblemsAbove = ({ rowsAbove, titles }) => {
  const minWidth = Math.max(3, titles.filter(Boolean).length / 2);
  const isLabel = (cell) => lineOf(cell).endsWith(":");
  const isRecord = ({ cells }) =>
    cells.filter(isFilled).length >= minWidth && cells.some(isValue) && !cells.some(isLabel);
  const row = rowsAbove.find(isRecord);
  return row ? [createProblem("import_rows_above", { value: quoteCells(row.cells) })] : [];
};

/** Returns the problems of the sheet and its columns, once each, and then those of its rows. */
const listProblems = ({ entries, problems }, { table, columns, kind, options }) => {
  if (!table.rows.length) return [createProblem("import_no_rows")];
  const isNamed = columns.some(({ field }) => kind.nameFields.includes(field));
  const lacksName = problems.some(({ code }) => code === "import_no_name");
  if (!entries.length && !isNamed && lacksName) return [createProblem("import_no_name_column")];

  const hasKnownTitle = columns.some(({ field, isGuessed }) => field && !isGuessed);
  const isHeaderChosen = options.headerRow !== undefined || table.headerRow === null;
  const sheetCodes = [
    !hasKnownTitle && !isHeaderChosen && "import_unknown_titles",
    kind.findSheetProblem?.(entries, options.mappedFields),
  ];
  const keepsNotes = options.notes && kind.readers.notes;
  const repeated = problems.filter(({ row }) => !row);
  const groups = groupBy(repeated, ({ columnIndex, code }) => `${columnIndex} ${code}`);
  return [
    ...sheetCodes.filter(Boolean).map((code) => createProblem(code)),
    ...listProblemsAbove(table),
    ...listUnmatchedProblems(columns, keepsNotes),
    ...listColumnProblems(columns, keepsNotes),
    ...[...groups.values()].map(([first]) => first),
    ...problems.filter(({ row }) => row),
  ];
};

/** Returns the texts of each row's cells by its number, for the user to correct. */
const listCellTexts = ({ rows }) =>
  Object.fromEntries(rows.map(({ number, cells }) => [number, Array.from(cells, textOf)]));

/**
 * Turns a `source` into `entries` of `{ row, record }`, with all that a preview shows. `source` has
 * `rows` of `{ number, cells }`, and may have a `sheet` name and its own `problems` and `questions`.
 * `options` are the user's choices, `today`, `language`, and what the kind loaded of the place.
 */
export const readSheet = ({ rows, ...source }, options) => {
  const kind = KINDS[options.kind];
  const fields = Object.keys(kind.readers).filter(
    (one) => one !== "unitId" || options.units?.length,
  );
  const table = toTable(rows, kind, options);
  const columns = describeColumns(table, kind, { fields, mapping: options.mapping });

  const questions = new Map(source.questions?.map((question) => [question.key, question]));
  /** Adds a question once. Returns the user's answer, or else the one that the file suggests. */
  const ask = ({ answer = null, ...question }) => {
    const { key, suggestion } = question;
    const asked = entryOf(questions, key, () => ({ ...question, answer: options[key] ?? answer }));
    if (asked.suggestion !== suggestion) asked.suggestion = undefined;
    return asked.answer ?? suggestion;
  };
  const mappedFields = new Set(columns.filter(({ example }) => example).map(({ field }) => field));
  const context = {
    ...options,
    ...kind.createContext?.(options),
    sheet: source.sheet,
    mappedFields,
    ask,
  };
  const result = readRows(table, columns, kind, context);
  const problems = listProblems(result, { table, columns, kind, options: context });

  return {
    ...source,
    entries: result.entries,
    problems: [...(source.problems ?? []), ...problems].map((problem) => ({
      ...problem,
      message: describe(problem.code),
    })),
    questions: [...questions.values()],
    columns: columns.map(({ shapes, countsRows, isGuessed, priority, ...column }) => column),
    fields,
    repeatableFields: kind.repeatableFields,
    headerRow: table.headerRow,
    topRows: rows
      .slice(0, TITLE_DEPTH)
      .map(({ number, cells }) => ({ row: number, text: quoteCells(cells) })),
    ...(options.cells && { cells: listCellTexts(table) }),
  };
};
