const runOnConnection = async (connection, beginStatement, work) => {
  let firstError;
  let lastEnqueued;
  const enqueue = (config) => {
    lastEnqueued = connection.query(config).catch((error) => {
      firstError ??= error;
    });
  };
  try {
    enqueue(beginStatement);
    const result = await work({ query: (config) => connection.query(config), enqueue });
    await lastEnqueued;
    if (firstError) throw firstError;
    await connection.query("commit");
    return result;
  } catch (error) {
    // This fails only on a lost connection, whose transaction PostgreSQL rolls back itself.
    await connection.query("rollback").catch(() => {});
    // Queries after a failed one only report that the transaction is aborted.
    throw firstError ?? error;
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
    return await runOnConnection(connection, beginStatement, work);
  } finally {
    await database.client.releaseConnection(connection);
  }
};
