import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { refused } from "../../../errors/refusal.js";
import { id } from "../../../schema/fieldRules.js";
import { dateIn, later } from "../../../utils/dates.js";
import { defineLinkCommand } from "../../links/defineLinkCommand.js";
import { listVisits } from "../../visits/visits.js";
import { isDiscount } from "../invoice.js";
import { getObstacleToSigningLink, SIGNING_LINK_DAYS, SIGNING_LINK_KIND } from "../signingLinks.js";
import { sendJobLink } from "./sendJobLink.js";

/** The day of the job's last work: its start, a visit or a charge, whichever came last. */
const findVisitDate = async (ctx, job) => {
  const lines = await ctx.db.find("jobLines", { jobId: job.id });
  const lastWorkTime = [
    ...listVisits(job).map(({ scheduledAt }) => scheduledAt),
    ...lines.filter((line) => !isDiscount(line)).map(({ createdAt }) => createdAt),
  ]
    .filter((time) => time <= ctx.now)
    .reduce(later, job.startedAt);
  return dateIn(lastWorkTime, ctx.viewer.user.timeZone);
};

/**
 * Replaces the job's signing link, and mails it if the customer has an address. Signing completes
 * the job and, with `sendsInvoice`, also invoices it and sends the report.
 */
export const sendSigningLink = defineLinkCommand({
  capability: "edit",
  input: z.object({ jobId: id, sendsInvoice: z.boolean().default(false) }),
  run: async (ctx, { sendsInvoice, ...input }) => {
    const job = await loadPermitted(ctx, "jobs", input.jobId);
    const obstacle = getObstacleToSigningLink(job);
    if (obstacle) throw refused(obstacle);

    const visitDate = await findVisitDate(ctx, job);
    return sendJobLink(ctx, job, {
      id: input.id,
      kind: SIGNING_LINK_KIND,
      params: { contentDigest: job.contentDigest, sendsInvoice, visitDate },
      expiresInDays: SIGNING_LINK_DAYS,
    });
  },
});
