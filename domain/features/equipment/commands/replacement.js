import { z } from "zod";
import { defineUpdateCommand } from "../../../commands/define.js";
import { overwrite } from "../../../commands/rows.js";
import { invalidField, refused } from "../../../errors/refusal.js";
import { copyRecords } from "../../../schema/copyRecords.js";
import { date, id } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { buildItemQueries, selectFields } from "../../../schema/selectRecords.js";
import { findAll } from "../../../store/queries.js";
import { derivedId, newId } from "../../../utils/ids.js";
import { buildPrecision } from "../../../utils/precision.js";
import { substituteOfferedItem } from "../../handovers/commands/offeredItems.js";
import { isTaskActive } from "../../maintenance/taskState.js";
import { withDisclosures } from "../../sharing/commands/withDisclosures.js";
import { TYPES } from "../catalog/equipment.js";
import { addItem } from "./items.js";

/** An item's tasks are inactive for as long as the item is retired. */
const markRetired = async (ctx, item, retiredDate) => {
  for (const task of await ctx.db.find("tasks", { itemId: item.id })) {
    ctx.db.put("tasks", { ...overwrite(ctx, task, { active: false }), paused: !task.active });
  }
  return ctx.db.put("items", { ...item, retiredDate });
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
      await markRetired(ctx, old, installDate);
      await substituteOfferedItem(ctx, old, [old.id, successor.id]);
      return successor;
    },
  }),
);

/** Retires an item that has no successor, such as one that was sold. */
export const retireItem = defineUpdateCommand({
  table: "items",
  capability: "edit",
  input: z.object({ retiredDate: date }),
  run: (ctx, item, { retiredDate }) =>
    item.retiredDate ? item : markRetired(ctx, item, retiredDate),
});

/** Puts a retired item back in service with the tasks that were active. Its successor stays. */
export const reinstateItem = defineUpdateCommand({
  table: "items",
  capability: "edit",
  run: async (ctx, row) => {
    if (!row.retiredDate) return row;
    const precision = buildPrecision({ ...row.precision, retiredDate: null });
    const item = ctx.db.put("items", { ...row, retiredDate: null, precision });
    for (const task of await ctx.db.find("tasks", { itemId: item.id })) {
      ctx.db.put("tasks", overwrite(ctx, task, { active: isTaskActive(task, item) }));
    }
    return item;
  },
});
