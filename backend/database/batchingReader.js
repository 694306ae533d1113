import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { isComparison, listValues, matcher } from "@tendbook/domain/store/where.js";
import { entryOf, groupBy, unique } from "@tendbook/domain/utils/lists.js";
import { createReader } from "./reader.js";

/** How many more ids a query reads for each earlier call with the same table and fields. */
const READ_AHEAD_FACTOR = 10;

const getReferencedTable = (table, field) => ENTITIES[table]?.references[field];

/** Returns the first field of `where` that matches a foreign key to one or more ids. */
const findForeignKey = (table, where) =>
  Object.keys(where).find(
    (field) => getReferencedTable(table, field) && where[field] && !isComparison(where[field]),
  );

/** Returns a caching function from ids to the rows that match `filter` and have one in `field`. */
const createLoader = (reader, table, field, filter) => {
  const rowsById = new Map();
  const isUncached = (id) => !rowsById.has(id);
  let callCount = 0;

  /** A caller that asks for more ids than would be read ahead is batching them itself. */
  const listExtraIds = (ids) => {
    const count = callCount * READ_AHEAD_FACTOR;
    if (count < ids.length) return [];
    return reader
      .listLoadedIds(getReferencedTable(table, field))
      .filter(isUncached)
      .slice(0, count);
  };

  const load = async (ids) => {
    const queryIds = unique([...ids, ...listExtraIds(ids)]);
    const rows = await reader.find(table, { [field]: queryIds, ...filter });
    const groups = groupBy(rows, (row) => row[field]);
    for (const id of queryIds) rowsById.set(id, groups.get(id) ?? []);
  };

  return async (ids) => {
    if (ids.some(isUncached)) await load(ids.filter(isUncached));
    else await reader.yieldIfDue();
    callCount += 1;
    return ids.flatMap((id) => rowsById.get(id));
  };
};

/**
 * A reader that avoids N+1 queries. A repeated query by foreign key, such as for the lines of a job,
 * reads ahead for other jobs that the reader has loaded, as a batch tends to do the same to each.
 */
export const createBatchingReader = (tx) => {
  const reader = createReader(tx);
  const loaders = new Map();

  const findByPrimaryKey = async (table, where) => {
    const ids = listValues(where.id).filter(Boolean);
    await reader.prefetch(table, ids);
    return ids.flatMap((id) => reader.get(table, id) ?? []).filter(matcher(where));
  };

  const find = (table, where) => {
    if (where.id && !isComparison(where.id)) return findByPrimaryKey(table, where);
    const field = findForeignKey(table, where);
    if (!field) return reader.find(table, where);
    const { [field]: condition, ...filter } = where;
    const key = JSON.stringify([table, field, filter]);
    const findByIds = entryOf(loaders, key, () => createLoader(reader, table, field, filter));
    return findByIds(listValues(condition));
  };

  return { ...reader, find };
};
