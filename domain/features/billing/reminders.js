import { dateIn } from "../../utils/dates.js";
import { findLatestMail } from "../mail/mails.js";

export const REMINDER_KIND = "paymentReminder";

/** Returns the newest reminder of `invoice` among its job's `mails`, or null. */
export const findLastReminder = (mails, invoice) =>
  findLatestMail(
    mails.filter(({ kind, createdAt }) => kind === REMINDER_KIND && createdAt >= invoice.createdAt),
  );

/** True if `reminder`, which may be null, was asked for on `date` and is sent or queued to `email`. */
export const wasRemindedOn = (reminder, { email, date, timeZone }) =>
  reminder?.to === email &&
  ["queued", "sent"].includes(reminder.status) &&
  dateIn(reminder.createdAt, timeZone) >= date;
