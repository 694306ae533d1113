import sharp from "sharp";
import { estimateSlant } from "../../adapters/labels/estimateSlant.js";
import { decodePicture, wholeOf } from "../../adapters/ocr/picture.js";

const renderShearedText = async (slant) => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="48">
    <text x="30" y="36" font-family="sans-serif" font-size="32"
      transform="matrix(1 0 ${slant} 1 0 0)">MODEL HB41TE</text></svg>`;
  return decodePicture(await sharp(Buffer.from(svg)).png().toBuffer());
};

test.each([-0.3, 0, 0.2, 0.4])("estimates a shear of %d", async (expected) => {
  const picture = await renderShearedText(expected);
  expect(estimateSlant(picture, wholeOf(picture))).toBe(expected);
});
