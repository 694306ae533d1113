/** Runs `work(query)`, where `query` works only until `work` has settled. */
const runSession = async (connection, work) => {
  let isClosed = false;
  const query = async (config) => {
    // A concurrent task can outlive a failure. After the rollback, its query would autocommit.
    if (isClosed) throw new Error("The transaction has ended.");
    return connection.query(config);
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
