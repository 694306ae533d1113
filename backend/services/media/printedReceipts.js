import { refused } from "@tendbook/domain/errors/refusal.js";
import { nameForType, PDF } from "@tendbook/domain/features/media/files.js";
import { toPrintPicture } from "../../adapters/printPicture.js";

const MAX_TOTAL_MB = 100;

/** Enough to read the small print of a receipt that fills an A4 page. */
const RECEIPT_PIXELS = 2000;

const prepareFile = async ({ pdfMerger, accountId }, { name, mime }, bytes) => {
  if (mime !== PDF) return { picture: await toPrintPicture(bytes, RECEIPT_PIXELS) };
  const pages = await pdfMerger.extractPages(bytes, { accountId });
  return { pdf: { name: nameForType(name, PDF), bytes, ...pages } };
};

/**
 * Returns `documents`, each with its `number` and either a `picture` as a data: URL or a `pdf` for
 * `pdfMerger.append`. The caller has checked the right to see them.
 */
export const loadPrintedReceipts = async (dependencies, documents) => {
  const { store, media } = dependencies;
  const id = documents.map(({ mediaKey }) => mediaKey);
  const files = await store.read((tx) => tx.find("media", { id }));
  const storedNames = new Map(files.map((file) => [file.id, file.storedAs]));
  const receipts = [];
  let totalBytes = 0;
  for (const [index, document] of documents.entries()) {
    const bytes = await media.read(storedNames.get(document.mediaKey));
    const { picture, pdf } = await prepareFile(dependencies, document, bytes);
    totalBytes += (picture ?? pdf.bytes).length;
    if (totalBytes > MAX_TOTAL_MB * 2 ** 20) throw refused(`attachments_too_large:${MAX_TOTAL_MB}`);
    receipts.push({ ...document, number: index + 1, picture, pdf });
  }
  return receipts;
};

export const listAppendedPdfs = (receipts) => receipts.flatMap(({ pdf }) => pdf ?? []);
