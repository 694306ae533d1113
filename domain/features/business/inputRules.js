import Big from "big.js";
import { z } from "zod";
import { decimal } from "../../schema/fieldRules.js";
import { asciiDigits } from "../../utils/numbers.js";

export const LINE_KINDS = ["part", "labour"];
export const MAX_LINES = 200;
export const MAX_NOTES = 100;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_JOB_ITEMS = 50;
export const MAX_TERMS_LENGTH = 1000;

const QUANTITY_PLACES = 4;

/** Returns "1.5" for "1:30", and any other `typed` value unchanged. */
const convertDurationToHours = (typed) => {
  const match = typeof typed === "string" && /^\s*(\d{0,6}):([0-5]\d)\s*$/.exec(asciiDigits(typed));
  if (!match) return typed;
  const [, hours, minutes] = match;
  return new Big(minutes).div(60).plus(Number(hours)).round(QUANTITY_PLACES).toFixed();
};

export const lineQuantity = z.preprocess(
  convertDurationToHours,
  decimal({ places: QUANTITY_PLACES, max: 1_000_000 }).refine(
    (value) => value !== "0",
    "above_zero",
  ),
);

export const taxRate = decimal({ places: 6, max: 1 });

/** A tax rate as people type it, in per cent. It is under a thousand, so a comma is its point. */
export const taxPercent = z
  .string()
  .transform((typed) => typed.replace(/[%٪]/, "").replace(/[,،]/, ".").trim() || "0")
  .pipe(decimal({ places: 4, max: 100 }))
  .transform((percent) => new Big(percent).div(100).toFixed());
