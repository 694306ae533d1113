import { insertCopies } from "@tendbook/domain/schema/copyRecords.js";
import { toOwnId } from "./contents.js";
import { OFFERED_TABLES } from "./deletedSince.js";
import { addMissingTenancies } from "./tenancies.js";
import { buildRestoredRows, trashCopies } from "./workspaces.js";

/** Every row is copied, so that references to those that still exist are mapped too. */
const buildDeletedRows = async (ctx, { scope, records, ids }, deletedIds, options) => {
  const exportedFiles = records.documents.map((document) => [document.mediaKey, document]);
  const copies = await buildRestoredRows(ctx, records, {
    ...options,
    scope,
    deriveId: (table, id) => ids[table].get(id) ?? null,
    storedFiles: new Map([...exportedFiles, ...options.storedFiles]),
  });
  return copies.filter(({ row }) => deletedIds.has(row.id));
};

const listIds = (copies) => copies.map(({ row }) => row.id);

/**
 * Brings back the result of `findDeletedSince`. Returns the `offeredIds` that the trash now lists,
 * and the `reinstatedIds` of the rows that have no trash, such as customers.
 */
export const returnDeleted = async (ctx, workspace, options) => {
  const deletedIds = new Set(
    Object.entries(workspace.deletedRecords).flatMap(([table, rows]) =>
      rows.map(({ id }) => workspace.ids[table].get(id)),
    ),
  );
  const copies = deletedIds.size ? await buildDeletedRows(ctx, workspace, deletedIds, options) : [];
  const offered = copies.filter(({ table }) => OFFERED_TABLES.includes(table));
  for (const { table, row } of offered) {
    if (table === "items") row.deletedAt = ctx.now;
    // Its job would remove an entry whose id it did not derive.
    row.jobId &&= toOwnId(ctx.viewer.user, row.jobId);
  }
  await insertCopies(ctx, copies);
  if (workspace.deletedRecords.inspections) await addMissingTenancies(ctx, workspace);
  // An item in the trash takes its records along.
  const isListed = ({ itemId }) => !deletedIds.has(itemId);
  await trashCopies(ctx, offered, isListed);
  return {
    offeredIds: listIds(offered.filter(({ row }) => isListed(row))),
    reinstatedIds: listIds(copies.filter(({ table }) => !OFFERED_TABLES.includes(table))),
  };
};
