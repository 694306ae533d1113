import { entryOf } from "../rules/lists.js";
import { matcher } from "./where.js";

/** What a query finds once `edits` (id → row, or null when removed) are laid over its result. */
export const overlay = (rows, edits, where) => {
  if (!edits) return rows;
  const matches = matcher(where);
  const found = rows.filter(({ id }) => !edits.has(id));
  for (const row of edits.values()) if (row && matches(row)) found.push(row);
  return found;
};

/**
 * Unsaved writes over anything that has `get` and `find`, another draft included. A command
 * works on a draft, so one that is refused halfway leaves no trace.
 */
export const createDraft = (base) => {
  const edits = new Map();
  const set = (table, id, row) => entryOf(edits, table, () => new Map()).set(id, row);
  const findWithEdits = async (table, where) =>
    overlay(await base.find(table, where), edits.get(table), where);

  return {
    edits,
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
    /** Takes over the writes of a draft that was made on this one. */
    adopt: (draft) => {
      for (const [table, rows] of draft.edits) for (const [id, row] of rows) set(table, id, row);
    },
    /** Each write as `{ table, id, before, after }`, with null for a row that does not exist. */
    changes: async (isWanted = () => true) => {
      const changes = [];
      for (const [table, rows] of edits) {
        if (!isWanted(table)) continue;
        for (const [id, after] of rows) {
          changes.push({ table, id, before: await base.get(table, id), after });
        }
      }
      return changes;
    },
  };
};
