import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

const WASM = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm");
prepareZXingModule({ overrides: { wasmBinary: readFileSync(WASM) } });

/** The text of each QR code in a PNG. */
export const readQrCodes = async (png) =>
  (await readBarcodes(png, { formats: ["QRCode"] })).map(({ text }) => text);
