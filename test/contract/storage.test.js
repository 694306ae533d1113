import { connect } from "@tendbook/backend/database/connection.js";
import {
  runScheduledFeedRebuild,
  scheduleFeedRebuild,
} from "@tendbook/backend/sync/rebuildFeeds.js";
import { listFiles } from "@tendbook/domain/schema/files.js";
import { ENTITIES, listTables } from "@tendbook/domain/schema/registry.js";
import { exportOf } from "../support/exports.js";
import { useServer } from "../support/server.js";
import { pickFields } from "./declarations.js";
import { createFilledFirm, createFilledHome, fillUser, listRows } from "./filledRecords.js";

const server = useServer("postgres");
let knex;
let columns;
let scopes;
let exported;

beforeAll(async () => {
  knex = connect(server.database.url, server.parts.logger);
  columns = await knex("information_schema.columns")
    .where({ table_schema: "public" })
    .select({ table: "table_name", name: "column_name", nullable: "is_nullable" });
  const owner = await server.signIn();
  scopes = [
    await fillUser(server, owner),
    await createFilledHome(server, owner),
    await createFilledFirm(server, owner),
  ];
  exported = await exportOf(owner);
});

afterAll(() => knex.destroy());

test("every table with a scope column is an entity", () => {
  const scopedTables = columns.filter(({ name }) => name === "scope").map(({ table }) => table);
  expect(scopedTables.sort()).toEqual(listTables().sort());
});

test("a rebuild finds the feeds as the writes left them", async () => {
  const entries = await knex("feedEntries").orderBy("id");
  await scheduleFeedRebuild(knex);
  await runScheduledFeedRebuild(server.parts.store);
  expect(await knex("feedEntries").orderBy("id")).toEqual(entries);
});

describe.each(listTables())("%s", (table) => {
  const { fields, serverFields } = ENTITIES[table];
  const fieldNames = Object.keys(fields);
  const getColumns = () => columns.filter((column) => column.table === table);
  const getRows = () => scopes.flatMap((records) => records[table] ?? []);

  test("has a column for each declared field, and no other", () => {
    const names = getColumns()
      .map(({ name }) => name)
      .filter((name) => name !== "editedAt");
    expect(names.sort()).toEqual(["id", "scope", ...fieldNames, ...serverFields].sort());
  });

  test("allows null wherever a field's rule does", () => {
    const rejectsValidNull = ({ name, nullable }) =>
      nullable === "NO" && fields[name]?.rule.safeParse(null).success;
    expect(getColumns().filter(rejectsValidNull)).toEqual([]);
  });

  test("has every field filled in a row of variants.js", () => {
    expect(fieldNames.filter((name) => getRows().every((row) => row[name] === null))).toEqual([]);
  });

  test("returns every value as it was stored", async () => {
    for (const row of getRows()) {
      expect(await server.rows(table, { id: row.id })).toMatchObject([row]);
    }
  });

  test("is exported with exactly its fields, if it is declared as exported", () => {
    for (const row of getRows()) {
      const expected = ENTITIES[table].exported ? [pickFields(row, ["id", ...fieldNames])] : [];
      expect(exported.rows(table).filter(({ id }) => id === row.id)).toEqual(expected);
    }
  });
});

test("the export has the file of every field", () => {
  const keys = scopes
    .flatMap(listRows)
    .flatMap(({ table, row }) => (ENTITIES[table].exported ? listFiles(table, row) : []));
  const files = exported.rows("files").filter(({ path }) => path in exported.entries);
  expect(files.map(({ id }) => id).sort()).toEqual(keys.sort());
});
