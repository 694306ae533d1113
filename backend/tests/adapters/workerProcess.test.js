import { createWorkerProcess, WorkerExitError } from "../../adapters/workerProcess.js";

const WORKER_URL = new URL("../../../test/fixtures/worker.js", import.meta.url);
const TIMEOUT_MS = 60_000;

const worker = createWorkerProcess(WORKER_URL, { maxQueue: 1, timeoutMs: TIMEOUT_MS });
afterEach(() => jest.useRealTimers());
afterAll(() => worker.close());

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

test("a request that exceeds the timeout rejects, and the next one runs", async () => {
  await worker.run(0);
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
  const outcome = worker.run("hang").catch((error) => error);
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
  expect(await outcome).toBeInstanceOf(WorkerExitError);
  expect(await worker.run(1)).toMatchObject({ input: 1 });
});
