// `queries` map each table to a `where`, and the result maps it to the matching rows.

export const findAll = async (db, queries) => {
  const records = {};
  for (const [table, where] of Object.entries(queries))
    records[table] = await db.find(table, where);
  return records;
};

/** For a device's `view`, which answers synchronously. */
export const findAllSync = (view, queries) =>
  Object.fromEntries(
    Object.entries(queries).map(([table, where]) => [table, view.find(table, where)]),
  );

/** Returns the rows of two results together. */
export const mergeRecords = (records, others) => {
  const merged = { ...records };
  for (const [table, rows] of Object.entries(others)) {
    merged[table] = records[table]?.concat(rows) ?? rows;
  }
  return merged;
};
