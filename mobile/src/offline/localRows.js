/**
 * Unfinished work that never syncs, such as a recording that waits for its transcript. These rows
 * are read like any other, hold their files by `fileKey`, and like the outbox outlast a sign-out.
 */
export const createLocalRows = (shelf, rows) => {
  let entries = [];

  const load = async () => {
    const loaded = await shelf.readAll();
    for (const { table, row } of entries) rows.set(table, row.id, null);
    for (const { table, row } of loaded) rows.set(table, row.id, row);
    entries = loaded;
  };

  return {
    load,
    put: (table, row) => shelf.write([[`${table}/${row.id}`, { table, row }]]).then(load),
    remove: (table, id) => shelf.remove([`${table}/${id}`]).then(load),
    fileKeys: () => entries.map(({ row }) => row.fileKey),
  };
};
