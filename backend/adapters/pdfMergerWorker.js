import { PDFDocument } from "@cantoo/pdf-lib";
import { PDF } from "@tendbook/domain/features/media/files.js";

/** Shops often encrypt a receipt against editing only, and the empty password then opens it. */
const loadPdf = (bytes) => PDFDocument.load(bytes, { password: "", updateMetadata: false });

const appendPages = async (target, bytes) => {
  const source = await loadPdf(bytes);
  for (const page of await target.copyPages(source, source.getPageIndices())) target.addPage(page);
};

const extractPages = async ({ bytes }) => {
  const pdf = await PDFDocument.create();
  try {
    await appendPages(pdf, bytes);
    const pageCount = pdf.getPageCount();
    return pageCount ? { bytes: await pdf.save(), pageCount } : null;
  } catch {
    return null;
  }
};

const append = async ({ bytes, files }) => {
  const pdf = await loadPdf(bytes);
  for (const file of files) {
    if (file.pageCount) await appendPages(pdf, file.bytes);
    else await pdf.attach(file.bytes, file.name, { mimeType: PDF });
  }
  return pdf.save();
};

const OPERATIONS = { extractPages, append };

export default (input) => OPERATIONS[input.operation](input);
