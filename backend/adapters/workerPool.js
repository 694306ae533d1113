import { Refusal } from "@tendbook/domain/errors/refusal.js";
import { Piscina } from "piscina";
import { withFairQueue } from "./fairQueue.js";

const IDLE_MS = 5 * 60_000;

/**
 * Runs the default export of the module at `fileUrl` off the event loop, one input at a time,
 * as `run(input, { accountId })` behind a fair queue. The thread starts on first use, and ends when
 * idle to give its model's memory back. A Buffer arrives there as a Uint8Array.
 */
export const createWorkerPool = (fileUrl, { maxQueue }) => {
  const pool = new Piscina({
    filename: new URL("./workerEntry.js", import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
  });

  const run = async (input) => {
    const { output, refusal } = await pool.run({ file: String(fileUrl), input });
    if (refusal) throw new Refusal(...refusal);
    return output;
  };

  // Piscina's own queue would leave its work waiting if the only thread died.
  return { run: withFairQueue(run, { concurrency: 1, maxQueue }), close: () => pool.destroy() };
};
