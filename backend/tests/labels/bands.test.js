import { runInBands } from "../../adapters/ocr/bands.js";

const [WIDTH, HEIGHT, MAX_PIXELS] = [32, 1024, 10_000];
const data = Uint8ClampedArray.from({ length: WIDTH * HEIGHT }, (_, index) => index % 251);
const picture = { data, width: WIDTH, height: HEIGHT };

test("each pixel's value comes back in its place", async () => {
  const values = await runInBands(picture, MAX_PIXELS, (band) => Float32Array.from(band.data));
  expect(values).toEqual(Float32Array.from(data));
});

test("no band has more than maxPixels", async () => {
  const run = jest.fn((band) => new Float32Array(band.data.length));
  await runInBands(picture, MAX_PIXELS, run);
  const sizes = run.mock.calls.map(([band]) => band.data.length);
  expect(Math.max(...sizes)).toBeLessThanOrEqual(MAX_PIXELS);
});
