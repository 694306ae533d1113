import { readFile } from "node:fs/promises";
import path from "node:path";
import { blankPicture } from "../../../test/support/files.js";
import { decodeHeic } from "../../adapters/decodeHeic.js";
import { readCheckedMetadata, toBrowserImage } from "../../adapters/images.js";
import runOperation from "../../adapters/pictureOperations.js";
import { createPictures } from "../../adapters/pictures.js";
import { withTemporaryFolder } from "../../utils/temporaryFolder.js";

const countWorkerRequests = (image) =>
  withTemporaryFolder(async (folder) => {
    const run = jest.fn(runOperation);
    const file = { path: path.join(folder, "upload"), mime: "image/jpeg" };
    await image.jpeg().toFile(file.path);
    await createPictures({ workerProcess: { openModule: () => ({ run }) } }).prepare(file);
    return run.mock.calls.length;
  });

test.each([
  ["upright", 0, 1],
  ["sideways", 1, 6],
])(
  "a large photo that is %s takes %i turns in the worker process",
  async (_, count, orientation) => {
    const photo = blankPicture(3600, 2400).withMetadata({ orientation });
    expect(await countWorkerRequests(photo)).toBe(count);
  },
);

test.each([
  [120, { format: "jpeg", orientation: 6 }],
  [92, { format: "jpeg", orientation: 6, isProgressive: true, chromaSubsampling: "4:2:0" }],
  [100, { format: "jpeg", isProgressive: true, chromaSubsampling: "4:2:0" }],
  [75, { format: "png", isProgressive: true, channels: 4 }],
  [120, { format: "heif", compression: "hevc" }],
  [51, { format: "webp" }],
  [51, { format: "gif" }],
  [16, { format: "heif", compression: "av1" }],
])("the limit is %i megapixels for %j", async (limit, kind) => {
  const metadata = () => ({ width: 12_000, height: 11_000, channels: 3, depth: "uchar", ...kind });
  await expect(readCheckedMetadata({ metadata })).rejects.toMatchObject({
    code: `image_too_large:${limit}`,
  });
});

test.each([
  [
    "a sideways JPEG of 64 megapixels keeps its size",
    { width: 9248, height: 6936, orientation: 6 },
    [],
  ],
  [
    "a sideways JPEG of 108 megapixels is reduced to 67",
    { width: 12_000, height: 9000, orientation: 6 },
    [9429],
  ],
  ["an upright JPEG of 108 megapixels keeps its size", { width: 12_000, height: 9000 }, []],
  [
    "a sideways progressive JPEG of 80 megapixels is reduced to 20",
    {
      width: 10_000,
      height: 8000,
      orientation: 6,
      isProgressive: true,
      chromaSubsampling: "4:2:0",
    },
    [5000],
  ],
  ["a WebP of 20 megapixels keeps its size", { width: 5000, height: 4000, format: "webp" }, []],
  [
    "a WebP of 48 megapixels is reduced to 10",
    { width: 8000, height: 6000, format: "webp" },
    [3634],
  ],
])("%s", (_, kind, expectedSides) => {
  const image = blankPicture();
  const resize = jest.spyOn(image, "resize");
  toBrowserImage(image, { format: "jpeg", channels: 3, depth: "uchar", ...kind });
  expect(resize.mock.calls.map(([side]) => side)).toEqual(expectedSides);
});

test.each([
  ["at full size", 18_000, 100, 36],
  ["at half size", 4500, 50, 18],
])(
  "the tiles of a rotated HEIC meet where its cropped edge puts them, %s",
  async (_, maxPixels, width, expectedColumn) => {
    // 180 × 100 pixels of 64-pixel tiles, turned clockwise: 36 columns of yellow, then 64 of red.
    const heic = await readFile(
      new URL("../../../test/fixtures/rotated-grid.heic", import.meta.url),
    );
    const image = await decodeHeic(heic, maxPixels);
    const row = image.extract({ left: 0, top: 0.4 * width, width, height: 1 });
    const greens = await row.extractChannel("green").raw().toBuffer();
    expect(greens.findIndex((green) => green < 128)).toBe(expectedColumn);
  },
);
