// These run in the server's process for a picture that streams, and otherwise in the worker process.
import { readFile, writeFile } from "node:fs/promises";
import { checkFileSize, PDF } from "@tendbook/domain/features/media/files.js";
import { convertScan } from "./convertScan.js";
import { fitImage, openImage, toBrowserImage } from "./images.js";

const openHeic = async (path) => {
  const { decodeHeic } = await import("./decodeHeic.js");
  return decodeHeic(await readFile(path));
};

/** Writes the picture to `outputPath` with no metadata, and returns its new type. */
const convert = async ({ path, outputPath }) => {
  const { format, compression, pages } = await openImage(path).metadata();
  if (format === "tiff" && pages > 1) {
    await writeFile(outputPath, await convertScan(path, pages));
    return PDF;
  }
  const image = compression === "hevc" ? await openHeic(path) : openImage(path);
  const output = await toBrowserImage(image, await image.metadata()).toFile(outputPath);
  if (format === "tiff") checkFileSize(output.size);
  return `image/${output.format}`;
};

const shrink = async ({ path, format, quality, ...limits }) => {
  const image = openImage(path);
  return fitImage(image, await image.metadata(), limits)
    .flatten(format === "jpeg" && { background: "white" })
    .toFormat(format, { quality })
    .toBuffer();
};

const OPERATIONS = { convert, shrink };

export default (input) => OPERATIONS[input.operation](input);
