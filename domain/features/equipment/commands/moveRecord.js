import { z } from "zod";
import { checkPermitted, loadPermitted } from "../../../access/permissions.js";
import { defineUpdateCommand } from "../../../commands/define.js";
import { findReferrers, setLink } from "../../../commands/referrers.js";
import { refused } from "../../../errors/refusal.js";
import { id } from "../../../schema/fieldRules.js";
import { canMoveBetween } from "../moves.js";
import { canLinkToRecord } from "../recordTables.js";
import { afterRecordChange } from "./recordEffects.js";

/** The members of a scope lose for good what is moved out of it. */
export const checkMovable = ({ viewer }, row, destination) => {
  if (!canMoveBetween(row, destination)) throw refused("move_outside_business");
  if (row.scope !== destination.scope) checkPermitted(viewer, "administer", row);
};

/** Returns `row` in `scope`. Its consents were given for the outsiders of its old scope. */
export const changeScope = (row, scope) =>
  row.scope === scope ? row : { ...row, scope, ...(row.consents && { consents: null }) };

const moveRecord = async (ctx, table, before, { item, changes }) => {
  const { db } = ctx;
  const after = db.put(table, { ...changeScope(before, item.scope), ...changes, itemId: item.id });
  for (const referrer of await findReferrers(db, table, [after.id])) {
    const row = await db.get(referrer.table, referrer.id);
    if (!canLinkToRecord(referrer.table, row, after)) await setLink(db, referrer, null);
  }
  await afterRecordChange(ctx, table, { before, after });
  return after;
};

/**
 * Defines the command that moves a record of `table` to the item `itemId`.
 * `getChanges(ctx, record, item)` returns the other values that change with the item.
 */
export const defineMoveCommand = (table, getChanges) =>
  defineUpdateCommand({
    table,
    capability: "edit",
    input: z.object({ itemId: id }),
    run: async (ctx, record, { itemId }) => {
      const item = await loadPermitted(ctx, "items", itemId);
      if (item.id === record.itemId) return record;
      if (item.deletedAt) throw refused("item_in_trash");
      checkMovable(ctx, record, item);
      const changes = await getChanges?.(ctx, record, item);
      return moveRecord(ctx, table, record, { item, changes });
    },
  });
