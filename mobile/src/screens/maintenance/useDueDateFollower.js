import { getDueDateForInterval } from "@tendbook/domain/features/maintenance/dueDates.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { useRef, useState } from "react";
import { useToday } from "../../hooks/useToday";

const intervalRules = ENTITIES.tasks.inputSchema.pick({ intervalDays: true, intervalMonths: true });

/**
 * Shows in an existing task's form the due date that its interval will give it.
 *
 * - `updateDueDate` is the interval fields' change handler. It keeps a date that the user chose.
 * - `getChosenDueDate(values)` returns such a date, or undefined.
 */
export const useDueDateFollower = (form, task) => {
  const today = useToday();
  const [openedTask] = useState(task);

  const deriveDueDate = ({ repeat, ...values }) => {
    if (repeat === "oneOff") return openedTask?.nextDueDate;
    const interval = intervalRules.safeParse({ [repeat]: values[repeat] }).data;
    return openedTask && interval?.[repeat] && getDueDateForInterval(openedTask, interval, today);
  };
  // A restored draft may start with another interval.
  const shownDate = useRef(deriveDueDate(form.getValues()) ?? task?.nextDueDate);

  return {
    updateDueDate: () => {
      const values = form.getValues();
      const dueDate = deriveDueDate(values);
      if (!dueDate || values.nextDueDate !== shownDate.current) return;
      shownDate.current = dueDate;
      form.setValue("nextDueDate", dueDate);
    },
    getChosenDueDate: (values) =>
      values.nextDueDate === deriveDueDate(values) ? undefined : values.nextDueDate,
  };
};
