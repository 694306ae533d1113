import { readAmount } from "../../../utils/money.js";

const DINAR = /\b(?:JOD|KWD|BHD|OMR|TND|LYD|IQD|[JKB]D(?= *\d+[.,]\d{3}))\b|دينار/;

/** Digits with the marks between them. A space groups thousands only before a decimal comma. */
const NUMBER = /\d{1,3}(?: \d{3})+,\d\d(?!\d)|\d+(?:[.,'’]\d+)*(?:(?:\. | \.)\d\d(?![\d.]))?/g;

const SIGN_BEFORE = /(?:\p{Sc}|\b(?:USD|EUR|GBP|CHF|CAD|AUD|SAR|AED|RM|INR|Rs\.?))\s?$/u;
const SIGN_AFTER = /^(?:[.,][-–]|\s?(?:€|EUR\b)(?!\s?\d))/u;

/** A rate, a time, a size, or a part of a date or code. */
const NO_AMOUNT_AFTER = /^(?:\s?%|[:/]\d|\s?(?:[ap]m|kg|lbs?|cu|kw|gal|mm|cm|ft|hrs?|h)\b)/i;

const MINUS_BEFORE = /(?:^|[^\d-])[-−–](?:\s?(?:\p{Sc}|RM)\s?)?$|\(\p{Sc}?$/u;
const MINUS_AFTER = /^-(?!\d)/;

/** Returns how the paper with this `text` writes its amounts, for `findAmounts`. */
export const detectNotation = (text) => ({
  hasThreeDecimals: DINAR.test(text),
  hasNoDecimals: !/\d[.,]\d\d(?![\d.])/.test(text) && /total:? +[\d,.]+$/im.test(text),
});

const parseNumber = (digits, { canBeWhole, hasThreeDecimals }) => {
  const [, mark] = (hasThreeDecimals ? /([.,])\d{2,3}$/ : /([.,])\d\d$/).exec(digits) ?? [];
  if (!mark)
    return canBeWhole ? readAmount(digits.replace(/[.,](?=\d{3}\b)/g, "")).value : undefined;
  // OCR confuses the two marks, as in "1.299.00", so only the last one is taken for decimal.
  const index = digits.lastIndexOf(mark);
  const whole = digits.slice(0, index).replace(/[.,'’](?=\d{3}(?!\d))/g, "");
  return readAmount(`${whole}.${digits.slice(index + 1)}`, ".").value;
};

/** Returns the amounts of money in `text`, as `{ value, cents, isNegative, start, end }`. */
export const findAmounts = (text, { hasThreeDecimals, hasNoDecimals }) =>
  [...text.matchAll(NUMBER)].flatMap(({ 0: number, index: start }) => {
    const end = start + number.length;
    const [before, after] = [text.slice(0, start), text.slice(end)];
    if (NO_AMOUNT_AFTER.test(after) || /\d[:/]$/.test(before)) return [];
    const canBeWhole =
      SIGN_BEFORE.test(before) ||
      SIGN_AFTER.test(after) ||
      (hasNoDecimals && !after && /^$|total:? $/i.test(before));
    const value = parseNumber(number.replace(/ /g, ""), { canBeWhole, hasThreeDecimals });
    if (!value) return [];
    const isNegative = MINUS_BEFORE.test(before) || MINUS_AFTER.test(after);
    return { value, cents: Math.round(value * 100), isNegative, start, end };
  });
