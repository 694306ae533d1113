import { userInfo } from "node:os";
import { callbackify } from "node:util";
import knex from "knex";
import pg from "pg";
import { yieldIfDue } from "../utils/timeSlices.js";

const LARGE_CHUNK_BYTES = 8192;

const { DATE, INT8, TIMESTAMP, TIMESTAMPTZ } = pg.types.builtins;

const UTC_INSTANT = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)(?:\.(\d{1,3}))?\+00$/;

/** A zone's early offsets have seconds, as in "+03:06:52", and `Date` cannot parse those. */
const parseZonedInstant = (text) =>
  new Date(text).toJSON() ?? pg.types.getTypeParser(TIMESTAMP)(text).toISOString();

/** Going through `Date` would take a tenth of the time of a large read. */
const parseInstant = (text) => {
  const match = UTC_INSTANT.exec(text);
  if (!match) return parseZonedInstant(text);
  const [, date, time, fraction = ""] = match;
  return `${date}T${time}.${fraction.padEnd(3, "0")}Z`;
};

// Rows hold the same plain values here as on a device: dates and instants are ISO strings.
pg.types.setTypeParser(DATE, (text) => text);
pg.types.setTypeParser(TIMESTAMPTZ, parseInstant);
pg.types.setTypeParser(INT8, Number);

export const buildConnectionConfig = (url) => {
  // As psql does. Left alone, pg reads $USER, which a service or container may not set.
  if (!url.includes("@")) pg.defaults.user ??= userInfo().username;
  // Without `pipeline`, pg does not support concurrent queries in one transaction.
  return { connectionString: url, connectionTimeoutMillis: 5000, pipeline: true };
};

/** Node would hand pg up to 2 MB of a large result to parse before any other request had a turn. */
const readInSlices = (socket) =>
  socket.on("data", async (chunk) => {
    if (chunk.length < LARGE_CHUNK_BYTES) return;
    socket.pause();
    await yieldIfDue();
    socket.resume();
  });

/** Returns a pool, which awaits `onConnect(connection)` before it uses a new connection. */
export const connect = (url, logger, onConnect) =>
  knex({
    client: "pg",
    connection: buildConnectionConfig(url),
    pool: {
      min: 0,
      max: 10,
      afterCreate: callbackify(async (connection) => {
        readInSlices(connection.connection.stream);
        await onConnect?.(connection);
      }),
    },
    acquireConnectionTimeout: 30_000,
    log: { warn: (message) => logger.warn(message), error: (message) => logger.error(message) },
  });
