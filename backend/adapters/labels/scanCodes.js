import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { offset, pointIn } from "@tendbook/domain/labels/layout.js";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { cutOut, filtered, wholeOf } from "./picture.js";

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

/** Where a code seen in `view` of `area` lies in the picture, as a box running at `angle`. */
const boxOf = (position, view, area, angle) => {
  const pixel = area.width / view.width;
  const corners = Object.values(position).map(({ x, y }) =>
    pointIn(area, (x - view.width / 2) * pixel, (y - view.height / 2) * pixel),
  );
  const middle = (axis) => corners.reduce((sum, corner) => sum + corner[axis] / 4, 0);
  const centre = { x: middle("x"), y: middle("y"), angle };
  const size = (way) => 2 * Math.max(...corners.map((corner) => offset(centre, corner)[way]));
  return { ...centre, width: size("along"), height: size("down") };
};

const scan = async (view, area, angle) =>
  (await readBarcodes(toImageData(view), OPTIONS)).map(({ text, format, position }) => ({
    text,
    format,
    box: boxOf(position, view, area, angle),
  }));

/** The codes in the photo as it stands: `{ text, format, box }`. */
export const scanPhoto = (picture, angle = 0) => scan(picture, wholeOf(picture), angle);

/** Those, and the ones that decode only once the plate is level, enlarged and sharpened. */
export const scanCodes = async (picture, area) => {
  const scale = Math.min(3, Math.sqrt(PLATE_PIXELS / (area.width * area.height)));
  const level = cutOut(
    picture,
    area,
    Math.ceil(area.width * scale),
    Math.ceil(area.height * scale),
  );
  const sharpened = await filtered(level, (image) => image.sharpen({ sigma: 2, m1: 2, m2: 2 }));
  const codes = [
    ...(await scanPhoto(picture, area.angle)),
    ...(await scan(sharpened, area, area.angle)),
  ];
  return [...new Map(codes.map((code) => [code.text, code])).values()];
};
