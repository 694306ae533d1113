import { negateAmount } from "../../utils/money.js";
import { percentOf } from "../business/invoice.js";
import { calculateBalance } from "./balance.js";

/** Returns each tax as `{ name, percent, amount }`. A rate with no names is one tax with none. */
export const listTaxes = ({ taxRate, taxes, totals }) =>
  (taxes ?? [{ rate: taxRate }]).map(({ name, rate }, index) => ({
    name,
    percent: percentOf(rate),
    amount: taxes ? totals.taxAmounts[index] : totals.tax,
  }));

const listPaymentRows = ({ totals, paidAmount, number }) => {
  if (!Number(paidAmount)) return [];
  const balance = calculateBalance(totals.total, paidAmount);
  return [
    { key: number ? "paid" : "deposit", amount: negateAmount(paidAmount) },
    Number(balance) < 0
      ? { key: "overpaid", amount: negateAmount(balance) }
      : { key: "balance", amount: balance },
  ];
};

/**
 * Returns the rows under the lines of `charges`, as `{ key, amount }`, for every screen, page and
 * PDF. A tax also has its `name`, its `percent` and, if a line is untaxed, the `base` that it is on.
 */
export const listTotalRows = (charges) => {
  const { totals } = charges;
  const listUnlessZero = (key) => (Number(totals[key]) ? [{ key, amount: totals[key] }] : []);
  return [
    ...listUnlessZero("unusedDiscount"),
    { key: "subtotal", amount: totals.subtotal },
    ...listTaxes(charges).map((tax) => ({ ...tax, key: "tax", base: totals.taxBase })),
    ...listUnlessZero("rounding"),
    { key: "total", amount: totals.total },
    ...listPaymentRows(charges),
  ];
};
