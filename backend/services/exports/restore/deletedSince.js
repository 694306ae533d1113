import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { RECORD_TABLES } from "@tendbook/domain/features/equipment/recordTables.js";
import { insertCopies } from "@tendbook/domain/schema/copyRecords.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { derivedId } from "@tendbook/domain/utils/ids.js";
import { RESTORED_TABLES } from "./rows.js";
import { buildRestoredRows, trashCopies } from "./workspaces.js";

// A workspace that the account already has is left as it is. What the export holds and the
// workspace no longer does is offered in the trash, where the user restores it or lets it expire.

const OFFERED_TABLES = RESTORED_TABLES.filter(
  (table) => table === "items" || RECORD_TABLES.includes(table),
);

const isReferenced = (target) =>
  OFFERED_TABLES.some((table) => Object.values(ENTITIES[table].references).includes(target));

const MAPPED_TABLES = RESTORED_TABLES.filter(
  (table) => OFFERED_TABLES.includes(table) || isReferenced(table),
);

const findLiveOrTrashed = async (db, table, id) =>
  (await db.get(table, id)) ?? db.get("trashedRecords", id);

/** A purged id is never used again, so an offer that was purged too leads on to the next id. */
const findOfferId = async (db, table, seed) => {
  const id = derivedId("offered", seed);
  if (await findLiveOrTrashed(db, table, id)) return id;
  return (await db.get("tombstones", id)) ? findOfferId(db, table, id) : id;
};

/**
 * Returns the `id` that an exported row has or will have in `scope`, and whether it `isDeleted`.
 * `id` is null for a row that no offer may refer to, such as one that is in another scope.
 */
const locateRow = async (db, { scope, deriveId }, table, row) => {
  const originalId = deriveId(table, row.id);
  const hasOriginal = await findLiveOrTrashed(db, table, originalId);
  const id = hasOriginal
    ? originalId
    : await findOfferId(db, table, `${scope}/${table}/${originalId}`);
  if (await findLiveOrTrashed(db, table, id)) {
    return { id: (await db.get(table, id))?.scope === scope ? id : null };
  }
  // Without a tombstone, a job's entry was replaced by a later edition of its report.
  const isSuperseded = row.jobId && !(await db.get("tombstones", originalId));
  const isOffered = OFFERED_TABLES.includes(table) && !row.deletedAt && !isSuperseded;
  return isOffered ? { id, isDeleted: true } : { id: null };
};

/**
 * Compares a held workspace with its export. Returns the exported rows that were deleted since as
 * `deletedRecords`, and each row's id in the workspace as `ids[table].get(exportedId)`.
 */
export const findDeletedSince = async ({ db, viewer, prefetch }, workspace, trashedIds) => {
  const deletedRecords = {};
  const ids = {};
  if (!isPermitted(viewer, "administer", workspace)) return { deletedRecords, ids };
  for (const table of MAPPED_TABLES) {
    const parents = Object.entries(ENTITIES[table].parents).filter(([, parent]) => ids[parent]);
    const hasParents = (row) =>
      parents.every(([field, parent]) => !row[field] || ids[parent].get(row[field]));
    const rows = workspace.records[table].filter(
      (row) => hasParents(row) && !trashedIds.has(row.id),
    );
    await prefetch(
      table,
      rows.map((row) => workspace.deriveId(table, row.id)),
    );
    ids[table] = new Map();
    for (const row of rows) {
      const { id, isDeleted } = await locateRow(db, workspace, table, row);
      ids[table].set(row.id, id);
      if (isDeleted) (deletedRecords[table] ??= []).push(row);
    }
  }
  return { deletedRecords, ids };
};

/** Puts the result of `findDeletedSince` in the trash, and returns the ids that the trash lists. */
export const offerInTrash = async (ctx, workspace, { storedFiles }) => {
  const { scope, records, deletedRecords, ids } = workspace;
  const offeredIds = new Set(
    Object.entries(deletedRecords).flatMap(([table, rows]) =>
      rows.map(({ id }) => ids[table].get(id)),
    ),
  );
  if (!offeredIds.size) return [];

  // Every row is copied, so that references to those that still exist are mapped too.
  const mappedRecords = Object.fromEntries(MAPPED_TABLES.map((table) => [table, records[table]]));
  const exportedFiles = records.documents.map((document) => [document.mediaKey, document]);
  const copies = buildRestoredRows(ctx, mappedRecords, {
    scope,
    deriveId: (table, id) => ids[table].get(id) ?? null,
    storedFiles: new Map([...exportedFiles, ...storedFiles]),
  }).filter(({ row }) => offeredIds.has(row.id));

  for (const { table, row } of copies) if (table === "items") row.deletedAt = ctx.now;
  await insertCopies(ctx, copies);
  // An item in the trash takes its records along.
  const isListed = ({ itemId }) => !offeredIds.has(itemId);
  await trashCopies(ctx, copies, isListed);
  return copies.filter(({ row }) => isListed(row)).map(({ row }) => row.id);
};
