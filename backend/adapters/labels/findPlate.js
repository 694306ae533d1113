import { offset, pointIn } from "@tendbook/domain/labels/layout.js";
import { detectText } from "./detectText.js";
import { filtered, wholeOf } from "./picture.js";
import { recogniseText } from "./recogniseText.js";

const FIRST_LOOK_PIXELS = 480_000;
const CLOSE_LOOK_PIXELS = { least: 150_000, most: 1_400_000 };
/** Heights of a line in the detector's view: under `least` it merges and misses lines. */
const LINE_PIXELS = { least: 15, ideal: 24 };
const SLIGHT_TILT = 0.14;

const lengthOf = (box) => box.width / box.height;
const isLine = (box) => lengthOf(box) > 2.5;
const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);
const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
const smallPrint = (boxes) =>
  boxes.map((box) => box.height).sort((a, b) => a - b)[Math.floor(boxes.length / 3)];

/** The direction that most of the text runs in, give or take a half turn. */
const mainAxis = (boxes) => {
  const total = (wave) => sum(boxes.map((box) => (lengthOf(box) - 1) * wave(2 * box.angle)));
  return Math.atan2(total(Math.sin), total(Math.cos)) / 2;
};

const facing = (angle) => (box) =>
  Math.cos(box.angle - angle) < 0 ? { ...box, angle: box.angle + Math.PI, sag: -box.sag } : box;

/** Turns every box the right way up. A short one has no clear axis, and takes its neighbour's. */
const aligned = (boxes, angle) => {
  const turned = boxes.map(facing(angle));
  const lines = turned.filter((box) => isLine(box) && Math.cos(box.angle - angle) > 0.8);
  return turned.map((box) => {
    if (isLine(box)) return box;
    const [nearest] = lines.toSorted((a, b) => apart(a, box) - apart(b, box));
    return { ...box, angle: nearest?.angle ?? angle, sag: 0 };
  });
};

/** Reads a little of the largest lines both ways up, until one way is clearly the more legible. */
const uprightAngle = async (picture, boxes) => {
  const axis = mainAxis(boxes);
  const legibility = async (box, angle) => {
    const sample = { ...facing(angle)(box), width: Math.min(box.width, 4 * box.height), sag: 0 };
    const { text, confidence } = await recogniseText(picture, sample);
    return confidence ** 3 * Math.min(1, text.length / 4);
  };
  const lines = boxes.filter((box) => isLine(box) && Math.abs(Math.cos(box.angle - axis)) > 0.8);
  const size = (box) => box.height * Math.min(lengthOf(box), 8);
  let lead = 0.1;
  for (const box of lines.sort((a, b) => size(b) - size(a)).slice(0, 8)) {
    lead += (await legibility(box, axis)) - (await legibility(box, axis + Math.PI));
    if (Math.abs(lead) > 0.7) break;
  }
  return lead >= 0 ? axis : axis + Math.PI;
};

/** The level area that holds all the boxes, with `margin` round them. */
export const areaAround = (boxes, angle, margin) => {
  const origin = { x: 0, y: 0, angle };
  const ends = boxes.flatMap((box) =>
    [-0.5, 0.5].map((end) => offset(origin, pointIn(box, end * box.width, end * box.height))),
  );
  const [[left, right], [top, bottom]] = ["along", "down"].map((way) => {
    const places = ends.map((end) => end[way]);
    return [Math.min(...places) - margin, Math.max(...places) + margin];
  });
  const centre = pointIn(origin, (left + right) / 2, (top + bottom) / 2);
  return { ...centre, width: right - left, height: bottom - top, angle };
};

/** Detects again in a level area, at the size that suits print of `lineHeight`. */
export const lookCloser = async (picture, area, lineHeight, enhance) => {
  const ideal = area.width * area.height * (LINE_PIXELS.ideal / lineHeight) ** 2;
  const pixels = Math.max(CLOSE_LOOK_PIXELS.least, Math.min(CLOSE_LOOK_PIXELS.most, ideal));
  return aligned(await detectText(picture, area, pixels, enhance), area.angle);
};

/** Evens out glare and shadow, and brings up letters that are only stamped. */
export const withLocalContrast = (view) => {
  const side = Math.min(64, view.width, view.height);
  return filtered(view, (image) => image.clahe({ width: side, height: side, maxSlope: 4 }));
};

/** Where nothing shows in the whole photo, the plate is faint or far off, and likely central. */
const firstLook = async (picture) => {
  const whole = wholeOf(picture);
  const boxes = await detectText(picture, whole, FIRST_LOOK_PIXELS);
  if (boxes.some(isLine)) return boxes;
  const middle = { ...whole, width: whole.width * 0.7, height: whole.height * 0.7 };
  return detectText(picture, middle, CLOSE_LOOK_PIXELS.most, withLocalContrast);
};

/** The upright `area` of a photo that holds text, and the `boxes` of its lines. */
export const findPlate = async (picture) => {
  const found = await firstLook(picture);
  const lines = found.filter(isLine);
  if (!lines.length) return { area: wholeOf(picture), boxes: aligned(found, 0) };

  const angle = await uprightAngle(picture, lines);
  const lineHeight = smallPrint(lines);
  const isSmall = lineHeight / lines[0].pixel < LINE_PIXELS.least;
  const isTilted = Math.abs(Math.sin(angle)) > SLIGHT_TILT || Math.cos(angle) < 0;
  // Of small print, the first look may have caught only a few lines.
  const margin = lineHeight * (isSmall && lines.length < 8 ? 12 : 4);
  const area = areaAround(lines, angle, margin);
  const closer = isSmall || isTilted ? await lookCloser(picture, area, lineHeight) : [];
  return { area, boxes: closer.length ? closer : aligned(found, angle) };
};
