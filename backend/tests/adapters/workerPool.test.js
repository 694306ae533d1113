import { Refusal } from "@tendbook/domain/errors/refusal.js";
import { createWorkerPool } from "../../adapters/workerPool.js";

const WORKER = new URL("../../../test/fixtures/worker.js", import.meta.url);

let pool;
beforeEach(() => {
  pool = createWorkerPool(WORKER, { maxQueue: 3 });
});
afterEach(() => pool.close());

test("work runs off the main thread", async () => {
  expect(await pool.run(7)).toEqual({ input: 7, isMainThread: false });
});

test("waiting work runs in the order it came", async () => {
  const finished = [];
  await Promise.all([1, 2, 3, 4].map((turn) => pool.run(turn).then(() => finished.push(turn))));
  expect(finished).toEqual([1, 2, 3, 4]);
});

test("a full queue refuses more work until it has room", async () => {
  const admitted = [1, 2, 3, 4].map(pool.run);
  await expect(pool.run(5)).rejects.toMatchObject({ status: 503, code: "busy" });
  await Promise.all(admitted);
  expect(await pool.run(6)).toMatchObject({ input: 6 });
});

test("a Refusal in the thread arrives as a Refusal", async () => {
  const error = await pool.run("refuse").catch((thrown) => thrown);
  expect(error).toBeInstanceOf(Refusal);
  expect(error).toMatchObject({
    status: 400,
    code: "invalid_input",
    fields: { name: "too_long:80" },
  });
});

test.each([
  ["fail", "The work failed."],
  ["exit", "exited"],
])("work that is told to %s is reported, and the next in line still runs", async (fault, cause) => {
  const [failing, next] = [fault, 1].map(pool.run);
  await expect(failing).rejects.toThrow(cause);
  expect(await next).toMatchObject({ input: 1 });
});
