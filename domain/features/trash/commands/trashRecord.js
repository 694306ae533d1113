import { buildFullView } from "../../../access/visibility.js";
import { defineUpdateCommand } from "../../../commands/define.js";
import { findReferrers } from "../../../commands/referrers.js";
import { insert, purge } from "../../../commands/rows.js";
import { listFiles } from "../../../schema/files.js";
import { afterRecordChange } from "../../equipment/commands/recordEffects.js";

/** Purges a record, and keeps in `trashedRecords` all that undoes the purge. */
export const trashRecord = async (ctx, table, row) => {
  const { id, scope, itemId, propertyId, ...values } = buildFullView(table, row);
  insert(ctx, "trashedRecords", {
    id,
    scope,
    itemId,
    propertyId,
    table,
    values,
    referrers: await findReferrers(ctx.db, table, [id]),
    mediaKeys: listFiles(table, row),
    deletedAt: ctx.receivedAt,
  });
  // The effects see the row gone, and the links to it still set.
  ctx.db.remove(table, id);
  await afterRecordChange(ctx, table, { before: row, after: null });
  await purge(ctx, table, [row]);
};

export const defineTrashCommand = (table) =>
  defineUpdateCommand({
    table,
    capability: "delete",
    copiesFiles: true,
    run: (ctx, row) => trashRecord(ctx, table, row),
  });
