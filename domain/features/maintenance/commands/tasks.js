import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import { insert, mergeFields } from "../../../commands/rows.js";
import { invalidField } from "../../../errors/refusal.js";
import { date, id } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { withDisclosures } from "../../sharing/commands/withDisclosures.js";
import { defineTrashCommand } from "../../trash/commands/trashRecord.js";
import { dueAfterSkip, firstDueFrom, getDueDateForInterval, hasSameInterval } from "../dueDates.js";
import { moveTo, putScheduled } from "./schedule.js";

/** A task repeats in days or in months, never both, so setting one clears the other. */
const withOneInterval = (input) => {
  if (input.intervalMonths) return { ...input, intervalDays: null };
  return input.intervalDays ? { ...input, intervalMonths: null } : input;
};

const checkInterval = ({ intervalDays, intervalMonths }) => {
  if (!intervalDays && !intervalMonths) throw invalidField("intervalDays", "required");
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
    input: ENTITIES.tasks.inputSchema.extend({ itemId: id }),
    run: async (ctx, input) => {
      const { scope } = await loadPermitted(ctx, "items", input.itemId);
      checkInterval(input);
      const due = input.nextDueDate ?? firstDueFrom(input, ctx.getToday());
      const row = { ...withOneInterval(input), scope, paused: input.active === false };
      return insert(ctx, "tasks", { ...row, firstDueDate: due, nextDueDate: due });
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
    input: ENTITIES.tasks.inputSchema.partial(),
    run: (ctx, row, changes) => {
      const edited = mergeTaskEdit(ctx, row, changes);
      checkInterval(edited);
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
    if (dueDate && dueDate < row.nextDueDate) return row;
    return putScheduled(ctx, {
      ...row,
      move: await moveTo(ctx, row, dueAfterSkip(row, ctx.getToday())),
    });
  },
});

export const deleteTask = defineTrashCommand("tasks");
