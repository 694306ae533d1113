import { buffer } from "node:stream/consumers";
import { invalid } from "@tendbook/domain/errors/refusal.js";
import { checkFileSize, PDF } from "@tendbook/domain/features/media/files.js";
import { openImage, readCheckedMetadata, toBrowserImage } from "./images.js";

const MAX_PAGES = 100;
const A4_WIDTH_POINTS = 595;

/** Returns `{ bytes, mime }` for a PDF with a page for the `bytes` of each JPEG or PNG. */
export const imagesToPdf = async (pages) => {
  // Loaded on first use, since most servers never get such a scan.
  const { default: PdfDocument } = await import("pdfkit");
  const pdf = new PdfDocument({ autoFirstPage: false });
  for (const { bytes } of pages) {
    const image = pdf.openImage(bytes);
    const size = [A4_WIDTH_POINTS, (A4_WIDTH_POINTS * image.height) / image.width];
    pdf.addPage({ size, margin: 0 }).image(image, 0, 0, { width: A4_WIDTH_POINTS });
  }
  pdf.end();
  return { bytes: await buffer(pdf), mime: PDF };
};

/** Converts a TIFF to `{ bytes, mime }`: an image if it has one page, and otherwise a PDF. */
export const convertScan = async (tiff, pageCount = 1) => {
  if (pageCount > MAX_PAGES) throw invalid(`too_many_pages:${MAX_PAGES}`);
  const pages = [];
  let sizeBytes = 0;
  for (let page = 0; page < pageCount; page++) {
    const image = openImage(tiff, { page });
    const converted = await toBrowserImage(image, await readCheckedMetadata(image));
    sizeBytes += converted.bytes.length;
    checkFileSize(sizeBytes);
    pages.push(converted);
  }
  return pageCount === 1 ? pages[0] : imagesToPdf(pages);
};
