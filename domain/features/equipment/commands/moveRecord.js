import { z } from "zod";
import { checkPermitted } from "../../../access/permissions.js";
import { defineUpdateCommand } from "../../../commands/define.js";
import { findReferrers, setLink } from "../../../commands/referrers.js";
import { refused } from "../../../errors/refusal.js";
import { canMoveBetween } from "../moves.js";
import { hasSameParent } from "../recordParent.js";
import { canLinkToRecord } from "../recordTables.js";
import { loadParentFields, PARENT_INPUT } from "./loadParent.js";
import { afterRecordChange } from "./recordEffects.js";

/** The members of a scope lose for good what is moved out of it. */
export const checkMovable = ({ viewer }, row, destination) => {
  if (!canMoveBetween(row, destination)) throw refused("move_outside_business");
  if (row.scope !== destination.scope) checkPermitted(viewer, "administer", row);
};

const clearConsents = (values) => (values.consents ? { ...values, consents: null } : values);

/** Returns `row` in `scope`. Its consents were given for the outsiders of its old scope. */
export const changeScope = (row, scope) => {
  if (row.scope === scope) return row;
  // A trashed record has its own consents among its `values`.
  return { ...clearConsents(row), scope, ...(row.values && { values: clearConsents(row.values) }) };
};

export const moveRecord = async (ctx, table, before, { parent, changes }) => {
  const { db } = ctx;
  const after = db.put(table, { ...changeScope(before, parent.scope), ...changes, ...parent });
  for (const referrer of await findReferrers(db, table, [after.id])) {
    const row = await db.get(referrer.table, referrer.id);
    if (!canLinkToRecord(referrer.table, row, after)) await setLink(db, referrer, null);
  }
  await afterRecordChange(ctx, table, { before, after });
  return after;
};

/**
 * Defines the command that moves a record of `table` to another item or property.
 * `getChanges(ctx, record, parent)` returns the other values that change with the parent.
 * `afterMove(ctx, record, parent)` moves whatever follows the record.
 */
export const defineMoveCommand = (table, getChanges, afterMove) =>
  defineUpdateCommand({
    table,
    capability: "edit",
    input: z.object(PARENT_INPUT),
    run: async (ctx, record, input) => {
      const parent = await loadParentFields(ctx, input);
      if (hasSameParent(record, parent)) return record;
      const item = await ctx.db.get("items", parent.itemId);
      if (item?.deletedAt) throw refused("item_in_trash");
      checkMovable(ctx, record, parent);
      const changes = await getChanges?.(ctx, record, parent);
      const moved = await moveRecord(ctx, table, record, { parent, changes });
      await afterMove?.(ctx, record, parent);
      return moved;
    },
  });
