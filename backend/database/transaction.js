/**
 * pg's own promise creates a closure that V8 allocates in the old generation. It would keep each
 * query's parameters and rows until a full collection: 100 MB more during a long import.
 */
const runQuery = (connection, config) =>
  new Promise((resolve, reject) => {
    connection.query(config, (error, result) => (error ? reject(error) : resolve(result)));
  }).catch((error) => {
    // As pg does, so that the stack names the caller and not the socket.
    Error.captureStackTrace(error);
    throw error;
  });

/** Runs `work(query)`, where `query` works only until `work` has settled. */
const runSession = async (connection, work) => {
  let isClosed = false;
  const query = async (config) => {
    // A concurrent task can outlive a failure. After the rollback, its query would autocommit.
    if (isClosed) throw new Error("The transaction has ended.");
    return runQuery(connection, config);
  };
  try {
    return await work(query);
  } finally {
    isClosed = true;
  }
};

/**
 * Runs the async `work(query)` in a transaction. `query` takes a pg query config and resolves to its
 * result. The first statements of `work` go out with `beginStatement`, so they must not be writes.
 */
export const runTransaction = async (database, beginStatement, work) => {
  const connection = await database.client.acquireConnection();
  try {
    const [, result] = await runSession(connection, (query) =>
      Promise.all([query(beginStatement), work(query)]),
    );
    await connection.query("commit");
    return result;
  } catch (error) {
    // This fails only on a lost connection, whose transaction PostgreSQL rolls back itself.
    await connection.query("rollback").catch(() => {});
    throw error;
  } finally {
    await database.client.releaseConnection(connection);
  }
};
