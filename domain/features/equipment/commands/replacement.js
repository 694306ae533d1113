import { changing, noInput } from "../../../commands/define.js";
import { edit } from "../../../commands/rows.js";
import { invalidField, refused } from "../../../errors/refusal.js";
import { item } from "../../../records/household.js";
import { id } from "../../../schema/fieldRules.js";
import { derivedId, newId } from "../../../utils/ids.js";
import { addTask } from "../../maintenance/commands/tasks.js";
import { firstDueFrom } from "../../maintenance/dueDates.js";
import { TYPES } from "../catalog/equipment.js";
import { addItem } from "./items.js";

const planOf = (ctx, { id: itemId }) => ctx.db.find("tasks", { itemId });

/** An item's plan rests for as long as the item is retired. */
const setRetiredDate = async (ctx, row, retiredDate) => {
  for (const task of await planOf(ctx, row)) {
    edit({ ...ctx, seen: task }, "tasks", task, { active: !retiredDate });
  }
  return ctx.db.put("items", { ...row, retiredDate });
};

/** A successor takes the old item's name, kind and place, and nothing from its label or its bill. */
const addSuccessor = (ctx, old, values) => {
  const { name, type, room, propertyId, unitId, sharedWithTenant } = old;
  const category = TYPES[values.type]?.category ?? old.category;
  const inherited = { name, category, type, room, propertyId, unitId, sharedWithTenant };
  return addItem.run(ctx, { ...inherited, ...values });
};

const copyPlan = async (ctx, old, successor) => {
  for (const task of await planOf(ctx, old)) {
    const { title, intervalDays, intervalMonths, leadDays, supplies, active } = task;
    await addTask.run(ctx, {
      ...{ title, intervalDays, intervalMonths, leadDays, supplies, active },
      id: derivedId("inherited", successor.id, task.id),
      itemId: successor.id,
      nextDueDate: firstDueFrom(task, successor.installDate),
    });
  }
};

/** Retires the item `id` on the day that its successor is installed, and returns the successor. */
export const replaceItem = changing(
  "items",
  item.partial().extend({ successorId: id.default(newId) }),
  async (ctx, old, { successorId, ...values }) => {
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
    await copyPlan(ctx, old, successor);
    await setRetiredDate(ctx, old, installDate);
    return successor;
  },
);

/** Puts a retired item back in service with its whole plan. Its successor stays. */
export const reinstateItem = changing("items", noInput, (ctx, row) =>
  row.retiredDate ? setRetiredDate(ctx, row, null) : row,
);
