// A phone stores a HEIC as a grid of tiles. libheif's JavaScript wrapper decodes them all at once,
// into several copies of the frame, so this calls its C API for one tile at a time.
import libheif from "libheif-js/wasm-bundle.js";
import sharp from "sharp";
import { checkPixelCount, MAX_FRAME_BYTES } from "./images.js";

// From libheif's public headers.
const COLORSPACE_RGB = 1;
const CHROMA_INTERLEAVED_RGB = 10;
const CHANNEL_INTERLEAVED = 10;
const DEFAULT_OPTIONS = 0;
const TILING_FIELDS = [
  "version",
  "columnCount",
  "rowCount",
  "tileWidth",
  "tileHeight",
  "width",
  "height",
  "topOffset",
  "leftOffset",
];

const CHANNELS = 3;
const TILE_BYTES_PER_PIXEL = 12;
const STRUCT_BYTES = 256;

const [errorPointer, outputPointer] = [STRUCT_BYTES, STRUCT_BYTES].map(libheif._malloc);

const readWord = (pointer, index = 0) => libheif.HEAPU32[pointer / 4 + index];

/** Calls a function that returns a `heif_error`, which WebAssembly writes to its first argument. */
const callChecked = (name, ...args) => {
  libheif[`_${name}`](errorPointer, ...args);
  const code = readWord(errorPointer);
  if (code) throw new Error(`${name} failed with the error code ${code}.`);
};

const withPrimaryImage = async (bytes, work) => {
  const context = libheif._heif_context_alloc();
  const file = libheif._malloc(bytes.length);
  let handle = 0;
  try {
    libheif.HEAPU8.set(bytes, file);
    callChecked("heif_context_read_from_memory_without_copy", context, file, bytes.length, 0);
    callChecked("heif_context_get_primary_image_handle", context, outputPointer);
    handle = readWord(outputPointer);
    return await work(handle);
  } finally {
    libheif._heif_image_handle_release(handle);
    libheif._heif_context_free(context);
    libheif._free(file);
  }
};

/** Returns the grid as it is displayed: rotated and mirrored, but not cropped. */
const readGrid = (handle) => {
  callChecked("heif_image_handle_get_image_tiling", handle, true, outputPointer);
  return Object.fromEntries(
    TILING_FIELDS.map((name, index) => [name, readWord(outputPointer, index)]),
  );
};

const decode = (name, handle, ...position) => {
  const format = [COLORSPACE_RGB, CHROMA_INTERLEAVED_RGB, DEFAULT_OPTIONS];
  callChecked(name, handle, outputPointer, ...format, ...position);
  return readWord(outputPointer);
};

/** Copies the part of `tile` that lies within `frame`, and frees the tile. */
const placeTile = (tile, { left, top }, frame) => {
  const plane = libheif._heif_image_get_plane_readonly(tile, CHANNEL_INTERLEAVED, outputPointer);
  const stride = readWord(outputPointer);
  const right = left + libheif._heif_image_get_width(tile, CHANNEL_INTERLEAVED);
  const bottom = top + libheif._heif_image_get_height(tile, CHANNEL_INTERLEAVED);
  const x = Math.max(left, 0);
  const rowBytes = (Math.min(right, frame.width) - x) * CHANNELS;
  for (let y = Math.max(top, 0); y < Math.min(bottom, frame.height); y++) {
    const start = plane + (y - top) * stride + (x - left) * CHANNELS;
    const row = libheif.HEAPU8.subarray(start, start + rowBytes);
    frame.pixels.set(row, (y * frame.width + x) * CHANNELS);
  }
  libheif._heif_image_release(tile);
};

const createFrame = (width, height) => ({
  width,
  height,
  pixels: Buffer.alloc(width * height * CHANNELS),
});

const toImage = ({ pixels, width, height }) =>
  sharp(pixels, { raw: { width, height, channels: CHANNELS } });

/** Yields each row of tiles as a `strip` of the picture, with the row of pixels that it starts at. */
function* decodeStrips(handle, grid) {
  const { columnCount, rowCount, tileWidth, tileHeight, width, height } = grid;
  checkPixelCount({ width: tileWidth, height: tileHeight }, TILE_BYTES_PER_PIXEL);
  // libheif's offsets tell on which side the tiles overhang, but not by how much.
  const left = grid.leftOffset ? width - columnCount * tileWidth : 0;
  const top = grid.topOffset ? height - rowCount * tileHeight : 0;
  for (let row = 0; row < rowCount; row++) {
    const tileTop = top + row * tileHeight;
    const start = Math.max(tileTop, 0);
    const strip = createFrame(width, Math.min(tileTop + tileHeight, height) - start);
    for (let column = 0; column < columnCount; column++) {
      const tile = decode("heif_image_handle_decode_image_tile", handle, column, row);
      placeTile(tile, { left: left + column * tileWidth, top: tileTop - start }, strip);
    }
    yield { strip, start };
  }
}

const decodeGrid = async (handle, grid, maxPixels) => {
  const scale = Math.min(1, Math.sqrt(maxPixels / (grid.width * grid.height)));
  const scaleLength = (length) => Math.round(length * scale);
  const frame = createFrame(scaleLength(grid.width), scaleLength(grid.height));
  for (const { strip, start } of decodeStrips(handle, grid)) {
    const top = scaleLength(start);
    const height = Math.max(1, scaleLength(start + strip.height) - top);
    const scaled = toImage(strip).resize(frame.width, height, { fit: "fill" });
    (await scaled.raw().toBuffer()).copy(frame.pixels, top * frame.width * CHANNELS);
  }
  return frame;
};

const decodeFrame = (handle, maxPixels) => {
  const width = libheif._heif_image_handle_get_width(handle);
  const height = libheif._heif_image_handle_get_height(handle);
  const grid = readGrid(handle);
  const isCropped = grid.width !== width || grid.height !== height;
  const isTiled = grid.columnCount * grid.rowCount > 1;
  if (isTiled && !isCropped) return decodeGrid(handle, grid, maxPixels);
  checkPixelCount(grid, TILE_BYTES_PER_PIXEL);
  const frame = createFrame(width, height);
  placeTile(decode("heif_decode_image", handle), { left: 0, top: 0 }, frame);
  return frame;
};

/** Resolves to the picture in the `bytes` of a HEIC, as an upright sharp image of at most `maxPixels`. */
export const decodeHeic = async (bytes, maxPixels = MAX_FRAME_BYTES / CHANNELS) =>
  toImage(await withPrimaryImage(bytes, (handle) => decodeFrame(handle, maxPixels)));
