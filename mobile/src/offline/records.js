import { reloadViewer } from "@tendbook/domain/access/viewer.js";
import { runCommand } from "@tendbook/domain/commands/run.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { createDraft } from "@tendbook/domain/store/draft.js";
import { createRowSet } from "@tendbook/domain/store/rowSet.js";
import { describeEntry } from "./entries.js";

const listEditedIds = (draft) => [...draft.edits.values()].flatMap((rows) => [...rows.keys()]);

/** Returns a reader of `base` that adds the id of each row that it is asked for to `readIds`. */
const trackReads = (base, readIds) => ({
  get: (table, id) => {
    readIds.push(id);
    return base.get(table, id);
  },
  find: async (table, where) => {
    const rows = await base.find(table, where);
    for (const { id } of rows) readIds.push(id);
    return rows;
  },
});

/**
 * What the screens show: the stored rows, with the waiting outbox entries replayed on top. `view`
 * changes only in a `show` function, so that the caller can notify React in the same tick.
 */
export const createRecords = (user) => {
  const stored = createRowSet();
  const staged = createDraft(stored);
  const versions = new Map();
  /** Maps the id of each row that only the outbox holds to the id of the entry that adds it. */
  const creators = new Map();
  let pending = createDraft(staged);
  let snapshot = null;

  const bumpVersions = (draft) => {
    for (const table of draft.edits.keys()) versions.set(table, view.versionOf(table) + 1);
  };

  const commitStaged = () => {
    for (const [table, rows] of staged.edits) rows.forEach((row, id) => stored.set(table, id, row));
    staged.clear();
  };

  /** Runs an entry on `draft`, as the server will. */
  const applyEntry = async (draft, entry, reader = draft) => {
    for (const { key, ...file } of entry.files) draft.put("media", { ...file, id: key });
    const now = new Date(entry.editedAt).toISOString();
    const viewer = await reloadViewer(draft, user);
    const options = { user, viewer, now, receivedAt: now, onServer: false };
    const outcome = await runCommand(reader, entry, options);
    for (const { id, before } of await outcome.draft.changes((table) => table in ENTITIES)) {
      if (!before) creators.set(id, entry.id);
    }
    draft.adopt(outcome.draft);
    return outcome;
  };

  const allRows = {
    get: (table, id) => {
      const edits = pending.edits.get(table);
      return edits?.has(id) ? edits.get(id) : stored.get(table, id);
    },
    find: (table, where) => pending.overlay(table, where, stored.find(table, where)),
  };

  const getSource = (table) => (snapshot && table in ENTITIES ? snapshot : allRows);

  const view = {
    get: (table, id) => getSource(table).get(table, id),
    find: (table, where = {}) => getSource(table).find(table, where),
    /** Changes whenever the table does. */
    versionOf: (table) => versions.get(table) ?? 0,
  };

  return {
    view,
    sizeOf: stored.sizeOf,
    /** Stages a stored row, or its removal, until the next replay is shown. */
    set: (table, id, row) => (row ? staged.put(table, row) : staged.remove(table, id)),

    /** Answers for the synced tables from `startupSnapshot`, until the next replay is shown. */
    showSnapshot: (startupSnapshot) => {
      commitStaged();
      snapshot = startupSnapshot;
    },

    /**
     * Starts an optimistic update. `apply(entries)` runs all of them, or throws and runs none, and
     * returns each as `{ entry, row }`, ready for the outbox. `show` puts the effect on screen.
     */
    beginUpdate: () => {
      const update = createDraft(pending);
      return {
        apply: async (entries) => {
          const draft = createDraft(update);
          const getRow = (table, id) => draft.get(table, id) ?? update.get(table, id);
          const results = [];
          for (const entry of entries) {
            const outcome = await applyEntry(draft, entry);
            const described = describeEntry(entry, outcome, { getRow, creators });
            results.push({ entry: described, row: outcome.row });
          }
          update.adopt(draft);
          return results;
        },
        show: () => {
          pending.adopt(update);
          bumpVersions(update);
        },
      };
    },

    /** Runs `entries` over the staged rows, and returns the `show` function for both. */
    replay: async (entries) => {
      const draft = createDraft(staged);
      creators.clear();
      // One that no longer applies here is still sent: only the server may refuse it.
      for (const entry of entries) await applyEntry(draft, entry).catch(() => {});
      return () => {
        [staged, pending, draft].forEach(bumpVersions);
        commitStaged();
        pending = draft;
        snapshot = null;
      };
    },

    /** Runs `entries` with no effect. Returns `{ entry, applies, readIds, writtenIds }` for each. */
    dryRun: async (entries) => {
      const draft = createDraft(staged);
      const traces = [];
      for (const entry of entries) {
        const readIds = [];
        const reader = trackReads(draft, readIds);
        const outcome = await applyEntry(draft, entry, reader).catch(() => null);
        const writtenIds = outcome ? listEditedIds(outcome.draft) : [entry.subject.id];
        traces.push({ entry, applies: Boolean(outcome), readIds, writtenIds });
      }
      return traces;
    },
  };
};
