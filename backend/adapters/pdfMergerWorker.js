import { open, readFile } from "node:fs/promises";
import { PDFDocument } from "@cantoo/pdf-lib";
import { PDF } from "@tendbook/domain/features/media/files.js";
import { createPdfFileWriter } from "./pdfFileWriter.js";

/** Shops often encrypt a receipt against editing only, and the empty password then opens it. */
const loadPdf = (bytes) => PDFDocument.load(bytes, { password: "", updateMetadata: false });

const appendPages = async (target, bytes) => {
  const source = await loadPdf(bytes);
  const pages = await target.copyPages(source, source.getPageIndices());
  return pages.map((page) => target.addPage(page));
};

/** Also copies and saves the pages, since some damage shows only then. */
const countPages = async ({ path }) => {
  const bytes = await readFile(path);
  const pdf = await PDFDocument.create();
  try {
    await appendPages(pdf, bytes);
    await pdf.save({ addDefaultPage: false });
    return pdf.getPageCount() || null;
  } catch {
    return null;
  }
};

const embedFooters = async (pdf, footersPath) => {
  if (!footersPath) return [];
  const source = await loadPdf(await readFile(footersPath));
  return pdf.embedPages(source.getPages());
};

/** The first part gives the result its title and language. */
const join = async ({ partPaths: [firstPath, ...otherPaths], ...input }) => {
  const pdf = await loadPdf(await readFile(firstPath));
  const footers = await embedFooters(pdf, input.footersPath);
  const output = await open(input.outputPath, "w");
  try {
    const writer = await createPdfFileWriter(pdf, output);
    const finishPages = (pages) => {
      for (const page of pages) if (footers.length) page.drawPage(footers.shift());
      return writer.flush();
    };
    await finishPages(pdf.getPages());
    for (const path of otherPaths) await finishPages(await appendPages(pdf, await readFile(path)));
    for (const { path, name, pageCount } of input.appendedPdfs) {
      if (pageCount) await appendPages(pdf, await readFile(path));
      else await pdf.attach(await readFile(path), name, { mimeType: PDF });
      await writer.flush();
    }
    await writer.finish();
  } finally {
    await output.close();
  }
};

const OPERATIONS = { countPages, join };

export default (input) => OPERATIONS[input.operation](input);
