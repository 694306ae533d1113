import { entryOf } from "@tendbook/domain/rules/lists.js";
import { createSearchEntry, searchEntries } from "@tendbook/domain/rules/search.js";
import { useEffect, useMemo } from "react";

/** Small enough that indexing one chunk does not delay a tap. */
const ROWS_PER_CHUNK = 500;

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

// Safari has no requestIdleCallback, and so passes no `deadline`.
const scheduleIdleTask = globalThis.requestIdleCallback ?? setTimeout;

/** Indexes `rows` in idle time, ahead of the first keystroke. Returns a cancel function. */
export const indexInBackground = (rows, getFields) => {
  let indexedCount = 0;
  let isCancelled = false;
  const indexNextChunk = (deadline) => {
    if (isCancelled || indexedCount >= rows.length) return;
    indexRows(rows.slice(indexedCount, indexedCount + ROWS_PER_CHUNK), getFields);
    indexedCount += ROWS_PER_CHUNK;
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
