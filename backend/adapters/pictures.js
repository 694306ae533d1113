import { invalid, Refusal } from "@tendbook/domain/errors/refusal.js";
import { PDF } from "@tendbook/domain/features/media/files.js";
import { withFairQueue } from "./fairQueue.js";
import { estimateDecodeMb, openImage, readCheckedMetadata } from "./images.js";
import runOperation from "./pictureOperations.js";

export const THUMBNAIL_PIXELS = 480;

const WORKER_URL = new URL("pictureOperations.js", import.meta.url);
const THUMBNAIL = { maxSide: THUMBNAIL_PIXELS, format: "webp", quality: 80 };
/** sharp works in libuv's four threads, which every file access needs too. */
const QUEUE = { concurrency: 2 };
/** Enough to turn the 8 megapixels that the app sends, so that its photos never wait for the worker. */
const MAX_IN_PROCESS_MB = 25;
/** Only a JPEG shrinks as it is decoded. For any other, sharp holds hundreds of its rows. */
const MAX_IN_PROCESS_PIXELS = 8_000_000;
/** A picture that takes more is converted to one that streams, since OCR decodes it too. */
const MAX_UNCONVERTED_MB = 48;

const isBrowserFormat = ({ format }) => !["heif", "tiff"].includes(format);

const isSmall = (metadata) =>
  isBrowserFormat(metadata) &&
  estimateDecodeMb(metadata) <= MAX_IN_PROCESS_MB &&
  (metadata.format === "jpeg" || metadata.width * metadata.height <= MAX_IN_PROCESS_PIXELS);

const isReadable = (metadata) =>
  isBrowserFormat(metadata) && estimateDecodeMb(metadata) <= MAX_UNCONVERTED_MB;

/** Metadata can say where a picture was taken. */
const isStorable = ({ exif, xmp, iptc, comments, ...metadata }) =>
  isReadable(metadata) && !exif && !xmp && !iptc && !comments;

/** libvips gives no error codes. A full disk is the server's failure, and the upload is retried. */
const rethrowAsDamaged = (error) => {
  const isWriteError = error.syscall || /write error|No space left/i.test(error.message);
  throw error instanceof Refusal || isWriteError ? error : invalid("image_damaged");
};

/** Every method takes `{ accountId }` last. A converted file is written beside its original. */
export const createPictures = ({ workerProcess }) => {
  const worker = workerProcess.openModule(WORKER_URL);
  const runInProcess = withFairQueue(runOperation, QUEUE);

  const run = (input, metadata, options) => {
    if (isSmall(metadata)) return runInProcess(input, options);
    // HEIC's decoder is WebAssembly, whose memory never shrinks.
    return worker.run(input, { ...options, endsProcess: metadata.compression === "hevc" });
  };

  const shrink = async (path, output, options) =>
    run({ operation: "shrink", path, ...output }, await openImage(path).metadata(), options);

  const convertUnless = async (isUsable, { path, mime }, options) => {
    const metadata = await readCheckedMetadata(openImage(path));
    if (isUsable(metadata)) return { path, mime };
    const outputPath = `${path}.converted`;
    const input = { operation: "convert", path, outputPath };
    return { path: outputPath, mime: await run(input, metadata, options) };
  };

  const prepare = async (original, options) => {
    const file = await convertUnless(isStorable, original, options);
    if (file.mime === PDF) return file;
    return { ...file, thumbnail: await shrink(file.path, THUMBNAIL, options) };
  };

  return {
    /**
     * Turns a `{ path, mime }` into an upright `{ path, mime, thumbnail }` that any browser shows
     * and that holds no location. A TIFF of several pages becomes a PDF, which has no thumbnail.
     */
    prepare: (file, options) => prepare(file, options).catch(rethrowAsDamaged),
    /** Returns a `{ path, mime }` that the text reader takes, for a photo that is not kept. */
    prepareForReading: (file, options) =>
      convertUnless(isReadable, file, options).catch(rethrowAsDamaged),
    /** Returns the bytes of a smaller copy, given `{ maxSide, maxPixels, format, quality }`. */
    shrink,
  };
};
