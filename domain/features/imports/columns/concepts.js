import leven from "leven";
import { groupBy, sortedBy } from "../../../utils/lists.js";
import { splitWords } from "../../equipment/catalog/nameTerms.js";
import { isCurrencyWord } from "../currencies.js";
import { BASIC_WORDS_BY_CONCEPT } from "./basicVocabulary.js";
import { STOP_WORDS, WORDS_BY_CONCEPT } from "./vocabulary.js";

const MAX_WORD_LENGTH = 30;

/** A Russian or Ukrainian noun changes its ending with its case, as in "модель техники". */
const CYRILLIC_ENDING = /(?<=\p{sc=Cyrillic}{4})(ов|[аеиоуыьюяі]{1,2})$/u;
const PLURAL_ENDING = /(?<=\p{L}{5})(es|en|e|n)$/u;

const CONCEPTS = new Map(
  [BASIC_WORDS_BY_CONCEPT, WORDS_BY_CONCEPT]
    .flatMap(Object.entries)
    .flatMap(([concept, words]) =>
      splitWords(words).map((word) => [word.replace(CYRILLIC_ENDING, ""), concept]),
    ),
);
/** The basic vocabulary is not among these, or "position" would be a misspelt "posizione". */
const WORDS_BY_INITIAL = groupBy(
  Object.values(WORDS_BY_CONCEPT).flatMap(splitWords),
  (word) => word[0],
);
const IGNORED_WORDS = new Set(splitWords(STOP_WORDS));

const findConcept = (word) =>
  CONCEPTS.get(word.replace(CYRILLIC_ENDING, "")) ??
  CONCEPTS.get(word.replace(/s$/, "")) ??
  CONCEPTS.get(word.replace(PLURAL_ENDING, ""));

/** These scripts put no space between the words of a title. */
const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;

const UNSPACED_WORD = new RegExp(
  `(${sortedBy(
    [...CONCEPTS.keys()].filter((word) => UNSPACED_SCRIPT.test(word)),
    ({ length }) => -length,
  ).join("|")})`,
);

/** Shorter parts would turn up in any word, so only the `SHORT_SUFFIXES` may end one. */
const MIN_PART_LENGTH = 3;
const SHORT_SUFFIXES = ["id", "no", "nr"];

/** Returns the concepts of a compound such as "kaufdatum" or "serialno", or undefined. */
const splitCompound = (word) => {
  const concept =
    (word.length >= MIN_PART_LENGTH || SHORT_SUFFIXES.includes(word)) && findConcept(word);
  if (concept) return [concept];
  for (let end = word.length - 1; end >= MIN_PART_LENGTH; end--) {
    const head = findConcept(word.slice(0, end));
    const tail = head && splitCompound(word.slice(end));
    if (tail) return [head, ...tail];
  }
  return undefined;
};

const sortLetters = (word) => [...word].sort().join("");

/** In a short word, another letter makes another word: "rate" is no misspelt "date". */
const isMisspelling = (word, knownWord, isWholeTitle) => {
  if (Math.min(word.length, knownWord.length) < 4) return false;
  const distance = leven(word, knownWord);
  if (distance === 2) return knownWord.length > 8 || sortLetters(word) === sortLetters(knownWord);
  if (distance > 2 || (isWholeTitle && word.length === 4)) return false;
  return knownWord.length > 5 || (knownWord.length === 5 && word.length !== 5);
};

const correctWord = (word, isWholeTitle) => {
  const candidates = WORDS_BY_INITIAL.get(word[0]) ?? [];
  const knownWord = candidates.find((candidate) => isMisspelling(word, candidate, isWholeTitle));
  return knownWord && [CONCEPTS.get(knownWord)];
};

const listConcepts = (word, isWholeTitle) => {
  if (word.length > MAX_WORD_LENGTH) return undefined;
  const concept = findConcept(word);
  return concept ? [concept] : (splitCompound(word) ?? correctWord(word, isWholeTitle));
};

/** As in "purchaseDate", "POAddress" and "Phone2". */
const WORD_BOUNDARY =
  /(?<=\p{Ll})(?=\p{Lu})|(?<=\p{Lu}{2})(?=\p{Lu}\p{Ll}{2})|(?<=\p{L})(?=\d)|(?<=\d)(?=\p{L})/gu;

const splitTitle = (title) =>
  splitWords(title.replace(/#|№|\bn[°º]/gi, " number ").replace(WORD_BOUNDARY, " "))
    .flatMap((word) => word.split(UNSPACED_WORD))
    .filter(Boolean);

/** Joins the neighbours that the vocabulary has as one word, such as "e mail" and "s n". */
const joinKnownPairs = (words) =>
  words.reduce((joined, word) => {
    const isPair = joined.length > 0 && CONCEPTS.has(joined.at(-1) + word.replace(/(?<=..)s$/, ""));
    return isPair ? [...joined.slice(0, -1), joined.at(-1) + word] : [...joined, word];
  }, []);

/** Returns the Set of `concepts` in `title`, its `numbers`, and its unknown words. */
export const parseTitle = (title) => {
  const words = joinKnownPairs(splitTitle(title)).filter(
    (word) => !IGNORED_WORDS.has(word) && !isCurrencyWord(word),
  );
  const isNumber = (word) => /^\d+$/.test(word);
  const terms = words.filter((word) => !isNumber(word));
  const lists = terms.map((word) => listConcepts(word, words.length === 1));
  const unknownWords = terms.filter((_, index) => !lists[index]);
  return {
    concepts: new Set(lists.filter(Boolean).flat()),
    numbers: words.filter(isNumber).map(Number),
    unknownWords,
    unknownCount: unknownWords.length,
  };
};
