import { cutOut } from "../ocr/picture.js";

const SAMPLE_HEIGHT = 24;
const MAX_ASPECT_RATIO = 9;
/** Horizontal shift per unit of height. Zero is first, so it wins ties. */
const SLANTS = [0, -0.1, 0.1, -0.2, 0.2, -0.3, 0.3, -0.4, 0.4];
const MAX_SHIFT = Math.ceil((Math.max(...SLANTS) * SAMPLE_HEIGHT) / 2);

/** Energy of the column sums' gradient, which peaks when `slant` makes the strokes vertical. */
const measureColumnContrast = ({ data, width, height }, slant) => {
  const sums = new Int32Array(Math.max(0, width - 2 * MAX_SHIFT));
  for (let row = 0; row < height; row++) {
    const start = row * width + MAX_SHIFT + Math.round(slant * (row + 0.5 - height / 2));
    for (let column = 0; column < sums.length; column++) sums[column] += data[start + column];
  }
  return sums.subarray(1).reduce((total, sum, index) => total + (sum - sums[index]) ** 2, 0);
};

/** The shear that perspective gives the text in `box`, as the `slant` that `cutOut` corrects. */
export const estimateSlant = (picture, box) => {
  const width = Math.min(box.width, MAX_ASPECT_RATIO * box.height);
  const sampleWidth = Math.ceil((SAMPLE_HEIGHT * width) / box.height);
  const sample = cutOut(picture, { ...box, width }, sampleWidth, SAMPLE_HEIGHT);
  const contrasts = SLANTS.map((slant) => measureColumnContrast(sample, slant));
  return SLANTS[contrasts.indexOf(Math.max(...contrasts))];
};
