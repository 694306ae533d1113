import { z } from "zod";
import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import { insert, mergeFields } from "../../../commands/rows.js";
import { invalidField, refused } from "../../../errors/refusal.js";
import { date } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { loadParentFields, PARENT_INPUT } from "../../equipment/commands/loadParent.js";
import { withDisclosures } from "../../sharing/commands/withDisclosures.js";
import { defineTrashCommand } from "../../trash/commands/trashRecord.js";
import { checkAssignee } from "../assignees.js";
import {
  dueAfterSkip,
  firstDueFrom,
  getDueDateForInterval,
  hasSameInterval,
  isRecurring,
} from "../dueDates.js";
import { moveTo, putScheduled } from "./schedule.js";

/** A task is one-off only on request, so that a forgotten interval is still an error. */
const taskInput = ENTITIES.tasks.inputSchema.extend({ oneOff: z.boolean().optional() });

/** A task repeats in days or in months, never both, so setting one clears the other. */
const withOneInterval = ({ oneOff, ...input }) => {
  if (oneOff && isRecurring(input)) throw invalidField("oneOff", "invalid_value");
  if (oneOff) return { ...input, intervalDays: null, intervalMonths: null };
  if (input.intervalMonths) return { ...input, intervalDays: null };
  return input.intervalDays ? { ...input, intervalMonths: null } : input;
};

const checkInterval = (task, oneOff) => {
  if (!oneOff && !isRecurring(task)) throw invalidField("intervalDays", "required");
};

/** Keeps the row's interval if only one of the edit's two interval fields wins the merge. */
const mergeTaskEdit = (ctx, row, changes) => {
  const edited = mergeFields(ctx, row, withOneInterval(changes));
  if (!edited.intervalDays || !edited.intervalMonths) return edited;
  return { ...edited, intervalDays: row.intervalDays, intervalMonths: row.intervalMonths };
};

export const addTask = withDisclosures(
  defineCreateCommand({
    table: "tasks",
    capability: "edit",
    input: taskInput.extend(PARENT_INPUT),
    run: async (ctx, input) => {
      const parent = await loadParentFields(ctx, input);
      checkInterval(input, input.oneOff);
      if (input.oneOff && !input.nextDueDate) throw invalidField("nextDueDate", "required");
      const due = input.nextDueDate ?? firstDueFrom(input, ctx.getToday());
      const row = { ...withOneInterval(input), ...parent, paused: input.active === false };
      const assigneeId = await checkAssignee(ctx, row);
      return insert(ctx, "tasks", { ...row, assigneeId, firstDueDate: due, nextDueDate: due });
    },
  }),
);

const rescheduleTask = async (ctx, task, dueDate) =>
  putScheduled(ctx, { ...task, firstDueDate: dueDate, move: await moveTo(ctx, task, dueDate) });

const changeInterval = (ctx, row, edited) => {
  const dueDate = getDueDateForInterval(row, edited, ctx.getToday());
  const followsLog =
    edited.intervalDays && row.lastDoneDate && dueDate === firstDueFrom(edited, row.lastDoneDate);
  // Counting the old log against a new calendar would move the date, possibly by years.
  return followsLog
    ? putScheduled(ctx, { ...edited, move: null })
    : rescheduleTask(ctx, edited, dueDate);
};

/** Setting `nextDueDate` reschedules the task; a calendar task keeps that date from then on. */
export const editTask = withDisclosures(
  defineUpdateCommand({
    table: "tasks",
    capability: "edit",
    input: taskInput.partial(),
    run: async (ctx, row, changes) => {
      const edited = mergeTaskEdit(ctx, row, changes);
      checkInterval(edited, changes.oneOff ?? !isRecurring(row));
      if (edited.assigneeId !== row.assigneeId)
        edited.assigneeId = await checkAssignee(ctx, edited);
      if (edited.active !== row.active) edited.paused = !edited.active;
      const dueDate = edited.nextDueDate ?? row.nextDueDate;
      if (dueDate !== row.nextDueDate) return rescheduleTask(ctx, edited, dueDate);
      return hasSameInterval(row, edited)
        ? putScheduled(ctx, edited)
        : changeInterval(ctx, row, edited);
    },
  }),
);

/** `dueDate` names the turn to skip, so two people who both skip it skip only one. */
export const skipTask = defineUpdateCommand({
  table: "tasks",
  capability: "edit",
  input: z.object({ dueDate: date.optional() }),
  run: async (ctx, row, { dueDate }) => {
    if (!isRecurring(row)) throw refused("one_off_skipped");
    if (dueDate && dueDate < row.nextDueDate) return row;
    return putScheduled(ctx, {
      ...row,
      move: await moveTo(ctx, row, dueAfterSkip(row, ctx.getToday())),
    });
  },
});

export const deleteTask = defineTrashCommand("tasks");
