import { setImmediate } from "node:timers/promises";
import { listFeedUpdates } from "@tendbook/domain/access/feedUpdates.js";
import { listOwnAudiences } from "@tendbook/domain/schema/registry.js";
import { createDraft } from "@tendbook/domain/store/draft.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { createBatchingReader } from "../database/batchingReader.js";
import { relinkFiles } from "../services/media/fileLinks.js";
import { MissingLocksError } from "./audienceLocks.js";
import { eraseEndedFeeds } from "./endedFeeds.js";
import { createFeedWriter } from "./feedWriter.js";

const writeRows = async (tx, changes) => {
  for (const [table, tableChanges] of groupBy(changes, (change) => change.table)) {
    const removedIds = [];
    const updatedRows = [];
    const insertedRows = [];
    for (const { id, before, after } of tableChanges) {
      if (!after) removedIds.push(id);
      else if (before) updatedRows.push(after);
      else insertedRows.push(after);
    }
    await tx.remove(table, removedIds);
    await tx.put(table, updatedRows);
    await tx.insert(table, insertedRows);
  }
};

const listCreatedScopes = (changes) =>
  changes
    .filter(
      ({ table, before, after }) =>
        !before && after && listOwnAudiences(table, after).includes(after.scope),
    )
    .map(({ after }) => after.scope);

const listTouchedAudiences = (changes, feedUpdates) => {
  const audiences = new Set();
  for (const { before, after } of changes) audiences.add(before?.scope).add(after?.scope);
  for (const { audience } of feedUpdates) audiences.add(audience);
  return [...audiences].filter(Boolean);
};

/** Returns a `draft`, and the functions that write its edits, file links and feeds to `tx`. */
export const createChangeWriter = (tx, { locks, now, emit }) => {
  const reader = createBatchingReader(tx);
  const { prefetch } = reader;
  // The reader caches results from before a write, so written edits stay overlaid on it.
  const written = createDraft(reader);
  const draft = createDraft(written);
  const feedWriter = createFeedWriter(tx, { db: written, prefetch });
  const writableAudiences = new Set(locks);
  const changeBatches = [];

  /** Writes the draft's edits and empties it. If locks are missing, it only returns their keys. */
  const writeEdits = async () => {
    for (const [table, rows] of draft.edits) await prefetch(table, [...rows.keys()]);
    const changes = await draft.changes();
    const feedUpdates = await listFeedUpdates({ base: written, draft, changes });
    // No other transaction knows a new scope yet, so it needs no lock.
    for (const scope of listCreatedScopes(changes)) writableAudiences.add(scope);
    const missingLocks = listTouchedAudiences(changes, feedUpdates).filter(
      (audience) => !writableAudiences.has(audience),
    );
    if (missingLocks.length) return missingLocks;

    await feedWriter.append(feedUpdates);
    await relinkFiles(tx, changes, emit);
    await writeRows(tx, changes);
    changeBatches.push(changes);
    written.adopt(draft);
    draft.clear();
    return [];
  };

  const flush = async () => {
    // Missing locks are left to `save`, so that one retry takes all of them.
    await writeEdits();
    await tx.checkConstraints();
    // Lets the socket drain, and other requests run.
    await setImmediate();
  };

  const save = async () => {
    const missingLocks = await writeEdits();
    if (missingLocks.length) throw new MissingLocksError(missingLocks);
    const changes = changeBatches.splice(0).flat();
    await feedWriter.saveHeads(now);
    await eraseEndedFeeds(tx, changes);
    return changes;
  };

  const findSaved = (table, where, options) =>
    table === "feedEntries" ? feedWriter.findEntries(where, options) : written.find(table, where);

  return { draft, prefetch, flush, save, findSaved };
};
