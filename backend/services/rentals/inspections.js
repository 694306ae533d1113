import { PDF } from "@tendbook/domain/features/media/files.js";
import { inspectionFileName } from "@tendbook/domain/features/rentals/inspections.js";
import { inspectionPage } from "@tendbook/domain/features/rentals/templates/inspection.js";
import { listFiles } from "@tendbook/domain/schema/files.js";
import { readSnapshot } from "../../database/reader.js";
import { inspectionMail } from "../../views/inspectionMail.js";
import { inlinePictures } from "../media/printing.js";

/** Many mail servers refuse more than 20 MB, and encoding adds a third. */
const MAX_ATTACHED_BYTES = 14 * 1024 * 1024;

/** An inspection as `{ html, name }`, ready to print. */
export const inspectionToPrint = async (parts, inspection, language) => {
  const pictures = await inlinePictures(parts, listFiles("inspections", inspection));
  return {
    html: inspectionPage({ inspection, pictures, language }),
    name: inspectionFileName(inspection),
  };
};

/** Sends one party their copy of a locked inspection. */
export const mailInspection = async (parts, { inspectionId, userId }) => {
  const [inspection, user] = await readSnapshot(parts.store, async (db) => [
    await db.get("inspections", inspectionId),
    await db.get("users", userId),
  ]);
  if (!inspection || !user) return;
  const { email, language } = user;
  const { html, name } = await inspectionToPrint(parts, inspection, language);
  const content = await parts.printer.print(html);
  const attached = content.length <= MAX_ATTACHED_BYTES;
  const url = `${parts.publicUrl}/app/inspections/${inspectionId}`;
  await parts.mailer.send({
    to: email,
    ...inspectionMail({ inspection, language, url, attached }),
    attachments: attached ? [{ filename: name, content, contentType: PDF }] : [],
  });
};
