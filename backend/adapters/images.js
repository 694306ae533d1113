import { invalid } from "@tendbook/domain/errors/refusal.js";
import sharp from "sharp";

const MAX_MEGAPIXELS = 120;

// Cameras write JPEGs with small flaws that every viewer forgives.
export const openImage = (bytes, options) =>
  sharp(bytes, { failOn: "truncated", limitInputPixels: false, ...options });

/** Reads the header of `image`, and refuses it if it is too large to decode. */
export const readCheckedMetadata = async (image) => {
  const metadata = await image.metadata();
  if (metadata.width * metadata.height > MAX_MEGAPIXELS * 1e6) {
    throw invalid(`image_too_large:${MAX_MEGAPIXELS}`);
  }
  return metadata;
};

/** Encodes `image` upright: as a PNG if it is transparent or black and white, else as a JPEG. */
export const toBrowserImage = async (image, { hasAlpha, bitsPerSample }) => {
  const isBilevel = bitsPerSample === 1;
  const upright = image.rotate();
  return hasAlpha || isBilevel
    ? { bytes: await upright.png(isBilevel ? { colours: 2 } : {}).toBuffer(), mime: "image/png" }
    : { bytes: await upright.jpeg({ quality: 90 }).toBuffer(), mime: "image/jpeg" };
};
