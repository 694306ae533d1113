import { findPostings, findPrefixPostings } from "./pageIndex.js";
import { PAGE_KINDS } from "./pageLayout.js";
import { PARTIAL_WEIGHT } from "./query.js";

// A page's score is BM25, plus a bonus for terms that stand close together.

const SATURATION = 2;
const LENGTH_PENALTY = 0.4;
const TYPICAL_PAGE_LENGTH = 250;

/** A word on a one-page receipt is rare, although it is on every page of that. */
const MIN_PAGE_COUNT = 30;

const MIN_PREFIX_LENGTH = 3;
const OPTIONAL_TERM_WEIGHT = 0.3;
const PROXIMITY_WEIGHT = 0.5;
const CONTENTS_WEIGHT = 0.2;
const SAFETY_WEIGHT = 0.7;
const TROUBLESHOOTING_WEIGHT = 1.1;
const TROUBLESHOOTING_WEIGHT_FOR_FAULT = 2.5;

/** What a term adds by naming the document's item, as in "dishwasher not draining". */
const CONTEXT_SCORE = 3;

/** Adds the `postings` of one variant of a term to the term's `match`. */
const addPostings = (match, index, { start, end }, weight) => {
  const { pages, frequencies, blocks, pageLengths } = index;
  match.scores ??= new Array(pageLengths.length).fill(0);
  match.blocks ??= new Array(pageLengths.length).fill(0);
  const rarity = Math.log(1 + Math.max(pageLengths.length, MIN_PAGE_COUNT) / (end - start + 1));
  for (let posting = start; posting < end; posting++) {
    const page = pages[posting];
    const length = 1 + LENGTH_PENALTY * (pageLengths[page] / TYPICAL_PAGE_LENGTH - 1);
    const frequency = frequencies[posting];
    const score = (weight * rarity * frequency) / (frequency + SATURATION * length);
    if (score > match.scores[page]) match.scores[page] = score;
    match.blocks[page] |= blocks[posting];
  }
};

/** Returns the `scores` and `blocks` of `term` by page. Both are null if no page has it. */
const matchTerm = (index, term) => {
  const { text, variants } = term;
  const match = { term, scores: null, blocks: null };
  const termWeight = term.isRequired || term.isNegated ? 1 : OPTIONAL_TERM_WEIGHT;
  for (const variant of variants) {
    const postings = findPostings(index, variant.key);
    if (postings) {
      addPostings(match, index, postings, termWeight * variant.weight);
    } else if (variant === variants[0] && text.length >= MIN_PREFIX_LENGTH) {
      // The document lacks the word itself, so it may be the start of a longer one.
      const longerWords = findPrefixPostings(index, text);
      if (longerWords) addPostings(match, index, longerWords, termWeight * PARTIAL_WEIGHT);
    }
  }
  return match;
};

/** A term counts for more if another is in its block of the page, or in the next one. */
const scorePage = (matches, page) => {
  let score = 0;
  for (let position = 0; position < matches.length; position++) {
    const { scores, blocks } = matches[position];
    if (scores[page] === 0) continue;
    let others = 0;
    for (let other = 0; other < matches.length; other++) {
      if (other !== position) others |= matches[other].blocks[page];
    }
    const hasNeighbor = blocks[page] & (others | (others << 1) | (others >>> 1));
    score += scores[page] * (hasNeighbor ? 1 + PROXIMITY_WEIGHT : 1);
  }
  return score;
};

const countMatches = (matches, page) => {
  let count = 0;
  for (let position = 0; position < matches.length; position++) {
    if (matches[position].scores[page] > 0) count++;
  }
  return count;
};

const weighPageKind = (kind, { describesFault }) => {
  if (kind === PAGE_KINDS.contents) return CONTENTS_WEIGHT;
  if (kind === PAGE_KINDS.safety) return SAFETY_WEIGHT;
  if (kind !== PAGE_KINDS.troubleshooting) return 1;
  return describesFault ? TROUBLESHOOTING_WEIGHT_FOR_FAULT : TROUBLESHOOTING_WEIGHT;
};

/**
 * Returns `{ page, score, coverage }` for each page of `index` that has a required term of a parsed
 * `query`, in page order. `page` counts from 1. `coverage` is the share of the required terms that
 * are on the page or among the `contextTerms`, which are true of the whole document.
 */
export const searchPages = (index, query, contextTerms = []) => {
  const matches = query.terms.map((term) => matchTerm(index, term)).filter(({ scores }) => scores);
  const requiredMatches = matches.filter(({ term }) => term.isRequired);
  if (!requiredMatches.length) return [];
  const contextMatches = matches.filter(({ term }) => contextTerms.includes(term));
  const requiredCount = query.terms.filter(({ isRequired }) => isRequired).length;
  const hits = [];
  for (let page = 0; page < index.pageKinds.length; page++) {
    const foundCount = countMatches(requiredMatches, page);
    if (foundCount === 0) continue;
    const coverage =
      (foundCount + contextTerms.length - countMatches(contextMatches, page)) / requiredCount;
    const termScore = scorePage(matches, page) + CONTEXT_SCORE * contextTerms.length;
    const score = termScore * Math.sqrt(coverage) * weighPageKind(index.pageKinds[page], query);
    hits.push({ page: page + 1, score, coverage });
  }
  return hits;
};

/** Returns the numbers of the pages that have the most terms of `query`, for a reader's "find". */
export const findPages = (index, query) => {
  const hits = searchPages(index, query);
  const bestCoverage = Math.max(0, ...hits.map(({ coverage }) => coverage));
  return hits.filter(({ coverage }) => coverage === bestCoverage).map(({ page }) => page);
};
