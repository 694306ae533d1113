import { createRowSet } from "@tendbook/domain/store/rowSet.js";
import { createBatchingReader } from "../database/batchingReader.js";

const TASKS = [
  { id: "a1", itemId: "a", active: true },
  { id: "a2", itemId: "a", active: false },
  { id: "b1", itemId: "b", active: true },
  { id: "d1", itemId: "d", active: true },
];

/** Returns a reader that has loaded the items a, b and c, and a spy on its later queries. */
const createFixture = async () => {
  const rows = createRowSet();
  for (const id of ["a", "b", "c", "d"]) rows.set("items", id, { id });
  for (const task of TASKS) rows.set("tasks", task.id, task);
  const find = import.meta.jest.fn(rows.find);
  const reader = createBatchingReader({ find });
  await reader.prefetch("items", ["a", "b", "c"]);
  find.mockClear();
  const findTaskIds = async (where) => (await reader.find("tasks", where)).map(({ id }) => id);
  return { find, findTaskIds };
};

test("one query finds the children of every loaded parent", async () => {
  const { find, findTaskIds } = await createFixture();
  expect(await findTaskIds({ itemId: "a" })).toEqual(["a1", "a2"]);
  expect(await findTaskIds({ itemId: ["b", "c", "b"] })).toEqual(["b1"]);
  expect(find).toHaveBeenCalledTimes(1);
});

test("the children of a parent that was not loaded are still found", async () => {
  const { findTaskIds } = await createFixture();
  await findTaskIds({ itemId: "a" });
  expect(await findTaskIds({ itemId: ["b", "d"] })).toEqual(["b1", "d1"]);
});

test("queries with different filters do not share results", async () => {
  const { findTaskIds } = await createFixture();
  expect(await findTaskIds({ itemId: "a", active: true })).toEqual(["a1"]);
  expect(await findTaskIds({ itemId: "a", active: false })).toEqual(["a2"]);
});
