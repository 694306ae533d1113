import { findBrands } from "./brands.js";
import { findPrintedDates } from "./printedDate.js";
import { findPrintedTypes } from "./printedType.js";
import { rankCandidates } from "./ranking.js";
import { respell } from "./shapes.js";
import { restoreCase } from "./spelling.js";

const MAX_LENGTH = 40;
const MAX_SUGGESTIONS = 8;

const shortlist = (texts) =>
  [...new Set(texts)].filter((text) => text.length <= MAX_LENGTH).slice(0, MAX_SUGGESTIONS);

/** A code is exact. Print is offered mended, then as read, then without what a space set apart. */
const spellings = ({ text, code, line }, field, brand) => {
  if (code) return [text];
  const mended = respell[field](text, brand);
  const parts = mended.split(" ").filter((part) => part.length >= 6 && /\d/.test(part));
  const texts = [mended, text, ...parts];
  return field === "model" ? texts.map((each) => restoreCase(each, line.text)) : texts;
};

/**
 * What a label says: `{ model, serial, brand, type, manufactureDate }`, each a list of strings,
 * best first. `codes` are `{ text, format, box? }` and `lines` are `{ text, box, confidence? }`,
 * with boxes as in layout.js.
 */
export const suggestFromLabel = ({ codes = [], lines = [], today }) => {
  const ranked = rankCandidates({ codes, lines });
  const brand = shortlist(findBrands({ codes, lines }));
  const offered = (field) =>
    shortlist(ranked[field].flatMap((candidate) => spellings(candidate, field, brand[0])));
  return {
    model: offered("model"),
    serial: offered("serial"),
    brand,
    type: findPrintedTypes(lines),
    manufactureDate: shortlist(findPrintedDates(lines, today)),
  };
};

/** The same for a live scanner, from every `{ text, format }` that it has seen on one label. */
export const suggestFromCodes = (codes) => suggestFromLabel({ codes });
