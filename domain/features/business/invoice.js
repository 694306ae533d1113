import Big from "big.js";
import { digestOfText } from "../../utils/digest.js";
import { sortedBy } from "../../utils/lists.js";
import { sumDecimals } from "../../utils/money.js";
import { asciiDigits } from "../../utils/numbers.js";

export const PRICING_FIELDS = ["taxRate", "currency"];

const ZERO = new Big(0);

const toCents = (value) => value.round(2, Big.roundHalfUp);
const clampToZero = (value) => (value.lt(0) ? ZERO : value);
const exactAmount = ({ quantity, unitPrice }) => new Big(quantity).times(unitPrice);
const sumLines = (lines) => sumDecimals(lines.map(exactAmount));

/** Signed terms, and lines from older caches and invoices, leave out `taxable` when it is true. */
export const isTaxable = ({ taxable }) => taxable !== false;

export const isDiscount = ({ unitPrice }) => Number(unitPrice) < 0;

/** Returns "part", "labour" or "discount". */
export const getLineType = (line) => (isDiscount(line) ? "discount" : line.kind);

export const amountOf = (line) => toCents(exactAmount(line)).toFixed(2);

export const percentOf = (taxRate) => new Big(taxRate).times(100).toFixed();

/**
 * The total is rounded once, from the exact sum. `subtotal` and `tax` add up the lines and the
 * named `taxes` as they print, so `rounding` is whatever it takes for those to reach the total.
 *
 * Neither a tax nor the total is ever negative. Where they apply, the result also has the
 * `unusedDiscount` that exceeds the charges, the `taxBase`, and the named taxes' `taxAmounts`.
 */
export const totalsOf = ({ lines, taxRate, taxes }) => {
  const taxBase = clampToZero(sumLines(lines.filter(isTaxable)));
  const signedTotal = toCents(sumLines(lines).plus(taxBase.times(taxRate)));
  const total = clampToZero(signedTotal);
  const rates = taxes?.map(({ rate }) => rate) ?? [taxRate];
  const taxAmounts = rates.map((rate) => toCents(taxBase.times(rate)).toFixed(2));
  const tax = sumDecimals(taxAmounts);
  const printedSum = sumDecimals(lines.map(amountOf));
  // A discount of all that prints can exceed the exact sum. That is only rounding.
  const unusedDiscount = signedTotal.lt(0) ? clampToZero(printedSum.plus(tax).neg()) : ZERO;
  const subtotal = printedSum.plus(unusedDiscount);
  return {
    subtotal: subtotal.toFixed(2),
    tax: tax.toFixed(2),
    rounding: total.minus(subtotal).minus(tax).toFixed(2),
    total: total.toFixed(2),
    ...(unusedDiscount.gt(0) && { unusedDiscount: unusedDiscount.toFixed(2) }),
    ...(!lines.every(isTaxable) && { taxBase: toCents(taxBase).toFixed(2) }),
    ...(taxes && { taxAmounts }),
  };
};

/** An item's weight is what its own lines and its part of the others come to, with their tax. */
const weighItems = (lines, itemIds, taxRate) => {
  const sumWithTax = (predicate) => {
    const matching = lines.filter(predicate);
    return sumLines(matching).plus(sumLines(matching.filter(isTaxable)).times(taxRate));
  };
  const common = sumWithTax(({ itemId }) => !itemIds.includes(itemId));
  const weights = itemIds.map((id) => {
    const own = sumWithTax(({ itemId }) => itemId === id);
    return clampToZero(own.times(itemIds.length).plus(common));
  });
  return weights.some((weight) => weight.gt(0)) ? weights : weights.map(() => 1);
};

/**
 * Splits a total over items, to the cent. A line that names one of them is that one's, and the
 * other lines are shared evenly. A discount takes no item's share below zero.
 */
export const sharesOf = (total, lines, itemIds, taxRate = "0") => {
  const weights = weighItems(lines, itemIds, taxRate);
  const whole = sumDecimals(weights);
  // Rounding the running sum, never a share, is what makes the shares add up.
  const upTo = (count) => toCents(sumDecimals(weights.slice(0, count)).times(total).div(whole));
  return itemIds.map((_, index) =>
    upTo(index + 1)
      .minus(upTo(index))
      .toFixed(2),
  );
};

export const inLineOrder = (lines) => sortedBy(lines, ({ position }) => position);

const pickSignedFields = (line) => {
  const { kind, description, quantity, unitPrice } = line;
  return { kind, description, quantity, unitPrice, ...(!isTaxable(line) && { taxable: false }) };
};

/** What a customer agrees to by signing. */
export const termsOf = ({ taxRate, taxes = null, currency }, lines) => ({
  lines: inLineOrder(lines).map(pickSignedFields),
  taxRate,
  taxes,
  currency,
});

/** A job's terms with each line's `amount` and the `totals`, as a document keeps and prints them. */
export const describeCharges = (job, lines) => {
  const terms = termsOf(job, lines);
  const pricedLines = terms.lines.map((line) => ({ ...line, amount: amountOf(line) }));
  return { ...terms, lines: pricedLines, totals: totalsOf(terms) };
};

/**
 * Stored signatures depend on this text, so it must never change for existing terms. It leaves out
 * the lines' order, since two devices may have added theirs in either, and the taxes' names.
 */
export const digestOf = ({ lines, taxRate, currency }) => {
  const charges = lines.map((line) => JSON.stringify(Object.values(pickSignedFields(line))));
  return digestOfText([currency, taxRate, ...charges.sort()].join("\n"));
};

/** The sequence number before a firm's next invoice. Only the server has `lastInvoice`. */
export const getInvoiceCounter = ({ lastInvoice, nextInvoiceNumber }) =>
  Math.max(lastInvoice, (nextInvoiceNumber ?? 1) - 1);

export const invoiceNumber = (sequence) => `INV-${String(sequence).padStart(4, "0")}`;

/** Returns 12 for "INV-0012", "inv 12" or "0012", and null if `text` is not an invoice number. */
export const parseInvoiceSequence = (text) => {
  const match = /^\s*(?:inv\W*)?(\d{1,9})\s*$/i.exec(asciiDigits(text));
  return match ? Number(match[1]) : null;
};

/** Normalizes `text` to the form "INV-0012". Returns null if it is not an invoice number. */
export const readInvoiceNumber = (text) => {
  const sequence = parseInvoiceSequence(text);
  return sequence === null ? null : invoiceNumber(sequence);
};
