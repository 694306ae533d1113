import { entryOf } from "../../utils/lists.js";
import { toCompactKey } from "./normalize.js";
import { getStem, negateKey, tokenize } from "./tokens.js";
import { NEGATIONS, OPTIONAL_WORDS, STOP_WORDS, SYMPTOMS, SYNONYMS } from "./vocabulary.js";

export const MAX_QUERY_LENGTH = 200;

// How much a match counts, beside a match of the word itself.
const SYNONYM_WEIGHT = 0.8;
export const PARTIAL_WEIGHT = 0.5;

/** While "draining" is typed, "drainin" is neither its stem nor a prefix of that. */
const UNFINISHED_SUFFIXES = {
  i: "ng",
  in: "g",
  a: "tion",
  at: "ion",
  io: "n",
  m: "ent",
  me: "nt",
  men: "t",
};

/** "E 24" and "16 x 25" are each one word. */
const SPACED_CODE = /(^|\s)([b-hj-z]):? +(?=\d)/gi;
const SPACED_SIZE = /(\d)["”]? *[x×] *(?=\d)/gi;

const synonymsByStem = new Map();
for (const { words, alsoFinds } of SYNONYMS) {
  const stems = [...words, ...alsoFinds].map(getStem);
  for (const word of words) entryOf(synonymsByStem, getStem(word), () => []).push(...stems);
}

const SYMPTOM_STEMS = new Set([...SYMPTOMS].map(getStem));

const splitWords = (text) =>
  text
    .slice(0, MAX_QUERY_LENGTH)
    .replace(SPACED_SIZE, "$1x")
    .replace(SPACED_CODE, "$1$2")
    .replace(/[\u3040-\u9fff]/g, " $& ")
    .split(/\s+/)
    .map((typed) => ({ typed, text: toCompactKey(typed) }))
    .filter((word) => word.text);

const listCompletions = (text) =>
  Object.entries(UNFINISHED_SUFFIXES)
    .filter(([start]) => text.endsWith(start))
    .map(([, rest]) => text + rest);

/** Returns the `{ key, weight }` of each token key that matches the word at `position`. */
const listVariants = (words, position) => {
  const { typed, text } = words[position];
  const [previous = "", next = ""] = [words[position - 1]?.text, words[position + 1]?.text];
  const weights = new Map();
  const addKeys = (keys, weight) => keys.forEach((key) => entryOf(weights, key, () => weight));
  // "Ice maker" must find "icemaker", and "self-clean" must find "self clean".
  const stems = [text, previous + text, text + next].map(getStem);
  addKeys(stems, 1);
  addKeys(
    stems.flatMap((stem) => synonymsByStem.get(stem) ?? []),
    SYNONYM_WEIGHT,
  );
  addKeys(listCompletions(text).map(getStem), PARTIAL_WEIGHT);
  const partKeys = /\d/.test(text) ? [] : tokenize(typed).map(({ key }) => key);
  addKeys(
    partKeys.filter((key) => key.length > 2),
    PARTIAL_WEIGHT,
  );
  return [...weights].map(([key, weight]) => ({ key, weight }));
};

const isContentWord = ({ text }) => !STOP_WORDS.has(text) && !NEGATIONS.has(text);

const listTerms = (words) => {
  const hasContentWord = words.some(isContentWord);
  const hasRequiredWord = words.some(
    (word) => isContentWord(word) && !OPTIONAL_WORDS.has(word.text),
  );
  const terms = [];
  let isNegated = false;
  for (const [position, word] of words.entries()) {
    const { text } = word;
    if (hasContentWord && !isContentWord(word)) {
      isNegated ||= NEGATIONS.has(text);
      continue;
    }
    const isRequired = !hasRequiredWord || !OPTIONAL_WORDS.has(text);
    const variants = listVariants(words, position);
    terms.push({ text, variants, isRequired });
    if (isNegated) {
      const negated = variants.map(({ key, weight }) => ({ key: negateKey(key), weight }));
      terms.push({ text: negateKey(text), variants: negated, isRequired: false, isNegated });
    }
    isNegated = false;
  }
  return terms;
};

const isSymptom = ({ text, isNegated }) =>
  isNegated || SYMPTOM_STEMS.has(getStem(text)) || /^([a-z]\d{1,3}|\d{1,2}[a-z])$/.test(text);

/**
 * Parses what a user typed. Each of the `terms` is one word: its compacted `text`, and its
 * `variants`, of which the first is its stem. A word after a negation gives a second, optional term.
 */
export const parseQuery = (text) => {
  const words = splitWords(text);
  const terms = listTerms(words);
  return {
    text,
    terms,
    requiredTerms: terms.filter(({ isRequired }) => isRequired),
    phrase: words.map((word) => word.text).join(""),
    describesFault: terms.some(isSymptom),
  };
};

/** Returns how much the token `key` counts for `term`, from 0 to 1. */
export const weighKey = (key, { text, variants }) =>
  variants.find((variant) => variant.key === key)?.weight ??
  (key.startsWith(text) ? PARTIAL_WEIGHT : 0);
