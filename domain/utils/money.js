import Big from "big.js";
import { asciiDigits, readDecimal } from "./numbers.js";

export const MAX_AMOUNT = 999_999_999;

/** What `readAmount` itself returns, for amounts with fewer digits than `MAX_AMOUNT`. */
const CANONICAL_AMOUNT = /^(?:0|[1-9]\d{0,7})\.\d\d$/;

/** Reads a typed amount into `{ value }`, a string like "19.99", or `{ error }`. */
export const readAmount = (typed, decimalMark) => {
  if (CANONICAL_AMOUNT.test(typed)) return { value: String(typed) };
  // "1,299" is thousands, except in the currencies that `isAmbiguousAmount` asks about.
  const mark = decimalMark ?? (String(typed).includes(",") ? "." : undefined);
  const { value, error } = readDecimal(typed, { places: 2, decimalMark: mark });
  if (error) return { error };
  return value.gt(MAX_AMOUNT) ? { error: `too_big:${MAX_AMOUNT}` } : { value: value.toFixed(2) };
};

/** A minus sign before the first digit, as in "-$5" or "$-5", or an accountant's brackets. */
const NEGATIVE_AMOUNT = /^([^\d.,]*)[-−–](.+)$|^\((.+)\)$/;

/** Splits a typed amount into `isNegative` and the `magnitude` that is left. */
export const splitSign = (typed) => {
  if (typeof typed === "number") return { isNegative: typed < 0, magnitude: Math.abs(typed) };
  const match = NEGATIVE_AMOUNT.exec(asciiDigits(typed).trim());
  return { isNegative: Boolean(match), magnitude: match ? match.slice(1).join("") : typed };
};

export const negateAmount = (amount) => new Big(amount).neg().toFixed(2);

/** Like `readAmount`, for one that may be negative. */
export const readSignedAmount = (typed) => {
  const { isNegative, magnitude } = splitSign(typed);
  const { value, error } = readAmount(magnitude);
  if (error) return { error };
  return { value: isNegative ? negateAmount(value) : value };
};

/** Adds up decimal strings or Bigs, into a Big. */
export const sumDecimals = (values) =>
  values.reduce((total, value) => total.plus(value), new Big(0));

/** The currencies with three minor digits in ISO 4217. */
const THREE_DECIMAL_CURRENCIES = ["BHD", "IQD", "JOD", "KWD", "LYD", "OMR", "TND"];

/** True for text such as "45,500", which in dinars can mean 45500 or 45.5. */
export const isAmbiguousAmount = (typed, currency) =>
  THREE_DECIMAL_CURRENCIES.includes(currency) &&
  readDecimal(splitSign(typed).magnitude, { places: 3 }).error === "ambiguous_number";

/**
 * Adds up `{ amount, currency }` entries into one total for each currency. A total `isEstimate`
 * if any of its entries is.
 */
export const sumByCurrency = (entries) => {
  const totals = new Map();
  const estimatedCurrencies = new Set();
  for (const { amount, currency, isEstimate } of entries) {
    if (isEstimate) estimatedCurrencies.add(currency);
    if (amount != null) totals.set(currency, new Big(amount).plus(totals.get(currency) ?? 0));
  }
  return [...totals].map(([currency, total]) => ({
    amount: total.toFixed(2),
    currency,
    ...(estimatedCurrencies.has(currency) && { isEstimate: true }),
  }));
};

export const DEFAULT_CURRENCY = "USD";
