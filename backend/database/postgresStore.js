import { isComparison } from "@tendbook/domain/store/where.js";
import { connect } from "./connection.js";
import { migrate } from "./migrate.js";

const OPERATORS = { lt: "<", lte: "<=", gt: ">", gte: ">=", not: "<>" };

const narrow = (query, [field, wanted]) => {
  if (Array.isArray(wanted)) return query.whereRaw("?? = any(?)", [field, wanted]);
  if (!isComparison(wanted)) return query.where(field, wanted);
  for (const [name, bound] of Object.entries(wanted)) {
    if (bound === null) query.whereNotNull(field);
    else query.where(field, OPERATORS[name], bound);
  }
  return query;
};

const listColumns = (rows) => {
  const columns = new Set();
  for (const row of rows) for (const column in row) columns.add(column);
  return [...columns];
};

const upsert = (sql, table, rows) => {
  const columns = listColumns(rows);
  const list = columns.map(() => "??").join(", ");
  const incoming = columns.map((column) => `excluded.${column}`);
  // One JSON parameter carries any number of rows, and PostgreSQL types it by the table.
  return sql.raw(
    `insert into ?? (${list}) select ${list} from json_populate_recordset(null::??, ?)
     on conflict (id) do update set (${list}) = row(${list})`,
    [table, ...columns, ...columns, table, JSON.stringify(rows), ...columns, ...incoming],
  );
};

const toTx = (sql) => ({
  find: async (table, where = {}, { order, limit } = {}) => {
    const query = Object.entries(where).reduce(narrow, sql(table));
    if (order) query.orderBy(order.replace(/^-/, ""), order.startsWith("-") ? "desc" : "asc");
    return limit ? query.limit(limit) : query;
  },
  put: async (table, rows) => {
    if (rows.length) await upsert(sql, table, rows);
  },
  remove: async (table, ids) => {
    if (ids.length) await sql(table).whereRaw("id = any(?)", [ids]).delete();
  },
});

// Every writer takes its locks in one order, so none can deadlock.
const TAKE_LOCKS = `select pg_advisory_xact_lock(hash) from
  (select distinct hashtextextended(key, 0) as hash from unnest(?::text[]) as key order by 1) as keys`;

/** Connects to PostgreSQL, brings its tables up to date and returns the store. */
export const openPostgresStore = async (url, logger) => {
  const database = connect(url, logger);
  try {
    await migrate(database);
  } catch (error) {
    await database.destroy();
    throw error;
  }
  return {
    read: (work) =>
      database.transaction((sql) => work(toTx(sql)), {
        isolationLevel: "repeatable read",
        readOnly: true,
      }),
    write: (lockKeys, work) =>
      database.transaction(async (sql) => {
        await sql.raw(TAKE_LOCKS, [lockKeys]);
        return work(toTx(sql));
      }),
    close: () => database.destroy(),
  };
};
