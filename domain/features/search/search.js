import { normalizeLines } from "./normalize.js";
import { parseQuery } from "./query.js";
import { tokenize } from "./tokens.js";

export { toCompactKey } from "./normalize.js";

// Records are short and change often, so they are scanned. Pages have an index: see pageIndex.js.

/** Returns a 30-bit Bloom filter of the characters in `text`. */
const computeCharacterMask = (text) => {
  let mask = 0;
  for (let index = 0; index < text.length; index++) mask |= 1 << (text.charCodeAt(index) % 30);
  return mask;
};

const joinNames = (fields) =>
  `\n${fields.filter((field) => field && typeof field === "string").join("\n")}\n`;

const joinProseKeys = (fields) => {
  let keys = "";
  for (const field of fields) {
    if (field?.prose) for (const { key } of tokenize(field.prose)) keys += ` ${key}`;
  }
  return keys && `${keys} `;
};

/**
 * Normalizes the fields of each value once, so that each keystroke is a plain scan. A field that is
 * a string, such as a name or a serial, is found by any part. `{ prose }` is found by its words.
 */
export const createSearchEntries = (values, getFields) => {
  const fieldLists = values.map((value) => getFields(value));
  // One long text normalizes twice as fast as many short ones. No stored text contains a NUL.
  const names = normalizeLines(fieldLists.map(joinNames).join("\0")).split("\0");
  return values.map((value, index) => {
    const keys = joinProseKeys(fieldLists[index]);
    const mask = computeCharacterMask(names[index]) | computeCharacterMask(keys);
    return { value, names: names[index], keys, mask };
  });
};

/** Matches `text` with O and 0, or I, L and 1, interchanged: they are misread on labels. */
export const createLookalikePattern = (text) =>
  // The look-alikes of a short or all-letter term would match nearly every entry.
  text.length > 3 && /\d/.test(text)
    ? new RegExp(text.replace(/[o0]/g, "[o0]").replace(/[il1]/g, "[il1]"))
    : null;

/** Returns the part of a term that its other forms share: "batter" for "batteries". */
export const getRoot = ({ text, variants }) => {
  const root = variants[0]?.key.replace(/i$/, "");
  return root?.length > 2 && text.includes(root) ? root : text;
};

/** Returns the characters that every match of `term` has, apart from look-alikes. */
const computeTermMask = (term) =>
  [getRoot(term), ...term.variants.map(({ key }) => key)]
    .map((text) => computeCharacterMask(text.replace(/[o0il1]/g, "")))
    .reduce((shared, mask) => shared & mask);

const createPatterns = (term) => ({
  mask: computeTermMask(term),
  text: term.text,
  root: getRoot(term),
  namePrefix: `\n${term.text}`,
  wholeName: `\n${term.text}\n`,
  keyPrefix: ` ${term.text}`,
  wholeKeys: term.variants.map(({ key }) => ` ${key} `),
  lookalike: createLookalikePattern(term.text),
});

const [WHOLE_NAME, NAME_PREFIX, SUBSTRING, WORD, WORD_PREFIX] = [0, 1, 2, 3, 4];
/** The rank of a synonym, a look-alike, or another form of a name. */
export const SIMILAR = 5;
const NO_MATCH = 6;

const rankProse = (keys, { wholeKeys, keyPrefix }) => {
  if (wholeKeys.length > 0 && keys.includes(wholeKeys[0])) return WORD;
  if (keys.includes(keyPrefix)) return WORD_PREFIX;
  return wholeKeys.some((key) => keys.includes(key)) ? SIMILAR : NO_MATCH;
};

const rankTerm = ({ names, keys, mask }, patterns) => {
  // Rules out most entries without reading their text.
  if ((mask & patterns.mask) !== patterns.mask) return NO_MATCH;
  const { text, root, lookalike } = patterns;
  if (names.includes(text)) {
    if (!names.includes(patterns.namePrefix)) return SUBSTRING;
    return names.includes(patterns.wholeName) ? WHOLE_NAME : NAME_PREFIX;
  }
  const rank = keys ? rankProse(keys, patterns) : NO_MATCH;
  if (rank !== NO_MATCH) return rank;
  return (root !== text && names.includes(root)) || lookalike?.test(names) ? SIMILAR : NO_MATCH;
};

/** Returns the worst rank of the `required` terms in `entry`. */
const rankAlone = (entry, required) => {
  let rank = WHOLE_NAME;
  for (const patterns of required) {
    rank = Math.max(rank, rankTerm(entry, patterns));
    if (rank === NO_MATCH) break;
  }
  return rank;
};

/** Like `rankAlone`, but a term can also be in the entry's parent. */
const rankWithParent = (entry, required, { ranksById, getId, needsOwnTerm }) => {
  if (needsOwnTerm && !required.some(({ mask }) => (entry.mask & mask) === mask)) return NO_MATCH;
  const parentRanks = ranksById.get(getId(entry.value));
  if (!parentRanks) return rankAlone(entry, required);
  let worstRank = WHOLE_NAME;
  let bestOwnRank = NO_MATCH;
  for (let index = 0; index < required.length; index++) {
    const ownRank = rankTerm(entry, required[index]);
    worstRank = Math.max(worstRank, Math.min(ownRank, parentRanks[index]));
    bestOwnRank = Math.min(bestOwnRank, ownRank);
  }
  return needsOwnTerm ? Math.max(worstRank, bestOwnRank) : worstRank;
};

/** Maps the id of each of the `entries` that has a required term of `query` to its rank for each. */
export const rankParents = (entries, query) => {
  const required = query.requiredTerms.map(createPatterns);
  const ranksById = new Map();
  for (const entry of entries) {
    const ranks = required.map((patterns) => rankTerm(entry, patterns));
    if (ranks.some((rank) => rank !== NO_MATCH)) ranksById.set(entry.value.id, ranks);
  }
  return ranksById;
};

/**
 * Returns the values of the `entries` that have every required term of a parsed `query`, in one
 * array a rank. With `parents`, "furnace filter" finds the furnace's "Filter": `ranksById` is from
 * `rankParents`, `getId(value)` names a value's parent, and `needsOwnTerm` leaves out a value that
 * only its parent matches.
 */
export const rankEntries = (entries, query, parents) => {
  const valuesByRank = Array.from({ length: NO_MATCH }, () => []);
  const required = query.requiredTerms.map(createPatterns);
  if (!required.length || !entries.length) return valuesByRank;
  const usesParents = parents && parents.ranksById.size > 0;
  const phrase =
    query.phrase !== required[0].text && createPatterns({ text: query.phrase, variants: [] });
  const negations = query.terms.filter(({ isNegated }) => isNegated).map(createPatterns);
  // Unless a parent can supply a term, a match has the characters of all of them.
  const queryMask = usesParents ? 0 : required.reduce((union, { mask }) => union | mask, 0);

  for (const entry of entries) {
    if ((entry.mask & queryMask) !== queryMask) continue;
    let rank = usesParents ? rankWithParent(entry, required, parents) : rankAlone(entry, required);
    if (rank === NO_MATCH) continue;
    if (phrase) rank = Math.min(rank, rankTerm(entry, phrase));
    for (const patterns of negations) {
      if (rankProse(entry.keys, patterns) !== NO_MATCH) rank = Math.min(rank, SUBSTRING);
    }
    valuesByRank[rank].push(entry.value);
  }
  return valuesByRank;
};

/** Returns the values of the `entries` that match the typed `text`, best first. */
export const searchEntries = (entries, text) =>
  [].concat(...rankEntries(entries, parseQuery(text)));
