import { fork } from "node:child_process";
import { once } from "node:events";
import os from "node:os";
import { fileURLToPath } from "node:url";
import { Refusal } from "@tendbook/domain/errors/refusal.js";
import { withFairQueue } from "./fairQueue.js";

const ENTRY_PATH = fileURLToPath(new URL("workerProcessEntry.js", import.meta.url));
const IDLE_MS = 5 * 60_000;
const MAX_HEAP_MB = 512;
const WASM_PAGES_PER_MB = 16;

const FORK_OPTIONS = {
  execArgv: [
    `--max-old-space-size=${MAX_HEAP_MB}`,
    `--wasm-max-mem-pages=${MAX_HEAP_MB * WASM_PAGES_PER_MB}`,
  ],
  serialization: "advanced",
  stdio: ["ignore", "ignore", "inherit", "ipc"],
};

/** The process crashed, timed out or was closed before it replied. */
export class WorkerExitError extends Error {}

const sendRequest = (child, request) =>
  new Promise((resolve, reject) => {
    const rejectOnExit = (code, signal) =>
      reject(new WorkerExitError(`The worker process exited with ${signal ?? code}.`));
    child.once("exit", rejectOnExit).once("message", (reply) => {
      child.off("exit", rejectOnExit);
      resolve(reply);
    });
    child.send(request, (error) => error && reject(error));
  });

/**
 * Like `createWorkerPool`, but in a child process with the scheduling `priority`. Unlike a thread,
 * a process can be killed inside native code after `timeoutMs`, and can crash without the server.
 */
export const createWorkerProcess = (fileUrl, { maxQueue, timeoutMs, priority }) => {
  let child;
  let killTimer;

  const killChild = () => {
    clearTimeout(killTimer);
    child?.kill("SIGKILL");
  };
  const scheduleKill = (delayMs) => {
    clearTimeout(killTimer);
    killTimer = setTimeout(killChild, delayMs);
  };
  const startChild = async () => {
    child = fork(ENTRY_PATH, FORK_OPTIONS);
    await once(child, "spawn");
    // Only the timer of a running request keeps the server's process alive.
    child.unref();
    child.channel.unref();
    // Only a privileged process may raise a priority, which is to lower its number.
    if (priority > os.getPriority()) os.setPriority(child.pid, priority);
  };

  const run = async (input) => {
    scheduleKill(timeoutMs);
    try {
      if (!child?.connected || child.killed) await startChild();
      const { output, refusal, error } = await sendRequest(child, { file: String(fileUrl), input });
      if (refusal) throw new Refusal(...refusal);
      if (error) throw error;
      return output;
    } finally {
      scheduleKill(IDLE_MS);
      killTimer.unref();
    }
  };

  return { run: withFairQueue(run, { concurrency: 1, maxQueue }), close: killChild };
};
