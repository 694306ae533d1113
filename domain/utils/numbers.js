import Big from "big.js";

const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Turns Arabic and full-width digits and separators into their ASCII twins. */
export const asciiDigits = (text) =>
  text
    .normalize("NFKC")
    .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u200e\u200f\u061c]/g, "")
    .replace(/٫/g, ".")
    .replace(/٬/g, " ")
    .replace(/،/g, ",");

const CURRENCY =
  "(?:[A-Za-z]{0,3}\\p{Sc}|[A-Z]{3}|usd|eur|gbp|chf|kr\\.?|zł|Kč|Fr\\.?|[\\u0621-\\u064a][\\u0621-\\u064a.]*)";
const AROUND_AMOUNT = new RegExp(`^${CURRENCY}\\s*|\\s*${CURRENCY}$|[.,][-–]$`, "gu");

const createNumberPattern = (decimalMark) => {
  const groupMark = `[${decimalMark === "." ? "," : "."} '’]`;
  const integer = `\\d*|[1-9]\\d{0,2}(?:${groupMark}\\d{2,3})*${groupMark}\\d{3}`;
  return new RegExp(`^(${integer})(?:\\${decimalMark}(\\d*))?$`);
};

const NUMBER_PATTERNS = { ".": createNumberPattern("."), ",": createNumberPattern(",") };

/** Returns the value of `text` with this `decimalMark`, or null if it is not valid with it. */
const parseWithMark = (text, decimalMark) => {
  const match = NUMBER_PATTERNS[decimalMark].exec(text);
  if (!match || !/\d/.test(text)) return null;
  return new Big(`0${match[1].replace(/\D/g, "")}.${match[2] ?? ""}0`);
};

/**
 * Reads a number as people type it, in any common locale, into `{ value }` (a Big) or `{ error }`.
 * `1,250` could be either of two numbers: `decimalMark` settles it, and without one it is an error.
 */
export const readDecimal = (typed, { places, decimalMark }) => {
  const text = asciiDigits(String(typed)).trim().replace(AROUND_AMOUNT, "");
  const readings = { ".": parseWithMark(text, "."), ",": parseWithMark(text, ",") };
  const differ = readings["."] && readings[","] && !readings["."].eq(readings[","]);
  const mark = typeof typed === "number" ? "." : decimalMark;
  if (differ && !mark) return { error: "ambiguous_number" };
  const value = differ ? readings[mark] : (readings["."] ?? readings[","]);
  if (!value) return { error: "invalid_amount" };
  return value.round(places).eq(value) ? { value } : { error: `too_many_decimals:${places}` };
};
