import Big from "big.js";
import { z } from "zod";
import { decimal } from "../../schema/fieldRules.js";

export const LINE_KINDS = ["part", "labour"];
export const MAX_LINES = 200;
export const MAX_NOTES = 100;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_JOB_ITEMS = 50;

export const taxRate = decimal({ places: 6, max: 1 });

/** A tax rate as people type it, in per cent. It is under a thousand, so a comma is its point. */
export const taxPercent = z
  .string()
  .transform((typed) => typed.replace(/[%٪]/, "").replace(/[,،]/, ".").trim() || "0")
  .pipe(decimal({ places: 4, max: 100 }))
  .transform((percent) => new Big(percent).div(100).toFixed());
