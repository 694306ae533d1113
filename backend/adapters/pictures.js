import { invalid, Refusal } from "@tendbook/domain/errors/refusal.js";
import { PDF } from "@tendbook/domain/features/media/files.js";
import { convertScan } from "./convertScan.js";
import { createFairQueue } from "./fairQueue.js";
import { openImage, readCheckedMetadata, toBrowserImage } from "./images.js";
import { createWorkerPool } from "./workerPool.js";

const THUMBNAIL_PIXELS = 480;
/** sharp works in libuv's four threads, which every file access needs too. */
const QUEUE = { concurrency: 2 };

/** Metadata can say where a picture was taken. One without any keeps its exact bytes. */
const withoutMetadata = (bytes, { exif, xmp, iptc, comments, format }) => {
  if (!exif && !xmp && !iptc && !comments) return bytes;
  return openImage(bytes)
    .rotate()
    .toFormat(format, format === "png" ? {} : { quality: 90 })
    .toBuffer();
};

const thumbnailOf = (bytes) =>
  openImage(bytes)
    .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS, { fit: "inside", withoutEnlargement: true })
    .webp()
    .toBuffer();

const rethrowAsDamaged = (error) => {
  throw error instanceof Refusal ? error : invalid("image_damaged");
};

export const createPictures = () => {
  const heicDecoder = createWorkerPool(new URL("heicWorker.js", import.meta.url), { maxQueue: 16 });
  const enqueue = createFairQueue(QUEUE);

  const convert = async (original, mime) => {
    const metadata = await readCheckedMetadata(openImage(original));
    if (mime === "image/tiff") return convertScan(original, metadata.pages);
    if (mime === "image/avif") return toBrowserImage(openImage(original), metadata);
    if (mime === "image/heif")
      return { bytes: Buffer.from(await heicDecoder.run(original)), mime: "image/jpeg" };
    return { bytes: await withoutMetadata(original, metadata), mime };
  };

  const prepare = async (bytes, mime) => {
    const file = await convert(bytes, mime);
    return file.mime === PDF ? file : { ...file, thumbnail: await thumbnailOf(file.bytes) };
  };

  const prepareForReading = async (bytes, mime) => {
    if (["image/heif", "image/tiff"].includes(mime)) return convert(bytes, mime);
    await readCheckedMetadata(openImage(bytes));
    return { bytes, mime };
  };

  const withQueue =
    (work) =>
    (bytes, mime, { accountId } = {}) =>
      enqueue(() => work(bytes, mime), { accountId }).catch(rethrowAsDamaged);

  return {
    /**
     * An upright `{ bytes, mime, thumbnail }` that any browser shows and that holds no location. A
     * TIFF of several pages becomes a PDF, which has no thumbnail.
     */
    prepare: withQueue(prepare),
    /** A `{ bytes, mime }` that sharp can decode, for a photo that is read and not kept. */
    prepareForReading: withQueue(prepareForReading),
    close: heicDecoder.close,
  };
};
