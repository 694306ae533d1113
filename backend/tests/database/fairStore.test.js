import { setImmediate } from "node:timers/promises";
import { createFairStore, MAX_READS_PER_CLIENT } from "../../database/fairStore.js";
import { createReader } from "../../database/reader.js";

let store;
let connectionCount;

const neverFinish = () => new Promise(() => {});

const transact = (work) => {
  connectionCount += 1;
  return work();
};

beforeEach(() => {
  connectionCount = 0;
  store = createFairStore({ read: transact, write: (lockKeys, work) => transact(work) });
});

test("12 writes that wait for one lock hold no connection", async () => {
  store.write(["firm", "admin"], neverFinish);
  for (let index = 0; index < 12; index++) store.write(["firm", `user ${index}`], neverFinish);
  await setImmediate();
  expect(connectionCount).toBe(1);
});

test("a write waits for no write with other locks", async () => {
  store.write(["firm"], neverFinish);
  expect(await store.write(["home"], async () => "saved")).toBe("saved");
});

test("a failed write releases its locks", async () => {
  const failingWrite = store.write(["home"], () => Promise.reject(new Error("Failed")));
  const nextWrite = store.write(["home"], async () => "saved");
  await expect(failingWrite).rejects.toThrow("Failed");
  expect(await nextWrite).toBe("saved");
});

test("one client's reads leave connections for another's", async () => {
  for (let index = 0; index < 12; index++) store.forClient("firm").read(neverFinish);
  await store.forClient("home").read(setImmediate);
  expect(connectionCount).toBe(MAX_READS_PER_CLIENT + 1);
});

test("a loop over cached queries lets the event loop run", async () => {
  const find = jest.fn(async () => []);
  const reader = createReader({ find });
  let hasYielded = false;
  setImmediate().then(() => (hasYielded = true));
  for (let count = 0; count < 1e6 && !hasYielded; count++) await reader.find("items", {});
  expect([hasYielded, find.mock.calls.length]).toEqual([true, 1]);
});
