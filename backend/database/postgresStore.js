import { splitIntoBatches } from "@tendbook/domain/utils/lists.js";
import { runScheduledFeedRebuild } from "../sync/rebuildFeeds.js";
import { buildConnectionConfig, connect } from "./connection.js";
import { migrate } from "./migrate.js";
import { buildNotify, openListener } from "./notifications.js";
import { configurePlanner, prepareStatement } from "./preparedStatements.js";
import { buildDelete, buildInsert, buildSelect, buildUpsert } from "./queries.js";
import { runTransaction } from "./transaction.js";
import { createWatchdog } from "./watchdog.js";

/** Serializing more would hold the event loop for over a few milliseconds. */
const ROWS_PER_STATEMENT = 250;

const BEGIN_SNAPSHOT = "begin isolation level repeatable read read only";

// Every writer takes its locks in one order, so none can deadlock.
const TAKE_LOCKS = `select pg_advisory_xact_lock(hash) from
  (select distinct hashtextextended(key, 0) as hash from unnest($1::text[]) as key order by 1) as keys`;

const SELECT_COLUMN_TYPES = `select table_name, json_object_agg(column_name, udt_name) as types
  from information_schema.columns where table_schema = current_schema() group by table_name`;

/** Returns the name of each column's type, as `columnTypes[table][column]`. */
const loadColumnTypes = async (database) => {
  const { rows } = await database.raw(SELECT_COLUMN_TYPES);
  return Object.fromEntries(rows.map((row) => [row.table_name, row.types]));
};

/** The `tx` that the store's callers get. */
const createTx = (query, columnTypes) => {
  const createWrite = (buildQuery) => async (table, values) => {
    for (const batch of splitIntoBatches(values, ROWS_PER_STATEMENT)) {
      const statement = buildQuery(table, columnTypes[table], batch);
      // A batch's text depends on which values its rows share, so it seldom recurs.
      await query(batch.length === 1 ? prepareStatement(statement) : statement);
    }
  };
  return {
    find: async (table, where, options) => {
      const statement = buildSelect(table, columnTypes[table], where, options);
      // The best plan for a page depends on its values.
      return (await query(options?.limit ? statement : prepareStatement(statement))).rows;
    },
    insert: createWrite(buildInsert),
    put: createWrite(buildUpsert),
    remove: createWrite(buildDelete),
    notify: async (texts) => {
      if (texts.length) await query(prepareStatement(buildNotify(texts)));
    },
  };
};

const createTransactions = (database, columnTypes) => ({
  read: (work) =>
    runTransaction(database, BEGIN_SNAPSHOT, async (query) => work(createTx(query, columnTypes))),
  write: (lockKeys, work) =>
    runTransaction(database, "begin", async (query) => {
      await query(prepareStatement({ text: TAKE_LOCKS, values: [lockKeys] }));
      return work(createTx(query, columnTypes));
    }),
});

/** Connects to PostgreSQL, brings its tables and feeds up to date and returns the store. */
export const openPostgresStore = async (url, logger, { watchdogIntervalMs } = {}) => {
  const config = buildConnectionConfig(url);
  const watchdog = createWatchdog(config, logger, watchdogIntervalMs);
  const database = connect(url, logger, async (connection) => {
    await watchdog.watch(connection);
    await configurePlanner(connection);
  });
  const close = () => database.destroy().finally(watchdog.stop);
  try {
    await migrate(database);
    const store = {
      ...createTransactions(database, await loadColumnTypes(database)),
      listen: (callbacks) => openListener(config, watchdog, callbacks),
      close,
    };
    await runScheduledFeedRebuild(store);
    return store;
  } catch (error) {
    await close();
    throw error;
  }
};
