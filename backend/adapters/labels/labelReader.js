import { createWorkerPool } from "../workerPool.js";

/** `read` takes an upright JPEG or PNG and gives `{ model, serial, brand }`, each best first. */
export const createLabelReader = ({ maxQueue = 8 } = {}) => {
  const pool = createWorkerPool(new URL("./readLabel.js", import.meta.url), { maxQueue });
  return { read: pool.run, close: pool.close };
};
