// Chromium starts a process for each print, which costs several times more than a short document.
// So many documents, each an input of `printPage`, are printed as one and then split.
import { renderBatch } from "@tendbook/domain/templates/batch.js";
import { html } from "@tendbook/domain/templates/html.js";
import { printPage } from "@tendbook/domain/templates/page.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { retryWhileBusy } from "@tendbook/domain/utils/retry.js";
import { withTemporaryFolder } from "../../utils/temporaryFolder.js";
import { listPictureUrls, writePictures } from "./printing.js";
import { printPdf } from "./printPdf.js";

/** A batch stays a small document to the printer, so another account waits little for its turn. */
const MAX_BATCH_LENGTH = 85_000;
const MAX_BATCH_PICTURES = 40;

/** A longer document gains little, and may have more pages than a batch can number. */
const MAX_DOCUMENT_LOAD = 0.3;

/** Returns the share of a batch that `document` fills. A repeated element would cover all its pages. */
const measureLoad = ({ body }) => {
  const text = String(html`${body}`);
  const pictureCount = listPictureUrls(text).length;
  const load = Math.max(text.length / MAX_BATCH_LENGTH, pictureCount / MAX_BATCH_PICTURES);
  return load > MAX_DOCUMENT_LOAD || text.includes("data-repeated") ? Infinity : load;
};

const packBatches = (documents) => {
  const batches = [];
  const singleDocuments = [];
  let freeLoad = 0;
  for (const document of documents) {
    const load = measureLoad(document);
    if (load === Infinity) {
      singleDocuments.push([document]);
    } else if (load <= freeLoad) {
      batches.at(-1).push(document);
      freeLoad -= load;
    } else {
      batches.push([document]);
      freeLoad = 1 - load;
    }
  }
  return [...singleDocuments, ...batches];
};

/** Groups `documents` of one template for `printBatch`. */
export const listBatches = (documents) =>
  [...groupBy(documents, ({ language, country }) => `${language} ${country}`).values()].flatMap(
    packBatches,
  );

const printTogether = (dependencies, documents) =>
  withTemporaryFolder(async (folder) => {
    const { printer, accountId } = dependencies;
    const page = renderBatch(documents);
    const files = await writePictures(dependencies, page, { folder });
    const titles = documents.map(({ title }) => title);
    return printer.printBatch(page, { accountId, files, titles });
  });

/** Resolves to each document's PDF, or to null for one that failed, which must not cost the rest. */
export const printBatch = async (dependencies, documents) => {
  const tryPrint = (print) =>
    retryWhileBusy(print).catch((error) => {
      dependencies.logger.error({ err: error }, "printing failed");
      return null;
    });
  const isShared = documents.length > 1;
  const pdfs = (isShared && (await tryPrint(() => printTogether(dependencies, documents)))) || [];
  for (const [index, document] of documents.entries()) {
    pdfs[index] ??= await tryPrint(() => printPdf(dependencies, printPage(document)));
  }
  return pdfs;
};
