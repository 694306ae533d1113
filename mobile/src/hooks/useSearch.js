import { createSearchEntries, searchEntries } from "@tendbook/domain/features/search/search.js";
import { entryOf } from "@tendbook/domain/utils/lists.js";
import { useEffect, useMemo } from "react";

/** Small enough that indexing one chunk does not delay a tap. */
const ROWS_PER_CHUNK = 500;

// Rows and row arrays are immutable, so their search entries are cached for their lifetime.
const cachesByGetter = new WeakMap();

const getCache = (getFields) => entryOf(cachesByGetter, getFields, () => new WeakMap());

/** Returns the search entries of `rows`, after indexing at least the first `count`. */
export const indexRows = (rows, getFields, count = rows.length) => {
  const cache = getCache(getFields);
  const entries = entryOf(cache, rows, () => []);
  const addedRows = rows.slice(entries.length, count);
  const uncachedRows = addedRows.filter((row) => !cache.has(row));
  for (const entry of createSearchEntries(uncachedRows, getFields)) cache.set(entry.value, entry);
  for (const row of addedRows) entries.push(cache.get(row));
  return entries;
};

/** Returns the `rows` that match `query`, best first. `getFields` must be a stable function. */
export const searchRows = (rows, query, getFields) =>
  searchEntries(indexRows(rows, getFields), query);

// Safari has no requestIdleCallback, and so passes no `deadline`.
const scheduleIdleTask = globalThis.requestIdleCallback ?? setTimeout;

/** Indexes `rows` in idle time, ahead of the first keystroke. Returns a cancel function. */
export const indexInBackground = (rows, getFields) => {
  let indexedCount = 0;
  let isCancelled = false;
  const indexNextChunk = (deadline) => {
    if (isCancelled || indexedCount >= rows.length) return;
    indexedCount = indexRows(rows, getFields, indexedCount + ROWS_PER_CHUNK).length;
    if (deadline?.timeRemaining() > 0) indexNextChunk(deadline);
    else scheduleIdleTask(indexNextChunk);
  };
  scheduleIdleTask(indexNextChunk);
  return () => {
    isCancelled = true;
  };
};

/** Like `searchRows`, but returns all `rows` while `query` is blank. */
export const useSearch = (rows, query, getFields) => {
  useEffect(() => indexInBackground(rows, getFields), [rows, getFields]);
  return useMemo(
    () => (query.trim() ? searchRows(rows, query, getFields) : rows),
    [rows, query, getFields],
  );
};
