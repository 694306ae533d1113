import { mapInSlices } from "../../utils/timeSlices.js";

const WORKER_URL = new URL("./readSpreadsheet.js", import.meta.url);
/** Far more than a usual workbook at its limit takes, since one past this would fail unexplained. */
const MAX_HEAP_MB = 1024;

export const createSheetReader = ({ workerProcess }) => {
  const worker = workerProcess.openModule(WORKER_URL, { maxQueue: 16, maxHeapMb: MAX_HEAP_MB });
  return {
    /** Takes `{ file: { path, size }, options }`, and resolves to the file's entries and problems. */
    read: async (input, options) => {
      const { summaryJson, entryPieces } = await worker.run(input, options);
      const entries = await mapInSlices(entryPieces, (json) => JSON.parse(json));
      return { ...JSON.parse(summaryJson), entries: entries.flat() };
    },
  };
};
