import { PDF } from "@tendbook/domain/features/media/files.js";
import { readSource } from "../readSource.js";
import { isScannedPage, loadPage, openPdf, renderPage } from "./pdfium.js";
import { readTextLayer } from "./textLayer.js";

/** A scan often has a text layer of a few words: a page number, a stamp or a website's footer. */
const MAX_STAMP_LENGTH = 200;

const loadOcr = () => import("../ocr/recognisePage.js");

const needsOcr = (page, lines) => {
  const textLength = lines.reduce((sum, { text }) => sum + text.length, 0);
  return textLength <= MAX_STAMP_LENGTH && isScannedPage(page, { hasText: textLength > 0 });
};

const scaleLine = ({ box, ...line }, scale) => ({
  ...line,
  box: {
    x: box.x * scale,
    y: box.y * scale,
    width: box.width * scale,
    height: box.height * scale,
    angle: 0,
  },
});

/** Returns the text layer of a page, with a `picture` of the rest if that needs OCR. */
const extractPage = (pdf, index) => {
  try {
    const page = loadPage(pdf, index);
    const lines = readTextLayer(page);
    const hiddenBoxes = lines.map(({ box }) => box);
    const picture = needsOcr(page, lines) ? renderPage(page, { hiddenBoxes }) : null;
    page.close();
    return { layer: { width: page.width, height: page.height, lines }, picture };
  } catch {
    // PDFium also traps, such as when a page exceeds its memory limit.
    return { layer: { width: 0, height: 0, lines: [] }, isDamaged: true };
  }
};

const addRecognisedLines = async (layer, picture) => {
  const { recognisePage } = await loadOcr();
  const scan = await recognisePage(picture);
  const layerLines = layer.lines.map((line) => scaleLine(line, picture.width / layer.width));
  return { ...scan, lines: [...scan.lines, ...layerLines] };
};

/**
 * Extracts pages up to the first that needs OCR, so that the document's memory is free during
 * that, or up to a damaged one, after which the instance is unusable.
 */
const extractPages = async (source, startIndex, endIndex) => {
  const { pdf, pageCount = null, problem = null } = await openPdf(await readSource(source));
  const layers = [];
  for (let index = startIndex; index < Math.min(pageCount, endIndex); index++) {
    const { layer, picture, isDamaged } = extractPage(pdf, index);
    if (picture) return { layers, scan: { layer, picture }, pageCount, problem };
    layers.push(layer);
    if (isDamaged) return { layers, pageCount, problem: "damaged" };
  }
  return { layers, pageCount, problem };
};

const readPdf = async (source, startIndex, endIndex) => {
  const { layers, scan, ...document } = await extractPages(source, startIndex, endIndex);
  const scannedPages = scan ? [await addRecognisedLines(scan.layer, scan.picture)] : [];
  return { ...document, pages: [...layers, ...scannedPages] };
};

export default async function readPages({ source, mime, startIndex, endIndex }) {
  if (mime === PDF) return readPdf(source, startIndex, endIndex);
  const { recognisePhoto } = await loadOcr();
  return { pages: [await recognisePhoto(source)], pageCount: 1, problem: null };
}
