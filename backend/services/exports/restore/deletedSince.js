import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { RECORD_TABLES } from "@tendbook/domain/features/equipment/recordTables.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { derivedId } from "@tendbook/domain/utils/ids.js";
import { ID_DERIVATIONS } from "./firms.js";
import { RESTORED_TABLES } from "./rows.js";

// Finds what an export holds and its workspace no longer does. `returnDeleted.js` brings that back.

/** The tables whose deleted rows are offered in the trash. Those of any other are reinstated. */
export const OFFERED_TABLES = RESTORED_TABLES.filter(
  (table) => table === "items" || RECORD_TABLES.includes(table),
);

/** A row with `removedAt` only marks its own deletion. */
const findLiveOrTrashed = async (db, table, id) => {
  const row = (await db.get(table, id)) ?? (await db.get("trashedRecords", id));
  return row?.removedAt ? null : row;
};

/** A purged id is never used again, so an offer that was purged too leads on to the next id. */
const findOfferId = async (db, table, seed) => {
  const id = derivedId("offered", seed);
  if (await findLiveOrTrashed(db, table, id)) return id;
  const isUsed = (await db.get(table, id)) ?? (await db.get("tombstones", id));
  return isUsed ? findOfferId(db, table, id) : id;
};

/** True if an exported row that the workspace lacks is to be brought back. */
const isReturned = async ({ db, reinstatedIds }, table, row, originalId) => {
  const { parents, policies } = ENTITIES[table];
  if (!OFFERED_TABLES.includes(table)) {
    const hasReinstatedParent = Object.keys(parents).some((field) => reinstatedIds.has(row[field]));
    return policies.restore.isReinstated?.(row) ?? hasReinstatedParent;
  }
  // Without a tombstone, a job's entry was replaced by a later edition of its report.
  const isSuperseded = row.jobId && !(await db.get("tombstones", originalId));
  return !row.deletedAt && !isSuperseded;
};

/**
 * Returns the `id` that an exported row has or will have in `scope`, and whether it `isDeleted`.
 * `id` is null for a row that nothing may refer to, such as one that is in another scope.
 */
const locateRow = async (search, table, row) => {
  const { db, scope, deriveId, ids } = search;
  const originalId = deriveId(table, row.id);
  const hasOriginal = await findLiveOrTrashed(db, table, originalId);
  const id = hasOriginal
    ? originalId
    : await findOfferId(db, table, `${scope}/${table}/${originalId}`);
  if (await findLiveOrTrashed(db, table, id)) {
    return { id: (await db.get(table, id))?.scope === scope ? id : null };
  }
  if (!(await isReturned(search, table, row, originalId))) return { id: null };
  const deriveOwnId = OFFERED_TABLES.includes(table) ? null : ID_DERIVATIONS[table];
  return { id: deriveOwnId?.(row, (name, oldId) => ids[name].get(oldId)) ?? id, isDeleted: true };
};

/**
 * Compares a held workspace with its export. Returns the exported rows that were deleted since as
 * `deletedRecords`, and each row's id in the workspace as `ids[table].get(exportedId)`.
 */
export const findDeletedSince = async ({ db, viewer, prefetch }, workspace, trashedIds) => {
  const deletedRecords = {};
  const ids = {};
  if (!isPermitted(viewer, "administer", workspace)) return { deletedRecords, ids };
  const search = { ...workspace, db, ids, reinstatedIds: new Set() };
  for (const table of RESTORED_TABLES) {
    const hasParents = (row) =>
      Object.entries(ENTITIES[table].parents).every(
        ([field, parent]) => !row[field] || ids[parent].get(row[field]),
      );
    const rows = workspace.records[table].filter(
      (row) => hasParents(row) && !trashedIds.has(row.id),
    );
    await prefetch(
      table,
      rows.map((row) => workspace.deriveId(table, row.id)),
    );
    ids[table] = new Map();
    for (const row of rows) {
      const { id, isDeleted } = await locateRow(search, table, row);
      ids[table].set(row.id, id);
      if (!isDeleted) continue;
      (deletedRecords[table] ??= []).push(row);
      if (!OFFERED_TABLES.includes(table)) search.reinstatedIds.add(row.id);
    }
  }
  return { deletedRecords, ids };
};
