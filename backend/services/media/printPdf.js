import { withTemporaryFolder } from "../../utils/temporaryFolder.js";
import { createAttachmentCounter } from "./printedReceipts.js";
import { writePictures } from "./printing.js";

/**
 * Prints `page` with its pictures, in the turn of the account that `dependencies` act for. Its
 * pictured receipts share one size limit with the `appendedPdfs` that will follow it.
 */
export const printPdf = (dependencies, page, appendedPdfs = []) =>
  withTemporaryFolder(async (folder) => {
    const html = String(page);
    const countAttachment = createAttachmentCounter();
    for (const { sizeBytes } of appendedPdfs) countAttachment(sizeBytes);
    const files = await writePictures(dependencies, html, { folder, onReceipt: countAttachment });
    return dependencies.printer.print(html, { accountId: dependencies.accountId, files });
  });
