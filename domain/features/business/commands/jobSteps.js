import { defineUpdateCommand } from "../../../commands/define.js";
import { afterStep } from "../jobStatus.js";
import { getVisitDate, selectSignature } from "../signatures.js";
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

/** The visit is dated by its signature, however much later the job is completed. */
const findVisitDate = async (ctx, job) => {
  const signatures = await ctx.db.find("jobSignatures", { jobId: job.id });
  return getVisitDate(selectSignature(signatures, job.contentDigest));
};

export const completeJob = defineUpdateCommand({
  table: "jobs",
  capability: "edit",
  run: async (ctx, job) =>
    saveJob(ctx, {
      ...afterStep("complete", job),
      completedDate: job.completedDate ?? (await findVisitDate(ctx, job)),
    }),
});
