import { detectText } from "../ocr/detectText.js";
import { wholeOf, withLocalContrast } from "../ocr/picture.js";

const LARGE_PHOTO_PIXELS = 4_000_000;
const VIEW_PIXELS = { small: 400_000, large: 750_000 };

const usualPixels = ({ data }) =>
  data.length > LARGE_PHOTO_PIXELS ? VIEW_PIXELS.large : VIEW_PIXELS.small;

const asItIs = (picture) => detectText(picture, wholeOf(picture), usualPixels(picture));

const forFaintOrFarPrint = (picture) => {
  const pixels = Math.min(1_800_000, 2 * picture.data.length);
  return detectText(picture, wholeOf(picture), pixels, withLocalContrast);
};

const forSidewaysPrint = async (picture) => {
  const turn = { width: picture.height, height: picture.width, angle: Math.PI / 2 };
  const boxes = await detectText(
    picture,
    { ...wholeOf(picture), ...turn },
    2 * usualPixels(picture),
  );
  return boxes.filter(({ angle }) => Math.abs(Math.sin(angle)) > 0.7);
};

/** Ways to find text in a whole photo, each tried only if those before it found no plate. */
export const WIDE_LOOKS = [asItIs, forFaintOrFarPrint, forSidewaysPrint];
