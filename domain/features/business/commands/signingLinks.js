import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { refused } from "../../../errors/refusal.js";
import { id } from "../../../schema/fieldRules.js";
import { defineLinkCommand } from "../../links/defineLinkCommand.js";
import { getObstacleToSigningLink, SIGNING_LINK_DAYS, SIGNING_LINK_KIND } from "../signingLinks.js";
import { sendJobLink } from "./sendJobLink.js";

/** The work was done by the day that these charges were first sent, however late they are signed. */
const findVisitDate = async (ctx, job) => {
  const links = await ctx.db.find("publicLinks", { jobId: job.id, kind: SIGNING_LINK_KIND });
  const earlierLink = links.find(({ params }) => params.contentDigest === job.contentDigest);
  return earlierLink?.params.visitDate ?? ctx.getToday();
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
