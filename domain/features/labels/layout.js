// A box is `{ x, y, width, height, angle }`: its centre, its size, and the direction in which
// its text runs, in radians clockwise. Plates may lie at any angle in a photo.

export const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** Where the centre of `to` lies from that of `from`, along and below text running at `angle`. */
export const offset = (from, to, angle = from.angle) => {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { along: dx * cos + dy * sin, down: dy * cos - dx * sin };
};

/** The point that lies `along` and `down` from the centre of `box`. */
export const pointIn = (box, along, down) => {
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  return { x: box.x + along * cos - down * sin, y: box.y + along * sin + down * cos };
};

export const containsCentre = (box, other) => {
  const { along, down } = offset(box, other);
  return Math.abs(along) < box.width / 2 && Math.abs(down) < box.height / 2;
};

/** The part of `box` between two fractions of its width. */
export const slice = (box, from, to) => ({
  ...box,
  ...pointIn(box, ((from + to - 1) / 2) * box.width, 0),
  width: (to - from) * box.width,
});

/** The top left and bottom right corners of `box`. */
export const cornersOf = (box) =>
  [-0.5, 0.5].map((end) => pointIn(box, end * box.width, end * box.height));

/** The area at `angle` that holds all the boxes, with `margin` round them. */
export const areaAround = (boxes, angle, margin) => {
  const origin = { x: 0, y: 0, angle };
  const corners = boxes.flatMap(cornersOf).map((corner) => offset(origin, corner));
  const [[left, right], [top, bottom]] = ["along", "down"].map((way) => {
    const places = corners.map((corner) => corner[way]);
    return [Math.min(...places) - margin, Math.max(...places) + margin];
  });
  const centre = pointIn(origin, (left + right) / 2, (top + bottom) / 2);
  return { ...centre, width: right - left, height: bottom - top, angle };
};

/** Rows bend round a tank, so the way from one box to the next is between their directions. */
const between = (a, b) => {
  const turn = Math.atan(Math.tan(b.angle - a.angle));
  const { along, down } = offset(a, b, a.angle + turn / 2);
  return {
    along,
    down,
    gapAlong: Math.abs(along) - (a.width + b.width) / 2,
    gapDown: Math.abs(down) - (a.height + b.height) / 2,
  };
};

/** Whether `b` carries on the text of `a` after no more than a space. */
export const runsOn = (a, b) => {
  const { along, down, gapAlong } = between(a, b);
  const height = Math.min(a.height, b.height);
  const isAlike = Math.abs(a.height - b.height) < 0.3 * height && Math.abs(down) < 0.25 * height;
  return isAlike && along > 0 && Math.abs(gapAlong) < 0.4 * height;
};

/**
 * How far, in lines, a column of two values has slipped from two stacked captions, as it does when
 * it is overprinted on a ready-made label. Infinite unless they are spaced alike and close to level.
 */
export const slip = ([captionA, captionB], [valueA, valueB]) => {
  const [captions, values] = [between(captionA, captionB), between(valueA, valueB)];
  const { along, down, gapAlong } = between(captionA, valueA);
  const line = (captionA.height + valueA.height) / 2;
  const isStacked = captions.gapAlong < 0 && values.gapAlong < 0 && captions.gapDown < 3 * line;
  const spacingError = Math.abs(captions.down - values.down);
  const isSpacedAlike = spacingError < 0.4 * Math.abs(captions.down);
  const isBeside = along > 0 && gapAlong > -line && gapAlong < 20 * line;
  const isLevel = Math.abs(down) < 0.8 * line + 0.08 * gapAlong;
  return isStacked && isSpacedAlike && isBeside && isLevel
    ? (Math.abs(down) + spacingError + 0.2 * gapAlong) / line
    : Infinity;
};

/** Whether `value` is in the row directly above `caption` and overlaps it horizontally. */
export const isDirectlyAbove = (value, caption) => {
  const { down, gapAlong, gapDown } = between(caption, value);
  return down < -caption.height / 2 && gapAlong < 0 && gapDown < caption.height;
};

/** From 0 to 1: how well `value` is placed to be what `caption` names. */
export const closeness = (caption, value) => {
  const { along, down, gapAlong, gapDown } = between(caption, value);
  const line = caption.height;
  const offRow = Math.abs(down) / ((caption.height + value.height) / 2);
  if (along > 0 && gapAlong > -line && offRow < 1.1) {
    return Math.max(0, 0.95 - 0.55 * offRow ** 2 - (0.012 * Math.max(0, gapAlong)) / line);
  }
  if (offRow < 0.5) return 0;
  // A barcode beside a caption pushes its printed value down a row or two.
  if (gapAlong > 2 * line) {
    return along > 0 && down > 0 && gapAlong < 8 * line && gapDown < 2 * line ? 0.3 : 0;
  }
  const offLeftEdge = Math.abs(along - (value.width - caption.width) / 2);
  const offColumn = Math.min(Math.abs(along), offLeftEdge, 6 * line);
  const distance = (0.16 * Math.max(0, gapDown) + 0.04 * offColumn) / line;
  return Math.max(0, (down > 0 ? 0.85 : 0.5) - distance);
};
