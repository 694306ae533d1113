import { entryOf } from "../utils/lists.js";
import { isComparison, listValues, matcher } from "./where.js";

const newMap = () => new Map();

/** An index on `scope` would not pay for itself: most of a device's rows share one scope. */
const isIndexable = ([field, condition]) => field !== "scope" && !isComparison(condition);

/** One table in memory. A query uses an index on its first indexable field, built on first use. */
export const createTable = () => {
  const rows = new Map();
  const indexes = new Map();
  const enter = (index, field, row) => entryOf(index, row[field] ?? null, newMap).set(row.id, row);

  const indexOn = (field) =>
    entryOf(indexes, field, () => {
      const index = new Map();
      for (const row of rows.values()) enter(index, field, row);
      return index;
    });

  const findCandidates = (where) => {
    const [field, condition] = Object.entries(where).find(isIndexable) ?? [];
    if (!field) return [...rows.values()];
    const values = listValues(condition);
    if (field === "id") return values.flatMap((id) => rows.get(id) ?? []);
    const groups = values.map((value) => [...(indexOn(field).get(value)?.values() ?? [])]);
    return groups.length === 1 ? groups[0] : groups.flat();
  };

  const set = (id, row) => {
    const old = rows.get(id);
    for (const [field, index] of indexes) {
      if (old) index.get(old[field] ?? null).delete(id);
      if (row) enter(index, field, row);
    }
    if (row) rows.set(id, row);
    else rows.delete(id);
  };

  return { rows, set, find: (where) => findCandidates(where).filter(matcher(where)) };
};

/** Indexed tables in memory. Setting a row to null removes it. */
export const createRowSet = () => {
  const tables = new Map();
  const tableOf = (name) => entryOf(tables, name, createTable);
  return {
    get: (table, id) => tableOf(table).rows.get(id) ?? null,
    find: (table, where = {}) => tableOf(table).find(where),
    sizeOf: (table) => tableOf(table).rows.size,
    set: (table, id, row) => tableOf(table).set(id, row),
  };
};
