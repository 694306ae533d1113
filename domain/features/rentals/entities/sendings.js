import { z } from "zod";
import { date, email, id, optional } from "../../../schema/fieldRules.js";
import { NOTED_METHODS } from "../renterRecords.js";

export const MAX_SENDINGS = 50;

/** One time that a renter told their landlord about a problem. */
export const sendingRule = z.object({
  date,
  method: z.enum(["app", ...NOTED_METHODS]),
  email: optional(email),
});

/** A problem's sendings. One by mail has no date until the mail has gone. */
export const sendingsRule = z
  .array(sendingRule.extend({ id, date: optional(date), mailId: optional(id) }))
  .max(MAX_SENDINGS);
