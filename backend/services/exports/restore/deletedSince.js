import { RECORD_TABLES } from "@tendbook/domain/features/equipment/recordTables.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { derivedId } from "@tendbook/domain/utils/ids.js";
import { ID_DERIVATIONS } from "./firms.js";
import { RESTORED_TABLES } from "./rows.js";

// Finds what an export holds and its workspace no longer does.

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
const isReturned = async ({ db, returnedIds }, table, row, originalId) => {
  const { parents, policies } = ENTITIES[table];
  if (!OFFERED_TABLES.includes(table)) {
    const hasReinstatedParent = Object.entries(parents).some(
      ([field, parent]) => !OFFERED_TABLES.includes(parent) && returnedIds[parent].has(row[field]),
    );
    return policies.restore.isReinstated?.(row) ?? hasReinstatedParent;
  }
  // Without a tombstone, a job's entry was replaced by a later edition of its report.
  const isSuperseded = row.jobId && !(await db.get("tombstones", originalId));
  return !row.deletedAt && !isSuperseded;
};

/**
 * Returns the `id` that an exported row has or will have in `scope`, and whether it `isDeleted`.
 * `id` is null for a row that nothing may refer to, such as one that is in another scope.
 * `returnedIds` and `mapId(table, exportedId)` answer for the rows of earlier tables.
 */
export const locateRow = async (search, table, row, originalId) => {
  const { db, scope, mapId } = search;
  const hasOriginal = await findLiveOrTrashed(db, table, originalId);
  const id = hasOriginal
    ? originalId
    : await findOfferId(db, table, `${scope}/${table}/${originalId}`);
  if (await findLiveOrTrashed(db, table, id)) {
    return { id: (await db.get(table, id))?.scope === scope ? id : null };
  }
  if (!(await isReturned(search, table, row, originalId))) return { id: null };
  const deriveOwnId = OFFERED_TABLES.includes(table) ? null : ID_DERIVATIONS[table];
  return { id: deriveOwnId?.(row, mapId) ?? id, isDeleted: true };
};
