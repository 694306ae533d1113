import pg from "pg";

const CHANNEL = "tendbook_changes";

/** PostgreSQL delivers `texts` to every listener if, and when, the transaction commits. */
export const buildNotify = (texts) => ({
  text: `select pg_notify('${CHANNEL}', text) from unnest($1::text[]) as text`,
  values: [texts],
});

/**
 * Calls `onNotification(text)` for each later notification, until it is closed or calls
 * `onLost(error)`. Its connection is outside the pool, so it takes none from requests.
 */
export const openListener = async (config, watchdog, { onNotification, onLost }) => {
  const connection = new pg.Client(config);
  // Until it listens, an error also rejects the call under way. Afterwards only the first counts.
  connection.on("error", () => {});
  try {
    await connection.connect();
    await watchdog.watch(connection);
    await connection.query(`listen ${CHANNEL}`);
  } catch (error) {
    await connection.end();
    throw error;
  }
  connection.on("notification", ({ payload }) => onNotification(payload)).once("error", onLost);
  return { close: () => connection.end() };
};
