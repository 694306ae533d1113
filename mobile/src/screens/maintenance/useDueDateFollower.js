import { firstDueFrom } from "@tendbook/domain/features/maintenance/dueDates.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { useRef } from "react";
import { useToday } from "../../hooks/useToday";

const intervalRules = ENTITIES.tasks.inputSchema.pick({ intervalDays: true, intervalMonths: true });

const suggestDueDate = (task, interval, today) => {
  // This date follows from the log. Sending one would count as a reschedule.
  if (interval.intervalDays && task.lastDoneDate) return task.nextDueDate;
  const latestDate = firstDueFrom(interval, today);
  const isShorter = latestDate < firstDueFrom(task, today);
  return isShorter && latestDate < task.nextDueDate ? latestDate : task.nextDueDate;
};

/**
 * Returns the change handler for the interval fields of an existing `task`. It brings the form's
 * due date forward to suit a shorter interval, unless the user has chosen a date.
 */
export const useDueDateFollower = (form, task) => {
  const today = useToday();
  const suggestedDate = useRef(task?.nextDueDate);

  return () => {
    const { repeat, nextDueDate, ...values } = form.getValues();
    const interval = intervalRules.safeParse({ [repeat]: values[repeat] }).data;
    if (!task || !interval?.[repeat] || nextDueDate !== suggestedDate.current) return;
    suggestedDate.current = suggestDueDate(task, interval, today);
    form.setValue("nextDueDate", suggestedDate.current);
  };
};
