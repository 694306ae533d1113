import { entryOf, unique } from "../rules/lists.js";
import { isComparison, matcher } from "./where.js";

const newMap = () => new Map();

/** One table in memory. A field is indexed from the first time that a query names it first. */
const createTable = () => {
  const rows = new Map();
  const indexes = new Map();
  const enter = (index, field, row) => entryOf(index, row[field] ?? null, newMap).set(row.id, row);

  const indexOn = (field) =>
    entryOf(indexes, field, () => {
      const index = new Map();
      for (const row of rows.values()) enter(index, field, row);
      return index;
    });

  const candidates = (where) => {
    const [field, wanted] = Object.entries(where).find(([, value]) => !isComparison(value)) ?? [];
    if (!field) return [...rows.values()];
    const values = unique([wanted].flat());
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

  return { rows, set, find: (where) => candidates(where).filter(matcher(where)) };
};

/** Indexed tables in memory. Setting a row to null removes it. */
export const createRowSet = () => {
  const tables = new Map();
  const tableOf = (name) => entryOf(tables, name, createTable);
  return {
    get: (table, id) => tableOf(table).rows.get(id) ?? null,
    find: (table, where = {}) => tableOf(table).find(where),
    set: (table, id, row) => tableOf(table).set(id, row),
  };
};
