import { setImmediate } from "node:timers/promises";
import { mapInSlices, yieldIfDue } from "../../utils/timeSlices.js";

const LOOP_COUNT = 10;
const STEP_COUNT = 8;

let time = 0;

beforeEach(() => {
  // After the end of any earlier slice.
  time = Math.ceil(Math.max(time, performance.now())) + 1;
});

afterEach(() => jest.restoreAllMocks());

/** Starts loops whose steps take `stepMs` each. `steps` gets the index of each step's loop. */
const startLoops = async (stepMs) => {
  jest.spyOn(performance, "now").mockImplementation(() => time);
  const steps = [];
  const runLoop = (loopIndex) =>
    mapInSlices(Array(STEP_COUNT), () => {
      time += stepMs;
      steps.push(loopIndex);
    });
  const done = Promise.all(Array.from({ length: LOOP_COUNT }, (_, index) => runLoop(index)));
  // Every loop is new in the first slice.
  await setImmediate();
  return { steps, done };
};

const countStepsInNextTurn = async (steps) => {
  const earlierCount = steps.length;
  await setImmediate();
  return steps.length - earlierCount;
};

test.each([
  [0.25, 4],
  [1, 1],
])("with steps of %d ms, ten loops take %d in a turn of the event loop", async (stepMs, count) => {
  const { steps, done } = await startLoops(stepMs);
  const stepCount = await countStepsInNextTurn(steps);
  await done;
  expect(stepCount).toBe(count);
});

test("long loops get the slices round-robin", async () => {
  const { steps, done } = await startLoops(1);
  await done;
  expect(steps).toEqual(steps.map((_, index) => index % LOOP_COUNT));
});

test("a new caller does not queue behind the long loops", async () => {
  const { steps, done } = await startLoops(1);
  const earlierCount = steps.length;
  await yieldIfDue();
  const stepCount = steps.length - earlierCount;
  await done;
  expect(stepCount).toBeLessThanOrEqual(1);
});
