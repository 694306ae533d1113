import { later } from "../../../utils/dates.js";
import { calculateBalance, isUnpaid, sumPayments } from "../balance.js";

const applyPayments = (invoice, payments) => {
  // Only an invoice from before payments were recorded has no due date.
  if (!payments.length) {
    return { ...invoice, paidAmount: invoice.dueDate ? "0.00" : null, paidDate: null };
  }
  const paidAmount = sumPayments(payments);
  const isPaid = Number(calculateBalance(invoice.content.totals.total, paidAmount)) <= 0;
  const paidDate = isPaid ? payments.map(({ date }) => date).reduce(later) : null;
  return { ...invoice, paidAmount, paidDate };
};

/** Applies a job's payments to its valid invoice, if it has one. Returns the saved job. */
export const saveBalance = async ({ db }, job) => {
  const invoice = await db.get("invoices", job.invoiceId);
  if (!invoice) return job;
  const payments = await db.find("payments", { jobId: job.id });
  const awaitsPayment = isUnpaid(db.put("invoices", applyPayments(invoice, payments)));
  return db.put("jobs", { ...job, awaitsPayment, archived: job.archived && !awaitsPayment });
};
