import { refused } from "@tendbook/domain/errors/refusal.js";
import { nameForType, PDF } from "@tendbook/domain/features/media/files.js";
import { getPictureUrl } from "./printing.js";

const MAX_TOTAL_MB = 100;

/** Returns a function that adds up the sizes of one PDF's attachments, and refuses too many bytes. */
export const createAttachmentCounter = () => {
  let totalBytes = 0;
  return (sizeBytes) => {
    totalBytes += sizeBytes;
    if (totalBytes > MAX_TOTAL_MB * 2 ** 20) throw refused(`attachments_too_large:${MAX_TOTAL_MB}`);
  };
};

const describePdf = async ({ media, pdfMerger, accountId }, { name }, { storedAs, sizeBytes }) => {
  const path = media.getPath(storedAs);
  const pageCount = await pdfMerger.countPages(path, { accountId });
  return { name: nameForType(name, PDF), path, sizeBytes, pageCount };
};

/**
 * Returns `documents`, each with its `number` and either the URL of its `picture` or a `pdf` for
 * `pdfMerger.join`. The caller has checked the right to see them.
 */
export const loadPrintedReceipts = async (dependencies, documents) => {
  const id = documents.map(({ mediaKey }) => mediaKey);
  const files = await dependencies.store.read((tx) => tx.find("media", { id }));
  const filesByKey = new Map(files.map((file) => [file.id, file]));
  const countAttachment = createAttachmentCounter();
  const receipts = [];
  for (const [index, document] of documents.entries()) {
    const file = filesByKey.get(document.mediaKey);
    const receipt = { ...document, number: index + 1 };
    if (file.mime === PDF) {
      countAttachment(file.sizeBytes);
      receipt.pdf = await describePdf(dependencies, document, file);
    } else {
      receipt.picture = getPictureUrl(file, "receipt");
    }
    receipts.push(receipt);
  }
  return receipts;
};

export const listAppendedPdfs = (receipts) => receipts.flatMap(({ pdf }) => pdf ?? []);
