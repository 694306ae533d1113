import { MAX_TEXT_PAGES } from "@tendbook/domain/features/media/textLayout.js";
import { WorkerExitError } from "../childProcess.js";
import { createWorkerProcess } from "../workerProcess.js";

const WORKER_URL = new URL("worker.js", import.meta.url);
const TIMEOUT_MS = 60_000;
const BATCH_LIMITS = { maxPages: 100, maxScannedPages: 1 };

const addPageLimit = (text) => {
  const isTruncated = text.pages.length < text.pageCount;
  return { ...text, problem: text.problem ?? (isTruncated ? "page_limit" : null) };
};

/** Reads labels, receipts and documents. A `source` is a file's path or its bytes. */
export const createTextReader = ({
  workerProcess = createWorkerProcess(),
  maxQueue = 8,
  timeoutMs = TIMEOUT_MS,
} = {}) => {
  const worker = workerProcess.openModule(WORKER_URL, { maxQueue, timeoutMs });
  let cancellation = new AbortController();

  const runInBackground = (input) => worker.runInBackground(input, cancellation.signal);
  const abortPageBatch = () => {
    cancellation.abort();
    cancellation = new AbortController();
  };

  return {
    /** Takes an image that sharp can decode, and resolves to the reply of `POST /labels/read`. */
    readLabel: (source, today, { accountId } = {}) =>
      worker.run({ operation: "readLabel", source, today }, { accountId }),

    /**
     * Resolves to `{ pages, pageCount, problem }` for a PDF or an image. A page is
     * `{ width, height, lines }`, and a line is `{ text, confidence, box }` with an upright box.
     * `problem` is null, "encrypted", "damaged" or "page_limit". With `isBackground`, a crash or
     * a timeout rejects, so that the caller can retry.
     */
    readPages: async (
      source,
      mime,
      { maxPages = MAX_TEXT_PAGES, isBackground, accountId } = {},
    ) => {
      const input = { operation: "readPages", source, mime, maxPages };
      if (isBackground) return addPageLimit(await runInBackground(input));
      try {
        return addPageLimit(await worker.run(input, { accountId }));
      } catch (error) {
        if (!(error instanceof WorkerExitError)) throw error;
        return { pages: [], pageCount: null, problem: "damaged" };
      }
    },

    /**
     * Like `readPages`, in the background, for a few seconds' worth of pages from `startIndex`.
     * Rejects with a `WorkerExitError` after a crash or a timeout.
     */
    readPageBatch: (source, mime, startIndex) =>
      runInBackground({ operation: "readPages", source, mime, startIndex, ...BATCH_LIMITS }),

    abortPageBatch,

    close: () => {
      abortPageBatch();
      return workerProcess.close();
    },
  };
};
