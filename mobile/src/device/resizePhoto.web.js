import { getReducedSize, JPEG_QUALITY } from "./photoSize";

/** In a browser, expo-image-manipulator resamples in JavaScript, which blocks the page. */
export const resizePhoto = async ({ file, uri }, mime) => {
  const bitmap = await createImageBitmap(file ?? (await (await fetch(uri)).blob()));
  try {
    const size = getReducedSize(bitmap);
    if (!size) return null;
    const canvas = new OffscreenCanvas(size.width, size.height);
    const context = canvas.getContext("2d");
    context.imageSmoothingQuality = "high";
    context.drawImage(bitmap, 0, 0, size.width, size.height);
    const blob = await canvas.convertToBlob({ type: mime, quality: JPEG_QUALITY });
    return { file: blob, uri: URL.createObjectURL(blob) };
  } finally {
    bitmap.close();
  }
};
