import { createWorkerProcess, WorkerExitError } from "../../adapters/workerProcess.js";

const WORKER_URL = new URL("../../../test/fixtures/worker.js", import.meta.url);

const worker = createWorkerProcess(WORKER_URL, { maxQueue: 1, timeoutMs: 60_000 });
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

test("a request that exceeds the timeout rejects", async () => {
  const { run } = createWorkerProcess(WORKER_URL, { maxQueue: 0, timeoutMs: 10 });
  await expect(run("hang")).rejects.toThrow(WorkerExitError);
});
