import Big from "big.js";
import { amount } from "../../schema/fieldRules.js";
import { isAmbiguousAmount, readAmount } from "../../utils/money.js";
import { asciiDigits, readDecimal } from "../../utils/numbers.js";
import { checked, CurrencyCell, EXPONENT, FAILED_FORMULA, textOf } from "./cells.js";
import { stripCurrencySign } from "./currencies.js";
import { markAsEstimate, stripEstimateMarker } from "./estimates.js";

/** The decimal mark of an amount that leaves no doubt about it. */
const markIn = (text) => /([.,])\d{1,2}\D*$/.exec(asciiDigits(text))?.[1];

const typedPrice = (text, currency) => {
  const alone = isAmbiguousAmount(text, currency) ? {} : checked(amount, text);
  const hint = { ".": "point", ",": "comma" }[markIn(text)];
  if (alone.value && hint) return { ...alone, hint };
  if (alone.error && alone.error !== "ambiguous_number") return alone;
  const readings = { point: readAmount(text, "."), comma: readAmount(text, ",") };
  return alone.value ? { ...alone, readings } : { question: "decimalMark", readings };
};

/** Reads a number as a form would, or as a workbook holds it. */
export const readNumber = (cell, { currency }) => {
  if (cell instanceof CurrencyCell) return readNumber(cell.number, { currency });
  const text = textOf(cell);
  if (FAILED_FORMULA.test(text)) return { error: "import_formula_error" };
  // Other apps write a bare 0 where nobody entered a price.
  if (text === "0") return {};
  const exactText = stripEstimateMarker(text);
  if (exactText && exactText !== text) return markAsEstimate(typedPrice(exactText, currency));
  const isComputed = Number.isFinite(cell) || EXPONENT.test(text) || /^\d+[.,]\d{4,20}$/.test(text);
  if (!isComputed) return typedPrice(text, currency);
  // A formula's result has more decimals than its cell shows.
  return checked(amount, new Big(text.replace(",", ".")).toFixed(2));
};

/** Also reads an amount with any currency's sign, which `getAmount` compares with the place's. */
export const price = (cell, context) => {
  const result = readNumber(cell, context);
  return result.error ? readNumber(stripCurrencySign(textOf(cell)), context) : result;
};

const MAX_QUANTITY_LENGTH = 20;

/** Reads a count such as "6", "x6" or "6 pcs". */
export const readQuantity = (cell) => {
  const text = textOf(cell).replace(/^x ?| ?(x|pcs?|pieces?|ea|each|units?|stk)\.?$/gi, "");
  const typed = EXPONENT.test(text) ? Number(text) : text;
  const { value } =
    text.length > MAX_QUANTITY_LENGTH ? {} : readDecimal(typed, { places: 3, decimalMark: "." });
  return value ? { value: value.toNumber() } : { error: "import_not_a_quantity" };
};
