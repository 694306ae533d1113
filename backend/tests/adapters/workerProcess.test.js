import { existsSync } from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { waitUntil } from "../../../test/support/waitUntil.js";
import { WorkerExitError } from "../../adapters/childProcess.js";
import { createWorkerProcess } from "../../adapters/workerProcess.js";
import { withTemporaryFolder } from "../../utils/temporaryFolder.js";

const WORKER_URL = new URL("../../../test/fixtures/worker.js", import.meta.url);

const inBackground = { backgroundSignal: new AbortController().signal };

const workerProcess = createWorkerProcess();
const worker = workerProcess.openModule(WORKER_URL, { maxQueue: 1 });
afterAll(() => workerProcess.close());

const listInFinishingOrder = async (requests) => {
  const inputs = [];
  await Promise.all(requests.map(async (request) => inputs.push((await request).input)));
  return inputs;
};

test("a domain error in the process arrives as a domain error", async () => {
  await expect(worker.run("refuse")).rejects.toMatchObject({ status: 400, code: "invalid_input" });
});

test.each([
  ["fail", "The work failed."],
  ["exit", WorkerExitError],
])("a request that is told to %s rejects, and the next one runs", async (fault, expectedError) => {
  const [failingRequest, nextRequest] = [fault, 1].map(worker.run);
  await expect(failingRequest).rejects.toThrow(expectedError);
  expect(await nextRequest).toMatchObject({ input: 1 });
});

test("a request that exceeds the timeout rejects", async () => {
  const { run } = workerProcess.openModule(WORKER_URL, { timeoutMs: 10 });
  await expect(run("hang")).rejects.toThrow(WorkerExitError);
});

test("requests to one module share a process", async () => {
  const [first, second] = await Promise.all([worker.run(1), worker.run(2, inBackground)]);
  expect(second.pid).toBe(first.pid);
});

test("a request to another module ends the previous process", async () => {
  const { pid } = await worker.run(1);
  await workerProcess.openModule(`${WORKER_URL}?other`).run(2);
  expect(() => process.kill(pid, 0)).toThrow("ESRCH");
});

test("an account waits for one request of another, whatever their modules", async () => {
  const otherWorker = workerProcess.openModule(`${WORKER_URL}?other`);
  const requests = [
    otherWorker.run("a1", { accountId: "a" }),
    worker.run("a2", { accountId: "a" }),
    worker.run("b1", { accountId: "b" }),
  ];
  expect(await listInFinishingOrder(requests)).toEqual(["a1", "b1", "a2"]);
});

test("another program's turn ends the idle process", async () => {
  const { pid } = await worker.run(1);
  await expect(workerProcess.takeTurn(() => process.kill(pid, 0))).rejects.toThrow("ESRCH");
});

test("a request with endsProcess leaves no process", async () => {
  const { pid } = await worker.run(1, { endsProcess: true });
  expect(() => process.kill(pid, 0)).toThrow("ESRCH");
});

test("each call from the process gets its own answer", async () => {
  const handleCall = (delayMs) => sleep(delayMs, `after ${delayMs}`);
  expect(await worker.run({ calls: [20, 0] }, { handleCall })).toEqual(["after 20", "after 0"]);
});

test("a call that fails in the server rejects its request", async () => {
  const handleCall = () => Promise.reject(new Error("The query failed."));
  await expect(worker.run({ calls: [1] }, { handleCall })).rejects.toThrow("The query failed.");
});

test("a user's request preempts background work, which then runs again", () =>
  withTemporaryFolder(async (folder) => {
    const input = { markerPath: path.join(folder, "started") };
    const background = worker.run(input, inBackground);
    await waitUntil(() => existsSync(input.markerPath));
    expect(await listInFinishingOrder([background, worker.run(1)])).toEqual([1, input]);
  }));

test("background work that has been deferred too long keeps its turn", async () => {
  const { openModule, close } = createWorkerProcess({ maxDeferralMs: 0 });
  const { run } = openModule(WORKER_URL);
  const inputs = await listInFinishingOrder([run(1, inBackground), run(2)]).finally(close);
  expect(inputs).toEqual([1, 2]);
});
