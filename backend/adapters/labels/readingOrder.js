import { apart, closeness, offset } from "@tendbook/domain/features/labels/layout.js";
import { lengthOf } from "../ocr/orientation.js";

/** In line heights. */
const MIN_HEADING_LENGTH = 6;

/** Models and serials tend to be large, near the top, by a code, and of middling length. */
const promiseOfShape = (box, area, codes) => {
  const oddLength = Math.max(0, Math.log(lengthOf(box) / 12), Math.log(2.5 / lengthOf(box)));
  const depth = offset(area, box).down / area.height;
  const byCode = Math.max(0, ...codes.map((code) => closeness(box, code.box)));
  return 1.5 * Math.log(box.height) - depth - oddLength + byCode;
};

/** 1 for a line of figures, as on a plate, and −1 for a sentence, as on a warning sticker. */
const interest = ({ text }) => {
  if (text.replace(/\D/g, "").length > text.length / 6) return 1;
  return text.length > 18 ? -1 : 0;
};

/** Steers away from sentences, and from a table that has already been sampled to no avail. */
const promiseOfNeighbours = (box, lines) => {
  const weights = lines.map((line) => Math.exp(-apart(box, line.box) / (10 * box.height)));
  const explored = weights.reduce((a, b) => a + b, 0.5);
  const total = lines.reduce((sum, line, i) => sum + weights[i] * interest(line), 0);
  return 4 * Math.min(0, total / explored) - 0.15 * explored;
};

/** The unread box likeliest to hold a model or a serial, given the lines read so far. */
export const mostPromising = (boxes, area, { codes, lines }) => {
  const promises = boxes.map(
    (box) => promiseOfShape(box, area, codes) + promiseOfNeighbours(box, lines),
  );
  return boxes[promises.indexOf(Math.max(...promises))];
};

/** The unread box likeliest to hold the brand, type or date: large print near the `captionBoxes`. */
export const findNearestHeading = (boxes, captionBoxes) => {
  // Most short lines are ratings.
  const measureSize = (box) => box.height ** 3 * Math.min(lengthOf(box), MIN_HEADING_LENGTH);
  const measureDistance = (box) =>
    Math.min(...captionBoxes.map((caption) => apart(box, caption))) / measureSize(box);
  return boxes.reduce((a, b) => (measureDistance(b) < measureDistance(a) ? b : a));
};
