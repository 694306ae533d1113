import { runCommand } from "@tendbook/domain/commands/run.js";
import { createDraft } from "@tendbook/domain/store/draft.js";
import { createRowSet } from "@tendbook/domain/store/rowSet.js";

/**
 * What the screens show: the stored rows, with the waiting outbox entries replayed on top. `view`
 * changes only in a `show` function, so that the caller can notify React in the same tick.
 */
export const createRecords = (user) => {
  const stored = createRowSet();
  const staged = createDraft(stored);
  const versions = new Map();
  let pending = createDraft(staged);

  const bumpVersions = (draft) => {
    for (const table of draft.edits.keys()) versions.set(table, view.versionOf(table) + 1);
  };

  const commitStaged = () => {
    for (const [table, rows] of staged.edits) rows.forEach((row, id) => stored.set(table, id, row));
    staged.clear();
  };

  /** Runs an entry on `draft`, as the server will. */
  const play = async (draft, entry) => {
    for (const { key, ...file } of entry.files) draft.put("media", { ...file, id: key });
    const now = new Date(entry.editedAt).toISOString();
    const outcome = await runCommand(draft, entry, { user, now, receivedAt: now, onServer: false });
    draft.adopt(outcome.draft);
    return outcome;
  };

  const view = {
    get: (table, id) => {
      const edits = pending.edits.get(table);
      return edits?.has(id) ? edits.get(id) : stored.get(table, id);
    },
    find: (table, where = {}) => pending.overlay(table, where, stored.find(table, where)),
    /** Changes whenever the table does. */
    versionOf: (table) => versions.get(table) ?? 0,
  };

  return {
    view,
    /** Stages a stored row, or its removal, until the next replay is shown. */
    set: (table, id, row) => (row ? staged.put(table, row) : staged.remove(table, id)),
    /** Tries new entries out, and throws if one is refused. `show` puts their effect on screen. */
    rehearse: async (entries) => {
      const draft = createDraft(pending);
      const outcomes = [];
      for (const entry of entries) outcomes.push(await play(draft, entry));
      const show = () => {
        pending.adopt(draft);
        bumpVersions(draft);
      };
      return { outcomes, show };
    },
    /** Runs `entries` over the staged rows, and returns the `show` function for both. */
    replay: async (entries) => {
      const draft = createDraft(staged);
      // One that no longer applies here is still sent: only the server may refuse it.
      for (const entry of entries) await play(draft, entry).catch(() => {});
      return () => {
        [staged, pending, draft].forEach(bumpVersions);
        commitStaged();
        pending = draft;
      };
    },
  };
};
