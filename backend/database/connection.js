import { userInfo } from "node:os";
import knex from "knex";
import pg from "pg";

const { DATE, INT8, TIMESTAMP, TIMESTAMPTZ } = pg.types.builtins;

/** A zone's early offsets have seconds, as in "+03:06:52", and `Date` cannot parse those. */
const parseInstant = (text) =>
  new Date(text).toJSON() ?? pg.types.getTypeParser(TIMESTAMP)(text).toISOString();

// Rows hold the same plain values here as on a device: dates and instants are ISO strings.
pg.types.setTypeParser(DATE, (text) => text);
pg.types.setTypeParser(TIMESTAMPTZ, parseInstant);
pg.types.setTypeParser(INT8, Number);

export const connect = (url, logger) => {
  // As psql does. Left alone, pg reads $USER, which a service or container may not set.
  if (!url.includes("@")) pg.defaults.user ??= userInfo().username;
  return knex({
    client: "pg",
    // Without `pipeline`, pg does not support concurrent queries in one transaction.
    connection: { connectionString: url, connectionTimeoutMillis: 5000, pipeline: true },
    pool: { min: 0, max: 10 },
    acquireConnectionTimeout: 30_000,
    log: { warn: (message) => logger.warn(message), error: (message) => logger.error(message) },
  });
};
