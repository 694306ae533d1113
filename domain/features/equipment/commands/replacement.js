import { defineUpdateCommand } from "../../../commands/define.js";
import { edit } from "../../../commands/rows.js";
import { invalidField, refused } from "../../../errors/refusal.js";
import { copyRecords } from "../../../schema/copyRecords.js";
import { id } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { buildItemQueries, selectFields } from "../../../schema/selectRecords.js";
import { findAll } from "../../../store/queries.js";
import { derivedId, newId } from "../../../utils/ids.js";
import { withDisclosures } from "../../sharing/commands/withDisclosures.js";
import { TYPES } from "../catalog/equipment.js";
import { addItem } from "./items.js";

/** An item's plan rests for as long as the item is retired. */
const setRetiredDate = async (ctx, row, retiredDate) => {
  for (const task of await ctx.db.find("tasks", { itemId: row.id })) {
    edit({ ...ctx, seen: task }, "tasks", task, { active: !retiredDate });
  }
  return ctx.db.put("items", { ...row, retiredDate });
};

const addSuccessor = async (ctx, old, values) => {
  const { consents, ...inherited } = selectFields("items", old, "replacement");
  const category = TYPES[values.type]?.category ?? old.category;
  const successor = await addItem.run(ctx, { ...inherited, category, ...values, disclosures: [] });
  return ctx.db.put("items", { ...successor, consents });
};

const copyItemRows = async (ctx, old, successor) =>
  copyRecords(ctx, await findAll(ctx.db, buildItemQueries([old])), {
    recipient: "replacement",
    scope: successor.scope,
    deriveId: (table, rowId) => derivedId("inherited", successor.id, rowId),
    targetIds: { items: successor.id },
    item: successor,
  });

/** Retires the item `id` on the day that its successor is installed, and returns the successor. */
export const replaceItem = withDisclosures(
  defineUpdateCommand({
    table: "items",
    capability: "edit",
    input: ENTITIES.items.inputSchema.partial().extend({ successorId: id.default(newId) }),
    run: async (ctx, old, { successorId, ...values }) => {
      const existing = await ctx.db.get("items", successorId);
      const isRepeat = old.retiredDate && existing?.propertyId === old.propertyId;
      if (isRepeat) return existing;
      if (existing) throw refused("id_taken");
      if (old.retiredDate) throw refused("already_replaced");
      if (old.deletedAt) throw refused("item_in_trash");

      const installDate = values.installDate ?? ctx.getToday();
      if (old.installDate && installDate < old.installDate) {
        throw invalidField("installDate", "replaced_too_early");
      }
      const successor = await addSuccessor(ctx, old, { ...values, id: successorId, installDate });
      await copyItemRows(ctx, old, successor);
      await setRetiredDate(ctx, old, installDate);
      return successor;
    },
  }),
);

/** Puts a retired item back in service with its whole plan. Its successor stays. */
export const reinstateItem = defineUpdateCommand({
  table: "items",
  capability: "edit",
  run: (ctx, row) => (row.retiredDate ? setRetiredDate(ctx, row, null) : row),
});
