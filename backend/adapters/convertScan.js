import { buffer } from "node:stream/consumers";
import { invalid } from "@tendbook/domain/errors/refusal.js";
import { checkFileSize } from "@tendbook/domain/features/media/files.js";
import { openImage, readCheckedMetadata, toBrowserImage } from "./images.js";

const MAX_PAGES = 100;
const A4_WIDTH_POINTS = 595;

/** Returns the bytes of a PDF with a page for each of `pages`, the bytes of a JPEG or PNG. */
export const imagesToPdf = async (pages) => {
  // Loaded on first use, since most servers never get such a scan.
  const { default: PdfDocument } = await import("pdfkit");
  const pdf = new PdfDocument({ autoFirstPage: false });
  for (const bytes of pages) {
    const image = pdf.openImage(bytes);
    const size = [A4_WIDTH_POINTS, (A4_WIDTH_POINTS * image.height) / image.width];
    pdf.addPage({ size, margin: 0 }).image(image, 0, 0, { width: A4_WIDTH_POINTS });
  }
  pdf.end();
  return buffer(pdf);
};

/** Returns the bytes of a PDF of the TIFF at `path`. */
export const convertScan = async (path, pageCount) => {
  if (pageCount > MAX_PAGES) throw invalid(`too_many_pages:${MAX_PAGES}`);
  const pages = [];
  let sizeBytes = 0;
  for (let page = 0; page < pageCount; page++) {
    const image = openImage(path, { page });
    const bytes = await toBrowserImage(image, await readCheckedMetadata(image)).toBuffer();
    sizeBytes += bytes.length;
    checkFileSize(sizeBytes);
    pages.push(bytes);
  }
  return imagesToPdf(pages);
};
