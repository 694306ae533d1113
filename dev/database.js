import { connect } from "@tendbook/backend/database/connection.js";

const QUIET = { warn: () => {}, error: () => {} };

/** Where a local PostgreSQL usually answers: over TCP, or on Debian's socket. */
const LOCAL_SERVERS = [
  "postgresql:///postgres",
  "postgresql:///postgres?host=/var/run/postgresql",
  "postgresql://postgres@127.0.0.1/postgres",
];

const withServer = async (url, work) => {
  const sql = connect(url, QUIET);
  try {
    return await work(sql);
  } finally {
    await sql.destroy();
  }
};

const findServer = async () => {
  const failures = [];
  for (const url of process.env.DATABASE_URL ? [process.env.DATABASE_URL] : LOCAL_SERVERS) {
    try {
      await withServer(url, (sql) => sql.raw("select 1"));
      return url;
    } catch (error) {
      failures.push(error.message || error.code);
    }
  }
  throw new Error(
    `PostgreSQL did not answer (${failures[0]}).\nStart it, or set DATABASE_URL, as in postgresql://user:password@localhost/postgres`,
  );
};

/** Makes the named database on the developer's PostgreSQL server, unless it is there already. */
export const ensureDatabase = async (name) => {
  const server = await findServer();
  await withServer(server, async (sql) => {
    const existing = await sql("pg_database").where({ datname: name });
    if (!existing.length)
      await sql.raw("create database ?? template template0 encoding 'UTF8'", [name]);
  });
  const url = new URL(server);
  url.pathname = `/${name}`;
  return {
    url: url.href,
    administer: (...query) => withServer(server, (sql) => sql.raw(...query)),
  };
};
