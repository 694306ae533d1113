// Knex queries for the store. `types` maps each column of `table` to the name of its type.
import { isComparison } from "@tendbook/domain/store/where.js";
import knex from "knex";
import { encodeTextArray } from "./textArray.js";

const builder = knex({ client: "pg" });

const OPERATORS = { lt: "<", lte: "<=", gt: ">", gte: ">=", not: "<>" };

const toText = (value, type) => {
  if (value === null || value === undefined) return null;
  return type === "jsonb" ? JSON.stringify(value) : String(value);
};

const encodeValues = (values, type) => encodeTextArray(values.map((value) => toText(value, type)));

const addListCondition = (query, field, type, values) => {
  // The subquery hides the number of ids, or the planner would scan a small table for many.
  const array = field === "id" ? "(select ?::text[])" : "?::text[]";
  query.whereRaw(`?? = any(${array}::${type}[])`, [field, encodeValues(values, type)]);
};

const addComparisons = (query, field, comparisons) => {
  for (const [name, bound] of Object.entries(comparisons)) {
    if (bound === null) query.whereNotNull(field);
    else query.where(field, OPERATORS[name], bound);
  }
};

export const buildSelect = (table, types, where = {}, { columns = "*", order, limit } = {}) => {
  const query = builder(table).select(columns);
  for (const [field, condition] of Object.entries(where)) {
    if (Array.isArray(condition)) addListCondition(query, field, types[field], condition);
    else if (isComparison(condition)) addComparisons(query, field, condition);
    else query.where(field, condition);
  }
  if (order) query.orderBy(order.replace(/^-/, ""), order.startsWith("-") ? "desc" : "asc");
  return limit ? query.limit(limit) : query;
};

export const buildDelete = (table, types, ids) => buildSelect(table, types, { id: ids }).delete();

const listColumns = (rows) => {
  const columns = new Set();
  for (const row of rows) for (const column in row) columns.add(column);
  return [...columns];
};

/** A column's `values` are one array parameter, or a scalar if they are all equal. */
const bindColumn = (values, type) =>
  values.every((value) => value === values[0])
    ? { expression: `?::${type}`, binding: toText(values[0], type) }
    : { expression: `unnest(?::text[])::${type}`, binding: encodeValues(values, type) };

const buildInsertSelect = (table, types, rows, columns) => {
  const parameters = columns.map((column) =>
    bindColumn(
      rows.map((row) => row[column]),
      types[column],
    ),
  );
  const expressions = parameters.map(({ expression }) => expression).join(", ");
  const bindings = parameters.map(({ binding }) => binding);
  return builder(table).insert(builder.raw(`(??) select ${expressions}`, [columns, ...bindings]));
};

/** `rows` must have distinct ids. */
export const buildInsert = (table, types, rows) =>
  buildInsertSelect(table, types, rows, listColumns(rows));

export const buildUpsert = (table, types, rows) => {
  const columns = listColumns(rows);
  return buildInsertSelect(table, types, rows, columns).onConflict("id").merge(columns);
};

/** Checks the deferred foreign keys of the rows written so far, so that COMMIT need not. */
export const buildConstraintCheck = () =>
  builder.raw("set constraints all immediate; set constraints all deferred");

/** Every writer takes its locks in one order, so none can deadlock. */
export const buildLockQuery = (lockKeys) =>
  builder.raw(
    `select pg_advisory_xact_lock(hash) from
      (select distinct hashtextextended(key, 0) as hash from unnest(?::text[]) as key order by 1) as keys`,
    [lockKeys],
  );
