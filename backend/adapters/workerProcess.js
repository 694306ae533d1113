import { inTurn } from "@tendbook/domain/utils/turns.js";
import { startChildProcess } from "./childProcess.js";
import { createFairQueue } from "./fairQueue.js";

const IDLE_MS = 60_000;
const DEFAULT_TIMEOUT_MS = 2 * 60_000;
/** After this long, background work queues like a user's, so that no account can starve it. */
const MAX_DEFERRAL_MS = 60_000;

/**
 * Runs all work that takes much memory, one request at a time, in one child process. The process
 * holds one module, and is replaced for another, so no two kinds of work add up. Unlike a thread,
 * it can be killed inside native code, and then returns all of its memory.
 */
export const createWorkerProcess = ({ maxDeferralMs = MAX_DEFERRAL_MS } = {}) => {
  const runExclusively = inTurn();
  const foregroundResults = new Set();
  let preemption = new AbortController();
  let child;
  let killTimer;

  const killChild = () => {
    clearTimeout(killTimer);
    return child?.kill();
  };

  const execute = async (request, signal) => {
    signal?.throwIfAborted();
    if (!child?.canRun(request)) {
      await killChild();
      child = await startChildProcess(request);
    }
    clearTimeout(killTimer);
    // Only the timer of a running request keeps the server's process alive.
    killTimer = setTimeout(killChild, request.timeoutMs);
    signal?.addEventListener("abort", killChild);
    try {
      signal?.throwIfAborted();
      return await child.run(request.input);
    } finally {
      signal?.removeEventListener("abort", killChild);
      clearTimeout(killTimer);
      killTimer = setTimeout(killChild, IDLE_MS).unref();
    }
  };

  const preemptFor = (result) => {
    foregroundResults.add(result);
    preemption.abort();
    preemption = new AbortController();
    return result.finally(() => foregroundResults.delete(result));
  };

  const runInBackground = async (request, cancellation) => {
    const promotionTime = performance.now() + maxDeferralMs;
    while (performance.now() < promotionTime) {
      if (foregroundResults.size) {
        await Promise.race(foregroundResults).catch(() => {});
        continue;
      }
      const { signal } = preemption;
      try {
        return await runExclusively(() =>
          execute({ ...request, isBackground: true }, AbortSignal.any([signal, cancellation])),
        );
      } catch (error) {
        if (!signal.aborted) throw error;
      }
    }
    return runExclusively(() => execute(request, cancellation));
  };

  return {
    /** Returns the ways to run the default export of the module at `url`. */
    openModule: (url, { maxQueue, maxHeapMb, timeoutMs = DEFAULT_TIMEOUT_MS } = {}) => {
      const enqueue = createFairQueue({ concurrency: 1, maxQueue });
      const toRequest = (input) => ({ moduleUrl: String(url), maxHeapMb, timeoutMs, input });
      return {
        run: (input, { accountId } = {}) =>
          preemptFor(enqueue(() => runExclusively(() => execute(toRequest(input))), { accountId })),
        /** Runs at low priority until `signal` aborts. Any `run` kills it, and it starts again. */
        runInBackground: (input, signal) => runInBackground(toRequest(input), signal),
      };
    },
    /** Gives `task`, which runs another program that takes much memory, a turn of its own. */
    takeTurn: (task) => preemptFor(runExclusively(task)),
    close: killChild,
  };
};
