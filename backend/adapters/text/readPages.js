import { PDF } from "@tendbook/domain/features/media/files.js";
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

const readPdf = async (bytes, { startIndex = 0, maxPages, maxScannedPages = Infinity }) => {
  const { pdf, pageCount = null, problem } = await openPdf(bytes);
  if (problem) return { pages: [], pageCount, problem };
  const pages = [];
  const endIndex = Math.min(pageCount, startIndex + maxPages);
  let scannedCount = 0;
  for (let index = startIndex; index < endIndex && scannedCount < maxScannedPages; index++) {
    const { layer, picture, isDamaged } = extractPage(pdf, index);
    pages.push(picture ? await addRecognisedLines(layer, picture) : layer);
    // An instance is unusable after a trap. The next batch opens another.
    if (isDamaged) return { pages, pageCount, problem: "damaged" };
    if (picture) scannedCount++;
  }
  return { pages, pageCount, problem: null };
};

export default async function readPages({ bytes, mime, ...limits }) {
  if (mime === PDF) return readPdf(bytes, limits);
  const { recognisePhoto } = await loadOcr();
  return { pages: [await recognisePhoto(bytes)], pageCount: 1, problem: null };
}
