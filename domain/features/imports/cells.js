import { splitCode } from "../../errors/messages.js";
import { toCompactKey } from "../search/search.js";

// A cell is text or, in a workbook, a number, a boolean, a Date or a CurrencyCell. A reader turns
// a cell into:
//
// - `{ value }`, or `{ error }` with a code;
// - `{ isNoted }` for a cell that holds no value, and goes into the notes;
// - a `precision` beside a value that is approximate;
// - a `hint` too, where the cell shows how its column is written;
// - `readings`, one result for each hint, where it can be read in two ways;
// - and then a `question` for the user, should the column not settle it.

const PLAIN = /^\w[ -~]*$/;
const INVISIBLE = /(?![\t\n])[\p{Cc}\p{Cs}\u200b\ufeff]/gu;

/** The two ways in which an export keeps a spreadsheet from computing with a text. */
const GUARDED = /^'(?=[=+\-@\t\r])|^="([^"]*)"$/;

export const FAILED_FORMULA = /^#([A-Z/0]+[!?]|N\/A)$/;

const PLACEHOLDER = /^([-–—?=*_`]+|n\/a|null|\\N|none|unknown|tbd|\(blank\))$/i;

/** What a spreadsheet makes of a long number, once it has dropped the last digits. */
export const EXPONENT = /^\d([.,]\d+)?e[+-]\d{2,3}$/i;

/** A spreadsheet holds 15 digits; the rest is noise. */
const numberText = (number) =>
  Math.abs(number) < 1e15 ? String(Number(number.toPrecision(15))) : number.toExponential();

/** A workbook's number, with the currency `sign` that its format displays. */
export class CurrencyCell {
  constructor(number, sign) {
    this.number = number;
    this.sign = sign;
  }

  toString() {
    return `${this.sign}${numberText(this.number)}`;
  }
}

/** A workbook's date whose format shows no day. `text` is what it does show, as in "2015-03". */
export class PartialDateCell extends Date {
  constructor(text) {
    super(text);
    this.text = text;
  }
}

export const textOf = (cell) => {
  if (cell == null || cell === "") return "";
  if (cell instanceof PartialDateCell) return cell.text;
  if (cell instanceof Date) return cell.toJSON()?.split("T")[0] ?? "#NUM!";
  if (typeof cell === "number") return numberText(cell);
  if (PLAIN.test(cell)) return String(cell).trim();
  const text = String(cell).replace(GUARDED, "$1").replace(INVISIBLE, "");
  return text
    .replace(/\p{Zs}/gu, " ")
    .normalize()
    .trim();
};

export const lineOf = (cell) => textOf(cell).replace(/\s+/g, " ");

export const isFilled = (cell) => (typeof cell === "string" ? cell.trim() !== "" : cell != null);

export const saysNothing = (cell) =>
  cell == null || (typeof cell === "string" && PLACEHOLDER.test(textOf(cell) || "-"));

export const isSameText = (a, b) =>
  Boolean(a && b) && (a === b || toCompactKey(a) === toCompactKey(b));

export const wordList = (words) => words.split(",").map(toCompactKey);

/** Checks a value by the rule that the forms use. */
export const checked = (rule, value) => {
  const { data, error } = rule.safeParse(value);
  return error ? { error: error.issues[0].message } : { value: data };
};

/** As much of a text as the rule allows, and the `error` if that is not all of it. */
export const fitted = (rule, text) => {
  const { value, error } = checked(rule, text);
  if (!error) return { value };
  const kept = [...text].slice(0, splitCode(error).limit - 1);
  return { value: `${kept.join("").trimEnd()}…`, error };
};

export const anyText = (cell) =>
  FAILED_FORMULA.test(cell) ? { error: "import_formula_error" } : { value: lineOf(cell) };

export const textBy = (rule) => (cell) => {
  const read = anyText(cell);
  return read.error ? read : checked(rule, read.value);
};

/** A model, serial or phone number, which a spreadsheet may have taken for something else. */
export const codeBy = (rule) => (cell) => {
  if (cell instanceof Date) return { error: "import_became_date" };
  return EXPONENT.test(textOf(cell)) ? { error: "import_lost_digits" } : textBy(rule)(cell);
};

/** Reads a column of Tendbook's own export that holds JSON. */
export const jsonBy = (rule) => (cell) => {
  try {
    return { value: rule.parse(JSON.parse(cell)) };
  } catch {
    return { error: "invalid_value" };
  }
};

const YES =
  wordList(`true, yes, y, x, 1, lifetime, wahr, ja, vrai, oui, verdadero, sí, sim, tak, evet,
  да, 是, نعم`);
const NO = wordList(`false, no, n, 0, falsch, nein, faux, non, falso, não, nee, nie, hayır, tidak,
  нет, 否, لا`);

export const yesOrNo = (cell) => {
  const word = toCompactKey(textOf(cell));
  if (YES.includes(word)) return { value: true };
  return NO.includes(word) ? { value: false } : { error: "import_yes_or_no" };
};
