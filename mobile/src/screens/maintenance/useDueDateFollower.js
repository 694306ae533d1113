import { task as taskRules } from "@tendbook/domain/records/household.js";
import { firstDueFrom } from "@tendbook/domain/rules/dueDates.js";
import { useRef } from "react";
import { useToday } from "../../hooks/useToday";

const intervalRules = taskRules.pick({ intervalDays: true, intervalMonths: true });

/**
 * Returns the change handler for the interval fields of an existing `task`. It updates the form's
 * due date to suit the interval, unless the user has chosen a date.
 */
export const useDueDateFollower = (form, task) => {
  const today = useToday();
  const suggestedDate = useRef(task?.nextDueDate);

  return () => {
    const { repeat, nextDueDate, ...values } = form.getValues();
    const interval = intervalRules.safeParse({ [repeat]: values[repeat] }).data;
    if (!task || !interval?.[repeat] || nextDueDate !== suggestedDate.current) return;
    suggestedDate.current =
      interval[repeat] === task[repeat]
        ? task.nextDueDate
        : firstDueFrom(interval, task.lastDoneDate ?? today);
    form.setValue("nextDueDate", suggestedDate.current);
  };
};
