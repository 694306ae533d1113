import { setImmediate } from "node:timers/promises";
import { mapWithYields } from "@tendbook/domain/utils/slices.js";

/** Another request waits for a slice after each of its statements, of which a write has about 20. */
const SLICE_MS = 2;

let sliceEndTime = 0;
let nextSlice;

const startSlice = () => {
  sliceEndTime = performance.now() + SLICE_MS;
  nextSlice = undefined;
};

/**
 * Await it in a long loop: it lets other requests run once the current time slice is used up. All
 * waiting loops share the next slice, so a turn of the event loop does not grow with their number.
 */
export const yieldIfDue = () =>
  performance.now() < sliceEndTime ? undefined : (nextSlice ??= setImmediate().then(startSlice));

/** Like `values.map(mapValue)`, but lets other requests run meanwhile. */
export const mapInSlices = (values, mapValue) => mapWithYields(values, mapValue, yieldIfDue);
