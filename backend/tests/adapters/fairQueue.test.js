import { createFairQueue } from "../../adapters/fairQueue.js";

/** Enqueues a task for each of `names`, whose first letter is its account. Returns the start order. */
const runTasks = async (enqueue, names) => {
  const startedNames = [];
  const run = (name) => enqueue(async () => startedNames.push(name), { accountId: name[0] });
  await Promise.all(names.map(run));
  return startedNames.join(" ");
};

test("accounts take turns, and each account's tasks keep their order", async () => {
  const names = ["a1", "a2", "a3", "a4", "b1", "b2", "c1"];
  expect(await runTasks(createFairQueue({ concurrency: 1 }), names)).toBe("a1 b1 c1 a2 b2 a3 a4");
});

test("the first free slot goes to an account that arrived behind a burst", async () => {
  const names = ["a1", "a2", "a3", "a4", "b1"];
  expect(await runTasks(createFairQueue({ concurrency: 2 }), names)).toBe("a1 a2 b1 a3 a4");
});

test("an account at its own concurrency leaves the other slots free", async () => {
  const enqueue = createFairQueue({ concurrency: 2, accountConcurrency: 1 });
  expect(await runTasks(enqueue, ["a1", "a2", "b1"])).toBe("a1 b1 a2");
});

test("only the account that overflows is refused", async () => {
  const enqueue = createFairQueue({ concurrency: 1, maxQueue: 1 });
  const results = await Promise.allSettled(
    [..."aaabb"].map((accountId) => enqueue(async () => {}, { accountId })),
  );
  expect(results.map(({ reason }) => reason?.code)).toEqual([...Array(2), "busy", ...Array(2)]);
});

test("a task that throws frees its slot", async () => {
  const enqueue = createFairQueue({ concurrency: 1, maxQueue: 0 });
  await expect(enqueue(() => Promise.reject(new Error("Failed")))).rejects.toThrow("Failed");
  expect(await enqueue(async () => "next")).toBe("next");
});
