/**
 * Counts the `queries` of the requests during `task`, and the `rows` that they read. `rowsByTable`
 * holds those rows.
 */
export const countReads = async (server, task) => {
  const { store, worker } = server.parts;
  await worker.runBackgroundJobs();
  const counts = { queries: 0, rows: 0, rowsByTable: {} };
  const withCounting = (tx) => ({
    ...tx,
    find: async (table, ...query) => {
      const rows = await tx.find(table, ...query);
      counts.queries += 1;
      counts.rows += rows.length;
      (counts.rowsByTable[table] ??= []).push(...rows);
      return rows;
    },
  });
  const spy = jest.spyOn(store, "forClient").mockReturnValue({
    ...store,
    read: (work) => store.read((tx) => work(withCounting(tx))),
    write: (lockKeys, work) => store.write(lockKeys, (tx) => work(withCounting(tx))),
  });
  try {
    await task();
  } finally {
    spy.mockRestore();
  }
  return counts;
};
