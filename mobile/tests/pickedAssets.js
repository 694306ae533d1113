import { File, Paths } from "expo-file-system";

export const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 0, 0]);
export const PNG_BYTES = new Uint8Array([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);

/** Writes a file to the cache, and returns it as a picker's asset. */
export const createAsset = (fileName, bytes = JPEG_BYTES) => {
  const file = new File(Paths.cache, fileName);
  file.write(bytes);
  return { uri: file.uri, fileName };
};
