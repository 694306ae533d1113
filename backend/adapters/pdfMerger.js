const WORKER_URL = new URL("pdfMergerWorker.js", import.meta.url);

/** Joins PDFs in the worker process. Every method takes `{ accountId }` last. */
export const createPdfMerger = ({ workerProcess }) => {
  const { run } = workerProcess.openModule(WORKER_URL, { maxQueue: 16 });
  return {
    /** Resolves to null for a PDF that is locked or damaged. */
    countPages: (path, options) => run({ operation: "countPages", path }, options),
    /**
     * Writes the PDFs at `partPaths` to `outputPath` as one, with the pages of the PDF at
     * `footersPath`, if given, drawn over theirs. `appendedPdfs` follow, each `{ name, path,
     * pageCount }`. One without a `pageCount` is embedded as an attached file.
     */
    join: (input, options) => run({ operation: "join", ...input }, options),
  };
};
