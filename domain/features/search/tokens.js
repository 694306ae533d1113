import { stem as stemEnglish } from "porter2";
import { entryOf } from "../../utils/lists.js";
import { toCompactKey } from "./normalize.js";
import { NEGATIONS, STOP_WORDS } from "./vocabulary.js";

/** Chinese and Japanese have no spaces, so each of their characters counts as a word. */
const WORD = /[×\u3040-\u9fff]|[^\p{P}\p{S}\p{Z}\p{C}\u3040-\u9fff]+(?:['’][stST]\b)?/gu;

const ARABIC_WORD = /^(?:[وبكف]?ال|لل)?(.{3,}?)(?:ها|ات|ون|ين|يه|ه|ي)?$/;

/** As in "16 x 25 x 1". */
const MAX_COMPOUND_WORDS = 5;

/** As in "not fully drained". */
const NEGATED_WORD_COUNT = 2;

const MAX_CACHED_WORDS = 20_000;

/** Returns the stem of a compacted word. */
export const getStem = (text) => {
  if (/^[a-z]+$/.test(text)) return stemEnglish(text);
  return /^[\u0621-\u064a]+$/.test(text) ? text.replace(ARABIC_WORD, "$1") : text;
};

/** Returns the key that a word has after a negation: "!drain" for "does not drain". */
export const negateKey = (key) => `!${key}`;

const analyzeWord = (typedWord) => {
  const text = toCompactKey(typedWord);
  const isNegation = NEGATIONS.has(text);
  const key = isNegation || STOP_WORDS.has(text) ? "" : getStem(text);
  return { text, key, isNegation, hasDigit: /\d/.test(text), isAffix: /^[a-z]{1,2}$/.test(key) };
};

const wordCache = new Map();

const getWord = (typedWord) => {
  if (wordCache.size > MAX_CACHED_WORDS) wordCache.clear();
  return entryOf(wordCache, typedWord, () => analyzeWord(typedWord));
};

/** True for two words that could also be typed as one: "Wi-Fi", "E:24", "BR 30" or "40 W". */
const isCompound = (left, gap, right) => {
  if (!left.hasDigit && !right.hasDigit) return gap === "-" || gap === "-\n";
  return (left.isAffix || right.isAffix ? /^["”]? ?[-–:./_]? ?$/ : /^[-–:./_]$/).test(gap);
};

/**
 * Returns the `{ key, start, end }` of everything by which `text` can be found: the stem of each
 * word, each compound, and each negated word. `start` and `end` are offsets in `text`.
 */
export const tokenize = (text) => {
  const tokens = [];
  let previous = null;
  let compounds = [];
  let negation = null;

  for (const match of text.matchAll(WORD)) {
    const word = getWord(match[0]);
    // Accents alone leave no text.
    if (!word.text) continue;
    const start = match.index;
    const end = start + match[0].length;
    const gap = text.slice(previous?.end, start);
    if (word.key) tokens.push({ key: word.key, start, end });

    if (!previous || !isCompound(previous.word, gap, word)) compounds = [];
    for (const compound of compounds) {
      compound.text += word.text;
      tokens.push({ key: getStem(compound.text), start: compound.start, end });
    }
    if (compounds.push({ text: word.text, start }) === MAX_COMPOUND_WORDS) compounds.shift();

    if (negation && gap.trim()) negation = null;
    if (negation && word.key) {
      tokens.push({ key: negateKey(word.key), start: negation.start, end });
      if (++negation.wordCount === NEGATED_WORD_COUNT) negation = null;
    }
    // "Do not open" is a warning, where "does not open" is a fault.
    if (word.isNegation && !/^D[oO]$/.test(previous?.typed)) negation = { start, wordCount: 0 };
    previous = { word, end, typed: match[0] };
  }
  return tokens;
};
