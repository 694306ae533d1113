import { apart, areaAround } from "@tendbook/domain/features/labels/layout.js";
import { depthIn, lookCloser } from "./lookCloser.js";
import { aligned, isLine, mainAxis, uprightAngle } from "../ocr/orientation.js";
import { wholeOf } from "../ocr/picture.js";

const MOST_ZOOMS = 2;
/** Heights in the detector's view: it merges `small` lines, and misses most `tiny` ones. */
const LINE_PIXELS = { heading: 28, small: 14, tiny: 11 };
const FEW_LINES = 6;
/** How far a plate reaches from its middle, in heights of its small print. */
const PLATE_REACH = 40;

const STEEP_TILT = 0.35;

const seenHeight = (box) => box.height / box.pixel;
const typical = (boxes) => boxes.toSorted((a, b) => a.height - b.height)[boxes.length >> 1];

/** The biggest group of boxes that could be one plate, favouring the smallest print. */
const busiestPatch = (boxes) => {
  const weight = (patch) => patch.reduce((sum, box) => sum + box.height ** -2, 0);
  return boxes
    .map((middle) => boxes.filter((box) => apart(box, middle) < PLATE_REACH * middle.height))
    .reduce((a, b) => (weight(b) > weight(a) ? b : a));
};

/** Marks a box as a sign of more print than was found, which calls for a wider, finer look. */
const asGlimpse = (box) => ({ ...box, isGlimpse: true });

const unclearIn = (boxes, angle) => {
  const lines = boxes.filter(isLine);
  // Of a plate that is far off or far from level, the detector finds only the largest print.
  if (Math.abs(angle) > STEEP_TILT) return lines.map(asGlimpse);
  if (lines.length < FEW_LINES) {
    return boxes.filter((box) => seenHeight(box) < LINE_PIXELS.heading).map(asGlimpse);
  }
  return lines
    .filter((box) => seenHeight(box) < LINE_PIXELS.small)
    .map((box) => (seenHeight(box) < LINE_PIXELS.tiny ? asGlimpse(box) : box));
};

/** Replaces one patch of `unclear` boxes with what a closer look finds there. */
const zoomIn = async (picture, angle, { boxes, unclear }) => {
  const patch = busiestPatch(unclear);
  const { height, isGlimpse } = typical(patch);
  const area = areaAround(patch, angle, height * (isGlimpse ? 11 : 4));
  const found = await lookCloser(picture, area, height * (patch.length < FEW_LINES ? 0.7 : 1));
  const isWhole = (box) => depthIn(area, box) > 0.5;
  // At the scale of the small print, the detector can miss a heading.
  const isMissedHeading = (box) =>
    box.height > 1.5 * height && !found.some((other) => apart(box, other) < box.width / 2);
  const kept = boxes.filter(
    (box) => depthIn(area, box) < 1 || box.height > 3 * height || isMissedHeading(box),
  );
  const isNew = (box) => !kept.some((other) => depthIn(other, { ...box, width: 0 }) > -0.5);
  const cutOff = found.filter((box) => !isWhole(box) && isNew(box));
  const stillTiny = found.filter(
    (box) => isLine(box) && seenHeight(box) < LINE_PIXELS.tiny && box.pixel > 1,
  );
  return {
    boxes: found.length ? [...kept, ...found.filter(isWhole), ...cutOff] : boxes,
    unclear: [
      ...unclear.filter((box) => depthIn(area, box) < 0),
      ...[...cutOff, ...stillTiny].map(asGlimpse),
    ],
  };
};

/**
 * In small sideways print, a wide look takes columns for lines, so a zoom runs at the wrong angle
 * and breaks lines up. This zooms again, at the angle that the pieces show.
 */
const correctAngle = async (picture, { boxes, angle }) => {
  const lines = boxes.filter(isLine);
  const isLevel = Math.abs(Math.sin(mainAxis(lines) - angle)) < STEEP_TILT;
  if (isLevel || lines.length < FEW_LINES) return { boxes, angle };
  const newAngle = await uprightAngle(picture, lines);
  const zoomed = await zoomIn(picture, newAngle, { boxes, unclear: lines });
  return { boxes: zoomed.boxes, angle: newAngle };
};

/** From the boxes `found` in a wide look: the upright `area` with text, and its lines' `boxes`. */
export const findPlate = async (picture, found) => {
  let angle = await uprightAngle(picture, found.filter(isLine));
  let boxes = aligned(found, angle);
  let unclear = unclearIn(boxes, angle);
  for (let zooms = 0; unclear.length && zooms < MOST_ZOOMS; zooms++) {
    ({ boxes, unclear } = await zoomIn(picture, angle, { boxes, unclear }));
  }
  ({ boxes, angle } = await correctAngle(picture, { boxes, angle }));
  const lines = boxes.filter(isLine);
  if (!lines.length) return { area: wholeOf(picture), boxes };

  // A few lines may have been too few to tell which way is up.
  if (found.length < FEW_LINES && lines.length > found.length) {
    angle = await uprightAngle(picture, lines);
  }
  const area = areaAround(lines, angle, 5 * typical(lines).height);
  return { area, boxes: aligned(boxes, angle) };
};
