import { buildSnippet } from "@tendbook/domain/features/search/matches.js";
import { parseQuery } from "@tendbook/domain/features/search/query.js";
import {
  listContextKeys,
  listHits,
  searchDocuments,
} from "@tendbook/domain/features/search/results.js";
import { createSearchEntries } from "@tendbook/domain/features/search/search.js";
import {
  buildSearchQueries,
  getFieldReader,
  selectSearchRows,
} from "@tendbook/domain/features/search/sources.js";
import { listTextFiles } from "@tendbook/domain/features/search/textFiles.js";
import { groupBy, splitIntoBatches } from "@tendbook/domain/utils/lists.js";
import { createFairQueue } from "../../adapters/fairQueue.js";
import { yieldIfDue } from "../../utils/timeSlices.js";
import { streamFileTexts, streamPageIndexes } from "./pageIndexes.js";
import { loadSearchView } from "./searchView.js";

const ROWS_PER_STEP = 100;

/** A search holds all of an account's searched rows in memory, so it has one at a time. */
const enqueue = createFairQueue({ concurrency: Infinity, accountConcurrency: 1 });

const createEntries = async (rows, getFields) => {
  const entries = [];
  for (const batch of splitIntoBatches(rows, ROWS_PER_STEP)) {
    entries.push(...createSearchEntries(batch, getFields));
    await yieldIfDue();
  }
  return entries;
};

const findPageHits = async (parts, files, { view, query, language }) => {
  const filesByKey = new Map(files.map((file) => [file.mediaKey, file]));
  const hits = [];
  for await (const { mediaKey, index } of streamPageIndexes(parts, [...filesByKey.keys()])) {
    const file = filesByKey.get(mediaKey);
    const contextKeys = listContextKeys(view, file.row, language);
    hits.push(...searchDocuments([{ ...file, index, contextKeys }], query));
    await yieldIfDue();
  }
  return hits;
};

const buildPageSnippets = async (parts, pageHits, query) => {
  const hitsByFile = groupBy(pageHits, ({ mediaKey }) => mediaKey);
  const snippets = new Map();
  for await (const { mediaKey, pages } of streamFileTexts(parts, [...hitsByFile.keys()])) {
    for (const hit of hitsByFile.get(mediaKey)) {
      snippets.set(hit, buildSnippet(pages[hit.page - 1] ?? "", query));
    }
  }
  return snippets;
};

const buildRecordSnippet = ({ table, row }, query, language) => {
  const texts = getFieldReader(
    table,
    language,
  )(row)
    .map((field) => (typeof field === "string" ? field : field?.prose))
    .filter(Boolean);
  return buildSnippet(texts.join(" · "), query, { matchesParts: true });
};

const runSearch = async (parts, user, { text, itemId }) => {
  const { language } = user;
  const query = parseQuery(text);
  const view = await loadSearchView(parts, user, itemId);

  const entriesByTable = {};
  for (const [table, where] of Object.entries(buildSearchQueries(itemId))) {
    const rows = selectSearchRows(view, table, where);
    entriesByTable[table] = await createEntries(rows, getFieldReader(table, language));
  }
  const files = listTextFiles((table) => entriesByTable[table].map(({ value }) => value));
  const pageHits = await findPageHits(parts, files, { view, query, language });
  const hits = listHits({ entriesByTable, pageHits, query, isItemSearch: Boolean(itemId) });

  const pageSnippets = await buildPageSnippets(
    parts,
    hits.filter(({ page }) => page),
    query,
  );
  return hits.map((hit) => ({
    table: hit.table,
    id: hit.row.id,
    itemId: hit.table === "items" ? hit.row.id : (hit.row.itemId ?? null),
    page: hit.page ?? null,
    snippet: pageSnippets.get(hit) ?? buildRecordSnippet(hit, query, language),
  }));
};

/** Returns the rows of `GET /search`. It reads nothing but the user's own view of each record. */
export const searchAsUser = (dependencies, user, request) =>
  enqueue(() => runSearch(dependencies, user, request), { accountId: user.id });
