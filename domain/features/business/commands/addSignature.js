import { insert } from "../../../commands/rows.js";
import { invalidField } from "../../../errors/refusal.js";
import { derivedId } from "../../../utils/ids.js";
import { loadReportContent } from "../../reports/reportContent.js";
import { digestOf, termsOf } from "../invoice.js";
import { afterStep, isSigned } from "../jobStatus.js";
import { createWorkSnapshot, listWorkPhotoKeys } from "../workSnapshot.js";
import { saveJob } from "./saveJob.js";

const getSignedDigest = (job, { terms, contentDigest }) => {
  if (!terms) return contentDigest ?? job.contentDigest;
  const digest = digestOf(terms);
  if (contentDigest && contentDigest !== digest) {
    throw invalidField("contentDigest", "invalid_value");
  }
  return digest;
};

/** Undoes a change of the firm's rate or currency that had not reached the signer's device. */
const restoreSignedPricing = (job, lines, signedDigest) => {
  if (isSigned(job)) return job;
  const isSignedPricing = (pricing) => digestOf({ ...pricing, lines }) === signedDigest;
  return { ...job, ...job.formerPricings?.find(isSignedPricing) };
};

/** A photo whose upload was refused is left out, so that it cannot take the signature with it. */
const getSignedWork = (shownWork, content) => {
  if (!shownWork) return createWorkSnapshot(content);
  const heldKeys = listWorkPhotoKeys(content);
  const photoKeys = shownWork.photoKeys.filter((key) => heldKeys.includes(key));
  return { ...shownWork, photoKeys };
};

/**
 * `terms` (or their `contentDigest`), `work` and `invoiceTerms` are what the signer was shown, and
 * each defaults to the job as it stands. A signature over other terms is kept, and does not count.
 */
export const addSignature = async (ctx, row, input) => {
  afterStep("sign", row);
  const { signatureKey } = input;
  const contentDigest = getSignedDigest(row, input);
  const signatureId = derivedId("jobSignature", row.id, signatureKey, contentDigest);
  if (await ctx.db.get("jobSignatures", signatureId)) return row;

  const lines = await ctx.db.find("jobLines", { jobId: row.id });
  const job = restoreSignedPricing(row, lines, contentDigest);
  const currentTerms = termsOf(job, lines);
  const content = await loadReportContent(ctx.db, job, ctx.getToday());
  const business = await ctx.db.get("businesses", job.businessId);
  const { invoiceTerms = business.invoiceTerms } = input;
  insert(ctx, "jobSignatures", {
    id: signatureId,
    scope: job.scope,
    jobId: job.id,
    signatureKey,
    signerName: input.signerName ?? content.customer.name,
    method: input.method,
    date: ctx.getToday(),
    visitDate: input.visitDate,
    contentDigest,
    terms: input.terms ?? (contentDigest === digestOf(currentTerms) ? currentTerms : null),
    work: getSignedWork(input.work, content),
    invoiceTerms,
  });
  return saveJob(ctx, job);
};
