/** Counts the queries of all writes during `task`, and the rows that they read. */
export const countReads = async (server, task) => {
  const { store, worker } = server.parts;
  await worker.runBackgroundJobs();
  const counts = { queries: 0, rows: 0 };
  const withCounting = (tx) => ({
    ...tx,
    find: async (...request) => {
      const rows = await tx.find(...request);
      counts.queries += 1;
      counts.rows += rows.length;
      return rows;
    },
  });
  const spy = jest.spyOn(store, "forClient").mockReturnValue({
    ...store,
    write: (lockKeys, work) => store.write(lockKeys, (tx) => work(withCounting(tx))),
  });
  await task().finally(() => spy.mockRestore());
  return counts;
};
