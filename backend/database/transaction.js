const createSession = (connection) => {
  let isClosed = false;
  let firstError;
  let lastEnqueued;

  const query = (config) => {
    // A concurrent task can outlive a failure. After the rollback, its query would autocommit.
    if (isClosed) throw new Error("The transaction has ended.");
    return connection.query(config);
  };
  const enqueue = (config) => {
    lastEnqueued = query(config).catch((error) => {
      firstError ??= error;
    });
  };
  /** Rejects with the first error of an enqueued query, which is the cause of any later error. */
  const close = async () => {
    isClosed = true;
    await lastEnqueued;
    if (firstError) throw firstError;
  };
  return { query, enqueue, close };
};

const runSession = async (connection, beginStatement, work) => {
  const session = createSession(connection);
  try {
    session.enqueue(beginStatement);
    return await work(session);
  } finally {
    await session.close();
  }
};

/**
 * Runs `work({ query, enqueue })` in a transaction on a pipelined connection. Both functions send a
 * pg query at once, so queries run in call order. `query` resolves to the result. `enqueue` does
 * not wait for one, and its failure rejects the whole transaction.
 */
export const runTransaction = async (database, beginStatement, work) => {
  const connection = await database.client.acquireConnection();
  try {
    const result = await runSession(connection, beginStatement, work);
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
