import { offset, pointIn } from "@tendbook/domain/features/labels/layout.js";
import { detectText } from "../ocr/detectText.js";
import { aligned } from "../ocr/orientation.js";

const PIXELS = { least: 150_000, most: 1_100_000 };
const IDEAL_LINE_PIXELS = 22;

const cornersOf = (box) =>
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

/** How far inside `area` a box lies, in its own heights. Near zero, the edge has cut it off. */
export const depthIn = (area, box) => {
  const depths = cornersOf(box).flatMap((corner) => {
    const { along, down } = offset(area, corner);
    return [area.width / 2 - Math.abs(along), area.height / 2 - Math.abs(down)];
  });
  return Math.min(...depths) / box.height;
};

/** The upright boxes in an upright area, detected at the size that suits print of `lineHeight`. */
export const lookCloser = async (picture, area, lineHeight, enhance) => {
  const ideal = area.width * area.height * (IDEAL_LINE_PIXELS / lineHeight) ** 2;
  const pixels = Math.max(PIXELS.least, Math.min(PIXELS.most, ideal));
  return aligned(await detectText(picture, area, pixels, enhance), area.angle);
};
