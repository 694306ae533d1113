import { invalid, Refusal } from "@tendbook/domain/errors/refusal.js";
import sharp from "sharp";
import { createWorkerPool } from "./workerPool.js";

const MAX_MEGAPIXELS = 120;
const THUMBNAIL_PIXELS = 480;

// Cameras write JPEGs with small flaws that every viewer forgives.
const open = (bytes) => sharp(bytes, { failOn: "truncated", limitInputPixels: false });

/** Metadata can say where a picture was taken. One without any keeps its exact bytes. */
const withoutMetadata = (bytes, { exif, xmp, iptc, comments, format }) => {
  if (!exif && !xmp && !iptc && !comments) return bytes;
  return open(bytes)
    .rotate()
    .toFormat(format, format === "png" ? {} : { quality: 90 })
    .toBuffer();
};

const thumbnailOf = (bytes) =>
  open(bytes)
    .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS, { fit: "inside", withoutEnlargement: true })
    .webp()
    .toBuffer();

export const createPictures = () => {
  const heicDecoder = createWorkerPool(new URL("heicWorker.js", import.meta.url), { maxQueue: 16 });

  const convert = async (original, mime) => {
    const metadata = await open(original).metadata();
    if (metadata.width * metadata.height > MAX_MEGAPIXELS * 1e6) {
      throw invalid(`image_too_large:${MAX_MEGAPIXELS}`);
    }
    const picture =
      mime === "image/heif"
        ? { bytes: Buffer.from(await heicDecoder.run(original)), mime: "image/jpeg" }
        : { bytes: await withoutMetadata(original, metadata), mime };
    return { ...picture, thumbnail: await thumbnailOf(picture.bytes) };
  };

  return {
    /** An upright `{ bytes, mime, thumbnail }` that any browser shows and that holds no location. */
    prepare: (bytes, mime) =>
      convert(bytes, mime).catch((error) => {
        throw error instanceof Refusal ? error : invalid("image_damaged");
      }),
    close: heicDecoder.close,
  };
};
