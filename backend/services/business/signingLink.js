import { refused } from "@tendbook/domain/errors/refusal.js";
import { addSignature } from "@tendbook/domain/features/business/commands/addSignature.js";
import {
  getSigningLinkObstacle,
  SIGNING_LINK_KIND,
} from "@tendbook/domain/features/business/signingLinks.js";
import { createWorkSnapshot } from "@tendbook/domain/features/business/workSnapshot.js";
import { loadReportContent } from "@tendbook/domain/features/reports/reportContent.js";
import { reportPictureKeys } from "@tendbook/domain/features/reports/templates/index.js";
import { optional, text } from "@tendbook/domain/schema/fieldRules.js";
import { digestOfText } from "@tendbook/domain/utils/digest.js";
import { z } from "zod";
import { renderJobSigningPage, renderJobSigningResult } from "../../views/jobSigningPage.js";
import { renderSigningMail } from "../../views/signingMail.js";
import { defineLink, SIGNATURE_UPLOAD } from "../links/defineLink.js";
import { createLinkComposer } from "../links/linkMails.js";

/** `workDigest` covers what the page shows beside the charges, which may change while it is open. */
const loadJobToSign = async ({ db, link }) => {
  const job = await db.get("jobs", link.jobId);
  const sheet = await loadReportContent(db, job, link.params.visitDate);
  const { firm, customer } = sheet;
  const workDigest = digestOfText(JSON.stringify([createWorkSnapshot(sheet), firm.invoiceTerms]));
  return { link, job, sheet, workDigest, firm, email: customer.email };
};

const signAndComplete = async (ctx, { link, job, workDigest, email }, input) => {
  const { signerName, contentDigest, file: signatureKey } = input;
  if (contentDigest !== job.contentDigest || (input.workDigest ?? workDigest) !== workDigest) {
    throw refused("link_content_changed");
  }
  const { sendsInvoice, visitDate } = link.params;
  await addSignature(ctx, job, { signatureKey, signerName, method: "link", visitDate });
  await ctx.run("completeJob", { id: job.id });
  if (sendsInvoice) await ctx.run("invoiceJob", { id: job.id });
  if (sendsInvoice && email) await ctx.run("sendReport", { id: job.id });
  ctx.emit("jobSignedByLink", { jobId: job.id, senderId: link.createdBy });
};

export const jobSigningLink = defineLink({
  kind: SIGNING_LINK_KIND,
  path: "/public/sign/:token",
  load: loadJobToSign,
  getObstacle: getSigningLinkObstacle,
  toJson: ({ job: { contentDigest, total } }) => ({ contentDigest, total }),
  renderPage: renderJobSigningPage,
  listPictures: ({ sheet }) => reportPictureKeys(sheet),
  input: z.object({
    signerName: text(80),
    contentDigest: z.hash("sha256"),
    workDigest: optional(z.hash("sha256")),
  }),
  uploads: SIGNATURE_UPLOAD,
  isSingleUse: true,
  submit: signAndComplete,
  renderResult: renderJobSigningResult,
});

export const signingLinkComposer = createLinkComposer(
  jobSigningLink,
  (dependencies, { sheet }, options) => renderSigningMail(sheet, options),
);
