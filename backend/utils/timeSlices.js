import { setImmediate } from "node:timers/promises";

/** Another request waits for a slice after each of its statements, of which a write has about 20. */
const SLICE_MS = 2;

let sliceEndTime = 0;

const startNextSlice = () => {
  sliceEndTime = performance.now() + SLICE_MS;
};

/** Await it in a long loop: it lets other requests run once the current time slice is used up. */
export const yieldIfDue = () =>
  performance.now() < sliceEndTime ? undefined : setImmediate().then(startNextSlice);

/** Like `values.map(mapValue)`, but lets other requests run meanwhile. */
export const mapInSlices = async (values, mapValue) => {
  const results = [];
  for (const value of values) {
    results.push(mapValue(value, results.length));
    await yieldIfDue();
  }
  return results;
};
