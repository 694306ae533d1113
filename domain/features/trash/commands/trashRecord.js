import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { buildFullView } from "../../../access/visibility.js";
import { defineCommand } from "../../../commands/define.js";
import { findReferrers } from "../../../commands/referrers.js";
import { insert, purge } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { id as idRule } from "../../../schema/fieldRules.js";
import { listFiles } from "../../../schema/files.js";
import { afterRecordChange } from "../../equipment/commands/recordEffects.js";
import { checkRestorable } from "../retention.js";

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

/** Removes `trashed` from the trash, frees its id, and returns the row to insert, without a parent. */
export const takeFromTrash = (ctx, trashed) => {
  const { id, scope, values } = trashed;
  checkRestorable(ctx, trashed);
  ctx.db.remove("trashedRecords", id);
  ctx.db.remove("tombstones", id);
  return { ...values, id, scope };
};

/**
 * Like an item, a record that is in the trash already can be deleted again, to no effect.
 * `getObstacle(row)` returns the error code of why a record cannot be deleted yet, or null.
 */
export const defineTrashCommand = (table, getObstacle) =>
  defineCommand({
    table,
    capability: "delete",
    input: z.object({ id: idRule }),
    copiesFiles: true,
    run: async (ctx, { id }) => {
      const isTrashed = (await ctx.db.get("trashedRecords", id))?.table === table;
      const row = await loadPermitted(ctx, isTrashed ? "trashedRecords" : table, id);
      if (isTrashed) return;
      const obstacle = getObstacle?.(row);
      if (obstacle) throw refused(obstacle);
      await trashRecord(ctx, table, row);
    },
  });
