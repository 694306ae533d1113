import decode from "heic-decode";
import sharp from "sharp";

/** HEIC to JPEG. Decoding takes a second or two of plain computing, hence the worker. */
export default async (buffer) => {
  const { width, height, data } = await decode({ buffer });
  return sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg({ quality: 90 })
    .toBuffer();
};
