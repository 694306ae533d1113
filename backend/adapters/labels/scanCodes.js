import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { areaAround, pointIn } from "@tendbook/domain/features/labels/layout.js";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { cutOut, sharpenPicture, shrinkPicture, wholeOf } from "../ocr/picture.js";

// Without its binary handed in, the library would fetch it from a CDN.
const wasmPath = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm");
prepareZXingModule({ overrides: { wasmBinary: await readFile(wasmPath) } });

const OPTIONS = {
  formats: ["Code128", "Code39", "Code93", "DataMatrix", "QRCode", "PDF417", "EANUPC"],
  textMode: "Plain",
  maxNumberOfSymbols: 12,
};
/** Light-on-dark codes are left to the scan of the whole photo. */
const AREA_OPTIONS = { ...OPTIONS, tryInvert: false };
const MAX_PIXELS = { photo: 3_000_000, plate: 1_200_000, values: 500_000 };
const MAX_ENLARGEMENT = 2;
/** In line heights: how far from its printed value a barcode reaches. */
const VALUE_MARGIN = 5;

const encodePgm = ({ data, width, height }) =>
  Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), Buffer.from(data)]);

/** The codes in a `view` of `area`, with their corners in the picture. */
const scan = async (view, area, options) => {
  const pixel = area.width / view.width;
  const inPicture = ({ x, y }) =>
    pointIn(area, (x - view.width / 2) * pixel, (y - view.height / 2) * pixel);
  return (await readBarcodes(encodePgm(view), options)).map(({ text, format, position }) => ({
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

/** Gives each distinct code a `box` that runs at `angle`, as the plate's text does. */
const placeCodes = (codes, angle) => {
  const byText = new Map(codes.map((code) => [code.text, code]));
  return [...byText.values()].map((code) => ({ ...code, box: boxAround(code.corners, angle) }));
};

/** The `known` codes and those in the photo as it stands: `{ text, format, corners, box }`. */
export const scanPhoto = async (picture, known = [], angle = 0) =>
  placeCodes([...(await scan(picture, wholeOf(picture), OPTIONS)), ...known], angle);

/** Like `scanPhoto`, but faster, and blind to the smallest codes. */
export const scanReducedPhoto = async (picture, known, angle = 0) => {
  const scale = Math.sqrt(MAX_PIXELS.photo / picture.data.length);
  const view = scale < 1 ? await shrinkPicture(picture, scale) : picture;
  return placeCodes([...(await scan(view, wholeOf(picture), OPTIONS)), ...known], angle);
};

/** The `known` codes and those in `area`, once it is level, scaled and sharpened. */
const scanArea = async (picture, area, known, maxPixels) => {
  const scale = Math.min(MAX_ENLARGEMENT, Math.sqrt(maxPixels / (area.width * area.height)));
  const [width, height] = [area.width, area.height].map((side) => Math.ceil(side * scale));
  const view = await sharpenPicture(cutOut(picture, area, width, height));
  return placeCodes([...known, ...(await scan(view, area, AREA_OPTIONS))], area.angle);
};

/** The `known` codes and those in the plate's `area`. */
export const scanPlate = (picture, area, known) => scanArea(picture, area, known, MAX_PIXELS.plate);

/** The `known` codes and those next to the `boxes` of printed values. */
export const scanNearValues = (picture, boxes, known) => {
  const margin = VALUE_MARGIN * Math.max(...boxes.map(({ height }) => height));
  return scanArea(picture, areaAround(boxes, boxes[0].angle, margin), known, MAX_PIXELS.values);
};
