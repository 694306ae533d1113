import os from "node:os";
import { MAX_TEXT_PAGES } from "@tendbook/domain/features/media/textLayout.js";
import { createWorkerProcess, WorkerExitError } from "../workerProcess.js";

const WORKER_URL = new URL("worker.js", import.meta.url);
const TIMEOUT_MS = 60_000;
const BATCH_LIMITS = { maxPages: 100, maxScannedPages: 1 };

/**
 * Reads labels, receipts and documents. Background work has a low-priority process of its own, so
 * a user never waits behind it. Each process starts on first use.
 */
export const createTextReader = ({ maxQueue = 8, timeoutMs = TIMEOUT_MS } = {}) => {
  const interactive = createWorkerProcess(WORKER_URL, { maxQueue, timeoutMs });
  const background = createWorkerProcess(WORKER_URL, {
    maxQueue,
    timeoutMs,
    priority: os.constants.priority.PRIORITY_BELOW_NORMAL,
  });

  const readPages = async (worker, bytes, mime, { maxPages, accountId }) => {
    const text = await worker.run({ operation: "readPages", bytes, mime, maxPages }, { accountId });
    const isTruncated = text.pages.length < text.pageCount;
    return { ...text, problem: text.problem ?? (isTruncated ? "page_limit" : null) };
  };

  return {
    /** Takes an image that sharp can decode, and resolves to the reply of `POST /labels/read`. */
    readLabel: (bytes, today, { accountId } = {}) =>
      interactive.run({ operation: "readLabel", bytes, today }, { accountId }),

    /**
     * Resolves to `{ pages, pageCount, problem }` for a PDF or an image. A page is
     * `{ width, height, lines }`, and a line is `{ text, confidence, box }` with an upright box.
     * `problem` is null, "encrypted", "damaged" or "page_limit". With `isBackground`, a crash or
     * a timeout rejects, so that the caller can retry.
     */
    readPages: async (bytes, mime, { maxPages = MAX_TEXT_PAGES, isBackground, accountId } = {}) => {
      if (isBackground) return readPages(background, bytes, mime, { maxPages, accountId });
      try {
        return await readPages(interactive, bytes, mime, { maxPages, accountId });
      } catch (error) {
        if (!(error instanceof WorkerExitError)) throw error;
        return { pages: [], pageCount: null, problem: "damaged" };
      }
    },

    /**
     * Like `readPages`, in the background, for a few seconds' worth of pages from `startIndex`.
     * Rejects with a `WorkerExitError` after a crash or a timeout.
     */
    readPageBatch: (bytes, mime, startIndex) =>
      background.run({ operation: "readPages", bytes, mime, startIndex, ...BATCH_LIMITS }),

    abortPageBatch: background.close,

    close: () => {
      interactive.close();
      background.close();
    },
  };
};
