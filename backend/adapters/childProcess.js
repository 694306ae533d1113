import { fork } from "node:child_process";
import { once } from "node:events";
import os from "node:os";
import { fileURLToPath } from "node:url";
import { Refusal } from "@tendbook/domain/errors/refusal.js";

const ENTRY_PATH = fileURLToPath(new URL("workerProcessEntry.js", import.meta.url));
const BACKGROUND_PRIORITY = os.constants.priority.PRIORITY_BELOW_NORMAL;
const DEFAULT_HEAP_MB = 320;
const SEMI_SPACE_MB = 4;
/** Work that needs a larger heap, such as a spreadsheet, would spend a fifth of its time collecting. */
const LARGE_SEMI_SPACE_MB = 16;
const MAX_WASM_MB = 384;
const WASM_PAGES_PER_MB = 16;

/** Left alone, glibc keeps freed blocks of up to 32 MB, and a pool of them for each thread. */
const ALLOCATOR_SETTINGS = {
  MALLOC_ARENA_MAX: 1,
  MALLOC_MMAP_THRESHOLD_: 256 * 1024,
  MALLOC_TRIM_THRESHOLD_: 4e6,
};

const buildForkOptions = (maxHeapMb = DEFAULT_HEAP_MB) => ({
  execArgv: [
    `--max-old-space-size=${maxHeapMb}`,
    `--wasm-max-mem-pages=${MAX_WASM_MB * WASM_PAGES_PER_MB}`,
    `--max-semi-space-size=${maxHeapMb > DEFAULT_HEAP_MB ? LARGE_SEMI_SPACE_MB : SEMI_SPACE_MB}`,
    "--heap-growing-percent=30",
    "--expose-gc",
  ],
  env: { ...ALLOCATOR_SETTINGS, ...process.env },
  serialization: "advanced",
  stdio: ["ignore", "ignore", "inherit", "ipc"],
});

/** The process crashed, timed out or was killed before it replied. */
export class WorkerExitError extends Error {}

/** Resolves to the reply to `input`. Until then, `handleCall` answers each call that the process makes. */
const sendRequest = (child, input, handleCall) => {
  const listeners = {};
  const reply = new Promise((resolve, reject) => {
    const send = (message) => child.send(message, (error) => error && listeners.exit(error.code));
    const answerCall = ({ callId, value }) =>
      handleCall(value).then(
        (output) => send({ callId, output }),
        (error) => send({ callId, error }),
      );
    listeners.exit = (code, signal) =>
      reject(new WorkerExitError(`The worker process exited with ${signal ?? code}.`));
    listeners.message = (message) => (message.callId ? answerCall(message) : resolve(message));
    child.on("exit", listeners.exit).on("message", listeners.message);
    send({ input });
  });
  return reply.finally(() => child.off("exit", listeners.exit).off("message", listeners.message));
};

/** Starts a process that runs the default export of the module at `moduleUrl`. */
export const startChildProcess = async ({ moduleUrl, maxHeapMb, isBackground }) => {
  const child = fork(ENTRY_PATH, [moduleUrl], buildForkOptions(maxHeapMb));
  await once(child, "spawn");
  const exited = new Promise((resolve) => child.once("exit", resolve));
  child.unref();
  child.channel.unref();
  // Only a privileged process may raise a priority, which is to lower its number.
  if (isBackground && BACKGROUND_PRIORITY > os.getPriority()) {
    os.setPriority(child.pid, BACKGROUND_PRIORITY);
  }

  return {
    canRun: (request) =>
      child.connected &&
      !child.killed &&
      request.moduleUrl === moduleUrl &&
      (request.isBackground || !isBackground),
    run: async (input, handleCall) => {
      const { output, refusal, error } = await sendRequest(child, input, handleCall);
      if (refusal) throw new Refusal(...refusal);
      if (error) throw error;
      return output;
    },
    kill: () => {
      child.ref();
      child.kill("SIGKILL");
      return exited;
    },
  };
};
