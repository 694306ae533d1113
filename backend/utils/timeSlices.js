import { setImmediate } from "node:timers/promises";
import { mapWithYields } from "@tendbook/domain/utils/slices.js";

/** Another request waits for a slice after each of its statements, of which a write has about 20. */
const SLICE_MS = 1;

// Callers that have had no slice since their last I/O, and loops that have used one up.
const newCallers = [];
const preemptedLoops = [];

let sliceEndTime = 0;
let isSchedulerActive = false;
let isSliceRunning = false;

const hasTimeLeft = () => performance.now() < sliceEndTime;

/** Resolves once each of the resumed callers has finished, started I/O or yielded again. */
const resumeCallers = (resolvers) => {
  for (const resolve of resolvers) resolve();
  return new Promise((resolve) => process.nextTick(resolve));
};

/** A resumed loop takes at least one step, so resuming all at once would overrun the slice. */
const runSlice = async () => {
  sliceEndTime = performance.now() + SLICE_MS;
  isSliceRunning = true;
  await resumeCallers([...newCallers.splice(0), ...preemptedLoops.splice(0, 1)]);
  while (preemptedLoops.length && hasTimeLeft()) await resumeCallers([preemptedLoops.shift()]);
  isSliceRunning = false;
};

const runScheduler = async () => {
  isSchedulerActive = true;
  while (newCallers.length || preemptedLoops.length) {
    await setImmediate();
    await runSlice();
  }
  isSchedulerActive = false;
};

const waitForSlice = () =>
  new Promise((resolve) => {
    (isSliceRunning ? preemptedLoops : newCallers).push(resolve);
    if (!isSchedulerActive) runScheduler();
  });

/**
 * Await it in a long loop: it lets other requests run once the current time slice is used up. Long
 * loops get the slices round-robin, so a turn of the event loop does not grow with their number,
 * and a short request does not queue behind them.
 */
export const yieldIfDue = () => (hasTimeLeft() ? undefined : waitForSlice());

/** Like `values.map(mapValue)`, but lets other requests run meanwhile. */
export const mapInSlices = (values, mapValue) => mapWithYields(values, mapValue, yieldIfDue);
