import { sortedBy } from "../../utils/lists.js";
import { toCompactKey } from "./normalize.js";
import { weighKey } from "./query.js";
import { createLookalikePattern, getRoot } from "./search.js";
import { tokenize } from "./tokens.js";

const SNIPPET_LENGTH = 130;
const SNIPPET_LEAD_LENGTH = 30;

/** Only names match by their parts, and no record has more of those than this. */
const MAX_NAMES_LENGTH = 500;

const findWordMatches = (text, { terms }) => {
  const matches = [];
  for (const { key, start, end } of tokenize(text)) {
    for (const term of terms) {
      const weight = weighKey(key, term);
      if (weight) matches.push({ start, end, term, weight });
    }
  }
  return matches;
};

/** Finds `terms` as a scan of names does: anywhere, and across spaces and punctuation. */
const findPartMatches = (text, terms) => {
  const characters = text.slice(0, MAX_NAMES_LENGTH).split("").map(toCompactKey);
  const offsets = characters.flatMap((letters, offset) => [...letters].map(() => offset));
  const compactText = characters.join("");
  return terms.flatMap((term) => {
    // A term holds only letters and digits.
    const pattern = createLookalikePattern(term.text) ?? `${term.text}|${getRoot(term)}`;
    const match = compactText.match(pattern);
    if (!match) return [];
    const end = offsets[match.index + match[0].length - 1] + 1;
    return { start: offsets[match.index], end, term, weight: 1 };
  });
};

const findMatches = (text, query, { matchesParts } = {}) => {
  const matches = findWordMatches(text, query);
  const isMissing = (term) => term.isRequired && !matches.some((match) => match.term === term);
  const missingTerms = matchesParts ? query.terms.filter(isMissing) : [];
  const partMatches = missingTerms.length ? findPartMatches(text, missingTerms) : [];
  return sortedBy([...matches, ...partMatches], ({ start }) => start);
};

/**
 * Returns the `{ start, end }` of each run of `text` that matches a parsed `query`, in order. With
 * `matchesParts`, a term that starts no word is also looked for inside the words.
 */
export const findMatchRanges = (text, query, options) => {
  const ranges = [];
  for (const { start, end } of findMatches(text, query, options)) {
    const previous = ranges.at(-1);
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else ranges.push({ start, end });
  }
  return ranges;
};

/** Splits `text` at `ranges` into `{ text, isMatch }` parts. */
export const splitAtRanges = (text, ranges) => {
  const offsets = [0, ...ranges.flatMap(({ start, end }) => [start, end])];
  return offsets
    .map((offset, index) => ({
      text: text.slice(offset, offsets[index + 1]),
      isMatch: index % 2 > 0,
    }))
    .filter((part) => part.text);
};

const scorePassage = (matches, first) => {
  const weightsByTerm = new Map();
  const maxEnd = matches[first].start + SNIPPET_LENGTH / 2;
  for (let index = first; index < matches.length && matches[index].start < maxEnd; index++) {
    const { term, weight } = matches[index];
    weightsByTerm.set(term, Math.max(weight, weightsByTerm.get(term) ?? 0));
  }
  return [...weightsByTerm].reduce(
    (sum, [term, weight]) => sum + weight * (term.isRequired ? 2 : 1),
    0,
  );
};

/** Returns the offset in `text` of the passage with the most terms of `query`, or null. */
export const findBestPassage = (text, query, options) => {
  const matches = findMatches(text, query, options);
  const scores = matches.map((_, index) => scorePassage(matches, index));
  const bestScore = scores.reduce((best, score) => Math.max(best, score), 0);
  return matches[scores.indexOf(bestScore)]?.start ?? null;
};

/** Returns the best passage of `text` on one line, or its start if it has no term of `query`. */
export const buildSnippet = (text, query, options) => {
  const offset = findBestPassage(text, query, options) ?? 0;
  const line = text.slice(0, offset).split("\n").at(-1);
  const lead =
    line.length > SNIPPET_LEAD_LENGTH
      ? line.slice(-SNIPPET_LEAD_LENGTH).replace(/^\S*\s|^/, "…")
      : line;
  const rest = text.slice(offset);
  const restLength = SNIPPET_LENGTH - lead.length;
  const tail =
    rest.length > restLength ? rest.slice(0, restLength).replace(/\.?\s\S*$|$/, "…") : rest;
  return (lead + tail)
    .replace(/\.{4,}/g, "…")
    .replace(/\s+/g, " ")
    .trim();
};
