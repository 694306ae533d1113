import { REMINDER_KIND } from "@tendbook/domain/features/billing/reminders.js";
import { paymentReminderComposer } from "../../services/billing/paymentReminders.js";

export default { mails: { [REMINDER_KIND]: paymentReminderComposer } };
