import { entryOf, groupBy, unique } from "@tendbook/domain/rules/lists.js";
import { isComparison } from "@tendbook/domain/store/where.js";
import { TABLES } from "@tendbook/domain/tables/index.js";
import { createReader } from "./reader.js";

const getReferencedTable = (table, field) =>
  TABLES[table]?.parents?.[field] ?? TABLES[table]?.links?.[field];

/** Returns the first field of `where` that matches a foreign key to one or more ids. */
const findForeignKey = (table, where) =>
  Object.keys(where).find(
    (field) => getReferencedTable(table, field) && where[field] && !isComparison(where[field]),
  );

/** Adds as many uncached `loadedIds` to `ids` as are cached, so that each miss doubles the cache. */
const selectIdsToQuery = (cache, ids, loadedIds) => {
  const isUncached = (id) => !cache.has(id);
  return unique([...ids.filter(isUncached), ...loadedIds.filter(isUncached).slice(0, cache.size)]);
};

/**
 * A reader that avoids N+1 queries. A repeated query by foreign key, such as for the lines of a job,
 * reads ahead for other jobs that the reader has loaded, as a batch tends to do the same to each.
 */
export const createBatchingReader = (tx) => {
  const reader = createReader(tx);
  const cachesByQuery = new Map();

  const findByForeignKey = async (table, field, { [field]: condition, ...filter }) => {
    const cache = entryOf(cachesByQuery, JSON.stringify([table, field, filter]), () => new Map());
    const ids = unique([condition].flat());
    if (!ids.every((id) => cache.has(id))) {
      const loadedIds = reader.listLoadedIds(getReferencedTable(table, field));
      const missingIds = selectIdsToQuery(cache, ids, loadedIds);
      const rows = await reader.find(table, { [field]: missingIds, ...filter });
      const groups = groupBy(rows, (row) => row[field]);
      for (const id of missingIds) cache.set(id, groups.get(id) ?? []);
    }
    return ids.flatMap((id) => cache.get(id));
  };

  const find = (table, where) => {
    const field = findForeignKey(table, where);
    return field ? findByForeignKey(table, field, where) : reader.find(table, where);
  };

  return { ...reader, find };
};
