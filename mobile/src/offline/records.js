import { runCommand } from "@tendbook/domain/commands/run.js";
import { createDraft } from "@tendbook/domain/store/draft.js";
import { createRowSet } from "@tendbook/domain/store/rowSet.js";

/** What the screens show: the stored rows, with the waiting outbox entries replayed on top. */
export const createRecords = (user) => {
  const stored = createRowSet();
  const versions = new Map();
  const touch = (table) => versions.set(table, (versions.get(table) ?? 0) + 1);
  let pending = createDraft(stored);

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
    set: (table, id, row) => {
      stored.set(table, id, row);
      touch(table);
    },
    /** Tries new entries out, and throws if one is refused. `show` puts their effect on screen. */
    rehearse: async (entries) => {
      const draft = createDraft(pending);
      const outcomes = [];
      for (const entry of entries) outcomes.push(await play(draft, entry));
      const show = () => {
        pending.adopt(draft);
        for (const table of draft.edits.keys()) touch(table);
      };
      return { outcomes, show };
    },
    replay: async (entries) => {
      const draft = createDraft(stored);
      // One that no longer applies here is still sent: only the server may refuse it.
      for (const entry of entries) await play(draft, entry).catch(() => {});
      for (const table of [...pending.edits.keys(), ...draft.edits.keys()]) touch(table);
      pending = draft;
    },
  };
};
