import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { getReducedSize, JPEG_QUALITY } from "./photoSize";

/** Resolves to a smaller, upright copy of the asset in the type `mime`, or null if it is small. */
export const resizePhoto = async ({ uri }, mime) => {
  const context = ImageManipulator.manipulate(uri);
  let original, resized;
  try {
    original = await context.renderAsync();
    const size = getReducedSize(original);
    if (!size) return null;
    resized = await context.resize(size).renderAsync();
    const format = mime === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
    return await resized.saveAsync({ format, compress: JPEG_QUALITY });
  } finally {
    // Each holds a bitmap of tens of megabytes, which cannot wait for the garbage collector.
    for (const sharedObject of [context, original, resized]) sharedObject?.release();
  }
};
