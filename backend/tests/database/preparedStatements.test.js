import { newId } from "@tendbook/domain/utils/ids.js";
import pg from "pg";
import { useServer } from "../../../test/support/server.js";
import { buildConnectionConfig } from "../../database/connection.js";
import { configurePlanner, prepareStatement } from "../../database/preparedStatements.js";

const server = useServer("postgres");

test("a lookup that is planned on a tiny table uses its index", async () => {
  const connection = new pg.Client(buildConnectionConfig(server.database.url));
  await connection.connect();
  try {
    await configurePlanner(connection);
    await connection.query(`insert into "tombstones" values (gen_random_uuid()); analyze`);
    const text = `select * from "tombstones" where "id" = $1`;
    const statement = prepareStatement({ text, values: [newId()] });
    await connection.query(statement);
    const { rows } = await connection.query(`explain execute ${statement.name}('${newId()}')`);
    expect(rows[0]["QUERY PLAN"]).toMatch(/^Index/);
  } finally {
    await connection.end();
  }
});

test("a statement whose first use was in a failed transaction works afterwards", async () => {
  const { store } = server.parts;
  const row = { id: newId() };
  const findRow = (tx) => tx.find("tombstones", row, { columns: ["id"], order: "id" });
  const failedWrite = store.write([], async (tx) => {
    await tx.insert("tombstones", [row]);
    await Promise.all([tx.insert("tombstones", [row]), findRow(tx), findRow(tx)]);
  });
  await expect(failedWrite).rejects.toThrow("duplicate key");
  expect(await Promise.all([store.read(findRow), store.read(findRow)])).toEqual([[], []]);
});
