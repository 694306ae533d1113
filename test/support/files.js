import { newId } from "@tendbook/domain/utils/ids.js";
import sharp from "sharp";

export { drawLeaflet as makePdf } from "../../dev/demo/papers.js";

export const blankPicture = (width = 64, height = 48, background = "#7C3AED") =>
  sharp({ create: { width, height, channels: 3, background } });

export const makePhoto = (...size) =>
  blankPicture(...size)
    .jpeg()
    .toBuffer();

/** A photo as a device's picker hands it to the offline client. */
export const pickedPhoto = async () => {
  const bytes = await makePhoto();
  return {
    key: newId(),
    name: "photo.jpg",
    mime: "image/jpeg",
    sizeBytes: bytes.length,
    content: { bytes },
  };
};
