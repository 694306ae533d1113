import { getInvoiceBalance, isUnpaid } from "@tendbook/domain/features/billing/balance.js";
import { findLastReminder } from "@tendbook/domain/features/billing/reminders.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { sumByCurrency } from "@tendbook/domain/utils/money.js";

/** The prices that a job in `currency` can take, the most used first. */
export const selectPricesByUse = (view, businessId, currency) =>
  sortedBy(view.find("linePrices", { businessId, currency }), ({ uses }) => -uses);

/** A firm's unpaid invoices, the longest due first. */
export const selectUnpaidInvoices = (view, scope) =>
  sortedBy(
    view.find("invoices", { paidDate: null, scope }).filter(isUnpaid),
    ({ dueDate, issueDate, createdAt }) => (dueDate ?? issueDate) + createdAt,
  );

export const selectLastReminder = (view, invoice) =>
  findLastReminder(view.find("mails", { jobId: invoice.jobId }), invoice);

export const sumBalances = (invoices) =>
  sumByCurrency(
    invoices.map((invoice) => ({
      amount: getInvoiceBalance(invoice),
      currency: invoice.content.currency,
    })),
  );

export const getPriceTexts = ({ description }) => [description];

export const selectJobLines = (view, jobId) => view.find("jobLines", { jobId });
