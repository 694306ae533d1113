import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { defineCommand } from "../../../commands/define.js";
import { id } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { derivedId } from "../../../utils/ids.js";
import { TASK_INTERVALS } from "../../equipment/catalog/equipment.js";
import {
  getSuggestionKey,
  getSuggestionTitle,
  isCatalogTaskTitle,
} from "../../equipment/catalog/taskTitles.js";
import { withDisclosures } from "../../sharing/commands/withDisclosures.js";
import { addTask, editTask } from "./tasks.js";

/** Every device derives the same id. One that is taken, or was once, seeds the next. */
const deriveTaskId = async (db, seed, suggestionKey) => {
  const taskId = derivedId("suggestedTask", seed, suggestionKey);
  const isTaken =
    (await db.get("tasks", taskId)) ??
    (await db.get("trashedRecords", taskId)) ??
    (await db.get("tombstones", taskId));
  return isTaken ? deriveTaskId(db, taskId, suggestionKey) : taskId;
};

const addSuggestedTask = async (ctx, { itemId, suggestionKey }, values) =>
  addTask.run(ctx, {
    ...values,
    id: await deriveTaskId(ctx.db, itemId, suggestionKey),
    itemId,
    suggestionKey,
    title: values.title ?? getSuggestionTitle(suggestionKey, ctx.viewer.user.language),
    intervalDays: values.intervalDays ?? TASK_INTERVALS[suggestionKey],
    disclosures: [],
  });

/** The catalog's title in another language is no adjustment. */
const adjustTask = (ctx, task, { title, ...values }) =>
  editTask.run(ctx, {
    ...values,
    id: task.id,
    title: isCatalogTaskTitle(title) ? undefined : title,
    disclosures: [],
  });

/** Adds a suggested task to an item, once. The task fields in the input adjust the suggestion. */
export const acceptSuggestion = withDisclosures(
  defineCommand({
    table: "tasks",
    capability: "edit",
    input: ENTITIES.tasks.inputSchema
      .partial()
      .extend({ itemId: id, suggestionKey: z.enum(Object.keys(TASK_INTERVALS)) }),
    run: async (ctx, { itemId, suggestionKey, ...values }) => {
      await loadPermitted(ctx, "items", itemId);
      const tasks = await ctx.db.find("tasks", { itemId });
      const accepted = tasks.find((task) => getSuggestionKey(task) === suggestionKey);
      return accepted
        ? adjustTask(ctx, accepted, values)
        : addSuggestedTask(ctx, { itemId, suggestionKey }, values);
    },
  }),
);
