import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { defineUpdateCommand } from "../../../commands/define.js";
import { findReferrers, setLink } from "../../../commands/referrers.js";
import { overwrite, purge } from "../../../commands/rows.js";
import { invalidField, refused } from "../../../errors/refusal.js";
import { id } from "../../../schema/fieldRules.js";
import { notesRule } from "../../../schema/fieldTypes.js";
import { LANGUAGES } from "../../accounts/signIn.js";
import { substituteJobItem } from "../../business/commands/substituteJobItem.js";
import { substituteOfferedItem } from "../../handovers/commands/offeredItems.js";
import { refreshSchedule } from "../../maintenance/commands/schedule.js";
import { hasSameInterval } from "../../maintenance/dueDates.js";
import { isSameWork } from "../../maintenance/taskState.js";
import { substituteLinkedItem } from "../../sharing/commands/linkedItems.js";
import { trashRecord } from "../../trash/commands/trashRecord.js";
import { getMergedValues } from "../mergedValues.js";
import { RECORD_TABLES } from "../recordTables.js";
import { afterRecordChange } from "./recordEffects.js";

const checkMergeable = (item, duplicate) => {
  if (item.id === duplicate.id) throw invalidField("intoId", "invalid_value");
  if (item.propertyId !== duplicate.propertyId) throw refused("merge_across_properties");
  if (item.deletedAt || duplicate.deletedAt) throw refused("item_in_trash");
};

const transferRecords = async (ctx, item, duplicate) => {
  for (const table of RECORD_TABLES) {
    for (const before of await ctx.db.find(table, { itemId: duplicate.id })) {
      const after = ctx.db.put(table, { ...before, itemId: item.id });
      await afterRecordChange(ctx, table, { before, after });
    }
  }
};

const redirectLinks = async (db, table, source, target) => {
  for (const referrer of await findReferrers(db, table, [source.id])) {
    await setLink(db, referrer, target.id);
  }
};

const isRedundantTask = (task, keptTask) =>
  isSameWork(task, keptTask) &&
  hasSameInterval(task, keptTask) &&
  task.active === keptTask.active &&
  [null, keptTask.supplies].includes(task.supplies);

/**
 * A task that both items had goes to the trash, and its entries complete the kept one. Returns the
 * kept task's id by the trashed one's.
 */
const mergeTasks = async (ctx, item, keptTasks) => {
  const mergedIds = {};
  const keptIds = keptTasks.map((task) => task.id);
  const tasks = await ctx.db.find("tasks", { itemId: item.id });
  for (const task of tasks.filter((one) => !keptIds.includes(one.id))) {
    const keptTask = keptTasks.find((one) => isRedundantTask(task, one));
    if (!keptTask) continue;
    await redirectLinks(ctx.db, "tasks", task, keptTask);
    await trashRecord(ctx, "tasks", task);
    await refreshSchedule(ctx, keptTask.id);
    mergedIds[task.id] = keptTask.id;
  }
  return mergedIds;
};

/** Merges the duplicate `id` into the item `intoId` of the same property, and returns that item. */
export const mergeItem = defineUpdateCommand({
  table: "items",
  capability: "delete",
  input: z.object({ intoId: id, language: z.enum(LANGUAGES).optional() }),
  run: async (ctx, duplicate, { intoId, language = ctx.viewer.user.language }) => {
    const { db } = ctx;
    const item = await loadPermitted(ctx, "items", intoId);
    checkMergeable(item, duplicate);
    const values = getMergedValues(item, duplicate, language);
    if (!notesRule.safeParse(values.notes).success) throw refused("merged_notes_too_long");

    const keptTasks = await db.find("tasks", { itemId: item.id });
    await transferRecords(ctx, item, duplicate);
    const mergedIds = { ...(await mergeTasks(ctx, item, keptTasks)), [duplicate.id]: item.id };
    await substituteJobItem(ctx, duplicate, item, (table, rowId) => mergedIds[rowId] ?? rowId);
    await redirectLinks(db, "items", duplicate, item);
    await substituteLinkedItem(ctx, duplicate, [item.id]);
    await substituteOfferedItem(ctx, duplicate, [item.id]);
    await purge(ctx, "items", [duplicate]);
    return db.put("items", overwrite(ctx, item, values));
  },
});
