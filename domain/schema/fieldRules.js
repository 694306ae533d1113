import punycode from "punycode.js";
import { z } from "zod";
import { dateIn } from "../utils/dates.js";
import { readAmount, readSignedAmount } from "../utils/money.js";
import { asciiDigits, readDecimal } from "../utils/numbers.js";

// Every rule accepts its own output unchanged, because the server checks again what a device
// has already cleaned. A message is an error code from `errors/`.

/** PostgreSQL rejects NUL and lone surrogates. With the `u` flag, a valid pair does not match. */
const isStorable = (value) => !/[\0\ud800-\udfff]/u.test(value);

export const text = (max) =>
  z
    .string()
    .trim()
    .min(1, "required")
    .refine((value) => value.length <= max || [...value].length <= max, `too_long:${max}`)
    .refine(isStorable, "unreadable_text");

const isBlank = (value) => typeof value === "string" && value.trim() === "";

/** Left out means "unchanged"; null or blank means "none". */
export const optional = (rule) =>
  z.preprocess((value) => (isBlank(value) ? null : value), rule.nullable()).optional();

/** A number, or text that `read` turns into `{ value }` or `{ error }`. */
const typedNumber = (read) =>
  z.union([z.string().max(40, "too_long:40"), z.number()]).transform((typed, check) => {
    const { value, error } = isBlank(typed) ? { error: "required" } : read(typed);
    if (error) check.addIssue({ code: "custom", message: error });
    return value;
  });

export const amount = typedNumber((typed) => readAmount(typed));

export const signedAmount = typedNumber(readSignedAmount);

export const wholeNumber = (min, max) =>
  typedNumber((typed) => {
    const digits = asciiDigits(String(typed)).trim();
    if (!/^-?\d+$/.test(digits)) return { error: "whole_number" };
    const value = Number(digits);
    if (value < min) return { error: `too_small:${min}` };
    return value > max ? { error: `too_big:${max}` } : { value };
  });

/** A quantity or a rate, as a decimal string. A point in one is always the decimal mark. */
export const decimal = ({ places, max }) =>
  typedNumber((typed) => {
    const decimalMark = /[.٫]/.test(typed) ? "." : undefined;
    const { value, error } = readDecimal(typed, { places, decimalMark });
    if (error) return { error };
    return value.gt(max) ? { error: `too_big:${max}` } : { value: value.toFixed() };
  });

export const id = z.guid().toLowerCase();

export const ids = (max) =>
  z
    .array(id)
    .max(max, `too_many:${max}`)
    .transform((values) => [...new Set(values)]);

export const date = z.iso
  .date({ error: ({ input }) => (input ? "invalid_date" : "required") })
  .refine((value) => value >= "1900" && value < "2200", "invalid_date");

export const instant = z.iso
  .datetime({ offset: true, error: ({ input }) => (input ? "invalid_date" : "required") })
  .refine((value) => value >= "1900" && value < "2200", "invalid_date")
  .transform((value) => new Date(value).toISOString());

/** For a time that a user plans, where a year such as 1927 can only be a typing error. */
export const recentInstant = instant.refine((value) => value >= "2000", "year_too_early:2000");

/** A browser's e-mail field turns a domain into Punycode. Both spellings are one address. */
const normalizeEmail = (address) => {
  try {
    return punycode.toUnicode(address).toLowerCase().normalize();
  } catch {
    return address;
  }
};

/** Only a domain may hold characters outside ASCII, and only letters, marks and digits. */
const EMAIL_SHAPE = /^[^@]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

const isEmail = (address) =>
  EMAIL_SHAPE.test(address) && z.regexes.html5Email.test(punycode.toASCII(address));

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, { error: "required", abort: true })
  .max(254, { error: "too_long:254", abort: true })
  .refine(isEmail, { error: "invalid_email", abort: true })
  .overwrite(normalizeEmail)
  .refine(isEmail, "invalid_email");

export const currency = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, "invalid_currency");

const isTimeZone = (name) => {
  try {
    return Boolean(dateIn(0, name));
  } catch {
    return false;
  }
};

export const timeZone = z.string().max(64).refine(isTimeZone);
