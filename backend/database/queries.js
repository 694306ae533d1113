// Builders of pg query configs. `types` maps each column of `table` to the name of its type.
import { isComparison } from "@tendbook/domain/store/where.js";
import { escapeIdentifier } from "pg";
import { encodeTextArray } from "./textArray.js";

const OPERATORS = { lt: "<", lte: "<=", gt: ">", gte: ">=", not: "<>" };

/** Calls `buildText(bind)`, where `bind(value)` adds a parameter and returns its placeholder. */
const buildQuery = (buildText) => {
  const values = [];
  const text = buildText((value) => `$${values.push(value)}`);
  return { text, values };
};

const joinIdentifiers = (names) => names.map(escapeIdentifier).join(", ");

const toText = (value, type) => {
  if (value === null || value === undefined) return null;
  return type === "jsonb" ? JSON.stringify(value) : String(value);
};

const bindArray = (bind, values, type) =>
  `${bind(encodeTextArray(values.map((value) => toText(value, type))))}::text[]`;

const buildCondition = (bind, field, type, condition) => {
  const column = escapeIdentifier(field);
  if (condition === undefined) throw new Error(`The condition on ${field} is undefined.`);
  if (condition === null) return `${column} is null`;
  if (Array.isArray(condition)) {
    return `${column} = any(${bindArray(bind, condition, type)}::${type}[])`;
  }
  if (!isComparison(condition)) return `${column} = ${bind(condition)}`;
  const comparisons = Object.entries(condition).map(([name, bound]) =>
    bound === null ? `${column} is not null` : `${column} ${OPERATORS[name]} ${bind(bound)}`,
  );
  return comparisons.join(" and ");
};

const buildOrder = (order) =>
  order.startsWith("-") ? `${escapeIdentifier(order.slice(1))} desc` : escapeIdentifier(order);

export const buildSelect = (table, types, where = {}, { columns, order, limit } = {}) =>
  buildQuery((bind) => {
    const conditions = Object.entries(where).map(([field, condition]) =>
      buildCondition(bind, field, types[field], condition),
    );
    let text = `select ${columns ? joinIdentifiers(columns) : "*"} from ${escapeIdentifier(table)}`;
    if (conditions.length) text += ` where ${conditions.join(" and ")}`;
    if (order) text += ` order by ${buildOrder(order)}`;
    if (limit) text += ` limit ${bind(limit)}`;
    return text;
  });

export const buildDelete = (table, types, ids) =>
  buildQuery((bind) => {
    const condition = buildCondition(bind, "id", types.id, ids);
    return `delete from ${escapeIdentifier(table)} where ${condition}`;
  });

const listColumns = (rows) => {
  const columns = new Set();
  for (const row of rows) for (const column in row) columns.add(column);
  return [...columns];
};

/** A value that all `rows` share is sent and parsed once. */
const bindColumn = (bind, rows, column, type) => {
  const values = rows.map((row) => row[column]);
  if (values.every((value) => value === values[0])) {
    return `${bind(toText(values[0], type))}::${type}`;
  }
  return `unnest(${bindArray(bind, values, type)})::${type}`;
};

/** `rows` must have distinct ids, or equal rows would be inserted as one. */
export const buildInsert = (table, types, rows, columns = listColumns(rows)) =>
  buildQuery((bind) => {
    const expressions = columns.map((column) => bindColumn(bind, rows, column, types[column]));
    return `insert into ${escapeIdentifier(table)} (${joinIdentifiers(columns)})
      select ${expressions.join(", ")}`;
  });

export const buildUpsert = (table, types, rows) => {
  const columns = listColumns(rows);
  const { text, values } = buildInsert(table, types, rows, columns);
  const assignments = columns.map(escapeIdentifier).map((name) => `${name} = excluded.${name}`);
  return { text: `${text} on conflict (id) do update set ${assignments.join(", ")}`, values };
};
