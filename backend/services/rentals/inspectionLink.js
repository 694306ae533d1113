import { refused } from "@tendbook/domain/errors/refusal.js";
import {
  putInspection,
  saveLinkSignature,
} from "@tendbook/domain/features/rentals/commands/signing.js";
import {
  getInspectionLinkObstacle,
  INSPECTION_LINK_KIND,
} from "@tendbook/domain/features/rentals/inspectionLinks.js";
import { text } from "@tendbook/domain/schema/fieldRules.js";
import { listFiles } from "@tendbook/domain/schema/files.js";
import { z } from "zod";
import { renderInspectionLinkMail } from "../../views/inspectionMail.js";
import {
  renderInspectionSigningPage,
  renderInspectionSigningResult,
} from "../../views/inspectionSigningPage.js";
import { defineLink, SIGNATURE_UPLOAD } from "../links/defineLink.js";
import { createLinkComposer } from "../links/linkMails.js";
import { loadSentDate } from "../mail/sentDate.js";
import { inspectionToPrint, printInspectionAttachment } from "./inspections.js";

const loadInspectionToSign = async ({ db, link }) => {
  const inspection = await db.get("inspections", link.inspectionId);
  const { rooms, tenantPhotos, checkIn, unsignedChanges } = inspection;
  return {
    link,
    inspection,
    photoKeys: listFiles("inspections", { rooms, tenantPhotos, checkIn, unsignedChanges }),
    sender: await db.get("users", link.createdBy),
    email: link.params.email,
  };
};

const signByLink = (ctx, { inspection }, { file: signatureKey, signerName, contentDigest }) => {
  if (contentDigest !== inspection.contentDigest) throw refused("link_content_changed");
  return saveLinkSignature(ctx, inspection, { signatureKey, signerName });
};

export const inspectionSigningLink = defineLink({
  kind: INSPECTION_LINK_KIND,
  path: "/public/inspection/:token",
  load: loadInspectionToSign,
  getObstacle: getInspectionLinkObstacle,
  toJson: ({ inspection: { kind, date, contentDigest } }) => ({ kind, date, contentDigest }),
  renderPage: renderInspectionSigningPage,
  listPictures: ({ photoKeys }) => photoKeys,
  renderPdf: (dependencies, { inspection }, language) =>
    inspection.lockedAt && inspectionToPrint(dependencies, inspection, language),
  input: z.object({ signerName: text(80), contentDigest: z.hash("sha256") }),
  uploads: SIGNATURE_UPLOAD,
  isSingleUse: true,
  submit: signByLink,
  renderResult: renderInspectionSigningResult,
});

/** A renter's record is locked before it is sent, so its PDF goes with the link. */
const renderMail = async (dependencies, { inspection, sender }, { url, expiryDate, language }) => {
  const pdf =
    inspection.lockedAt && (await printInspectionAttachment(dependencies, inspection, language));
  return renderInspectionLinkMail({ inspection, sender, language, url, expiryDate, pdf });
};

/** The inspection keeps the day on which it first went to its latest address. */
const recordMailing = async (unitOfWork, mail) => {
  const inspection = await unitOfWork.db.get("inspections", mail.inspectionId);
  if (mail.status !== "sent" || inspection.mailing?.email === mail.to) return;
  const mailing = { email: mail.to, date: await loadSentDate(unitOfWork.db, mail) };
  await putInspection(unitOfWork, { ...inspection, mailing });
};

export const inspectionLinkComposer = {
  ...createLinkComposer(inspectionSigningLink, renderMail),
  onSettled: recordMailing,
};
