import { connect } from "./connection.js";
import { migrate } from "./migrate.js";
import * as queries from "./queries.js";
import { runTransaction } from "./transaction.js";

const BEGIN_SNAPSHOT = "begin isolation level repeatable read read only";

const SELECT_COLUMN_TYPES = `select table_name, json_object_agg(column_name, udt_name) as types
  from information_schema.columns where table_schema = current_schema() group by table_name`;

/** Returns the name of each column's type, as `columnTypes[table][column]`. */
const loadColumnTypes = async (database) => {
  const { rows } = await database.raw(SELECT_COLUMN_TYPES);
  return Object.fromEntries(rows.map((row) => [row.table_name, row.types]));
};

/** The `tx` that the store's callers get. A write resolves when it is sent, not when it is done. */
const createTx = ({ query, enqueue }, columnTypes) => {
  const createWrite = (buildQuery) => async (table, values) => {
    if (values.length) enqueue(buildQuery(table, columnTypes[table], values));
  };
  return {
    find: async (table, where, options) =>
      (await query(queries.buildSelect(table, columnTypes[table], where, options))).rows,
    insert: createWrite(queries.buildInsert),
    put: createWrite(queries.buildUpsert),
    remove: createWrite(queries.buildDelete),
    checkConstraints: async () => enqueue(queries.buildConstraintCheck()),
  };
};

const createStore = (database, columnTypes) => ({
  read: (work) =>
    runTransaction(database, BEGIN_SNAPSHOT, (session) => work(createTx(session, columnTypes))),
  write: (lockKeys, work) =>
    runTransaction(database, "begin", async (session) => {
      await session.query(queries.buildLockQuery(lockKeys));
      return work(createTx(session, columnTypes));
    }),
  close: () => database.destroy(),
});

/** Connects to PostgreSQL, brings its tables up to date and returns the store. */
export const openPostgresStore = async (url, logger) => {
  const database = connect(url, logger);
  try {
    await migrate(database);
    return createStore(database, await loadColumnTypes(database));
  } catch (error) {
    await database.destroy();
    throw error;
  }
};
