/** Returns each query of the requests during `task`, as its `table` and the `rows` that it read. */
const recordQueries = async (server, task) => {
  const { store, worker } = server.parts;
  await worker.runBackgroundJobs();
  const queries = [];
  const withRecording = (tx) => ({
    ...tx,
    find: async (table, ...query) => {
      const rows = await tx.find(table, ...query);
      queries.push({ table, rows });
      return rows;
    },
  });
  const spy = jest.spyOn(store, "forClient").mockReturnValue({
    ...store,
    read: (work) => store.read((tx) => work(withRecording(tx))),
    write: (lockKeys, work) => store.write(lockKeys, (tx) => work(withRecording(tx))),
  });
  await task().finally(() => spy.mockRestore());
  return queries;
};

/** Counts the queries of the requests during `task`, and the rows that they read. */
export const countReads = async (server, task) => {
  const queries = await recordQueries(server, task);
  return { queries: queries.length, rows: queries.flatMap(({ rows }) => rows).length };
};

/** Returns the rows of `table` that the requests during `task` read, once for each read. */
export const listReadRows = async (server, table, task) =>
  (await recordQueries(server, task)).flatMap((query) => (query.table === table ? query.rows : []));
