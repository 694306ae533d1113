import { retryWhileBusy } from "../retry.js";

const BUSY = { code: "busy" };
const NO_DELAY = { maxDelayMs: 0 };

test("a busy task is repeated until it succeeds", async () => {
  const task = jest.fn().mockRejectedValueOnce(BUSY).mockResolvedValue("pdf");
  expect(await retryWhileBusy(task, NO_DELAY)).toBe("pdf");
});

test.each([
  ["another error", { code: "offline" }, {}, 1],
  ["maxAttempts", BUSY, { maxAttempts: 3 }, 3],
  ["an aborted signal", BUSY, { signal: AbortSignal.abort() }, 1],
])("%s ends the attempts", async (description, error, options, attemptCount) => {
  const task = jest.fn().mockRejectedValue(error);
  await expect(retryWhileBusy(task, { ...NO_DELAY, ...options })).rejects.toBe(error);
  expect(task).toHaveBeenCalledTimes(attemptCount);
});
