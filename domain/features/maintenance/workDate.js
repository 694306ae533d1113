import { invalidField } from "../../errors/refusal.js";
import { plusDays } from "../../utils/dates.js";

/** Whoever reports work may be in a time zone that is a day ahead of `today`. */
export const checkWorkDate = (date, today) => {
  if (date > plusDays(today, 1)) throw invalidField("date", "work_in_future");
};
