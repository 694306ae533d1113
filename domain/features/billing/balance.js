import Big from "big.js";
import { sumDecimals } from "../../utils/money.js";

export const sumPayments = (payments) =>
  sumDecimals(payments.map(({ amount }) => amount)).toFixed(2);

/** What is left of `total` to pay. It is negative after an overpayment. */
export const calculateBalance = (total, paidAmount) =>
  new Big(total).minus(paidAmount ?? 0).toFixed(2);

export const getInvoiceBalance = ({ voidedAt, content, paidAmount }) =>
  voidedAt ? "0.00" : calculateBalance(content.totals.total, paidAmount);

export const hasBalanceDue = (invoice) => Number(getInvoiceBalance(invoice)) > 0;

/** An invoice from before payments were recorded has no `paidAmount`, and may well be paid. */
export const isUnpaid = (invoice) => Boolean(invoice.paidAmount) && hasBalanceDue(invoice);
