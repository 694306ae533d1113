import { unique } from "../../utils/lists.js";
import { asciiDigits } from "../../utils/numbers.js";

const MAX_AT_ONCE = 200;
const TOO_MANY = { error: `too_many_units:${MAX_AT_ONCE}` };

/** Where a unit is, in the few words that fit an invitation or a list's row. */
export const unitName = (buildingName, label) => `${buildingName} · ${label}`;

export const hasLabel = (units, typed) =>
  units.some(({ label }) => label.toLowerCase() === typed.trim().toLowerCase());

// A range counts in its last number or letter, and may leave out what stands before it the second
// time: 101–112, B1–B6, Flat 1–8, 2A–2F.
const DASH = "\\s*(?:[-\\u2010-\\u2015\\u2212]|\\.{2,3}| to | إلى )\\s*";
const NUMBERED = new RegExp(`^(|.*?\\D)(\\d{1,6})${DASH}(?:\\1)?(\\d{1,6})$`, "i");
const LETTERED = new RegExp(`^(|.*?[^a-z])([a-z])${DASH}(?:\\1)?([a-z])$`, "i");

const counted = (first, last, toLabel) => {
  if (last < first) return { error: "range_backwards" };
  if (last - first >= MAX_AT_ONCE) return TOO_MANY;
  return { labels: Array.from({ length: last - first + 1 }, (_, step) => toLabel(first + step)) };
};

const readNumbered = ([, prefix, first, last]) =>
  counted(Number(first), Number(last), (n) => prefix + String(n).padStart(first.length, "0"));

const readLettered = ([, prefix, first, last]) => {
  const end = first === first.toUpperCase() ? last.toUpperCase() : last.toLowerCase();
  return counted(first.charCodeAt(0), end.charCodeAt(0), (n) => prefix + String.fromCharCode(n));
};

const readPart = (part) => {
  if (NUMBERED.test(part)) return readNumbered(NUMBERED.exec(part));
  return LETTERED.test(part) ? readLettered(LETTERED.exec(part)) : { labels: [part] };
};

/** Reads names and ranges, such as "101–112, Loft", into `{ labels }` or `{ error }`. */
export const readUnitLabels = (typed) => {
  const parts = asciiDigits(typed)
    .split(/[,;\n]/)
    .map((part) => part.trim())
    .filter(Boolean)
    .map(readPart);
  if (!parts.length) return { error: "required" };
  const labels = unique(parts.flatMap((part) => part.labels ?? []));
  return parts.find(({ error }) => error) ?? (labels.length > MAX_AT_ONCE ? TOO_MANY : { labels });
};
