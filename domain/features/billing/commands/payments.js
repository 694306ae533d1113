import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { defineCreateCommand, defineUpdateCommand, wasQueued } from "../../../commands/define.js";
import { insert, mergeFields, purge } from "../../../commands/rows.js";
import { invalidField, refused } from "../../../errors/refusal.js";
import { date, id } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { newId } from "../../../utils/ids.js";
import { calculateBalance, sumPayments } from "../balance.js";
import { paymentAmount } from "../inputRules.js";
import { saveBalance } from "./saveBalance.js";

const TABLE = "payments";

/** Catches a typing error. A queued payment is kept whatever happened meanwhile: it was received. */
const checkPayment = async (ctx, job, payment) => {
  if (wasQueued(ctx) || job.status !== "invoiced") return;
  const payments = await ctx.db.find(TABLE, { jobId: job.id });
  const others = payments.filter((other) => other.id !== payment.id);
  const limit = Math.max(0, calculateBalance(job.total, sumPayments(others)));
  const earlierAmount = payments.find((other) => other.id === payment.id)?.amount ?? 0;
  if (Number(payment.amount) > Math.max(limit, earlierAmount)) {
    throw invalidField("amount", `payment_too_big:${limit.toFixed(2)}`);
  }
};

const savePayment = async (ctx, job, payment) => {
  await checkPayment(ctx, job, payment);
  const { scope, invoiceId } = job;
  const saved = insert(ctx, TABLE, { scope, jobId: job.id, invoiceId, ...payment });
  await saveBalance(ctx, job);
  return saved;
};

/** Records a deposit, or a payment of the job's invoice. */
export const addPayment = defineCreateCommand({
  table: TABLE,
  capability: "edit",
  input: ENTITIES.payments.inputSchema.extend({ jobId: id }),
  run: async (ctx, input) => savePayment(ctx, await loadPermitted(ctx, "jobs", input.jobId), input),
});

export const editPayment = defineUpdateCommand({
  table: TABLE,
  capability: "edit",
  input: ENTITIES.payments.inputSchema.partial(),
  run: async (ctx, payment, changes) =>
    savePayment(ctx, await ctx.db.get("jobs", payment.jobId), mergeFields(ctx, payment, changes)),
});

export const deletePayment = defineUpdateCommand({
  table: TABLE,
  capability: "delete",
  run: async (ctx, payment) => {
    await purge(ctx, TABLE, [payment]);
    await saveBalance(ctx, await ctx.db.get("jobs", payment.jobId));
  },
});

/** Without a `paymentId`, a request repeats the invoice's payment of the same date and amount. */
const isRepeatedPayment = async ({ db }, invoice, { paymentId, date: paymentDate, amount }) => {
  if (paymentId) {
    return Boolean((await db.get(TABLE, paymentId)) ?? (await db.get("tombstones", paymentId)));
  }
  const where = { jobId: invoice.jobId, invoiceId: invoice.id, date: paymentDate };
  return (await db.find(TABLE, where)).some((payment) => payment.amount === amount);
};

/**
 * Records a payment of `amount`, by default all that is left of the invoice's total. One that
 * `isFullPayment` is all that its sender saw owed, and is skipped if a colleague has recorded that.
 */
export const markInvoicePaid = defineUpdateCommand({
  table: "invoices",
  capability: "edit",
  input: z.object({
    date,
    amount: paymentAmount.nullish(),
    paymentId: id.optional(),
    isFullPayment: z.boolean().optional(),
  }),
  run: async (ctx, invoice, input) => {
    if (invoice.voidedAt && !wasQueued(ctx)) throw refused("invoice_void");
    if (await isRepeatedPayment(ctx, invoice, input)) return invoice;
    const { jobId, content } = invoice;
    const paidAmount = sumPayments(await ctx.db.find(TABLE, { jobId }));
    const balance = calculateBalance(content.totals.total, paidAmount);
    if (Number(balance) <= 0 && (input.isFullPayment || !input.amount)) return invoice;
    const amount = input.amount ?? balance;

    const payment = { id: input.paymentId ?? newId(), invoiceId: invoice.id, date: input.date };
    await savePayment(ctx, await ctx.db.get("jobs", jobId), { ...payment, amount });
    return ctx.db.get("invoices", invoice.id);
  },
});
