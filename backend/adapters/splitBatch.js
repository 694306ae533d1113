import { setImmediate } from "node:timers/promises";
import { ParseSpeeds, PDFDocument, PDFName, PDFObjectCopier, PDFPage } from "@cantoo/pdf-lib";
import { PAGE_NUMBERS } from "@tendbook/domain/templates/batch.js";
import { listTaggedSections } from "./pdfTagTree.js";

const COPIED_CATALOG_KEYS = ["StructTreeRoot", "MarkInfo", "ViewerPreferences", "Lang"].map(
  PDFName.of,
);

const findNumberPages = (numberPages, pageCount) =>
  numberPages.filter((_, index) => PAGE_NUMBERS[index].pageCount === pageCount);

/** Unlike `copyPages`, one copier for pages and tags keeps the references between them. */
const copyDocument = async (source, { pages, title }) => {
  const pdf = await PDFDocument.create();
  const copier = PDFObjectCopier.for(source.context, pdf.context);
  for (const page of pages) {
    const ref = copier.copy(page.ref);
    pdf.addPage(PDFPage.of(pdf.context.lookup(ref), ref, pdf));
  }
  for (const key of COPIED_CATALOG_KEYS) pdf.catalog.set(key, copier.copy(source.catalog.get(key)));
  pdf.setTitle(title);
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
};

/**
 * Splits the printed page of `renderBatch` into a tagged PDF for each of its documents, which have
 * `titles`. A document with more pages than `PAGE_NUMBERS` covers is null.
 */
export const splitBatch = async ({ bytes, titles }) => {
  const source = await PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Medium });
  const sections = listTaggedSections(source);
  if (sections.length !== titles.length) {
    throw new Error(
      `A batch of ${titles.length} documents has ${sections.length} tagged sections.`,
    );
  }
  const allPages = source.getPages();
  const numberPages = await source.embedPages(allPages.slice(0, PAGE_NUMBERS.length));
  await source.flush();
  const starts = sections.map(({ contains }) => allPages.findIndex(({ ref }) => contains(ref)));

  const pdfs = [];
  for (const [index, section] of sections.entries()) {
    // This thread also drives the pages that are printing.
    await setImmediate();
    const pages = allPages.slice(starts[index], starts[index + 1]);
    const overlays = findNumberPages(numberPages, pages.length);
    for (const [position, overlay] of overlays.entries()) pages[position].drawPage(overlay);
    section.isolate();
    pdfs.push(overlays.length ? await copyDocument(source, { pages, title: titles[index] }) : null);
  }
  return pdfs;
};
