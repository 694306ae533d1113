import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { defineCommand } from "../../../commands/define.js";
import { date, id, optional } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { plusDays } from "../../../utils/dates.js";
import { derivedId } from "../../../utils/ids.js";
import { getSuggestion } from "../../equipment/catalog/equipment.js";
import { TASKS } from "../../equipment/catalog/tasks.js";
import {
  getSuggestionKey,
  getSuggestionTitle,
  isCatalogTaskTitle,
} from "../../equipment/catalog/taskTitles.js";
import { getFirstDueDate, MIN_SEASONAL_GAP_DAYS } from "../../setup/firstDueDate.js";
import { getNextSeason } from "../../setup/seasons.js";
import { withDisclosures } from "../../sharing/commands/withDisclosures.js";
import { firstDueFrom } from "../dueDates.js";
import { isTaskCompleted } from "../taskState.js";
import { moveTo, putScheduled } from "./schedule.js";
import { logService } from "./serviceRecords.js";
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

const logLastDone = (ctx, task, lastDoneDate) =>
  logService.run(ctx, {
    id: derivedId("lastDone", task.id),
    itemId: task.itemId,
    taskId: task.id,
    date: lastDoneDate,
    summary: task.title,
    photoKeys: [],
    disclosures: [],
  });

/** Returns the date that a calendar counts from: in season, even if `dueDate` is not. */
const getSeasonalAnchor = (suggestion, dueDate, timeZone) => {
  if (getNextSeason(suggestion, dueDate, timeZone).earliest === dueDate) return dueDate;
  return getNextSeason(suggestion, plusDays(dueDate, MIN_SEASONAL_GAP_DAYS), timeZone).earliest;
};

/** An interval in the input replaces the suggestion's schedule, unless it is the seasonal one. */
const applyInterval = (suggestion, { intervalDays, intervalMonths }) => {
  const isAdjusted = intervalMonths ? intervalMonths !== suggestion.intervalMonths : intervalDays;
  return isAdjusted ? { intervalDays, intervalMonths, isAdjusted: true } : suggestion;
};

const addSuggestedTask = async (ctx, item, { suggestionKey, lastDoneDate, ...values }) => {
  const { language, timeZone } = ctx.viewer.user;
  const today = ctx.getToday();
  const suggestion = applyInterval(getSuggestion(item, suggestionKey), values);
  const defaultDueDate = suggestion.isAdjusted
    ? firstDueFrom(suggestion, lastDoneDate ?? today)
    : getFirstDueDate(suggestion, { item, lastDoneDate, today, timeZone });
  const dueDate = values.nextDueDate ?? defaultDueDate;

  const added = await addTask.run(ctx, {
    ...values,
    id: await deriveTaskId(ctx.db, item.id, suggestionKey),
    itemId: item.id,
    suggestionKey,
    title: values.title ?? getSuggestionTitle(suggestionKey, language),
    intervalDays: suggestion.intervalDays,
    intervalMonths: suggestion.intervalMonths,
    nextDueDate: suggestion.season ? getSeasonalAnchor(suggestion, dueDate, timeZone) : dueDate,
    disclosures: [],
  });
  if (lastDoneDate) await logLastDone(ctx, added, lastDoneDate);
  const task = await ctx.db.get("tasks", added.id);
  if (task.nextDueDate === dueDate) return task;
  return putScheduled(ctx, { ...task, move: await moveTo(ctx, task, dueDate) });
};

/** The catalog's title in another language is no adjustment. */
const adjustTask = (ctx, task, { title, ...values }) =>
  editTask.run(ctx, {
    ...values,
    id: task.id,
    title: isCatalogTaskTitle(title) ? undefined : title,
    disclosures: [],
  });

/**
 * Adds a suggested task to an item, once. The task fields in the input adjust the suggestion, and
 * `lastDoneDate` logs the work as done on that date.
 */
export const acceptSuggestion = withDisclosures(
  defineCommand({
    table: "tasks",
    capability: "edit",
    input: ENTITIES.tasks.inputSchema.partial().extend({
      itemId: id,
      suggestionKey: z.enum(Object.keys(TASKS)),
      lastDoneDate: optional(date),
    }),
    run: async (ctx, { itemId, suggestionKey, lastDoneDate, ...values }) => {
      const item = await loadPermitted(ctx, "items", itemId);
      const tasks = await ctx.db.find("tasks", { itemId });
      const accepted = tasks.find(
        (task) => getSuggestionKey(task) === suggestionKey && !isTaskCompleted(task),
      );
      if (!accepted) return addSuggestedTask(ctx, item, { ...values, suggestionKey, lastDoneDate });
      if (lastDoneDate && !accepted.lastDoneDate) await logLastDone(ctx, accepted, lastDoneDate);
      return adjustTask(ctx, accepted, values);
    },
  }),
);
