import { MAX_TEXT_PAGES } from "@tendbook/domain/features/media/textLayout.js";
import { WorkerExitError } from "../childProcess.js";
import { createWorkerProcess } from "../workerProcess.js";

// Two modules, so that the memory that labels keep does not add to a PDF's.
const LABELS_URL = new URL("../labels/readLabel.js", import.meta.url);
const PAGES_URL = new URL("readPages.js", import.meta.url);
const TIMEOUT_MS = 60_000;
const MAX_BATCH_PAGES = 100;

export const DAMAGED_TEXT = { pages: [], pageCount: null, problem: "damaged" };

/** Reads labels, receipts and documents. A `source` is a file's path or its bytes. */
export const createTextReader = ({
  workerProcess = createWorkerProcess(),
  maxQueue = 8,
  timeoutMs = TIMEOUT_MS,
} = {}) => {
  const labelWorker = workerProcess.openModule(LABELS_URL, { maxQueue, timeoutMs });
  const pageWorker = workerProcess.openModule(PAGES_URL, { maxQueue, timeoutMs });

  const readPageBatch = (source, mime, { startIndex, maxPages = Infinity, ...options }) => {
    const endIndex = Math.min(maxPages, startIndex + MAX_BATCH_PAGES);
    return pageWorker.run({ source, mime, startIndex, endIndex }, options);
  };

  const readAllPages = async (source, mime, options) => {
    const pages = [];
    while (true) {
      const batch = await readPageBatch(source, mime, { ...options, startIndex: pages.length });
      const { pageCount, problem } = batch;
      pages.push(...batch.pages);
      if (problem || pages.length === pageCount) return { pages, pageCount, problem };
      if (pages.length === options.maxPages) return { pages, pageCount, problem: "page_limit" };
    }
  };

  return {
    /** Takes an image that sharp can decode, and resolves to the reply of `POST /labels/read`. */
    readLabel: (source, today, options) => labelWorker.run({ source, today }, options),

    /**
     * Resolves to `{ pages, pageCount, problem }` for a PDF or an image. A page is
     * `{ width, height, lines }`, and a line is `{ text, confidence, box }` with an upright box.
     * `problem` is null, "encrypted", "damaged" or "page_limit". `options` are `maxPages` and the
     * worker process's. Each batch of pages takes a turn of its own.
     */
    readPages: (source, mime, options) =>
      readAllPages(source, mime, { maxPages: MAX_TEXT_PAGES, ...options }).catch((error) => {
        if (!(error instanceof WorkerExitError)) throw error;
        return DAMAGED_TEXT;
      }),

    /**
     * Like `readPages`, for the pages from `options.startIndex` up to the first scanned one. Rejects
     * with a `WorkerExitError` after a crash or a timeout.
     */
    readPageBatch,

    close: workerProcess.close,
  };
};
