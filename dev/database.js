import { connect } from "@tendbook/backend/database/connection.js";

const QUIET = { warn: () => {}, error: () => {} };

/** Where a local PostgreSQL usually answers: over TCP, or on Debian's socket. */
const LOCAL_SERVERS = [
  "postgresql:///postgres",
  "postgresql:///postgres?host=/var/run/postgresql",
  "postgresql://postgres@127.0.0.1/postgres",
];

export const DEFAULT_DEV_DATABASE = "tendbook_dev";

const MAINTENANCE_DATABASE = "postgres";

const replaceDatabaseName = (databaseUrl, name) => {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
};

/** The database that `DATABASE_URL` names may not exist yet, but its server's own one does. */
const listCandidateUrls = (databaseUrl) =>
  databaseUrl
    ? [databaseUrl, replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE)]
    : LOCAL_SERVERS;

const withServer = async (url, work) => {
  const sql = connect(url, QUIET);
  try {
    return await work(sql);
  } finally {
    await sql.destroy();
  }
};

const findServer = async (databaseUrl) => {
  const failures = [];
  for (const url of listCandidateUrls(databaseUrl)) {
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

/** Creates the named database from `template` on the developer's server, unless it exists. */
export const ensureDatabase = async (
  name,
  databaseUrl = process.env.DATABASE_URL,
  template = "template0",
) => {
  const server = await findServer(databaseUrl);
  await withServer(server, async (sql) => {
    const existing = await sql("pg_database").where({ datname: name });
    if (!existing.length)
      await sql.raw("create database ?? template ?? encoding 'UTF8'", [name, template]);
  });
  return {
    url: replaceDatabaseName(server, name),
    administer: (...query) => withServer(server, (sql) => sql.raw(...query)),
  };
};

/** Returns the database that `databaseUrl` names. PostgreSQL's own only identifies the server. */
export const getDevDatabaseName = (databaseUrl) => {
  const name = databaseUrl && decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return !name || name === MAINTENANCE_DATABASE ? DEFAULT_DEV_DATABASE : name;
};
