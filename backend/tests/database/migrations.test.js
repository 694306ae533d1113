import { newId } from "@tendbook/domain/utils/ids.js";
import pino from "pino";
import { createThrowawayDatabase } from "../../../test/support/database.js";
import { connect } from "../../database/connection.js";
import { migrationSource } from "../../database/migrate.js";
import { openPostgresStore } from "../../database/postgresStore.js";
import { loadReceipts } from "../../sync/receipts.js";

let database;
let knex;

beforeEach(async () => {
  database = await createThrowawayDatabase();
  knex = connect(database.url, pino({ level: "silent" }));
});

afterEach(async () => {
  await knex.destroy();
  await database.drop();
});

const migrateToVersion = async (version) => {
  for (let step = 0; step < version; step++) await knex.migrate.up({ migrationSource });
};

test("receipts stored at version 10 survive the later migrations", async () => {
  await migrateToVersion(10);
  const user = { id: newId() };
  const operations = Array.from({ length: 1500 }, () => ({ id: newId() }));
  operations[0].replayInput = { number: 7 };
  const toRow = ({ id, replayInput }) => ({ id: `${user.id}/${id}`, userId: user.id, replayInput });
  await knex("receipts").insert(operations.map(toRow));

  const store = await openPostgresStore(database.url, pino({ level: "silent" }));
  const receipts = await store
    .read((tx) => loadReceipts({ tx }, user, { operations }))
    .finally(store.close);

  expect(operations.map(receipts.get)).toEqual(operations);
  expect(await knex("receipts")).toHaveLength(2);
});
