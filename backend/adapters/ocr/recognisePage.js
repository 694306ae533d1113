import { offset } from "@tendbook/domain/features/labels/layout.js";
import { sortInReadingOrder } from "@tendbook/domain/features/media/textLayout.js";
import { detectText } from "./detectText.js";
import { aligned, isLine, lengthOf, uprightAngle } from "./orientation.js";
import { decodePicture, wholeOf } from "./picture.js";
import { recogniseProse } from "./recogniseText.js";

/** Enough to tell apart the lines of six-point print on a letter or A4 page. */
const MAX_DETECTION_PIXELS = 1_600_000;
const MAX_ENLARGEMENT = 2;
/** Narrower lines are read faster, and as accurately. */
const STRETCH = 0.85;
const MIN_CONFIDENCE = 0.6;
/** In line heights. A dense page has about 3,000; a texture that resembles text has no bound. */
const MAX_TEXT_LENGTH = 8000;

const recogniseLines = async (picture, boxes) => {
  const lines = [];
  let textLength = 0;
  for (const box of boxes) {
    const line = await recogniseProse(picture, box, STRETCH);
    if (line.confidence > MIN_CONFIDENCE) lines.push(line);
    textLength += 1 + lengthOf(box);
    if (textLength > MAX_TEXT_LENGTH) break;
  }
  return lines;
};

/** Reads all of the text in `picture`, as `{ width, height, lines }` of the page turned upright. */
export const recognisePage = async (picture) => {
  const pixels = Math.min(MAX_DETECTION_PIXELS, MAX_ENLARGEMENT * picture.data.length);
  // Detection is the worker process's peak, so what came before it is freed first.
  globalThis.gc?.();
  const boxes = await detectText(picture, wholeOf(picture), pixels);
  const angle = await uprightAngle(picture, boxes.filter(isLine));
  const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const width = picture.width * cos + picture.height * sin;
  const height = picture.width * sin + picture.height * cos;

  const toUprightLine = ({ text, confidence, box }) => {
    const { along, down } = offset(wholeOf(picture), box, angle);
    const centre = { x: width / 2 + along, y: height / 2 + down };
    return {
      text,
      confidence,
      box: { ...centre, width: box.width, height: box.height, angle: 0 },
    };
  };
  const lines = await recogniseLines(picture, aligned(boxes, angle));
  return { width, height, lines: sortInReadingOrder(lines.map(toUprightLine)) };
};

export const recognisePhoto = async (source) => recognisePage(await decodePicture(source));
