import { asciiDigits } from "../../utils/numbers.js";

const UNMARKED = {
  ß: "ss",
  ø: "o",
  ł: "l",
  đ: "d",
  æ: "ae",
  œ: "oe",
  ı: "i",
  ς: "σ",
  ة: "ه",
  ى: "ي",
};
const UNMARKED_LETTER = new RegExp(`[${Object.keys(UNMARKED).join("")}]`, "g");

const normalizeUnicodeLines = (text) =>
  asciiDigits(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(UNMARKED_LETTER, (letter) => UNMARKED[letter])
    .replace(/[^\p{L}\p{N}\n\0]+/gu, "");

/** Keeps only letters, digits, line feeds and NULs, and removes case and accents. */
const normalizeLines = (text) =>
  /[^ -~\n\0]/.test(text)
    ? normalizeUnicodeLines(text)
    : text.toLowerCase().replace(/[^a-z0-9\n\0]+/g, "");

/** Letters and digits alone, without case or accents: "RG240T6-1" becomes "rg240t61". */
export const squash = (text) => normalizeLines(text).replace(/[\n\0]/g, "");

/** Returns a 30-bit Bloom filter of the characters in `text`. */
const computeCharacterMask = (text) => {
  let mask = 0;
  for (let index = 0; index < text.length; index++) mask |= 1 << (text.charCodeAt(index) % 30);
  return mask;
};

const joinFields = (fields) => `\n${fields.filter(Boolean).join("\n")}\n`;

/** Normalizes each value's fields once, one per line, so that each keystroke is a plain scan. */
export const createSearchEntries = (values, getFields) => {
  // One long text normalizes twice as fast as many short ones. No stored text contains a NUL.
  const joinedText = values.map((value) => joinFields(getFields(value))).join("\0");
  const texts = normalizeLines(joinedText).split("\0");
  return values.map((value, index) => {
    const text = texts[index];
    return { value, text, mask: computeCharacterMask(text) };
  });
};

/** Matches `text` with O and 0, or I, L and 1, interchanged: they are misread on labels. */
const createLookalikePattern = (text) =>
  new RegExp(text.replace(/[o0]/g, "[o0]").replace(/[il1]/g, "[il1]"));

const createTerm = (text) => ({
  text,
  fieldPrefix: `\n${text}`,
  wholeField: `\n${text}\n`,
  // The look-alikes of a short or all-letter term would match nearly every entry.
  lookalikePattern: text.length > 3 && /\d/.test(text) ? createLookalikePattern(text) : null,
});

const [WHOLE_FIELD, FIELD_PREFIX, SUBSTRING, LOOKALIKE, NO_MATCH] = [0, 1, 2, 3, 4];

const rankTerm = (text, term) => {
  if (!text.includes(term.text)) return term.lookalikePattern?.test(text) ? LOOKALIKE : NO_MATCH;
  if (!text.includes(term.fieldPrefix)) return SUBSTRING;
  return text.includes(term.wholeField) ? WHOLE_FIELD : FIELD_PREFIX;
};

const rankText = (text, terms, phrase) => {
  let rank = WHOLE_FIELD;
  for (const term of terms) {
    rank = Math.max(rank, rankTerm(text, term));
    if (rank === NO_MATCH) return rank;
  }
  return terms.length > 1 ? Math.min(rank, rankTerm(text, phrase)) : rank;
};

/** A record may have "&" or "+" for these, and no symbol is indexed. */
const CONJUNCTIONS = ["and", "و"];

const splitQuery = (query) => {
  const words = query.split(/\s+/).map(squash).filter(Boolean);
  return words.filter((word, index) => index === 0 || !CONJUNCTIONS.includes(word));
};

/** Returns the values of the `entries` that contain every word of `query`, in one array a rank. */
export const rankEntries = (entries, query) => {
  const words = splitQuery(query);
  if (!words.length) return [];
  const terms = words.map(createTerm);
  const phrase = createTerm(words.join(""));
  const valuesByRank = [[], [], [], []];
  // Rules out most entries without reading their text. Look-alike characters are not required.
  const requiredMask = computeCharacterMask(phrase.text.replace(/[o0il1]/g, ""));
  for (const { text, value, mask } of entries) {
    if ((mask & requiredMask) !== requiredMask) continue;
    const rank = rankText(text, terms, phrase);
    if (rank !== NO_MATCH) valuesByRank[rank].push(value);
  }
  return valuesByRank;
};

/** Like `rankEntries`, but returns one array, best match first. */
export const searchEntries = (entries, query) => [].concat(...rankEntries(entries, query));
