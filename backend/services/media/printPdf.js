import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { omitFooters, renderFooters } from "@tendbook/domain/templates/page.js";
import { withTemporaryFolder } from "../../utils/temporaryFolder.js";
import { createAttachmentCounter } from "./printedReceipts.js";
import { selectPictures, writePictures } from "./printing.js";
import { splitPage } from "./splitPage.js";

const printToFile = async ({ printer, accountId }, html, { pdfPath, ...options }) =>
  writeFile(pdfPath, await printer.print(html, { accountId, ...options }));

/** The page count is known only after the last part, so the footers are printed on their own. */
const printInParts = async (dependencies, parts, { pdfPath, files }) => {
  const { pdfMerger, accountId } = dependencies;
  const partPaths = parts.map((_, index) => `${pdfPath}.${index}`);
  for (const [index, html] of parts.entries()) {
    // Joining would drop the tags, which take a third of a print's memory.
    const options = { files: selectPictures(files, html), isTagged: false };
    await printToFile(dependencies, omitFooters(html), { pdfPath: partPaths[index], ...options });
  }
  let pageCount = 0;
  for (const partPath of partPaths)
    pageCount += await pdfMerger.countPages(partPath, { accountId });
  const footersPath = `${pdfPath}.footers`;
  const footers = renderFooters(parts[0], pageCount);
  await printToFile(dependencies, footers, { pdfPath: footersPath, isTagged: false });
  return { partPaths, footersPath };
};

const printPage = async (dependencies, html, { pdfPath, files }) => {
  const parts = await splitPage(html, files);
  if (parts.length > 1) return printInParts(dependencies, parts, { pdfPath, files });
  await printToFile(dependencies, html, { pdfPath, files });
  return { partPaths: [pdfPath] };
};

/**
 * Prints the page `html` with its pictures, in the turns of the account that `dependencies` act for,
 * and adds `appendedPdfs`, which share one size limit with its pictured receipts. Resolves to the
 * result of `readResult(pdfPath)`, and then deletes the file.
 */
export const withPrintedPdf = (dependencies, { html: page, appendedPdfs = [] }, readResult) =>
  withTemporaryFolder(async (folder) => {
    const { pdfMerger, accountId } = dependencies;
    const html = String(page);
    const countAttachment = createAttachmentCounter();
    for (const { sizeBytes } of appendedPdfs) countAttachment(sizeBytes);
    const files = await writePictures(dependencies, html, { folder, onReceipt: countAttachment });
    const pdfPath = path.join(folder, "printed.pdf");
    const printed = await printPage(dependencies, html, { pdfPath, files });
    if (printed.footersPath || appendedPdfs.length) {
      await pdfMerger.join({ ...printed, appendedPdfs, outputPath: pdfPath }, { accountId });
    }
    return readResult(pdfPath);
  });

/** Resolves to the bytes of the printed `html`. */
export const printPdf = (dependencies, html) => withPrintedPdf(dependencies, { html }, readFile);
