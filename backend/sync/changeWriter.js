import { listFeedUpdates } from "@tendbook/domain/access/feedUpdates.js";
import { ENTITIES, listOwnAudiences } from "@tendbook/domain/schema/registry.js";
import { groupBy, splitIntoBatches, unique } from "@tendbook/domain/utils/lists.js";
import { emitAccessChanges } from "../services/backups/accessChanges.js";
import { queuePhotoJoins, relinkFiles } from "../services/media/fileLinks.js";
import { queueTextJobs } from "../services/media/fileTexts.js";
import { yieldIfDue } from "../utils/timeSlices.js";
import { requireLocks } from "./audienceLocks.js";
import { eraseEndedFeeds } from "./endedFeeds.js";
import { appendToFeeds } from "./feedWriter.js";
import { notifyReaders } from "./notifications.js";

/** A query or a pass over more rows would hold the event loop. */
const ROWS_PER_STEP = 5000;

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

const prefetchEditedRows = async (reader, draft) => {
  for (const [table, rows] of draft.edits) {
    for (const ids of splitIntoBatches([...rows.keys()], ROWS_PER_STEP)) {
      await reader.prefetch(table, ids);
    }
  }
};

/** A row's guests are those of its item, which would otherwise take a query for each row. */
const prefetchParentItems = (reader, changes) => {
  const itemChanges = changes.filter(({ table }) => ENTITIES[table]?.parents.itemId);
  const itemIds = itemChanges.map(({ before, after }) => (after ?? before)?.itemId);
  return reader.prefetch("items", unique(itemIds));
};

const createsScope = ({ table, before, after }) =>
  !before && after && listOwnAudiences(table, after).includes(after.scope);

/** Throws unless all audiences that a write touches are writable. */
const checkAudiences = async (writableAudiences, { changes, feedUpdates }) => {
  const audiences = new Set();
  for (const change of changes) {
    // No other transaction knows a new scope yet, so it needs no lock.
    if (createsScope(change)) writableAudiences.add(change.after.scope);
    audiences.add(change.before?.scope).add(change.after?.scope);
    await yieldIfDue();
  }
  for (const { audience } of feedUpdates) audiences.add(audience);
  requireLocks(writableAudiences, [...audiences].filter(Boolean));
};

/**
 * Writes the rows, file links and feed updates of a `draft` over `reader`, and returns its changes.
 * `writableAudiences` are those that the transaction has locked. It adds those that it creates.
 */
export const saveDraft = async (tx, { reader, draft, writableAudiences, now, emit }) => {
  await prefetchEditedRows(reader, draft);
  const changes = await draft.changes();
  await prefetchParentItems(reader, changes);
  const feedUpdates = await listFeedUpdates({ base: reader, draft, changes });
  await checkAudiences(writableAudiences, { changes, feedUpdates });

  // Together, so that PostgreSQL stores one statement's rows while the next is being built.
  const [advances] = await Promise.all([
    appendToFeeds(tx, feedUpdates, now),
    writeRows(tx, changes),
  ]);
  await relinkFiles(tx, changes, emit);
  await emitAccessChanges(changes, { emit, now });
  for (const batch of splitIntoBatches(changes, ROWS_PER_STEP)) {
    queuePhotoJoins(batch, emit);
    await queueTextJobs(tx, batch, emit);
    await eraseEndedFeeds(tx, batch);
    await yieldIfDue();
  }
  await notifyReaders(tx, { advances, changes });
  return changes;
};
