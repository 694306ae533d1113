import { sumDecimals } from "../../utils/money.js";

export const sumTaxRates = (taxes) => sumDecimals(taxes.map(({ rate }) => rate)).toFixed();

/** Returns the named `taxes` that `taxRate` prints as, or null if two add up to another rate. */
export const matchTaxes = (taxes, taxRate) => {
  if (!taxes) return null;
  if (taxes.length === 1) return [{ name: taxes[0].name, rate: taxRate }];
  return sumTaxRates(taxes) === taxRate ? taxes : null;
};

/** Whether a new line or price of `kind` starts out taxed at `business`. */
export const isTaxedByDefault = (business, kind) =>
  kind !== "labour" || business.isLabourTaxed !== false;
