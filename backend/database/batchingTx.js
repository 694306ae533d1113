import { isComparison, listValues, matcher } from "@tendbook/domain/store/where.js";
import { entryOf, groupBy, unique } from "@tendbook/domain/utils/lists.js";
import { createBatcher } from "../utils/batcher.js";

const isEquality = (condition) => condition != null && !isComparison(condition);

/** Queries of one shape differ only in the values that their fields must equal. */
const getShape = (where) =>
  Object.entries(where).map((entry) => (isEquality(entry[1]) ? entry[0] : entry));

const buildWhere = (fields, getCondition) =>
  Object.fromEntries(fields.map((field) => [field, getCondition(field)]));

/** Returns a function from a `where` to those of `rows` that match it in `fields`, in order. */
const createRowSelector = (rows, fields) => {
  const [keyField] = fields;
  const indexesByKey = groupBy(rows.keys(), (index) => rows[index][keyField]);
  return (where) =>
    listValues(where[keyField])
      .flatMap((key) => indexesByKey.get(key) ?? [])
      .sort((a, b) => a - b)
      .map((index) => rows[index])
      .filter(matcher(buildWhere(fields, (field) => where[field])));
};

/** Resolves to the rows for each of `wheres`, which have one shape, from a single query. */
const findTogether = async (tx, table, wheres, options) => {
  const [first] = wheres;
  const fields = Object.keys(first).filter(
    (field) => isEquality(first[field]) && wheres.some((where) => where[field] !== first[field]),
  );
  const listAllValues = (field) => unique(wheres.flatMap((where) => listValues(where[field])));
  const rows = await tx.find(
    table,
    { ...first, ...buildWhere(fields, listAllValues) },
    { ...options, columns: options.columns && unique([...options.columns, ...fields]) },
  );
  return wheres.map(fields.length ? createRowSelector(rows, fields) : () => [...rows]);
};

/** Wraps `tx` so that concurrent calls of one shape share one statement. */
export const createBatchingTx = (tx) => {
  const batchers = new Map();
  const addToBatch = (shape, input, runBatch) =>
    entryOf(batchers, JSON.stringify(shape), () => createBatcher(runBatch))(input);

  const find = (table, where = {}, options = {}) =>
    options.limit
      ? tx.find(table, where, options)
      : addToBatch(["find", table, getShape(where), options], where, (wheres) =>
          findTogether(tx, table, wheres, options),
        );

  /** Calls `write` once, with the `values` of every concurrent call that has this `shape`. */
  const writeTogether = async (shape, values, write) => {
    if (!values.length) return;
    await addToBatch(shape, values, async (lists) => {
      await write(lists.flat());
      return [];
    });
  };

  // A statement sets every column that any of its rows has, so only like rows can share one.
  const createRowWrite = (method) => (table, rows) => {
    const columns = unique(rows.flatMap(Object.keys));
    return writeTogether([method, table, columns], rows, (all) => tx[method](table, all));
  };

  return {
    ...tx,
    find,
    insert: createRowWrite("insert"),
    put: createRowWrite("put"),
    remove: (table, ids) => writeTogether(["remove", table], ids, (all) => tx.remove(table, all)),
    notify: (messages) => writeTogether(["notify"], messages, tx.notify),
  };
};
