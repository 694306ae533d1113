import { scheduleOf } from "../dueDates.js";
import { isTaskActive, isTaskCompleted } from "../taskState.js";

const entriesOf = (ctx, task) => ctx.db.find("serviceRecords", { taskId: task.id });

/** Saves a task with the due date that follows from its log. That may complete or reopen it. */
export const putScheduled = async (ctx, task) => {
  const { db } = ctx;
  const scheduled = { ...task, ...scheduleOf(task, await entriesOf(ctx, task)) };
  const stored = (await db.get("tasks", task.id)) ?? task;
  if (isTaskCompleted(stored) || isTaskCompleted(scheduled)) {
    scheduled.active = isTaskActive(scheduled, await db.get("items", task.itemId));
  }
  // New work uses up the supplies that were bought for it.
  if (scheduled.lastDoneDate > (task.lastDoneDate ?? "")) scheduled.stocked = false;
  return db.put("tasks", scheduled);
};

/** Call after a task's log has changed. `taskId` is null for work done outside any plan. */
export const refreshSchedule = async (ctx, taskId) => {
  const task = await ctx.db.get("tasks", taskId);
  if (task) await putScheduled(ctx, task);
};

export const moveTo = async (ctx, task, date) => ({
  to: date,
  on: ctx.getToday(),
  entryIds: (await entriesOf(ctx, task)).map(({ id }) => id).sort(),
});
