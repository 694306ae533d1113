import { entryOf } from "../utils/lists.js";
import { mapWithYields } from "../utils/slices.js";
import { createTable } from "./rowSet.js";

/**
 * Unsaved writes over anything that has `get` and `find`, another draft included. A command
 * works on a draft, so one that is refused halfway leaves no trace.
 */
export const createDraft = (base) => {
  const edits = new Map();
  // Built by a table's first query, so that a long batch does not scan its own edits each time.
  const indexedEdits = new Map();

  const set = (table, id, row) => {
    entryOf(edits, table, () => new Map()).set(id, row);
    indexedEdits.get(table)?.set(id, row);
  };

  const indexEdits = (table) => {
    const indexedTable = createTable();
    for (const [id, row] of edits.get(table)) indexedTable.set(id, row);
    return indexedTable;
  };

  /** Returns the result of a query once the edits are applied to `baseRows`, its result on `base`. */
  const overlay = (table, where, baseRows) => {
    const tableEdits = edits.get(table);
    if (!tableEdits) return baseRows;
    const editedRows = entryOf(indexedEdits, table, () => indexEdits(table)).find(where);
    return baseRows.filter(({ id }) => !tableEdits.has(id)).concat(editedRows);
  };

  const findWithEdits = async (table, where) =>
    overlay(table, where, await base.find(table, where));

  return {
    /** Maps each table to its edits: id → row, or null if removed. */
    edits,
    overlay,
    /** Only on the server, where a long loop awaits it to let other requests run. */
    yieldIfDue: base.yieldIfDue,
    /** Returns the row, or a promise of it if `base` has to query for it. */
    get: (table, id) => {
      if (!id) return null;
      const editedRow = edits.get(table)?.get(id);
      return editedRow === undefined ? base.get(table, id) : editedRow;
    },
    find: (table, where) =>
      edits.has(table) ? findWithEdits(table, where) : base.find(table, where),
    put: (table, row) => {
      set(table, row.id, row);
      return row;
    },
    remove: (table, id) => set(table, id, null),
    clear: () => {
      edits.clear();
      indexedEdits.clear();
    },
    /** Takes over the writes of a draft that was made on this one. */
    adopt: (draft) => {
      for (const [table, rows] of draft.edits) for (const [id, row] of rows) set(table, id, row);
    },
    /** Like `adopt`, on the server, where other requests must run meanwhile. */
    adoptInSlices: async (draft) => {
      for (const [table, rows] of draft.edits) {
        await mapWithYields(rows, ([id, row]) => set(table, id, row), base.yieldIfDue);
      }
    },
    /** Each write as `{ table, id, before, after }`, with null for a row that does not exist. */
    changes: async (isWanted = () => true) => {
      const changes = [];
      for (const [table, rows] of edits) {
        if (!isWanted(table)) continue;
        for (const [id, after] of rows) {
          changes.push({ table, id, before: await base.get(table, id), after });
          if (base.yieldIfDue) await base.yieldIfDue();
        }
      }
      return changes;
    },
  };
};
