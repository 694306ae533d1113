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

/** The value of `text` if `mark` is its decimal mark, or null if it cannot be read that way. */
const readWith = (text, mark) => {
  const group = `[${mark === "." ? "," : "."} '’]`;
  const whole = `\\d*|[1-9]\\d{0,2}(?:${group}\\d{2,3})*${group}\\d{3}`;
  const match = new RegExp(`^(${whole})(?:\\${mark}(\\d*))?$`).exec(text);
  if (!match || !/\d/.test(text)) return null;
  return new Big(`0${match[1].replace(/\D/g, "")}.${match[2] ?? ""}0`);
};

/**
 * Reads a number as people type it, in any common locale, into `{ value }` (a Big) or `{ error }`.
 * `1,250` could be either of two numbers: `decimalMark` settles it, and without one it is an error.
 */
export const readDecimal = (typed, { places, decimalMark }) => {
  const text = asciiDigits(String(typed)).trim().replace(AROUND_AMOUNT, "");
  const readings = { ".": readWith(text, "."), ",": readWith(text, ",") };
  const differ = readings["."] && readings[","] && !readings["."].eq(readings[","]);
  const mark = typeof typed === "number" ? "." : decimalMark;
  if (differ && !mark) return { error: "ambiguous_number" };
  const value = differ ? readings[mark] : (readings["."] ?? readings[","]);
  if (!value) return { error: "invalid_amount" };
  return value.round(places).eq(value) ? { value } : { error: `too_many_decimals:${places}` };
};
