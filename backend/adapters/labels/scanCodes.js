import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { areaAround, pointIn } from "@tendbook/domain/features/labels/layout.js";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { cutOut, filtered, wholeOf } from "../ocr/picture.js";

// Without its binary handed in, the library would fetch it from a CDN.
const wasmPath = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm");
prepareZXingModule({ overrides: { wasmBinary: await readFile(wasmPath) } });

const OPTIONS = {
  formats: ["Code128", "Code39", "Code93", "DataMatrix", "QRCode", "PDF417", "EANUPC"],
  textMode: "Plain",
  maxNumberOfSymbols: 12,
};
const PLATE_PIXELS = 2_500_000;

const toImageData = ({ data, width, height }) => {
  const rgba = new Uint32Array(data.length);
  for (let i = 0; i < data.length; i++) rgba[i] = data[i] * 0x01010101;
  return { data: new Uint8ClampedArray(rgba.buffer), width, height };
};

/** The codes in a `view` of `area`, with their corners in the picture. */
const scan = async (view, area) => {
  const pixel = area.width / view.width;
  const inPicture = ({ x, y }) =>
    pointIn(area, (x - view.width / 2) * pixel, (y - view.height / 2) * pixel);
  return (await readBarcodes(toImageData(view), OPTIONS)).map(({ text, format, position }) => ({
    text,
    format,
    corners: Object.values(position).map(inPicture),
  }));
};

const boxAround = (corners, angle) =>
  areaAround(
    corners.map((corner) => ({ ...corner, width: 0, height: 0, angle })),
    angle,
    1,
  );

/** The codes in the photo as it stands: `{ text, format, corners }`. */
export const scanPhoto = (picture) => scan(picture, wholeOf(picture));

/**
 * The `known` codes and those that decode only once the plate's `area` is level, enlarged and
 * sharpened, each with a `box` that runs the way the plate does.
 */
export const scanPlate = async (picture, area, known) => {
  const scale = Math.min(2, Math.sqrt(PLATE_PIXELS / (area.width * area.height)));
  const [width, height] = [area.width, area.height].map((side) => Math.ceil(side * scale));
  const view = await filtered(cutOut(picture, area, width, height), (image) =>
    image.sharpen({ sigma: 2, m1: 2, m2: 2 }),
  );
  const byText = new Map([...known, ...(await scan(view, area))].map((code) => [code.text, code]));
  return [...byText.values()].map((code) => ({
    ...code,
    box: boxAround(code.corners, area.angle),
  }));
};
