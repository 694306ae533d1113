import { apart } from "@tendbook/domain/features/labels/layout.js";
import { recogniseText } from "./recogniseText.js";

export const lengthOf = (box) => box.width / box.height;

/** Whether a box is long enough to show which way its text runs. */
export const isLine = (box) => lengthOf(box) > 2.5;

export const turnedOver = (box) => ({ ...box, angle: box.angle + Math.PI, sag: -box.sag });

const facing = (box, angle) => (Math.cos(box.angle - angle) < 0 ? turnedOver(box) : box);

/** The direction that most of the text runs in, give or take a half turn. */
export const mainAxis = (lines) => {
  const total = (wave) => lines.reduce((sum, box) => sum + lengthOf(box) * wave(2 * box.angle), 0);
  return Math.atan2(total(Math.sin), total(Math.cos)) / 2;
};

/** Turns every box the right way up. A short one takes the direction of the nearest line. */
export const aligned = (boxes, angle) => {
  const turned = boxes.map((box) => facing(box, angle));
  const lines = turned.filter(isLine);
  return turned.map((box) => {
    if (isLine(box)) return box;
    const [nearest] = lines.toSorted((a, b) => apart(a, box) - apart(b, box));
    const isAcross = lengthOf(box) > 1.4 && Math.abs(Math.cos(box.angle - nearest?.angle)) < 0.7;
    return isAcross ? box : { ...box, angle: nearest?.angle ?? angle };
  });
};

/** Reads a little of the largest lines both ways up, until one way is clearly the more legible. */
export const uprightAngle = async (picture, lines) => {
  const axis = mainAxis(lines);
  const legibility = async (box, angle) => {
    const sample = { ...facing(box, angle), width: Math.min(box.width, 4 * box.height), sag: 0 };
    const { text, confidence } = await recogniseText(picture, sample);
    return confidence ** 3 * Math.min(1, text.length / 4);
  };
  const onAxis = lines.filter((box) => Math.abs(Math.cos(box.angle - axis)) > 0.8);
  const size = (box) => box.height * Math.min(lengthOf(box), 8);
  let lead = 0.1;
  for (const box of onAxis.sort((a, b) => size(b) - size(a)).slice(0, 8)) {
    lead += (await legibility(box, axis)) - (await legibility(box, axis + Math.PI));
    if (Math.abs(lead) > 0.7) break;
  }
  return lead >= 0 ? axis : axis + Math.PI;
};
