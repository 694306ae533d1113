import { sortedBy, sortPartially } from "../../utils/lists.js";
import { PAGE_KINDS } from "./pageLayout.js";
import { insertHit, searchPages } from "./pageSearch.js";
import { rankEntries, rankParents, searchEntries, SIMILAR } from "./search.js";
import { SOURCES } from "./sources.js";
import { tokenize } from "./tokens.js";

// The search of the app's Search screen and of `GET /search`. A hit is `{ table, row }`, and a hit
// in a document's text also has its `mediaKey` and `page`.

/** Past this, typing on is quicker than scrolling. */
const MAX_HITS_PER_TABLE = 50;

const MAX_PAGES_PER_DOCUMENT = 5;

/** The share of a query's words that a page needs, without and with a record that has them all. */
const MIN_COVERAGE = 0.3;
const MIN_COVERAGE_BESIDE_RECORDS = 0.6;

const PARTIAL = SIMILAR + 1;

/** Returns the keys that are true of a whole `document`: those of its item's names and type. */
export const listContextKeys = (view, document, language) => {
  const item = view.get("items", document.itemId);
  const texts = item ? [item.name, item.brand, SOURCES.items.describeType(item, language)] : [];
  return tokenize(texts.join("\n")).map(({ key }) => key);
};

/** Returns the hits on the best pages of `documents`: text files with an `index` and `contextKeys`. */
export const searchDocuments = (documents, query) => {
  const hits = [];
  for (const { table, row, mediaKey, index, contextKeys } of documents) {
    const contextTerms = query.requiredTerms.filter(({ variants }) =>
      variants.some(({ key }) => contextKeys.includes(key)),
    );
    const options = { contextTerms, limit: MAX_PAGES_PER_DOCUMENT };
    for (const { page, score, coverage } of searchPages(index, query, options)) {
      hits.push({ table, row, mediaKey, page, score, coverage });
    }
  }
  return hits;
};

/** Returns a hit for each page on which a troubleshooting section of a text file starts. */
export const listTroubleshootingHits = ({ table, row, mediaKey, index: { pageKinds } }) =>
  [...pageKinds].flatMap((kind, position) =>
    kind === PAGE_KINDS.troubleshooting && pageKinds[position - 1] !== kind
      ? { table, row, mediaKey, page: position + 1 }
      : [],
  );

const findPartialMatches = (entries, { requiredTerms }) =>
  requiredTerms.flatMap(({ text }) => searchEntries(entries, text));

const getTime = ({ date, createdAt }) => date ?? createdAt ?? "";

/** Ids rise with time, apart from derived ones. */
const compareNewestFirst = (a, b) =>
  (getTime(a) === getTime(b) ? a.id < b.id : getTime(a) < getTime(b)) ? 1 : -1;

const searchTable = (table, entries, query, { parents, isItemSearch }) => {
  const rowsByRank = rankEntries(entries, query, parents);
  if (isItemSearch && table !== "items") rowsByRank[PARTIAL] = findPartialMatches(entries, query);
  const hits = new Map();
  for (const [rank, rows] of rowsByRank.entries()) {
    for (const row of sortPartially(rows, compareNewestFirst, MAX_HITS_PER_TABLE)) {
      if (!hits.has(row)) hits.set(row, { table, row, rank });
    }
  }
  return [...hits.values()].slice(0, MAX_HITS_PER_TABLE);
};

const searchRecords = (entriesByTable, query, isItemSearch) => {
  const parents = query.requiredTerms.length > 1 && {
    ranksById: rankParents(entriesByTable.items ?? [], query),
    getId: ({ itemId }) => itemId,
    needsOwnTerm: true,
  };
  const hits = Object.entries(entriesByTable).flatMap(([table, entries]) =>
    searchTable(table, entries, query, { parents, isItemSearch }),
  );
  return sortedBy(hits, ({ rank }) => rank);
};

const selectPageHits = (pageHits, minCoverage) => {
  const hits = [];
  for (const hit of pageHits)
    if (hit.coverage >= minCoverage) insertHit(hits, hit, MAX_HITS_PER_TABLE);
  return hits;
};

/**
 * Returns the hits of a parsed `query` among the records and the `pageHits` of `searchDocuments`,
 * best first. One item has few records, so in its search one word of a question is enough.
 */
export const listHits = ({ entriesByTable, pageHits, query, isItemSearch }) => {
  const recordHits = searchRecords(entriesByTable, query, isItemSearch);
  const exactHits = recordHits.filter(({ rank }) => rank < SIMILAR);
  const minCoverage = exactHits.length ? MIN_COVERAGE_BESIDE_RECORDS : MIN_COVERAGE;
  return [
    ...exactHits,
    ...selectPageHits(pageHits, isItemSearch ? 0 : minCoverage),
    ...recordHits.slice(exactHits.length),
  ];
};
