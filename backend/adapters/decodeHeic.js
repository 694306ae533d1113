// A phone stores a HEIC as a grid of tiles. libheif's JavaScript wrapper decodes them all at once,
// into several copies of the frame, so this calls its C API for one tile at a time.
import libheif from "libheif-js/wasm-bundle.js";
import sharp from "sharp";
import { checkPixelCount } from "./images.js";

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
const TILE_BYTES_PER_PIXEL = 15;
const STRUCT_BYTES = 256;

const [errorPointer, outputPointer] = [STRUCT_BYTES, STRUCT_BYTES].map(libheif._malloc);

const readWord = (pointer, index = 0) => libheif.HEAPU32[pointer / 4 + index];

/** Calls a function that returns a `heif_error`, which WebAssembly writes to its first argument. */
const callChecked = (name, ...args) => {
  libheif[`_${name}`](errorPointer, ...args);
  const code = readWord(errorPointer);
  if (code) throw new Error(`${name} failed with the error code ${code}.`);
};

const withPrimaryImage = (bytes, work) => {
  const context = libheif._heif_context_alloc();
  const file = libheif._malloc(bytes.length);
  let handle = 0;
  try {
    libheif.HEAPU8.set(bytes, file);
    callChecked("heif_context_read_from_memory_without_copy", context, file, bytes.length, 0);
    callChecked("heif_context_get_primary_image_handle", context, outputPointer);
    handle = readWord(outputPointer);
    return work(handle);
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

const decodeGrid = (handle, grid, frame) => {
  const { columnCount, rowCount, tileWidth, tileHeight } = grid;
  checkPixelCount({ width: tileWidth, height: tileHeight }, TILE_BYTES_PER_PIXEL);
  // libheif's offsets tell on which side the tiles overhang, but not by how much.
  const left = grid.leftOffset ? frame.width - columnCount * tileWidth : 0;
  const top = grid.topOffset ? frame.height - rowCount * tileHeight : 0;
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const tile = decode("heif_image_handle_decode_image_tile", handle, column, row);
      placeTile(tile, { left: left + column * tileWidth, top: top + row * tileHeight }, frame);
    }
  }
};

const decodeFrame = (handle) => {
  const width = libheif._heif_image_handle_get_width(handle);
  const height = libheif._heif_image_handle_get_height(handle);
  const frame = { width, height, pixels: Buffer.alloc(width * height * CHANNELS) };
  const grid = readGrid(handle);
  const isCropped = grid.width !== width || grid.height !== height;
  if (isCropped) {
    checkPixelCount(grid, TILE_BYTES_PER_PIXEL);
    placeTile(decode("heif_decode_image", handle), { left: 0, top: 0 }, frame);
  } else {
    decodeGrid(handle, grid, frame);
  }
  return frame;
};

/** Returns the picture in the `bytes` of a HEIC as an upright sharp image. */
export const decodeHeic = (bytes) => {
  const { pixels, width, height } = withPrimaryImage(bytes, decodeFrame);
  return sharp(pixels, { raw: { width, height, channels: CHANNELS } });
};
