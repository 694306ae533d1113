import sharp from "sharp";
import { makePlate } from "../../../test/plates/makePlate.js";
import { renderTextPhoto } from "../../../test/support/textFiles.js";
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

test("reads the type, date and words of a photo that is stored sideways", async () => {
  const rows = ["GAS FURNACE", "MODEL 58STA090", "SERIAL 2398A12345", "MFG DATE JUN 1998"];
  const pixels = await renderTextPhoto(rows, { degrees: 270 });
  const photo = await sharp(pixels).withMetadata({ orientation: 6 }).toBuffer();
  const label = await reader.readLabel(photo, "2027-01-09");
  expect(label).toMatchObject({
    type: ["furnace"],
    manufactureDate: ["1998-06-01"],
    imageSize: { width: 700, height: 400 },
  });
  expect(label.words.map(({ text }) => text)).toContain("58STA090");
});

test("reads a serial sticker that is upside down on an upright plate", async () => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="700" height="400"
    font-family="Liberation Sans" font-size="36"><rect width="700" height="400" fill="white"/>
    <text x="40" y="70">Wireless Firewall Router</text>
    <text x="40" y="117">Designed in California</text>
    <text x="40" y="164">MODEL WGT624</text>
    <text font-size="24" transform="translate(600 320) rotate(180)">SERIAL 15W35A7113C84</text>
  </svg>`;
  const { serial } = await reader.readLabel(await sharp(Buffer.from(svg)).jpeg().toBuffer());
  expect(serial[0]).toBe("15W35A7113C84");
});

test("refuses a photo that is cut short", async () => {
  const photo = await renderTextPhoto(["MODEL 58STA090"]);
  const reading = reader.readLabel(photo.subarray(0, photo.length / 2));
  await expect(reading).rejects.toMatchObject({ status: 400, code: "image_damaged" });
});

test("finds nothing in a blank picture, and refuses more photos than it can queue", async () => {
  const photos = await Promise.all([blank(1, 1), blank(3000, 2), blank(1, 1)]);
  expect(await Promise.allSettled(photos.map((photo) => reader.readLabel(photo)))).toMatchObject([
    { value: NOTHING },
    { value: NOTHING },
    { reason: { status: 503, code: "busy" } },
  ]);
});
