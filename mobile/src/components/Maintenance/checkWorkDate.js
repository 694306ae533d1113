import { invalidField } from "@tendbook/domain/errors/refusal.js";
import { date } from "@tendbook/domain/schema/fieldRules.js";

/**
 * Rejects a `workDate` after `today`: a mistyped year would postpone the task's reminders by years.
 * The form checks this, not the command, because only the device knows the user's current date.
 */
export const checkWorkDate = (workDate, today) => {
  if (date.safeParse(workDate).success && workDate > today)
    throw invalidField("date", "work_in_future");
};
