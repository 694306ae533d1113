import { z } from "zod";
import { defineUpdateCommand } from "../../../commands/define.js";
import { insert } from "../../../commands/rows.js";
import { invalidField } from "../../../errors/refusal.js";
import { id, text } from "../../../schema/fieldRules.js";
import { derivedId } from "../../../utils/ids.js";
import { jobTerms } from "../entities/jobs.js";
import { digestOf, termsOf } from "../invoice.js";
import { afterStep } from "../jobStatus.js";
import { saveJob } from "./saveJob.js";

const hasActiveTechnician = async (ctx, { scope, technicianId }) => {
  if (!technicianId) return false;
  const where = { userId: technicianId, scope, status: "active" };
  return (await ctx.db.find("memberships", where)).length > 0;
};

/** Schedules an unscheduled job for now, and assigns one with no active technician to the viewer. */
export const startJob = defineUpdateCommand({
  table: "jobs",
  capability: "edit",
  run: async (ctx, job) =>
    saveJob(ctx, {
      ...afterStep("start", job),
      startedAt: job.startedAt ?? ctx.now,
      scheduledAt: job.scheduledAt ?? ctx.now,
      technicianId: (await hasActiveTechnician(ctx, job)) ? job.technicianId : ctx.viewer.user.id,
    }),
});

const signing = z.object({
  signatureKey: id,
  signerName: text(80).optional(),
  contentDigest: z.hash("sha256").optional(),
  terms: jobTerms.optional(),
});

/**
 * `terms` are what the signer was shown, and `contentDigest` stands for them. With neither, the
 * job is signed as it is now. A signature over anything else is kept, and does not count.
 */
export const signJob = defineUpdateCommand({
  table: "jobs",
  capability: "edit",
  input: signing,
  run: async (ctx, job, input) => {
    afterStep("sign", job);
    const shownDigest = input.terms && digestOf(input.terms);
    const { signatureKey, contentDigest = shownDigest ?? job.contentDigest } = input;
    if (shownDigest && shownDigest !== contentDigest) {
      throw invalidField("contentDigest", "invalid_value");
    }
    const signatureId = derivedId("jobSignature", job.id, signatureKey, contentDigest);
    if (await ctx.db.get("jobSignatures", signatureId)) return job;

    const current = termsOf(job, await ctx.db.find("jobLines", { jobId: job.id }));
    insert(ctx, "jobSignatures", {
      id: signatureId,
      scope: job.scope,
      jobId: job.id,
      signatureKey,
      signerName: input.signerName ?? (await ctx.db.get("customers", job.customerId)).name,
      contentDigest,
      terms: input.terms ?? (contentDigest === job.contentDigest ? current : null),
    });
    return saveJob(ctx, job);
  },
});

export const completeJob = defineUpdateCommand({
  table: "jobs",
  capability: "edit",
  run: (ctx, job) =>
    saveJob(ctx, {
      ...afterStep("complete", job),
      completedDate: job.completedDate ?? ctx.getToday(),
    }),
});
