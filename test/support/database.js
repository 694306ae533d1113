import { newId } from "@tendbook/domain/utils/ids.js";
import { ensureDatabase } from "../../dev/database.js";

export const createThrowawayDatabase = async () => {
  const name = `tendbook_test_${newId().slice(-10)}`;
  const backup = `${name}_backup`;
  const { url, administer } = await ensureDatabase(name);
  // No test crashes PostgreSQL, so none needs to wait for its disk.
  await administer("alter database ?? set synchronous_commit = off", [name]);
  const drop = (which) => administer("drop database if exists ?? with (force)", [which]);
  const cut = "select pg_terminate_backend(pid) from pg_stat_activity where datname = ?";

  return {
    url,
    cutConnections: async () => (await administer(cut, [name])).rowCount,
    /** Nothing may be connected meanwhile. */
    backUp: () => administer("create database ?? template ??", [backup, name]),
    restore: () =>
      drop(name).then(() => administer("alter database ?? rename to ??", [backup, name])),
    drop: () => drop(name).then(() => drop(backup)),
  };
};
