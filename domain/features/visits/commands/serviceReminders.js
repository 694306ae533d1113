import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { defineCreateCommand } from "../../../commands/define.js";
import { insert, purge } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { date, id } from "../../../schema/fieldRules.js";
import { daysBetween } from "../../../utils/dates.js";
import { derivedId } from "../../../utils/ids.js";
import { insertPublicLink } from "../../links/publicLinks.js";
import { needsAttention } from "../../mail/mails.js";
import { queueMail } from "../../mail/queueMail.js";
import {
  findCustomerServices,
  findReminder,
  getOptOutKey,
  needsReminder,
  OPT_OUT_KIND,
  REMINDER_KIND,
} from "../serviceReminders.js";

const TABLE = "serviceReminders";

/** How long the mail's button works after it was sent, or after the last service was due. */
const LINK_DAYS = 90;

const deriveMailId = (reminder) => derivedId(REMINDER_KIND, "mail", reminder.id);

/** Purges the reminders that failed, and those whose services all have another due date by now. */
const purgeObsoleteReminders = async (ctx, reminders) => {
  for (const reminder of reminders) {
    const tasks = await ctx.db.find("tasks", { id: reminder.services.map(({ taskId }) => taskId) });
    if (!tasks.every((task) => needsReminder([reminder], task))) continue;
    const mail = await ctx.db.get("mails", deriveMailId(reminder));
    if (mail && needsAttention(mail)) ctx.db.put("mails", { ...mail, dismissedAt: ctx.now });
    await purge(ctx, TABLE, [reminder]);
  }
};

const queueReminderMail = async (ctx, reminder, to) => {
  const { id: reminderId, scope, customerId, services } = reminder;
  const insertLink = (kind, values) =>
    insertPublicLink(ctx, {
      ...values,
      id: derivedId(kind, reminderId),
      kind,
      scope,
      customerId,
      outlivesMaker: true,
    });
  const until = services.at(-1).dueDate;
  const link = await insertLink(REMINDER_KIND, {
    params: { until, taskIds: services.map(({ taskId }) => taskId) },
    expiresInDays: LINK_DAYS + Math.max(0, daysBetween(ctx.getToday(), until)),
  });
  const optOutLink = await insertLink(OPT_OUT_KIND, { expiresInDays: null });
  // The command is being replayed after a database restore, and its mail went out before that.
  if (!link || !optOutLink)
    return ctx.db.put(TABLE, { ...reminder, status: "sent", sentAt: ctx.now });

  const params = { reminderId, linkId: link.id, optOutLinkId: optOutLink.id };
  await queueMail(ctx, { id: deriveMailId(reminder), kind: REMINDER_KIND, scope, to, params });
  return reminder;
};

/**
 * Mails a customer about their unbooked services that are due by `until`, leaving out those that
 * they were reminded of. If that leaves none, it returns the earlier reminder.
 */
export const remindCustomer = defineCreateCommand({
  table: TABLE,
  capability: "edit",
  input: z.object({ customerId: id, until: date }),
  run: async (ctx, { id: reminderId, customerId, until }) => {
    const customer = await loadPermitted(ctx, "customers", customerId);
    if (!customer.email) throw refused("customer_email_needed");
    const optOuts = await ctx.db.find("reminderOptOuts", getOptOutKey(customer));
    if (optOuts.length) throw refused("customer_unsubscribed");
    const tasks = (await findCustomerServices(ctx.db, customerId, until)).map(({ task }) => task);
    if (!tasks.length) throw refused("no_service_due");

    const reminders = await ctx.db.find(TABLE, { customerId });
    const newTasks = tasks.filter((task) => needsReminder(reminders, task));
    if (!newTasks.length) return findReminder(reminders, tasks[0]);
    await purgeObsoleteReminders(ctx, reminders);
    const reminder = insert(ctx, TABLE, {
      id: reminderId,
      scope: customer.scope,
      customerId,
      services: newTasks.map((task) => ({ taskId: task.id, dueDate: task.nextDueDate })),
      status: "queued",
    });
    return queueReminderMail(ctx, reminder, customer.email);
  },
});
