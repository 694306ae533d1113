import { createWorkerPool } from "./workerPool.js";

/** Joins PDFs in a worker thread, since parsing a large upload would block the event loop. */
export const createPdfMerger = () => {
  const pool = createWorkerPool(new URL("pdfMergerWorker.js", import.meta.url), { maxQueue: 16 });
  return {
    /** Resolves to `{ bytes, pageCount }` for `append`, or to null for a locked or damaged PDF. */
    extractPages: (bytes, { accountId } = {}) =>
      pool.run({ operation: "extractPages", bytes }, { accountId }),
    /**
     * Adds `files`, each `{ name, bytes, pageCount }`, to the end of the PDF `bytes`. One without a
     * `pageCount` is embedded as an attached file.
     */
    append: async (bytes, files, { accountId } = {}) =>
      Buffer.from(await pool.run({ operation: "append", bytes, files }, { accountId })),
    close: pool.close,
  };
};
