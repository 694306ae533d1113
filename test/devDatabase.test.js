import { ensureDatabase, getDevDatabaseName } from "../dev/database.js";
import { createThrowawayDatabase } from "./support/database.js";

test.each([
  [undefined, "tendbook_dev"],
  ["postgresql://user:password@localhost", "tendbook_dev"],
  ["postgresql://user:password@localhost/postgres", "tendbook_dev"],
  ["postgresql:///second_checkout?host=/var/run/postgresql", "second_checkout"],
])("with DATABASE_URL=%s, npm run dev uses %s", (databaseUrl, expectedName) => {
  expect(getDevDatabaseName(databaseUrl)).toBe(expectedName);
});

test("the database that DATABASE_URL names is created if it does not exist", async () => {
  const database = await createThrowawayDatabase();
  await database.drop();
  const name = getDevDatabaseName(database.url);

  const { url, administer } = await ensureDatabase(name, database.url);
  const { rowCount } = await administer("select from pg_database where datname = ?", [name]);
  await database.drop();

  expect({ url, rowCount }).toEqual({ url: database.url, rowCount: 1 });
});
