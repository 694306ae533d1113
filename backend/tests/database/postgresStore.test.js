import { newId } from "@tendbook/domain/utils/ids.js";
import fc from "fast-check";
import { useServer } from "../../../test/support/server.js";

const server = useServer("postgres");

const write = (work) => server.parts.store.write([], work);

const buildFeedEntry = (audience, json, position) => {
  const rowId = newId();
  return { id: `${audience}/${rowId}`, audience, position, table: "items", rowId, json };
};

const UNIQUE_VIOLATION = { code: "23505" };

test("any text and null round-trip through a multi-row insert", async () => {
  const text = fc.string({ unit: "binary" }).filter((value) => !value.includes("\0"));
  const special = fc.constantFrom(null, "", "NULL", '{"a\\', "?", "$1", "\t\n");
  const property = fc.asyncProperty(fc.array(fc.oneof(text, special)), async (values) => {
    const audience = newId();
    const rows = values.map((value, index) => buildFeedEntry(audience, value, index));
    const stored = await write(async (tx) => {
      await tx.insert("feedEntries", rows);
      return tx.find("feedEntries", { audience }, { order: "position" });
    });
    expect(stored).toEqual(rows);
  });
  await fc.assert(property, { seed: 1, numRuns: 50 });
});

test("jsonb values keep their types", async () => {
  const values = [{ key: "value" }, ["é"], "text", 1, false];
  const rows = values.map((progress) => ({ id: newId(), progress }));
  await write((tx) => tx.put("feedRebuilds", rows));
  const stored = await server.rows("feedRebuilds", { id: rows.map(({ id }) => id) });
  expect(stored).toEqual(rows);
});

test("a failed write rejects the transaction and rolls back earlier writes", async () => {
  const row = { id: newId() };
  const transaction = write(async (tx) => {
    await tx.insert("tombstones", [row]);
    await tx.insert("tombstones", [row]);
  });
  await expect(transaction).rejects.toMatchObject(UNIQUE_VIOLATION);
  expect(await server.rows("tombstones", row)).toEqual([]);
});

test("a write after the transaction has ended is rejected", async () => {
  const row = { id: newId() };
  const endedTx = await write((tx) => tx);
  await expect(endedTx.insert("tombstones", [row])).rejects.toThrow("The transaction has ended.");
  expect(await server.rows("tombstones", row)).toEqual([]);
});

test("a write on a terminated connection rejects, and the next transaction works", async () => {
  const row = { id: newId() };
  const transaction = write(async (tx) => {
    await server.database.cutConnections();
    await tx.insert("tombstones", [row]);
  });
  await expect(transaction).rejects.toThrow();

  await write((tx) => tx.insert("tombstones", [row]));
  expect(await server.rows("tombstones", row)).toEqual([row]);
});
