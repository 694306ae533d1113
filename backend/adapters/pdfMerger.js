const WORKER_URL = new URL("pdfMergerWorker.js", import.meta.url);

/** Joins PDFs in the worker process. Every method takes `{ accountId }` last. */
export const createPdfMerger = ({ workerProcess }) => {
  const { run } = workerProcess.openModule(WORKER_URL, { maxQueue: 16 });
  return {
    /** Resolves to null for a PDF that is locked or damaged. */
    countPages: (path, options) => run({ operation: "countPages", path }, options),
    /**
     * Adds `files`, each `{ name, path, pageCount }`, to the end of the PDF at `path`. One without
     * a `pageCount` is embedded as an attached file.
     */
    append: (path, files, options) => run({ operation: "append", path, files }, options),
  };
};
