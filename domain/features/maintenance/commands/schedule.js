import { scheduleOf } from "../dueDates.js";

const entriesOf = (ctx, task) => ctx.db.find("serviceRecords", { taskId: task.id });

/** Saves a task with the due date that follows from its log. */
export const putScheduled = async (ctx, task) =>
  ctx.db.put("tasks", { ...task, ...scheduleOf(task, await entriesOf(ctx, task)) });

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
