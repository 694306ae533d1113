import { inspectionFileName } from "@tendbook/domain/features/rentals/inspections.js";
import { inspectionPage } from "@tendbook/domain/features/rentals/templates/inspection.js";
import { listFiles } from "@tendbook/domain/schema/files.js";
import { readSnapshot } from "../../database/reader.js";
import { renderInspectionCopyMail } from "../../views/inspectionMail.js";
import { printPdf } from "../media/printPdf.js";
import { loadPictureUrls } from "../media/printing.js";

/** Many mail servers refuse more than 20 MB, and encoding adds a third. */
const MAX_ATTACHED_BYTES = 14 * 1024 * 1024;

/** An inspection as `{ html, name }`, ready to print. */
export const inspectionToPrint = async (dependencies, inspection, language) => {
  const pictures = await loadPictureUrls(dependencies, listFiles("inspections", inspection));
  return {
    html: inspectionPage({ inspection, pictures, language }),
    name: inspectionFileName(inspection),
  };
};

/** Resolves to an inspection's PDF as `{ name, bytes }`, or to null if it is too large to mail. */
export const printInspectionAttachment = async (dependencies, inspection, language) => {
  const { html, name } = await inspectionToPrint(dependencies, inspection, language);
  const bytes = await printPdf(dependencies, html);
  return bytes.length <= MAX_ATTACHED_BYTES ? { name, bytes } : null;
};

/** Composes one party's copy of a locked inspection. With no `recipientId`, they have no account. */
export const composeInspection = async (dependencies, { inspectionId, recipientId, language }) => {
  const { store, publicUrl } = dependencies;
  const inspection = await readSnapshot(store, (db) => db.get("inspections", inspectionId));
  if (!inspection?.lockedAt) return null;
  const pdf = await printInspectionAttachment(dependencies, inspection, language);
  const url = recipientId && `${publicUrl}/app/inspections/${inspectionId}`;
  return { message: renderInspectionCopyMail({ inspection, language, url, pdf }) };
};
