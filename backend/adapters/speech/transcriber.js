import { writeFile } from "node:fs/promises";
import path from "node:path";
import { Refusal } from "@tendbook/domain/errors/refusal.js";
import { withTemporaryFolder } from "../../utils/temporaryFolder.js";
import { withFairQueue } from "../fairQueue.js";
import { createWorkerProcess } from "../workerProcess.js";
import { createCommandRecognizer } from "./commandRecognizer.js";
import { findPocketSphinx } from "./pocketSphinx.js";

const MAX_QUEUE = 8;

// Together these stay within the `proxy_read_timeout` of deploy/nginx.conf.
const MAX_WAIT_MS = 50_000;
const TIMEOUT_MS = 4 * 60_000;

const recognizeInTemporaryDirectory = (recognizer, wavs, options) =>
  withTemporaryFolder(async (directory) => {
    const wavPaths = wavs.map((_, index) => path.join(directory, `speech-${index}.wav`));
    await Promise.all(wavs.map((wav, index) => writeFile(wavPaths[index], wav)));
    return recognizer.recognize(wavPaths, { directory, ...options });
  });

/**
 * Turns recorded English into text with the program that `speechCommand` names, or else with
 * PocketSphinx. A recording with no speech gives "".
 */
export const createTranscriber = ({
  speechCommand,
  workerProcess = createWorkerProcess(),
  recognizer = speechCommand
    ? createCommandRecognizer(speechCommand)
    : findPocketSphinx(workerProcess),
  timeoutMs = TIMEOUT_MS,
} = {}) => {
  const decoder = workerProcess.openModule(new URL("./worker.js", import.meta.url));
  const shutdown = new AbortController();

  const runTranscription = async ({ source, accountId, queuedAt }) => {
    // The app sends a recording again after `busy`, but not after a proxy's timeout.
    const hasWaitedTooLong = performance.now() - queuedAt > MAX_WAIT_MS;
    if (hasWaitedTooLong || shutdown.signal.aborted) throw new Refusal(503, "busy");
    const wavs = await decoder.run(
      { source, needsPhrases: recognizer.needsPhrases },
      { accountId },
    );
    if (wavs.length === 0) return "";

    const deadline = new AbortController();
    const timeoutError = new Error(`The speech program did not finish within ${timeoutMs} ms.`);
    const timer = setTimeout(() => deadline.abort(timeoutError), timeoutMs);
    const signal = AbortSignal.any([deadline.signal, shutdown.signal]);
    return recognizeInTemporaryDirectory(recognizer, wavs, { accountId, signal }).finally(() =>
      clearTimeout(timer),
    );
  };
  const enqueue = withFairQueue(runTranscription, { concurrency: 1, maxQueue: MAX_QUEUE });

  /** `source` is the recording's path or its bytes. */
  const transcribe = async (source, { accountId } = {}) => {
    if (!recognizer) throw new Refusal(501, "transcription_unavailable");
    return enqueue({ source, accountId, queuedAt: performance.now() }, { accountId });
  };

  const close = () => {
    shutdown.abort(new Refusal(503, "busy"));
    return workerProcess.close();
  };

  return { isAvailable: Boolean(recognizer), transcribe, close };
};
