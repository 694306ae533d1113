import { isRecurring } from "@tendbook/domain/features/maintenance/dueDates.js";
import { describeRepeat } from "../Cards";

/** Returns "Repeats every 90 days", or "One-off". */
export const describeSchedule = (t, task) =>
  isRecurring(task) ? t("task.repeats", { how: describeRepeat(t, task) }) : t("task.oneOff.label");

export const getScheduleIcon = (task) =>
  isRecurring(task) ? "calendar-sync-outline" : "calendar-check-outline";
