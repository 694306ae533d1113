import { readFile, writeFile } from "node:fs/promises";
import { PDFDocument } from "@cantoo/pdf-lib";
import { PDF } from "@tendbook/domain/features/media/files.js";

/** Shops often encrypt a receipt against editing only, and the empty password then opens it. */
const loadPdf = (bytes) => PDFDocument.load(bytes, { password: "", updateMetadata: false });

const appendPages = async (target, bytes) => {
  const source = await loadPdf(bytes);
  for (const page of await target.copyPages(source, source.getPageIndices())) target.addPage(page);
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

const append = async ({ path, files }) => {
  const pdf = await loadPdf(await readFile(path));
  for (const file of files) {
    const bytes = await readFile(file.path);
    if (file.pageCount) await appendPages(pdf, bytes);
    else await pdf.attach(bytes, file.name, { mimeType: PDF });
  }
  await writeFile(path, await pdf.save());
};

const OPERATIONS = { countPages, append };

export default (input) => OPERATIONS[input.operation](input);
