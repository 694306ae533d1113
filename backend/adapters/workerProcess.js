import { setTimeout as sleep } from "node:timers/promises";
import { startChildProcess } from "./childProcess.js";
import { createFairQueue } from "./fairQueue.js";

const IDLE_MS = 60_000;
const DEFAULT_TIMEOUT_MS = 2 * 60_000;
/** After this long, background work queues like a user's, so that no account can starve it. */
const MAX_DEFERRAL_MS = 60_000;
/** A user's next step follows within this time, and would only kill the process again. */
const RESUME_DELAY_MS = 500;
/** All background work shares the turns of one account. */
const BACKGROUND = { accountId: "background" };

/**
 * Runs all work that takes much memory, one request at a time, in one child process. Accounts take
 * turns, so each waits for at most one request of each other. The process holds one module, and is
 * replaced for another, so no two kinds of work add up. Unlike a thread, it can be killed inside
 * native code, and then returns all of its memory.
 */
export const createWorkerProcess = ({ maxDeferralMs = MAX_DEFERRAL_MS } = {}) => {
  const enqueue = createFairQueue({ concurrency: 1 });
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
      return await child.run(request.input, request.handleCall);
    } catch (error) {
      throw signal?.aborted ? signal.reason : error;
    } finally {
      signal?.removeEventListener("abort", killChild);
      clearTimeout(killTimer);
      killTimer = setTimeout(killChild, IDLE_MS).unref();
      if (request.endsProcess) await killChild();
    }
  };

  const runInForeground = (task, options) => {
    const result = enqueue(task, options);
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
        await sleep(RESUME_DELAY_MS);
        continue;
      }
      const { signal } = preemption;
      const anySignal = AbortSignal.any([signal, cancellation]);
      try {
        return await enqueue(
          () => execute({ ...request, isBackground: true }, anySignal),
          BACKGROUND,
        );
      } catch (error) {
        if (!signal.aborted) throw error;
      }
    }
    return enqueue(() => execute(request, cancellation), BACKGROUND);
  };

  return {
    /**
     * Returns `run(input, options)`, which runs the default export of the module at `url` in the
     * turn of `options.accountId`. With `options.backgroundSignal`, it runs at low priority until
     * that aborts: any other request kills it, and it starts again. The module's `callServer(value)`
     * resolves to `options.handleCall(value)`. `options.endsProcess` is for a request that leaves
     * memory behind.
     */
    openModule: (url, { maxQueue, maxHeapMb, timeoutMs = DEFAULT_TIMEOUT_MS } = {}) => {
      const admit = createFairQueue({ concurrency: Infinity, accountConcurrency: 1, maxQueue });
      const run = (input, { accountId, backgroundSignal, ...options } = {}) => {
        const request = { moduleUrl: String(url), maxHeapMb, timeoutMs, input, ...options };
        if (backgroundSignal) return runInBackground(request, backgroundSignal);
        const task = () => execute(request);
        return admit(() => runInForeground(task, { accountId }), { accountId });
      };
      return { run };
    },
    /** Gives `task`, which takes much memory outside the child, a turn in place of the child's. */
    takeTurn: (task, options) =>
      runInForeground(async () => {
        await killChild();
        return task();
      }, options),
    close: killChild,
  };
};
