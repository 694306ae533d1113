import { createRowSet } from "@tendbook/domain/store/rowSet.js";
import { createBatchingReader } from "../../database/batchingReader.js";

const ITEM_IDS = Array.from({ length: 100 }, (_, index) => `item${index}`);

/** Returns a reader that has loaded 100 items of two tasks each, and a spy on its later queries. */
const createFixture = async () => {
  const rows = createRowSet();
  for (const itemId of ITEM_IDS) {
    rows.set("items", itemId, { id: itemId });
    for (const active of [true, false]) {
      const id = `${itemId}/${active}`;
      rows.set("tasks", id, { id, itemId, active });
    }
  }
  const find = jest.fn(rows.find);
  const reader = createBatchingReader({ find });
  await reader.prefetch("items", ITEM_IDS);
  find.mockClear();
  const findTaskIds = async (where) => (await reader.find("tasks", where)).map(({ id }) => id);
  return { find, findTaskIds };
};

test("finding the children of each parent takes a logarithmic number of queries", async () => {
  const { find, findTaskIds } = await createFixture();
  for (const itemId of ITEM_IDS) {
    expect(await findTaskIds({ itemId })).toEqual([`${itemId}/true`, `${itemId}/false`]);
  }
  expect(find).toHaveBeenCalledTimes(3);
});

test("a first query does not read ahead", async () => {
  const { find, findTaskIds } = await createFixture();
  await findTaskIds({ itemId: "item5" });
  expect(find).toHaveBeenCalledWith("tasks", { itemId: ["item5"] }, undefined);
});

test("a list of cached, uncached and repeated ids finds each child once", async () => {
  const { findTaskIds } = await createFixture();
  await findTaskIds({ itemId: "item1", active: true });
  const itemId = ["item1", "item9", "unknown", "item1"];
  expect(await findTaskIds({ itemId, active: true })).toEqual(["item1/true", "item9/true"]);
});

test("queries with different filters do not share results", async () => {
  const { findTaskIds } = await createFixture();
  expect(await findTaskIds({ itemId: "item1", active: true })).toEqual(["item1/true"]);
  expect(await findTaskIds({ itemId: "item1", active: false })).toEqual(["item1/false"]);
});
