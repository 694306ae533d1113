import { setImmediate } from "node:timers/promises";
import { createMemoryStore } from "../../../dev/standIns/memoryStore.js";
import { createBatchingStore } from "../../database/batchingStore.js";
import { createFairStore } from "../../database/fairStore.js";

const ROWS = [
  { id: "1", scope: "a", room: "attic", age: 1 },
  { id: "2", scope: "a", room: "cellar", age: 2 },
  { id: "3", scope: "b", room: "attic", age: 3 },
  { id: "4", scope: "c", room: null, age: 4 },
];

let store;
let batchingStore;
beforeEach(async () => {
  store = createMemoryStore();
  await store.write([], (tx) => tx.put("items", ROWS));
  jest.spyOn(store, "write");
  batchingStore = createBatchingStore(createFairStore(store));
});

const incrementAge = (id) =>
  batchingStore.write([id], async (tx) => {
    const [row] = await tx.find("items", { id });
    await tx.put("items", [{ ...row, age: row.age + 1 }]);
  });
const listAges = async () =>
  (await store.read((tx) => tx.find("items", {}, { order: "id" }))).map(({ age }) => age);

test("each concurrent query gets the rows that it would get alone", async () => {
  const queries = [
    [{ scope: "a", room: "cellar" }],
    [{ scope: "b", room: "attic" }],
    [{ scope: "c", room: null }],
    [{ scope: [], room: "attic" }],
    [{ scope: ["a", "b"], age: { gt: 1 } }, { order: "-age" }],
    [{ scope: ["b", "c"], age: { gt: 1 } }, { order: "-age" }],
    [{ scope: ["b", "c"], age: { gt: 3 } }, { order: "-age" }],
    [{ scope: "a" }, { order: "age", limit: 1 }],
    [{ scope: "b" }, { order: "age", limit: 1 }],
  ];
  const findAll = ({ read }) =>
    Promise.all(queries.map((query) => read((tx) => tx.find("items", ...query))));
  expect(await findAll(batchingStore)).toEqual(await findAll(store));
});

test("writes share a transaction, unless they need the same lock", async () => {
  await Promise.all(["1", "2", "1", "3"].map(incrementAge));
  expect(store.write.mock.calls.map(([lockKeys]) => lockKeys)).toEqual([["1", "2", "3"], ["1"]]);
  expect(await listAges()).toEqual([3, 3, 4, 4]);
});

test("a write whose lock is taken holds up no other write of its batch", async () => {
  const write = jest.fn((lockKeys, work) => work({}));
  const fairStore = createFairStore({ write });
  fairStore.write(["firm"], () => new Promise(() => {}));
  const batch = createBatchingStore(fairStore);
  for (const key of ["firm", "home", "cabin"]) batch.write([key], async () => {});
  await setImmediate();
  await setImmediate();
  expect(write.mock.calls.map(([lockKeys]) => lockKeys)).toEqual([["firm"], ["home", "cabin"]]);
});

test("a write that fails leaves nothing, and the others commit once", async () => {
  const failingWrite = batchingStore.write(["4"], async (tx) => {
    await tx.remove("items", ["4"]);
    throw new Error("Failed");
  });
  await Promise.all([expect(failingWrite).rejects.toThrow("Failed"), incrementAge("1")]);
  expect(await listAges()).toEqual([2, 2, 3, 4]);
});

test("writes whose commit is in doubt are not repeated", async () => {
  store.write.mockRejectedValueOnce(new Error("Connection lost"));
  const results = await Promise.allSettled(["1", "2"].map(incrementAge));
  expect(results.map(({ status }) => status)).toEqual(["rejected", "rejected"]);
});
