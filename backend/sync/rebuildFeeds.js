import { isDeepStrictEqual } from "node:util";
import { buildViews } from "@tendbook/domain/access/feedUpdates.js";
import { ENTITIES, listTables } from "@tendbook/domain/schema/registry.js";
import { groupBy, unique } from "@tendbook/domain/utils/lists.js";
import { createBatchingReader } from "../database/batchingReader.js";
import { requireLocks, writeWithLocks } from "./audienceLocks.js";
import { appendToFeeds, getEntryId } from "./feedWriter.js";

/** A page locks the audiences of its rows, and PostgreSQL has room for a few thousand locks. */
export const REBUILD_PAGE_ROWS = 500;

/** The key of the rebuild's lock, and the id of its row in "feedRebuilds". */
const REBUILD_ID = "feedRebuild";

/** A rebuild's `progress` maps each table to the last id scanned, and in the end to this. */
const COMPLETE = true;

/**
 * For a migration that changes synced rows, or accompanies a change to who sees what. It only
 * schedules the rebuild, since the entities do not match the tables until every migration has run.
 * Released migrations call this, so it must keep working on the schema of migration 012.
 */
export const scheduleFeedRebuild = async (knex) => {
  if (!(await knex("feedHeads").first())) return;
  await knex("feedRebuilds").insert({ id: REBUILD_ID, progress: {} }).onConflict("id").merge();
};

const prefetchParents = async (db, table, rows) => {
  for (const [field, parentTable] of Object.entries(ENTITIES[table].parents)) {
    await db.prefetch(parentTable, unique(rows.map((row) => row[field])));
  }
};

/** Returns the feed updates that would give every audience its view of `rows`. */
const listExpectedUpdates = async (db, table, rows) => {
  await prefetchParents(db, table, rows);
  const updates = [];
  for (const row of rows) {
    for (const [audience, view] of await buildViews(db, table, row)) {
      updates.push({ audience, table, id: row.id, json: JSON.stringify(view) });
    }
  }
  return updates;
};

/** Compares parsed values, because `jsonb` does not keep the order of keys. */
const holdsView = (entry, json) =>
  Boolean(entry?.json) && isDeepStrictEqual(JSON.parse(entry.json), JSON.parse(json));

/** Returns an update for each view of `rows` that is missing from its feed, or outdated there. */
const listRewrites = async (db, table, rows) => {
  const updates = await listExpectedUpdates(db, table, rows);
  const entries = await db.find("feedEntries", { id: updates.map(getEntryId) });
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return updates.filter((update) => !holdsView(entriesById.get(getEntryId(update)), update.json));
};

/** Returns a removal for each of `entries` whose audience does not see its row. */
const listRemovals = async (db, entries) => {
  const liveEntries = entries.filter(({ json }) => json !== null);
  const expectedIds = new Set();
  for (const [table, tableEntries] of groupBy(liveEntries, (entry) => entry.table)) {
    if (!(table in ENTITIES)) continue;
    const rows = await db.find(table, { id: unique(tableEntries.map(({ rowId }) => rowId)) });
    for (const update of await listExpectedUpdates(db, table, rows)) {
      expectedIds.add(getEntryId(update));
    }
  }
  return liveEntries
    .filter(({ id }) => !expectedIds.has(id))
    .map(({ audience, table, rowId }) => ({ audience, table, id: rowId, json: null }));
};

/** Returns the feed `updates` for the page of `table` after `lastId`, and the table's progress. */
const scanPage = async ({ tx, db }, table, lastId) => {
  const where = lastId ? { id: { gt: lastId } } : {};
  const rows = await tx.find(table, where, { order: "id", limit: REBUILD_PAGE_ROWS });
  return {
    updates: await (table === "feedEntries"
      ? listRemovals(db, rows)
      : listRewrites(db, table, rows)),
    tableProgress: rows.length < REBUILD_PAGE_ROWS ? COMPLETE : rows.at(-1).id,
  };
};

/** Rebuilds the next page, and stores the progress with it. Returns false if none was left. */
const rebuildNextPage = async (tx, locks) => {
  const [rebuild] = await tx.find("feedRebuilds", { id: REBUILD_ID });
  if (!rebuild) return false;
  const { progress } = rebuild;
  const table = [...listTables(), "feedEntries"].find((name) => progress[name] !== COMPLETE);
  if (!table) {
    await tx.remove("feedRebuilds", [REBUILD_ID]);
    return false;
  }

  const db = createBatchingReader(tx);
  const { updates, tableProgress } = await scanPage({ tx, db }, table, progress[table]);
  const audiences = updates.map(({ audience }) => audience);
  requireLocks(locks, audiences);
  await appendToFeeds(tx, updates, new Date().toISOString());
  await tx.put("feedRebuilds", [{ ...rebuild, progress: { ...progress, [table]: tableProgress } }]);
  return true;
};

/**
 * Completes the scheduled rebuild, if there is one. It appends to the feeds as any write does, so
 * devices catch up from their cursors. Servers that start together share the pages, and one that
 * was stopped resumes.
 */
export const runScheduledFeedRebuild = async (store) => {
  let hasMorePages = true;
  while (hasMorePages) hasMorePages = await writeWithLocks(store, [REBUILD_ID], rebuildNextPage);
};
