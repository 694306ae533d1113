import sharp from "sharp";
import { makePlate } from "../../../test/plates/makePlate.js";
import { createTextReader } from "../../adapters/text/textReader.js";

const NOTHING = { model: [], serial: [], brand: [] };

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 4, background: "#8888" } })
    .png()
    .toBuffer();

const reader = createTextReader({ maxQueue: 1 });
afterAll(() => reader.close());

test.each([
  ["dark", "both"],
  ["tilted", "none"],
  ["sideways", "none"],
  ["curved", "none"],
  ["upsideDown", "DataMatrix"],
  ["smallIn12MP", "none"],
  ["byAWarning", "none"],
])("reads a plate that is %s, with codes: %s", async (condition, codes) => {
  const { photo, ...printed } = await makePlate("test", { condition, codes });
  const { brand, model, serial } = await reader.readLabel(photo);
  expect({ brand: brand[0], model: model[0], serial: serial[0] }).toEqual(printed);
});

test("finds nothing in a blank picture, and refuses more photos than it can queue", async () => {
  const photos = await Promise.all([blank(1, 1), blank(3000, 2), blank(1, 1)]);
  expect(await Promise.allSettled(photos.map((photo) => reader.readLabel(photo)))).toMatchObject([
    { value: NOTHING },
    { value: NOTHING },
    { reason: { status: 503, code: "busy" } },
  ]);
});
