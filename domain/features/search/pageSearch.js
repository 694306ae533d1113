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

/** Reused, because a keystroke searches every document. */
const matchBuffers = [];

/** Returns the zeroed `scores` and `blocks`, by page, of the term at `position` in a query. */
const resetMatch = (position, pageCount) => {
  if (!(matchBuffers[position]?.scores.length >= pageCount)) {
    matchBuffers[position] = {
      scores: new Float64Array(pageCount),
      blocks: new Int32Array(pageCount),
    };
  }
  const match = matchBuffers[position];
  match.scores.fill(0, 0, pageCount);
  match.blocks.fill(0, 0, pageCount);
  return match;
};

/** Adds the `postings` of one variant of a term to the term's `match`. */
const addPostings = (match, index, { start, end }, weight) => {
  const { pages, frequencies, blocks, pageLengths } = index;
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

/** Returns `{ isRequired, isContext, scores, blocks }` for each term of `query` that a page has. */
const matchTerms = (index, query, contextTerms) => {
  const matches = [];
  for (const term of query.terms) {
    const { text, variants, isRequired, isNegated } = term;
    const termWeight = isRequired || isNegated ? 1 : OPTIONAL_TERM_WEIGHT;
    let match = null;
    for (const variant of variants) {
      const exactPostings = findPostings(index, variant.key);
      // If the document lacks the term's own word, that may be the start of a longer one.
      const isPrefix =
        !exactPostings && variant === variants[0] && text.length >= MIN_PREFIX_LENGTH;
      const postings = isPrefix ? findPrefixPostings(index, text) : exactPostings;
      if (!postings) continue;
      match ??= resetMatch(matches.length, index.pageKinds.length);
      addPostings(
        match,
        index,
        postings,
        termWeight * (isPrefix ? PARTIAL_WEIGHT : variant.weight),
      );
    }
    const isContext = contextTerms.includes(term);
    if (match) matches.push({ isRequired, isContext, scores: match.scores, blocks: match.blocks });
  }
  return matches;
};

/** A term counts for more if another is in its block of the page, or in the next one. */
const scoreProximity = (matches, page) => {
  // The blocks that are near one term, and those that are near two. A term is near itself.
  let nearOne = 0;
  let nearTwo = 0;
  for (let position = 0; position < matches.length; position++) {
    const blocks = matches[position].blocks[page];
    const nearBlocks = blocks | (blocks << 1) | (blocks >>> 1);
    nearTwo |= nearOne & nearBlocks;
    nearOne |= nearBlocks;
  }
  let score = 0;
  for (let position = 0; nearTwo && position < matches.length; position++) {
    if (matches[position].blocks[page] & nearTwo) score += matches[position].scores[page];
  }
  return PROXIMITY_WEIGHT * score;
};

const weighPageKind = (kind, { describesFault }) => {
  if (kind === PAGE_KINDS.body) return 1;
  if (kind === PAGE_KINDS.contents) return CONTENTS_WEIGHT;
  if (kind === PAGE_KINDS.safety) return SAFETY_WEIGHT;
  return describesFault ? TROUBLESHOOTING_WEIGHT_FOR_FAULT : TROUBLESHOOTING_WEIGHT;
};

/** Inserts `hit` into `hits`, which are sorted best first, and keeps the `limit` best. */
export const insertHit = (hits, hit, limit) => {
  let position = hits.length;
  for (; position > 0 && hits[position - 1].score < hit.score; position--) {
    if (position < limit) hits[position] = hits[position - 1];
  }
  if (position < limit) hits[position] = hit;
};

/**
 * Returns `{ page, score, coverage }` for the `limit` best pages of `index` that have a required
 * term of a parsed `query`. `page` counts from 1. `coverage` is the share of the required terms that
 * are on the page or among the `contextTerms`, which are true of the whole document.
 */
export const searchPages = (index, query, { contextTerms = [], limit = Infinity } = {}) => {
  const matches = matchTerms(index, query, contextTerms);
  if (!matches.length) return [];
  const { pageKinds } = index;
  const [matchCount, contextCount] = [matches.length, contextTerms.length];
  const hits = [];
  for (let page = 0, pageCount = pageKinds.length; page < pageCount; page++) {
    let termScore = 0;
    let foundCount = 0;
    let coveredCount = contextCount;
    let hasRequiredTerm = false;
    for (let position = 0; position < matchCount; position++) {
      const match = matches[position];
      if (match.blocks[page] === 0) continue;
      termScore += match.scores[page];
      foundCount++;
      hasRequiredTerm ||= match.isRequired;
      if (match.isRequired && !match.isContext) coveredCount++;
    }
    if (!hasRequiredTerm) continue;
    termScore +=
      CONTEXT_SCORE * contextCount + (foundCount > 1 ? scoreProximity(matches, page) : 0);
    const coverage = coveredCount / query.requiredTerms.length;
    const score = termScore * Math.sqrt(coverage) * weighPageKind(pageKinds[page], query);
    if (hits.length < limit || score > hits[limit - 1].score) {
      insertHit(hits, { page: page + 1, score, coverage }, limit);
    }
  }
  return hits;
};

/** Returns the numbers of the pages that have the most terms of `query`, for a reader's "find". */
export const findPages = (index, query) => {
  const hits = searchPages(index, query);
  const bestCoverage = Math.max(...hits.map(({ coverage }) => coverage));
  const bestHits = hits.filter(({ coverage }) => coverage === bestCoverage);
  return bestHits.map(({ page }) => page).sort((a, b) => a - b);
};
