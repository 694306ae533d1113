import { readFile, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { brotliCompress, constants } from "node:zlib";
import { listFiles, OUTPUT_DIRECTORY } from "./output.js";

// Quality 11 takes more than twice as long, for files that are about 2% smaller.
const OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };

const compressFile = async (path) =>
  writeFile(`${path}.br`, await promisify(brotliCompress)(await readFile(path), OPTIONS));

/** Writes a Brotli copy beside each script, which the server sends in its place. */
export const compressFiles = () =>
  Promise.all(
    listFiles(OUTPUT_DIRECTORY)
      .filter((path) => /\.(js|wasm)$/.test(path))
      .map(compressFile),
  );
