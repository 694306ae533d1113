import { defineUpdateCommand } from "../../../commands/define.js";
import { insert } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { isCurrent, obstacleToSending, reportIdOf } from "../reportSheet.js";

/** Puts the report in line for the mail. Asked again while it is there, it still goes once. */
export const sendReport = defineUpdateCommand({
  table: "jobs",
  capability: "edit",
  run: async (ctx, job) => {
    const obstacle = obstacleToSending(job);
    if (obstacle) throw refused(obstacle);
    const { email } = await ctx.db.get("customers", job.customerId);
    if (!email) throw refused("no_customer_email");

    const id = reportIdOf(job.id);
    const last = await ctx.db.get("reports", id);
    if (last?.status === "queued" && last.email === email && isCurrent(last, job)) return job;

    const { language, timeZone } = ctx.viewer.user;
    const attempt = (last?.attempt ?? 0) + 1;
    insert(ctx, "reports", {
      id,
      scope: job.scope,
      jobId: job.id,
      invoiceId: job.invoiceId,
      status: "queued",
      email,
      language,
      timeZone,
      attempt,
    });
    ctx.emit("reportQueued", { jobId: job.id, attempt });
    return job;
  },
});
