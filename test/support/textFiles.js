import { buffer } from "node:stream/consumers";
import PdfDocument from "pdfkit";
import sharp from "sharp";

/** Builds a PDF with one page for each `drawPage(pdf)`. `options` are pdfkit's. */
export const buildPdf = (pageDrawers, options) => {
  const pdf = new PdfDocument({ autoFirstPage: false, ...options });
  for (const drawPage of pageDrawers) drawPage(pdf.addPage());
  pdf.end();
  return buffer(pdf);
};

/** Builds a PDF with one page for each of `texts`. */
export const buildTextPdf = (texts, options) =>
  buildPdf(
    texts.map((text) => (pdf) => pdf.text(text)),
    options,
  );

/** Renders `lines` as a JPEG that is turned clockwise by `degrees`. */
export const renderTextPhoto = (lines, { degrees = 0 } = {}) => {
  const elements = lines.map(
    (line, index) => `<text x="40" y="${80 + 50 * index}" font-size="30">${line}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="700" height="400"
    font-family="Liberation Sans"><rect width="700" height="400" fill="white"/>${elements.join("")}</svg>`;
  return sharp(Buffer.from(svg)).rotate(degrees, { background: "white" }).jpeg().toBuffer();
};
