import { newId } from "@tendbook/domain/utils/ids.js";
import pino from "pino";
import { createThrowawayDatabase } from "../../../test/support/database.js";
import { connect } from "../../database/connection.js";
import { migrate, migrationSource } from "../../database/migrate.js";
import { getReceiptId } from "../../sync/receipts.js";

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
  const receipt = { id: getReceiptId(user, { id: newId() }), replayInput: { number: 7 } };
  await knex("receipts").insert({ ...receipt, userId: user.id });

  await migrate(knex);

  expect(await knex("receipts")).toEqual([receipt]);
});
