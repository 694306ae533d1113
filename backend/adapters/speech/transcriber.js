import { invalid } from "@tendbook/domain/errors/refusal.js";
import {
  MAX_DICTATION_BYTES,
  MAX_DICTATION_MB,
} from "@tendbook/domain/features/dictation/limits.js";
import { createWorkerPool } from "../workerPool.js";

const MAX_QUEUE = 8;

/** Turns recorded English into text, on this server. A recording with no speech gives "". */
export const createTranscriber = () => {
  const pool = createWorkerPool(new URL("./worker.js", import.meta.url), { maxQueue: MAX_QUEUE });

  const transcribe = async (bytes) => {
    if (bytes.length > MAX_DICTATION_BYTES) {
      throw invalid(`recording_too_large:${MAX_DICTATION_MB}`);
    }
    return pool.run(bytes);
  };

  return { transcribe, close: pool.close };
};
