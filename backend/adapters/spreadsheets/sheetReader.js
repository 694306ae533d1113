import { mapInSlices } from "../../utils/timeSlices.js";

const WORKER_URL = new URL("./readSpreadsheet.js", import.meta.url);
/** Far more than a usual workbook at its limit takes, since one past this would fail unexplained. */
const MAX_HEAP_MB = 1024;

const parseSheet = async ({ summaryJson, entryPieces }) => {
  const entries = await mapInSlices(entryPieces, (json) => JSON.parse(json));
  return { ...JSON.parse(summaryJson), entries: entries.flat() };
};

export const createSheetReader = ({ workerProcess }) => {
  const worker = workerProcess.openModule(WORKER_URL, { maxQueue: 16, maxHeapMb: MAX_HEAP_MB });
  return {
    /**
     * Takes `{ file: { path, size }, options }`, and resolves to `handleSheet(sheet)` of the file's
     * entries and problems. That shares the reading's turn, so it must not use the worker process.
     */
    read: (input, { accountId, handleSheet }) =>
      worker.run(input, {
        accountId,
        handleOutput: (output) => parseSheet(output).then(handleSheet),
      }),
  };
};
