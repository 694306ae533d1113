import { isRecurring } from "@tendbook/domain/features/maintenance/dueDates.js";

/** Returns the message that confirms that `task` has been marked done. */
export const describeCompletion = (t, format, task) =>
  isRecurring(task)
    ? t("entry.nextDue", { date: format.date(task.nextDueDate) })
    : t("entry.taskDone");
