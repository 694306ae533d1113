import { checkFormatVersion, FORMAT_VERSION } from "./formatVersion.js";

/**
 * Unfinished work that never syncs, such as a recording that waits for its transcript. These rows
 * are read like any other, hold their files by `fileKey`, and like the outbox outlast a sign-out.
 */
export const createLocalRows = (storage, rows) => {
  let entries = [];

  const load = async () => {
    const loaded = await storage.readAll();
    for (const { version } of loaded) checkFormatVersion(version);
    for (const { table, row } of entries) rows.set(table, row.id, null);
    for (const { table, row } of loaded) rows.set(table, row.id, row);
    entries = loaded;
  };

  return {
    load,
    put: (table, row) =>
      storage.write([[`${table}/${row.id}`, { table, row, version: FORMAT_VERSION }]]).then(load),
    remove: (table, id) => storage.remove([`${table}/${id}`]).then(load),
    fileKeys: () => entries.map(({ row }) => row.fileKey),
  };
};
