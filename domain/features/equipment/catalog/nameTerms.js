import { entryOf } from "../../../utils/lists.js";
import { DISTINCT_BRANDS, EVERYDAY_BRANDS } from "../../labels/brandNames.js";
import { toCompactKey } from "../../search/search.js";
import arabicNames from "./names/ar.js";
import englishNames from "./names/en.js";
import { AMBIGUOUS_WORDS, KIND_WORDS } from "./words/kinds.js";
import {
  CLAUSE_WORDS,
  EXCLUDING_WORDS,
  LEADING_MODIFIER_WORDS,
  MODIFIER_WORDS,
} from "./words/modifiers.js";

const MAX_PHRASE_WORDS = 5;
const ARABIC_ARTICLE = /^(ال)+/;
const ARABIC_LETTER = /[\u0621-\u064a]/;
const POSSESSIVE = /\p{L}+['’]s\b/gu;

/** Returns the words of `text` without case, accents, articles and possessives. */
export const splitWords = (text) =>
  text
    .replace(POSSESSIVE, "")
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .map((word) => toCompactKey(word).replace(ARABIC_ARTICLE, ""))
    .filter(Boolean);

const buildDictionary = () => {
  const terms = new Map();
  const addTerms = (phrases, properties) => {
    for (const phrase of phrases.split(",")) {
      const text = splitWords(phrase).join("");
      // In Arabic the head noun comes first, so an unknown word before a type is the head.
      const term = entryOf(terms, text, () => ({ isAmbiguous: ARABIC_LETTER.test(text) }));
      Object.assign(term, properties);
    }
  };
  for (const words of [KIND_WORDS, englishNames.types, arabicNames.types]) {
    for (const [kind, phrases] of Object.entries(words)) addTerms(phrases, { kind });
  }
  addTerms([MODIFIER_WORDS, ...DISTINCT_BRANDS, ...EVERYDAY_BRANDS].join(), { isModifier: true });
  addTerms(LEADING_MODIFIER_WORDS, { isLeadingModifier: true });
  addTerms(AMBIGUOUS_WORDS, { isAmbiguous: true });
  addTerms(EXCLUDING_WORDS, { isExcluding: true });
  addTerms(CLAUSE_WORDS, { startsClause: true });
  return terms;
};

// Built on first use, to keep it out of the app's start-up.
let dictionary;

const findTerm = (text) => {
  dictionary ??= buildDictionary();
  return dictionary.get(text) ?? dictionary.get(text.replace(/s$/, ""));
};

/** Returns the longest known phrase at the start of `words`. A number or model is a modifier. */
const readTerm = (words) => {
  for (let length = words.length; length > 0; length--) {
    const term = findTerm(words.slice(0, length).join(""));
    if (term) return { term, length };
  }
  return { term: { isModifier: /\d|^.$/.test(words[0]) }, length: 1 };
};

/** Splits `text` into terms, each with the properties of the word lists that hold it. */
export const parseTerms = (text) => {
  const words = splitWords(text);
  const terms = [];
  for (let index = 0; index < words.length;) {
    const { term, length } = readTerm(words.slice(index, index + MAX_PHRASE_WORDS));
    terms.push(term);
    index += length;
  }
  return terms;
};
