import { nameForType, PDF } from "@tendbook/domain/features/media/files.js";
import { imagesToPdf } from "../../adapters/convertScan.js";
import { writeRecords } from "../../sync/unitOfWork.js";
import { shrinkPhotos, storeFile } from "../media/files.js";

/** An A4 page at about 230 dpi, so that the most photos of a document fit in one file. */
const PAGE_IMAGE = { maxPixels: 5_000_000, format: "jpeg", quality: 80 };

/** Stores one PDF with a page for each of the stored `photos`, and returns its row. */
export const storePhotosAsPdf = async (dependencies, photos, name) => {
  const pages = await shrinkPhotos(dependencies, photos, PAGE_IMAGE);
  const upload = { bytes: await imagesToPdf(pages), name: nameForType(name, PDF) };
  return storeFile(dependencies, { id: photos[0].uploaderId }, upload);
};

const findDocument = async ({ store }, id) =>
  (await store.read((tx) => tx.find("documents", { id })))[0];

const storeDocumentAsPdf = async (dependencies, { mediaKey, pageKeys, name }) => {
  const keys = [mediaKey, ...pageKeys];
  const files = await dependencies.store.read((tx) => tx.find("media", { id: keys }));
  const photos = keys.map((key) => files.find((file) => file.id === key));
  return storePhotosAsPdf(dependencies, photos, name);
};

/** Gives the document `id`, if it is several photos, and its units' copies one PDF instead. */
export const joinDocumentPhotos = async (dependencies, { id }) => {
  const document = await findDocument(dependencies, id);
  if (!document?.pageKeys.length) return;
  const { mediaKey, pageKeys } = document;
  const pdf = await storeDocumentAsPdf(dependencies, document);
  const changes = { mediaKey: pdf.id, mime: PDF, sizeBytes: pdf.sizeBytes, pageKeys: [] };
  await writeRecords(dependencies, [document.scope], async ({ db }) => {
    const { scope } = (await db.get("documents", id)) ?? document;
    for (const row of await db.find("documents", { scope, mediaKey })) {
      if (row.pageKeys.join() === pageKeys.join()) db.put("documents", { ...row, ...changes });
    }
  });
};

/** Gives the history entry `entryId` a PDF of the document `documentId` as its bill. */
export const attachPhotographedBill = async (dependencies, { documentId, entryId }) => {
  await joinDocumentPhotos(dependencies, { id: documentId });
  const document = await findDocument(dependencies, documentId);
  if (!document) return;
  const billKey =
    document.mime === PDF
      ? document.mediaKey
      : (await storeDocumentAsPdf(dependencies, document)).id;
  await writeRecords(dependencies, [document.scope], async ({ db }) => {
    const entry = await db.get("serviceRecords", entryId);
    if (entry && !entry.billKey) db.put("serviceRecords", { ...entry, billKey });
  });
};
