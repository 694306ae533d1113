import { setImmediate } from "node:timers/promises";
import { mapInSlices } from "../../utils/timeSlices.js";

afterEach(() => jest.restoreAllMocks());

test("concurrent loops share one time slice in each turn of the event loop", async () => {
  const [loopCount, stepCount] = [10, 40];
  let time = performance.now();
  jest.spyOn(performance, "now").mockImplementation(() => time);
  const runLoop = () => mapInSlices(Array(stepCount), () => (time += 0.125));

  const loops = Promise.all(Array.from({ length: loopCount }, runLoop));
  await setImmediate();
  const startTime = time;
  await setImmediate();
  const turnMs = time - startTime;
  await loops;

  // The slice of 2 ms, and one more step of each loop.
  expect(turnMs).toBeGreaterThan(0);
  expect(turnMs).toBeLessThanOrEqual(2 + loopCount * 0.125);
});
