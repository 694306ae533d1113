const FIRST_DELAY_MS = 1000;

const sleep = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

/**
 * Repeats `task` while it is refused as `busy`, `maxAttempts` times in all or until `signal` aborts.
 * The delay starts at a second and doubles up to `maxDelayMs`.
 */
export const retryWhileBusy = async (
  task,
  { maxAttempts = Infinity, maxDelayMs = FIRST_DELAY_MS, signal } = {},
) => {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await task();
    } catch (error) {
      if (error.code !== "busy" || attempt >= maxAttempts) throw error;
      await sleep(Math.min(FIRST_DELAY_MS * 2 ** (attempt - 1), maxDelayMs));
      if (signal?.aborted) throw error;
    }
  }
};
