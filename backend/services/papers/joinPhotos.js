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

/** Gives the document `id`, if it is several photos, one PDF of them instead. */
export const joinDocumentPhotos = async (parts, { id }) => {
  const [document] = await parts.store.read((tx) => tx.find("documents", { id }));
  if (!document?.pageKeys.length) return;
  const keys = [document.mediaKey, ...document.pageKeys];
  const files = await parts.store.read((tx) => tx.find("media", { id: keys }));
  const photos = keys.map((key) => files.find((file) => file.id === key));
  const pdf = await storePhotosAsPdf(parts, photos, document.name);
  const changes = { mediaKey: pdf.id, mime: PDF, sizeBytes: pdf.sizeBytes, pageKeys: [] };
  await writeRecords(parts, [document.scope], async ({ db }) => {
    const current = await db.get("documents", id);
    if (current?.pageKeys.length) db.put("documents", { ...current, ...changes });
  });
};
