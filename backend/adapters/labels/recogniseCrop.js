import { recogniseSoftened } from "../ocr/recogniseText.js";

/** Reads `box` from a crop that is `wider` and `taller` by so many line heights. */
export const recogniseCrop = async (picture, box, { wider, taller, stretch }) => {
  const size = { width: box.width + wider * box.height, height: box.height * (1 + taller) };
  return { ...(await recogniseSoftened(picture, { ...box, ...size }, stretch)), box };
};
