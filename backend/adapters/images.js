import { invalid } from "@tendbook/domain/errors/refusal.js";
import sharp from "sharp";

const MAX_MEGAPIXELS = 120;
/** What one picture's pixels may take: 600 MB, less the two processes themselves and a margin. */
const MAX_PIXEL_BYTES = 300e6;
/** A picture whose frame would take more is reduced, if it can be as it is decoded. */
export const MAX_FRAME_BYTES = 200e6;
/** A picture is never reduced to less than the app sends. */
const MIN_REDUCED_PIXELS = 8e6;
/** A palette takes five bytes a pixel to compute. */
const MAX_PALETTE_PIXELS = 20_000_000;

/** The most bytes per pixel, by codec, of decoders that hold a whole frame. */
const WHOLE_FRAME_BYTES = { webp: 4.6, gif: 5.8, av1: 18.5 };
/** For each pixel of the output, since libwebp scales as it decodes. */
const WEBP_FRAME_BYTES = 8;
const SAMPLE_BYTES = { uchar: 1, ushort: 2 };

// No picture is opened twice, and the cache would keep decoded frames and open files.
sharp.cache(false);
// Each thread holds rows of its own.
sharp.concurrency(1);

// Cameras write JPEGs with small flaws that every viewer forgives.
export const openImage = (source, options) =>
  sharp(source, { failOn: "truncated", limitInputPixels: false, ...options });

const getFrameBytesPerPixel = ({ channels, depth }) => channels * (SAMPLE_BYTES[depth] ?? 4);

/** Any other decoder streams, a few rows or tiles at a time. */
const getDecoderBytesPerPixel = (metadata) => {
  const { format, compression, isProgressive, chromaSubsampling, channels, depth } = metadata;
  if (compression === "av1") return WHOLE_FRAME_BYTES.av1 * SAMPLE_BYTES[depth];
  const wholeFrameBytes = WHOLE_FRAME_BYTES[format];
  if (wholeFrameBytes || !isProgressive) return wholeFrameBytes ?? 0;
  if (format === "jpeg") return chromaSubsampling === "4:2:0" ? 3 : 2 * channels;
  return getFrameBytesPerPixel(metadata);
};

const getRotationBytesPerPixel = (metadata) =>
  metadata.orientation > 1 ? getFrameBytesPerPixel(metadata) : 0;

/** The frames that are held after scaling: a WebP's, and that of a picture that is turned. */
const getScaledBytesPerPixel = (metadata) =>
  (metadata.format === "webp" ? WEBP_FRAME_BYTES : 0) + getRotationBytesPerPixel(metadata);

/** The memory that it takes to decode a picture and turn it upright, given its `metadata`. */
export const estimateDecodeMb = (metadata) => {
  const decoderBytes = getDecoderBytesPerPixel(metadata) + getRotationBytesPerPixel(metadata);
  const bytesPerPixel = Math.max(decoderBytes, getScaledBytesPerPixel(metadata));
  return (metadata.width * metadata.height * bytesPerPixel) / 1e6;
};

export const checkPixelCount = ({ width, height }, bytesPerPixel, reservedBytes = 0) => {
  const maxPixels = (MAX_PIXEL_BYTES - reservedBytes) / bytesPerPixel;
  const maxMegapixels = Math.min(MAX_MEGAPIXELS, Math.floor(maxPixels / 1e6));
  if (width * height > maxMegapixels * 1e6) throw invalid(`image_too_large:${maxMegapixels}`);
};

/** Reads the header of `image`, and refuses it if it is too large to decode. */
export const readCheckedMetadata = async (image) => {
  const metadata = await image.metadata();
  const scaledBytes = MIN_REDUCED_PIXELS * getScaledBytesPerPixel(metadata);
  checkPixelCount(metadata, getDecoderBytesPerPixel(metadata), scaledBytes);
  return metadata;
};

/** Returns `image` with at most `maxPixels` and `maxSide`, given its size. */
export const fitImage = (
  image,
  { width, height },
  { maxPixels = Infinity, maxSide = Infinity },
) => {
  const longSide = Math.max(width, height);
  const side = Math.min(maxSide, Math.ceil(longSide * Math.sqrt(maxPixels / (width * height))));
  return side < longSide ? image.resize(side, side, { fit: "inside" }) : image;
};

/** Returns `image` upright: as a PNG if it is one, or transparent, or bilevel, else as a JPEG. */
export const toBrowserImage = (image, metadata) => {
  const { format, hasAlpha, bitsPerSample, width, height } = metadata;
  const spareBytes = MAX_PIXEL_BYTES - width * height * getDecoderBytesPerPixel(metadata);
  const maxPixels = Math.min(MAX_FRAME_BYTES, spareBytes) / getScaledBytesPerPixel(metadata);
  const upright = fitImage(image, metadata, { maxPixels }).rotate();
  const isBilevel = bitsPerSample === 1;
  if (format === "png" || hasAlpha || isBilevel) {
    return upright.png(isBilevel && width * height <= MAX_PALETTE_PIXELS ? { colours: 2 } : {});
  }
  // To optimise its coding, the encoder would hold five bytes for each pixel.
  return upright.jpeg({ quality: 90, optimiseCoding: false });
};
