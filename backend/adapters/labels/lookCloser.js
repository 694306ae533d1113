import { cornersOf, offset } from "@tendbook/domain/features/labels/layout.js";
import { detectText } from "../ocr/detectText.js";
import { aligned } from "../ocr/orientation.js";

const PIXELS = { least: 150_000, most: 750_000 };
const IDEAL_LINE_PIXELS = 20;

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
