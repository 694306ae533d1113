/**
 * An A4 page at about 280 dpi. Any photo may show a plate or a paper, so all get this much. It is
 * an area, since a limit on the longer side would blur a long receipt.
 */
const MAX_PIXELS = 3264 * 2448;

export const JPEG_QUALITY = 0.8;

/** The type that each resizable type is saved as. A PNG keeps its transparency. */
export const RESIZED_TYPES = {
  "image/jpeg": "image/jpeg",
  "image/heif": "image/jpeg",
  "image/png": "image/png",
};

/** The `{ width, height }` to reduce an image to, or null if it is small enough. */
export const getReducedSize = ({ width, height }) => {
  const scale = Math.sqrt(MAX_PIXELS / (width * height));
  if (scale >= 1) return null;
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
};
