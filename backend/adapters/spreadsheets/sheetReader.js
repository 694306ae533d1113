import { createWorkerPool } from "../workerPool.js";

/** `read({ file, options })` takes the `{ path, size }` of a file, and gives its entries and problems. */
export const createSheetReader = () => {
  const pool = createWorkerPool(new URL("./readSpreadsheet.js", import.meta.url), { maxQueue: 16 });
  return { read: pool.run, close: pool.close };
};
