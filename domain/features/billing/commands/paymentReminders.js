import { defineUpdateCommand, wasQueued } from "../../../commands/define.js";
import { refused } from "../../../errors/refusal.js";
import { queueMail } from "../../mail/queueMail.js";
import { hasBalanceDue } from "../balance.js";
import { findLastReminder, REMINDER_KIND, wasRemindedOn } from "../reminders.js";

const wasRemindedToday = async (ctx, invoice, email) => {
  const mails = await ctx.db.find("mails", { jobId: invoice.jobId });
  const day = { date: ctx.getToday(), timeZone: ctx.viewer.user.timeZone };
  return wasRemindedOn(findLastReminder(mails, invoice), { ...day, email });
};

/** Mails the customer what they still owe. However many people ask, it goes once a day. */
export const sendPaymentReminder = defineUpdateCommand({
  table: "invoices",
  capability: "edit",
  run: async (ctx, invoice) => {
    if (!hasBalanceDue(invoice)) {
      if (wasQueued(ctx)) return invoice;
      throw refused(invoice.voidedAt ? "invoice_void" : "invoice_paid");
    }
    const { scope, jobId, number, customerId } = invoice;
    const { email } = await ctx.db.get("customers", customerId);
    if (!email) throw refused("no_customer_email");
    if (await wasRemindedToday(ctx, invoice, email)) return invoice;
    await queueMail(ctx, { kind: REMINDER_KIND, scope, jobId, to: email, params: { number } });
    return invoice;
  },
});
