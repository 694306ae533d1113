import { newId } from "@tendbook/domain/utils/ids.js";
import { ensureDatabase } from "../../dev/database.js";

/** Creates an empty database, or a copy of the one that `template` names. */
export const createThrowawayDatabase = async (template) => {
  const name = `tendbook_test_${newId().slice(-10)}`;
  const backup = `${name}_backup`;
  const { url, administer } = await ensureDatabase(name, process.env.DATABASE_URL, template);
  // No test crashes PostgreSQL, so none needs to wait for its disk.
  await administer("alter database ?? set synchronous_commit = off", [name]);
  const drop = (which) => administer("drop database if exists ?? with (force)", [which]);
  const cut = "select pg_terminate_backend(pid) from pg_stat_activity where datname = ?";

  return {
    name,
    url,
    cutConnections: async () => (await administer(cut, [name])).rowCount,
    /** Nothing may be connected meanwhile. */
    backUp: () => administer("create database ?? template ??", [backup, name]),
    restore: () =>
      drop(name).then(() => administer("alter database ?? rename to ??", [backup, name])),
    drop: () => drop(name).then(() => drop(backup)),
  };
};

/** Clones the test run's migrated template. Outside a test run, the database is empty. */
export const cloneTemplateDatabase = () =>
  createThrowawayDatabase(process.env.TEST_TEMPLATE_DATABASE);
