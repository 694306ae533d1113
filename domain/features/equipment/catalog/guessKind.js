import { squash } from "../../search/search.js";
import { TYPES } from "./equipment.js";
import { KIND_WORDS } from "./kindWords.js";

const MOST_WORDS = 4;
const ARABIC_ARTICLE = /^ال/;

/** A "dryer vent brush" is no dryer. */
const ACCESSORY = /^(filter|hose|remote|cover|stand|pedestal|brush|kit|magnet|paper|seat)s?$/;

const wordsOf = (text) =>
  text
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .map((word) => squash(word).replace(ARABIC_ARTICLE, ""))
    .filter(Boolean);

const toKind = (key) =>
  key in TYPES ? { category: TYPES[key].category, type: key } : { category: key, type: null };

const KINDS = new Map(
  Object.entries(KIND_WORDS).flatMap(([key, phrases]) =>
    phrases.split(",").map((phrase) => [wordsOf(phrase).join(""), toKind(key)]),
  ),
);

const kindOf = (phrase) => KINDS.get(phrase) ?? KINDS.get(phrase.replace(/s$/, ""));

/**
 * The `{ category, type }` that a name suggests, or null. `type` is null where only the category
 * is clear. The longest phrase decides, so a "hair dryer" does not get a dryer's plan.
 */
export const guessKind = (name) => {
  const words = wordsOf(name);
  if (ACCESSORY.test(words.at(-1))) return null;
  let longest = "";
  for (const start of words.keys()) {
    let phrase = "";
    for (const word of words.slice(start, start + MOST_WORDS)) {
      phrase += word;
      if (phrase.length > longest.length && kindOf(phrase)) longest = phrase;
    }
  }
  return kindOf(longest) ?? null;
};
