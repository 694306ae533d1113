import { defineUpdateCommand } from "../../../commands/define.js";
import { isOnTeam } from "../../visits/commands/technicians.js";
import { afterStep } from "../jobStatus.js";
import { getVisitDate, selectSignature } from "../signatures.js";
import { saveJob } from "./saveJob.js";

/** Schedules an unscheduled job for now, and assigns one with no active technician to the viewer. */
export const startJob = defineUpdateCommand({
  table: "jobs",
  capability: "edit",
  run: async (ctx, job) =>
    saveJob(ctx, {
      ...afterStep("start", job),
      startedAt: job.startedAt ?? ctx.now,
      scheduledAt: job.scheduledAt ?? ctx.now,
      technicianId: (await isOnTeam(ctx, job.scope, job.technicianId))
        ? job.technicianId
        : ctx.viewer.user.id,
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
