import { entryOf } from "@tendbook/domain/utils/lists.js";
import { yieldIfDue } from "../utils/timeSlices.js";

/**
 * The `get` and `find` that domain code reads through, remembering each answer for the length of
 * one transaction. `prefetch` turns many later `get`s into one query. A cached answer does not
 * return to the event loop, so `find` yields to it, and a long loop with none calls `yieldIfDue`.
 */
export const createReader = (tx) => {
  const tables = new Map();
  const queries = new Map();
  const known = (table) => entryOf(tables, table, () => new Map());

  const query = async (table, where, options) => {
    const rows = await tx.find(table, where, options);
    if (!options?.columns) for (const row of rows) known(table).set(row.id, row);
    return rows;
  };

  const prefetch = async (table, ids) => {
    const rows = known(table);
    const missing = ids.filter((id) => id && !rows.has(id));
    if (!missing.length) return;
    await query(table, { id: missing });
    for (const id of missing) if (!rows.has(id)) rows.set(id, null);
  };

  return {
    prefetch,
    get: (table, id) => {
      const cachedRow = known(table).get(id);
      if (cachedRow !== undefined) return cachedRow;
      return prefetch(table, [id]).then(() => known(table).get(id) ?? null);
    },
    /** Includes the ids that turned out to have no row. */
    listLoadedIds: (table) => [...known(table).keys()],
    find: async (...request) => {
      const rows = await entryOf(queries, JSON.stringify(request), () => query(...request));
      await yieldIfDue();
      return rows;
    },
    yieldIfDue,
  };
};

/** Runs `work(db)` on one consistent snapshot. */
export const readSnapshot = (store, work) => store.read((tx) => work(createReader(tx)));
