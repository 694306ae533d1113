import Big from "big.js";
import { digestOfText } from "../../utils/digest.js";
import { sortedBy } from "../../utils/lists.js";
import { asciiDigits } from "../../utils/numbers.js";

export const PRICING_FIELDS = ["taxRate", "currency"];

const toCents = (value) => value.round(2, Big.roundHalfUp);
const sum = (values) => values.reduce((total, value) => total.plus(value), new Big(0));
const exactAmount = ({ quantity, unitPrice }) => new Big(quantity).times(unitPrice);

export const amountOf = (line) => toCents(exactAmount(line)).toFixed(2);

export const percentOf = (taxRate) => new Big(taxRate).times(100).toFixed();

/**
 * The total is rounded once, from the exact sum. `subtotal` adds up the lines as they print, so
 * `rounding` is whatever it takes for the printed figures to reach the total.
 */
export const totalsOf = ({ lines, taxRate }) => {
  const exact = sum(lines.map(exactAmount));
  const subtotal = sum(lines.map(amountOf));
  const tax = toCents(exact.times(taxRate));
  const total = toCents(exact.plus(exact.times(taxRate)));
  return {
    subtotal: subtotal.toFixed(2),
    tax: tax.toFixed(2),
    rounding: total.minus(subtotal).minus(tax).toFixed(2),
    total: total.toFixed(2),
  };
};

/**
 * Splits a total over items, to the cent. A line that names one of them is that one's, and the
 * other lines are shared evenly.
 */
export const sharesOf = (total, lines, itemIds) => {
  const amountWhere = (isWanted) => sum(lines.filter(isWanted).map(exactAmount));
  const common = amountWhere(({ itemId }) => !itemIds.includes(itemId));
  const weights = itemIds.map((id) =>
    amountWhere(({ itemId }) => itemId === id)
      .times(itemIds.length)
      .plus(common),
  );
  const whole = sum(weights);
  // Rounding the running sum, never a share, is what makes the shares add up.
  const upTo = (count) =>
    whole.eq(0) ? whole : toCents(sum(weights.slice(0, count)).times(total).div(whole));
  return itemIds.map((_, index) =>
    upTo(index + 1)
      .minus(upTo(index))
      .toFixed(2),
  );
};

export const inLineOrder = (lines) => sortedBy(lines, ({ position }) => position);

/** What a customer agrees to by signing. */
export const termsOf = ({ taxRate, currency }, lines) => ({
  lines: inLineOrder(lines).map(({ kind, description, quantity, unitPrice }) => ({
    kind,
    description,
    quantity,
    unitPrice,
  })),
  taxRate,
  currency,
});

/** The lines' order is left out, since two devices may have added theirs in either. */
export const digestOf = ({ lines, taxRate, currency }) => {
  const charges = lines.map(({ kind, description, quantity, unitPrice }) =>
    JSON.stringify([kind, description, quantity, unitPrice]),
  );
  return digestOfText([currency, taxRate, ...charges.sort()].join("\n"));
};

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
