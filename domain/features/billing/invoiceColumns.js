import { negateAmount } from "../../utils/money.js";
import { getInvoiceBalance } from "./balance.js";
import { listTaxes } from "./totalRows.js";

/** Column → function of an invoice, for the amounts that its `content` holds. */
export const AMOUNT_COLUMNS = {
  currency: ({ content }) => content.currency,
  subtotal: ({ content }) => content.totals.subtotal,
  tax: ({ content }) => content.totals.tax,
  rounding: ({ content }) => content.totals.rounding,
  total: ({ content }) => content.totals.total,
};

const buildTaxColumns = (number) => {
  const getTax = ({ content }) => listTaxes(content)[number - 1];
  return {
    [`tax${number}Name`]: (invoice) => getTax(invoice)?.name,
    [`tax${number}Percent`]: (invoice) => getTax(invoice)?.percent,
    [`tax${number}Amount`]: (invoice) => getTax(invoice)?.amount,
  };
};

/** The columns of the accountant's CSV, in order. */
export const INVOICE_COLUMNS = {
  number: ({ number }) => number,
  issueDate: ({ issueDate }) => issueDate,
  dueDate: ({ dueDate }) => dueDate,
  customer: ({ content }) => content.customer.name,
  ...AMOUNT_COLUMNS,
  paid: ({ paidAmount }) => paidAmount,
  balance: (invoice) => invoice.paidAmount && getInvoiceBalance(invoice),
  paidDate: ({ paidDate }) => paidDate,
  void: ({ voidedAt }) => Boolean(voidedAt),
  taxBase: ({ content: { totals } }) => totals.taxBase ?? totals.subtotal,
  ...buildTaxColumns(1),
  ...buildTaxColumns(2),
};

/** The cells, in the order of `INVOICE_COLUMNS`, of a payment that no invoice accounts for. */
export const listPaymentCells = ({ date, amount }, { currency }, customer) => {
  const cells = {
    customer: customer.name,
    currency,
    paid: amount,
    balance: negateAmount(amount),
    paidDate: date,
    void: false,
  };
  return Object.keys(INVOICE_COLUMNS).map((column) => cells[column]);
};
