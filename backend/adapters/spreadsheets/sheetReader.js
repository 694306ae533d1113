const WORKER_URL = new URL("./importWorker.js", import.meta.url);
/** Far more than a usual workbook at its limit takes, since one past this would fail unexplained. */
const MAX_HEAP_MB = 1024;

export const createSheetReader = ({ workerProcess }) => {
  const worker = workerProcess.openModule(WORKER_URL, { maxQueue: 16, maxHeapMb: MAX_HEAP_MB });
  return {
    /**
     * Takes `{ file: { path, size }, options, viewer, now, output, outputPath }`, and matches the
     * file's rows with those in `store`. The `output` "preview" writes JSON to `outputPath`.
     * "operations" writes a batch file there, and resolves to the counts of rows by status.
     */
    read: (input, { accountId, store }) =>
      worker.run(input, {
        accountId,
        handleCall: (query) => store.read((tx) => tx.find(...query)),
      }),
  };
};
