import { PDF } from "@tendbook/domain/features/media/files.js";
import { inspectionFileName } from "@tendbook/domain/features/rentals/inspections.js";
import { inspectionPage } from "@tendbook/domain/features/rentals/templates/inspection.js";
import { listFiles } from "@tendbook/domain/schema/files.js";
import { readSnapshot } from "../../database/reader.js";
import { inspectionMail } from "../../views/inspectionMail.js";
import { printPdf } from "../media/printPdf.js";
import { inlinePictures } from "../media/printing.js";

/** Many mail servers refuse more than 20 MB, and encoding adds a third. */
const MAX_ATTACHED_BYTES = 14 * 1024 * 1024;

/** An inspection as `{ html, name }`, ready to print. */
export const inspectionToPrint = async (dependencies, inspection, language) => {
  const pictures = await inlinePictures(dependencies, listFiles("inspections", inspection));
  return {
    html: inspectionPage({ inspection, pictures, language }),
    name: inspectionFileName(inspection),
  };
};

/** Composes one party's copy of a locked inspection. */
export const composeInspection = async (dependencies, { inspectionId, language }) => {
  const { store, publicUrl } = dependencies;
  const inspection = await readSnapshot(store, (db) => db.get("inspections", inspectionId));
  if (!inspection) return null;
  const { html, name } = await inspectionToPrint(dependencies, inspection, language);
  const content = await printPdf(dependencies, html);
  const attached = content.length <= MAX_ATTACHED_BYTES;
  const url = `${publicUrl}/app/inspections/${inspectionId}`;
  const attachments = attached ? [{ filename: name, content, contentType: PDF }] : [];
  return { message: { ...inspectionMail({ inspection, language, url, attached }), attachments } };
};
