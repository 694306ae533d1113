import { z } from "zod";
import { decimal, ids, optional, text } from "../../schema/fieldRules.js";
import { MAX_PHOTOS } from "../../schema/fieldTypes.js";
import { asciiDigits } from "../../utils/numbers.js";

export const POINT_KINDS = ["check", "reading", "photo"];
export const RESULTS = ["pass", "fail"];
export const MAX_POINTS = 50;
export const MAX_JOB_CHECKLISTS = 50;

const magnitude = decimal({ places: 4, max: 1_000_000_000 });

/** A measured value, as a decimal string. Unlike a quantity, it can be below zero. */
const readingValue = z.union([z.string(), z.number()]).transform((typed, check) => {
  const [, minus, digits] = /^\s*([-−]?)(.*)$/s.exec(asciiDigits(String(typed)));
  const { data, error } = magnitude.safeParse(digits);
  if (!error) return minus && data !== "0" ? `-${data}` : data;
  const [{ message }] = error.issues;
  const isUnreadable = ["invalid_amount", "required"].includes(message);
  check.addIssue({ code: "custom", message: isUnreadable ? "invalid_reading" : message });
  return z.NEVER;
});

/** What tells a point from the others of its checklist, and a series of readings from another. */
export const pointKey = z.object({ label: text(80), unit: optional(text(16)) });

const RANGE = { min: optional(readingValue), max: optional(readingValue) };

const pointDefinition = pointKey.extend({ kind: z.enum(POINT_KINDS), ...RANGE });

export const pointAnswer = z.object({
  result: optional(z.enum(RESULTS)),
  value: optional(readingValue),
  note: optional(text(500)),
});

export const answeredPoint = pointDefinition.extend({
  ...pointAnswer.shape,
  photoKeys: ids(MAX_PHOTOS),
});

/** What a service record keeps of a point that was measured. */
export const reading = pointKey.extend({ value: readingValue, ...RANGE });

/** Only a reading has a unit and a range. */
const normalizeDefinition = ({ label, kind, unit = null, min = null, max = null }) =>
  kind === "reading"
    ? { label, kind, unit, min, max }
    : { label, kind, unit: null, min: null, max: null };

export const pointInput = pointDefinition
  .overwrite(normalizeDefinition)
  .refine(({ min, max }) => !min || !max || Number(min) <= Number(max), {
    error: "range_reversed",
    path: ["max"],
  });

export const pointsInput = z
  .array(pointInput)
  .min(1, "points_needed")
  .max(MAX_POINTS, `too_many:${MAX_POINTS}`)
  .refine((points) => new Set(points.map(({ label }) => label)).size === points.length, {
    error: "point_repeated",
  });
