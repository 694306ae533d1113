import { asciiDigits } from "../../utils/numbers.js";
import * as PATTERNS from "./patterns.js";

const MASK = "•••";

/** Direction marks, which come along when a number is pasted from a contact. */
const INVISIBLE = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** The text with ASCII digits, spaces and dashes, and every character still in its place. */
const plainTwin = (text) =>
  text
    .replace(/[^ -~]/g, (character) => {
      const plain = asciiDigits(character);
      return plain.length === 1 ? plain : character;
    })
    .replace(/\s/g, " ")
    .replace(/[\u2010-\u2015\u2212]/g, "-");

/** Steps run in order. What one `keeps` is blanked out, so that no later one `hides` it. */
const hiddenPlaces = (text, steps) => {
  const hidden = new Array(text.length).fill(false);
  let twin = plainTwin(text);
  for (const { hides = [], keeps = [] } of steps) {
    // `matchAll` copies its pattern, which costs more than a search that finds nothing.
    const found = hides.filter((pattern) => twin.search(pattern) >= 0);
    for (const match of found.flatMap((pattern) => [...twin.matchAll(pattern)])) {
      hidden.fill(true, match.index, match.index + match[0].length);
    }
    for (const pattern of keeps) twin = twin.replace(pattern, ({ length }) => "|".repeat(length));
  }
  return hidden;
};

const maskWith = (steps) => (typed) => {
  if (!typed) return null;
  const text = typed.replace(INVISIBLE, "");
  const hidden = hiddenPlaces(text, steps);
  return hidden.map((is, at) => (is ? (hidden[at - 1] ? "" : MASK) : text[at])).join("");
};

/** Masks amounts, phone numbers, e-mail addresses and street addresses. */
export const maskProse = maskWith([
  { hides: PATTERNS.EMAILS },
  { keeps: PATTERNS.DATES_AND_SIZES },
  { hides: PATTERNS.STREET_ADDRESSES },
  { hides: PATTERNS.MARKED_PHONES },
  { hides: PATTERNS.GROUPED_PHONES },
  { keeps: PATTERNS.PART_NUMBERS },
  { hides: PATTERNS.AMOUNTS_WITH_CURRENCY },
  { keeps: PATTERNS.TECHNICAL_NUMBERS },
  { hides: PATTERNS.BARE_AMOUNTS },
  { hides: PATTERNS.CAPTIONED_PHONES },
  { hides: PATTERNS.BARE_PHONES },
]);

/** The same for a model or serial number, where a bare run of digits is the value itself. */
export const maskCode = maskWith([
  { hides: PATTERNS.EMAILS },
  { hides: PATTERNS.MARKED_PHONES },
  { hides: PATTERNS.ASIDES_IN_CODES },
]);

/** Hides amounts alone. */
export const maskAmounts = maskWith([
  { keeps: PATTERNS.DATES_AND_SIZES },
  { keeps: PATTERNS.PART_NUMBERS },
  { hides: PATTERNS.AMOUNTS_WITH_CURRENCY },
  { keeps: PATTERNS.TECHNICAL_NUMBERS },
  { hides: PATTERNS.BARE_AMOUNTS },
]);
