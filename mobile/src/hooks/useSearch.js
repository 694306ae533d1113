import { entryOf } from "@tendbook/domain/rules/lists.js";
import { createSearchEntry, searchEntries } from "@tendbook/domain/rules/search.js";
import { useEffect, useMemo } from "react";

/** Small enough that indexing one chunk does not delay a tap. */
const ROWS_PER_CHUNK = 1000;

// Rows and row arrays are immutable, so their search entries are cached for their lifetime.
const cachesByGetter = new WeakMap();

const getCache = (getFields) => entryOf(cachesByGetter, getFields, () => new WeakMap());

const indexRows = (rows, getFields) => {
  const cache = getCache(getFields);
  return rows.map((row) => entryOf(cache, row, () => createSearchEntry(row, getFields(row))));
};

/** Returns the `rows` that match `query`, best first. `getFields` must be a stable function. */
export const searchRows = (rows, query, getFields) =>
  searchEntries(
    entryOf(getCache(getFields), rows, () => indexRows(rows, getFields)),
    query,
  );

/** Indexes `rows` in chunks, ahead of the first keystroke. Returns a function that cancels it. */
export const indexInBackground = (rows, getFields) => {
  let timer;
  const indexChunk = (start) => {
    const end = start + ROWS_PER_CHUNK;
    indexRows(rows.slice(start, end), getFields);
    if (end < rows.length) timer = setTimeout(indexChunk, 0, end);
  };
  timer = setTimeout(indexChunk, 0, 0);
  return () => clearTimeout(timer);
};

/** Like `searchRows`, but returns all `rows` while `query` is blank. */
export const useSearch = (rows, query, getFields) => {
  useEffect(() => indexInBackground(rows, getFields), [rows, getFields]);
  return useMemo(
    () => (query.trim() ? searchRows(rows, query, getFields) : rows),
    [rows, query, getFields],
  );
};
