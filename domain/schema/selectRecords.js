import { getDestination, withholdValues } from "../access/disclosures.js";
import { findAll } from "../store/queries.js";
import { mapWithYields } from "../utils/slices.js";
import { ENTITIES, listTables } from "./registry.js";

// `records` are lists of rows by table.

const DESTINATIONS_WITH_EXTRAS = ["handover", "handbook"];

const ITEM_CHILD_TABLES = listTables(
  ({ parents, policies }) => parents.itemId && Object.values(policies).some(Boolean),
);

/** Returns the query, by table, for the rows of `items` that can go to any destination. */
export const buildItemQueries = (items) => {
  const itemId = items.map(({ id }) => id);
  return Object.fromEntries(ITEM_CHILD_TABLES.map((table) => [table, { itemId }]));
};

export const loadItemRecords = async (db, items) => ({
  items,
  ...(await findAll(db, buildItemQueries(items))),
});

/** Returns the rows that go to `destination`. A row stays behind if its parent in `records` does. */
export const filterRecords = (records, destination, context = {}) => {
  const filtered = {};
  const includedIds = new Set();
  for (const table of listTables().filter((name) => records[name])) {
    const { parents, policies } = ENTITIES[table];
    const parentFields = Object.keys(parents).filter((field) => records[parents[field]]);
    const isIncluded = (row) =>
      policies[destination]?.filter(row, context) &&
      parentFields.every((field) => !row[field] || includedIds.has(row[field]));
    filtered[table] = records[table].filter(isIncluded);
    for (const { id } of filtered[table]) includedIds.add(id);
  }
  return filtered;
};

/** Returns the names of the fields that go to `destination`, given the owner's chosen `extras`. */
export const listFieldNames = (table, destination, { extras = [] } = {}) => {
  const { fields, policies } = ENTITIES[table];
  const { fieldNames } = policies[destination];
  if (!DESTINATIONS_WITH_EXTRAS.includes(destination)) return fieldNames;
  return fieldNames.filter((name) => !fields[name].extra || extras.includes(fields[name].extra));
};

/** Returns the values of `row` that go to `recipient`: a destination, or one link or handover. */
export const selectFields = (table, row, recipient, context = {}) => {
  const values = {};
  for (const name of listFieldNames(table, getDestination(recipient), context)) {
    values[name] = row[name] ?? null;
  }
  return withholdValues({ table, row, values, recipient }, context);
};

const createRowSelector = (table, recipient, context) => (row) => ({
  id: row.id,
  ...selectFields(table, row, recipient, context),
});

/**
 * Returns all that `recipient` gets of `records`, under the original ids. `context` has the
 * `extras` that the owner chose, and the `language` of the words that replace a withheld text.
 */
export const selectRecords = (records, recipient, context) => {
  const filtered = filterRecords(records, getDestination(recipient), context);
  return Object.fromEntries(
    Object.entries(filtered).map(([table, rows]) => [
      table,
      rows.map(createRowSelector(table, recipient, context)),
    ]),
  );
};

/** `selectRecords` for a whole property. On the server, `db` lets other requests run meanwhile. */
export const selectRecordsInSlices = async (db, records, recipient, context) => {
  const filtered = filterRecords(records, getDestination(recipient), context);
  const selected = {};
  for (const [table, rows] of Object.entries(filtered)) {
    const selectRow = createRowSelector(table, recipient, context);
    selected[table] = await mapWithYields(rows, selectRow, db.yieldIfDue);
  }
  return selected;
};
