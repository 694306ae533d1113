import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { init } from "@embedpdf/pdfium";

const WASM_PATH = createRequire(import.meta.url).resolve("@embedpdf/pdfium/pdfium.wasm");

// From PDFium's public headers.
const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;
const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;
const FPDF_BITMAP_GRAY = 1;
const WHITE = 0xffffffff;

/** About 200 dots an inch on a letter or A4 page. */
const RENDER_PIXELS = 4_000_000;
const MIN_SCAN_COVERAGE = 0.25;
const MIN_OUTLINE_OBJECTS = 50;

const loadDocument = (api, bytes) => {
  const { malloc } = api.pdfium.wasmExports;
  const filePointer = malloc(bytes.length);
  api.pdfium.HEAPU8.set(bytes, filePointer);
  const handle = api.FPDF_LoadMemDocument(filePointer, bytes.length, "");
  if (!handle) {
    const isEncrypted = [FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY].includes(api.FPDF_GetLastError());
    return { problem: isEncrypted ? "encrypted" : "damaged" };
  }

  const outputPointer = malloc(4 * Float32Array.BYTES_PER_ELEMENT);
  const outputPointers = [0, 4, 8, 12].map((offset) => outputPointer + offset);
  /** Calls `write(...pointers)`, and returns the four consecutive floats that it wrote. */
  const readFloats = (write) => {
    write(...outputPointers);
    return outputPointers.map((pointer) => api.pdfium.getValue(pointer, "float"));
  };
  return { pdf: { api, handle, readFloats }, pageCount: api.FPDF_GetPageCount(handle) };
};

/**
 * Resolves to `{ pdf, pageCount }`, or to `{ problem }`. Each document gets a WebAssembly instance
 * of its own, which is garbage collected with all that the document allocated.
 */
export const openPdf = async (bytes) => {
  const api = await init({ wasmBinary: await readFile(WASM_PATH) });
  api.PDFiumExt_Init();
  try {
    return loadDocument(api, bytes);
  } catch {
    return { problem: "damaged" };
  }
};

/** Returns the page at `index`, with its displayed size in points. */
export const loadPage = ({ api, handle: documentHandle, readFloats }, index) => {
  const handle = api.FPDF_LoadPage(documentHandle, index);
  if (!handle) throw new Error(`PDFium cannot load the page at index ${index}.`);
  return {
    api,
    handle,
    readFloats,
    width: api.FPDF_GetPageWidthF(handle),
    height: api.FPDF_GetPageHeightF(handle),
    close: () => api.FPDF_ClosePage(handle),
  };
};

/** A form object counts too, since PDF editors wrap a scanned page in one. */
const measureImageArea = ({ api, readFloats }, object) => {
  if (![FPDF_PAGEOBJ_IMAGE, FPDF_PAGEOBJ_FORM].includes(api.FPDFPageObj_GetType(object))) return 0;
  const [left, bottom, right, top] = readFloats((...pointers) =>
    api.FPDFPageObj_GetBounds(object, ...pointers),
  );
  return (right - left) * (top - bottom);
};

/** Whether `page` may show its words as an image or as outlines. */
export const isScannedPage = (page, { hasText }) => {
  const { api, handle, width, height } = page;
  const objectCount = api.FPDFPage_CountObjects(handle);
  if (objectCount >= (hasText ? MIN_OUTLINE_OBJECTS : 1)) return true;
  let imageArea = 0;
  for (let index = 0; index < objectCount; index++) {
    imageArea += measureImageArea(page, api.FPDFPage_GetObject(handle, index));
  }
  return imageArea >= MIN_SCAN_COVERAGE * width * height;
};

/** Draws `page` as a greyscale picture, without what lies in `hiddenBoxes`. */
export const renderPage = (page, { hiddenBoxes }) => {
  const { api, handle } = page;
  const scale = Math.sqrt(RENDER_PIXELS / (page.width * page.height));
  const toPixels = (points) => Math.ceil(points * scale);
  // PDFium pads each row to four bytes.
  const [width, height] = [4 * toPixels(page.width / 4), toPixels(page.height)];
  const bitmap = api.FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_GRAY, 0, 0);
  api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  api.FPDF_RenderPageBitmap(bitmap, handle, 0, 0, width, height, 0, 0);
  for (const box of hiddenBoxes) {
    const bounds = [box.x - box.width / 2, box.y - box.height / 2, box.width, box.height];
    api.FPDFBitmap_FillRect(bitmap, ...bounds.map(toPixels), WHITE);
  }
  const pixelPointer = api.FPDFBitmap_GetBuffer(bitmap);
  const data = api.pdfium.HEAPU8.slice(pixelPointer, pixelPointer + width * height);
  api.FPDFBitmap_Destroy(bitmap);
  return { data, width, height };
};
