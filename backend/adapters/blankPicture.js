import sharp from "sharp";

/** A channel's value below this is ink. Compression leaves white a little under 255. */
const PAPER_MIN_VALUE = 240;

/** True if every pixel of `thumbnail` is white or transparent. */
export const isBlankPicture = async (thumbnail) => {
  const values = await sharp(thumbnail).flatten({ background: "white" }).raw().toBuffer();
  return values.every((value) => value >= PAPER_MIN_VALUE);
};
