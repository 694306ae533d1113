import { cutOut } from "../ocr/picture.js";

const SAMPLE_HEIGHT = 24;
const MAX_ASPECT_RATIO = 9;
/** Horizontal shift per unit of height. Zero is first, so it wins ties. */
const SLANTS = [0, -0.1, 0.1, -0.2, 0.2, -0.3, 0.3, -0.4, 0.4];

/** Energy of the column sums' gradient, which peaks when character strokes are vertical. */
const measureColumnContrast = ({ data, width }) => {
  const sums = new Float32Array(width);
  for (let index = 0; index < data.length; index++) sums[index % width] += data[index];
  return sums.subarray(1).reduce((total, sum, index) => total + (sum - sums[index]) ** 2, 0);
};

/** The shear that perspective gives the text in `box`, as the `slant` that `cutOut` corrects. */
export const estimateSlant = (picture, box) => {
  const width = Math.min(box.width, MAX_ASPECT_RATIO * box.height);
  const sampleWidth = Math.ceil((SAMPLE_HEIGHT * width) / box.height);
  const contrasts = SLANTS.map((slant) =>
    measureColumnContrast(cutOut(picture, { ...box, width, slant }, sampleWidth, SAMPLE_HEIGHT)),
  );
  return SLANTS[contrasts.indexOf(Math.max(...contrasts))];
};
