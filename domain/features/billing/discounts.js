import Big from "big.js";
import { sumDecimals } from "../../utils/money.js";
import { amountOf, isDiscount, isTaxable } from "../business/invoice.js";

/** What `lines` come to before discounts and tax. */
export const sumCharges = (lines) =>
  sumDecimals(lines.filter((line) => !isDiscount(line)).map(amountOf)).toFixed(2);

/**
 * Splits a discount of `amount` on all of `lines` between the taxed and the untaxed ones, so that it
 * lowers the tax in proportion. Returns one or two `{ unitPrice, taxable }`.
 */
export const splitDiscount = (amount, lines) => {
  const taxedAmount = new Big(amount)
    .times(sumCharges(lines.filter(isTaxable)))
    .div(sumCharges(lines))
    .round(2);
  return [
    { unitPrice: taxedAmount.toFixed(2), taxable: true },
    { unitPrice: new Big(amount).minus(taxedAmount).toFixed(2), taxable: false },
  ].filter(({ unitPrice }) => Number(unitPrice) !== 0);
};
