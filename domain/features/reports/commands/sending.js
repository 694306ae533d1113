import { z } from "zod";
import { defineUpdateCommand } from "../../../commands/define.js";
import { insert } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { compareWork, hasChanges } from "../../business/workSnapshot.js";
import { needsAttention } from "../../mail/mails.js";
import { queueMail } from "../../mail/queueMail.js";
import { isCurrent, loadSheet, obstacleToSending, reportIdOf } from "../reportSheet.js";

/** True if `report` is on its way to `email` or, unless it is requested `again`, went there as it is. */
const isDuplicate = async (ctx, report, { job, email, again }) => {
  if (report?.email !== email || !isCurrent(report, job)) return false;
  if (report.status === "queued") return true;
  if (report.status === "failed" || again) return false;
  return !hasChanges(compareWork(report.work, await loadSheet(ctx.db, job)));
};

const dismissFailedMails = async (ctx, job) => {
  const mails = await ctx.db.find("mails", { jobId: job.id, kind: "report" });
  for (const mail of mails.filter(needsAttention)) {
    ctx.db.put("mails", { ...mail, dismissedAt: ctx.now });
  }
};

/**
 * Queues the report's mail. However many devices ask for the same report, it goes once.
 * `isAwaited` means that the caller waits for the outcome of the first attempt.
 */
export const sendReport = defineUpdateCommand({
  table: "jobs",
  capability: "edit",
  input: z.object({ again: z.boolean().optional(), isAwaited: z.boolean().optional() }),
  run: async (ctx, job, { again, isAwaited = false }) => {
    const obstacle = obstacleToSending(job);
    if (obstacle) throw refused(obstacle);
    const { email } = await ctx.db.get("customers", job.customerId);
    if (!email) throw refused("no_customer_email");

    const { id: jobId, scope, invoiceId, contentDigest } = job;
    const lastReport = await ctx.db.get("reports", reportIdOf(jobId));
    if (await isDuplicate(ctx, lastReport, { job, email, again })) return job;

    const attempt = (lastReport?.attempt ?? 0) + 1;
    insert(ctx, "reports", {
      id: reportIdOf(jobId),
      scope,
      jobId,
      invoiceId,
      contentDigest,
      status: "queued",
      email,
      language: ctx.viewer.user.language,
      attempt,
    });
    await dismissFailedMails(ctx, job);
    // The mail's id derives from `params`, and a database restore can repeat an `attempt`.
    const params = { attempt, number: job.invoiceNumber, isAwaited };
    await queueMail(ctx, { kind: "report", scope, jobId, to: email, params });
    return job;
  },
});
