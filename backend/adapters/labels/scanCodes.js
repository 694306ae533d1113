import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { areaAround, pointIn } from "@tendbook/domain/features/labels/layout.js";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { cutOut, sharpenPicture, wholeOf } from "../ocr/picture.js";

// Without its binary handed in, the library would fetch it from a CDN.
const wasmPath = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm");
prepareZXingModule({ overrides: { wasmBinary: await readFile(wasmPath) } });

const OPTIONS = {
  formats: ["Code128", "Code39", "Code93", "DataMatrix", "QRCode", "PDF417", "EANUPC"],
  textMode: "Plain",
  maxNumberOfSymbols: 12,
};
const PLATE_PIXELS = 2_000_000;

const encodePgm = ({ data, width, height }) =>
  Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), Buffer.from(data)]);

/** The codes in a `view` of `area`, with their corners in the picture. */
const scan = async (view, area) => {
  const pixel = area.width / view.width;
  const inPicture = ({ x, y }) =>
    pointIn(area, (x - view.width / 2) * pixel, (y - view.height / 2) * pixel);
  return (await readBarcodes(encodePgm(view), OPTIONS)).map(({ text, format, position }) => ({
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
  placeCodes([...(await scan(picture, wholeOf(picture))), ...known], angle);

/** The `known` codes and those in the plate's `area`, once it is level, enlarged and sharpened. */
export const scanPlate = async (picture, area, known) => {
  const scale = Math.min(2, Math.sqrt(PLATE_PIXELS / (area.width * area.height)));
  const [width, height] = [area.width, area.height].map((side) => Math.ceil(side * scale));
  const view = await sharpenPicture(cutOut(picture, area, width, height));
  return placeCodes([...known, ...(await scan(view, area))], area.angle);
};
