import sharp from "sharp";

const PRINT_PIXELS = 900;

/** A JPEG goes into a PDF as it is; any other format would be stored several times larger. */
export const toPrintPicture = async (bytes, maxPixels = PRINT_PIXELS) => {
  const jpeg = await sharp(bytes, { failOn: "truncated", limitInputPixels: false })
    .resize(maxPixels, maxPixels, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 82 })
    .toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString("base64")}`;
};
