import { createSearchEntries, searchEntries } from "@tendbook/domain/features/search/search.js";
import { getFieldReader } from "@tendbook/domain/features/search/sources.js";
import { entryOf } from "@tendbook/domain/utils/lists.js";
import { useEffect, useMemo } from "react";
import { getI18n } from "react-i18next";
import { scheduleIdleTask } from "../device/idleTasks";

/** Small enough that indexing one chunk does not delay a tap. */
const ROWS_PER_CHUNK = 100;

// Rows and row arrays are immutable, so their search entries are cached for their lifetime.
const cachesByGetter = new WeakMap();

const getCache = (getFields) => entryOf(cachesByGetter, getFields, () => new WeakMap());

/** Returns the `getFields` by which every search reads a row of `table`. */
export const getSearchFields = (table) => getFieldReader(table, getI18n().language);

/** Returns the search entries of the first `rows`, after indexing up to `maxCount` more of them. */
export const indexRows = (rows, getFields, maxCount = Infinity) => {
  const cache = getCache(getFields);
  const entries = entryOf(cache, rows, () => []);
  const uncachedRows = [];
  let end = entries.length;
  for (; end < rows.length && uncachedRows.length < maxCount; end++) {
    if (!cache.has(rows[end])) uncachedRows.push(rows[end]);
  }
  for (const entry of createSearchEntries(uncachedRows, getFields)) cache.set(entry.value, entry);
  for (const row of rows.slice(entries.length, end)) entries.push(cache.get(row));
  return entries;
};

/** Returns the `rows` that match `query`, best first. `getFields` must be a stable function. */
export const searchRows = (rows, query, getFields) =>
  searchEntries(indexRows(rows, getFields), query);

/** Runs the generator `steps` to its end in idle time. Returns a cancel function. */
export const runInIdleTime = (steps) => {
  const runSteps = (deadline) => {
    while (!steps.next().done) {
      if (!deadline?.timeRemaining()) return scheduleIdleTask(runSteps);
    }
  };
  scheduleIdleTask(runSteps);
  return () => void steps.return();
};

/** Indexes a chunk of `rows` in each step, and returns their entries. */
export function* indexInSteps(rows, getFields) {
  while (indexRows(rows, getFields, ROWS_PER_CHUNK).length < rows.length) yield;
  return indexRows(rows, getFields);
}

/** Indexes `rows` in idle time, ahead of the first keystroke. Returns a cancel function. */
export const indexInBackground = (rows, getFields) => runInIdleTime(indexInSteps(rows, getFields));

/** Like `searchRows`, but returns all `rows` while `query` is blank. */
export const useSearch = (rows, query, getFields) => {
  useEffect(() => indexInBackground(rows, getFields), [rows, getFields]);
  return useMemo(
    () => (query.trim() ? searchRows(rows, query, getFields) : rows),
    [rows, query, getFields],
  );
};
