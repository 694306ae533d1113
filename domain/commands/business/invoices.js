import { z } from "zod";
import { canAdminister } from "../../access/rights.js";
import { refused } from "../../errors/refusal.js";
import { optional, text } from "../../records/fields.js";
import { dateIn } from "../../rules/dates.js";
import { newId } from "../../rules/ids.js";
import { invoiceNumber } from "../../rules/invoice.js";
import { afterStep } from "../../rules/jobStatus.js";
import { loadReportContent } from "../../rules/reportContent.js";
import { changing, noInput } from "../define.js";
import { insert } from "../rows.js";
import { saveJob } from "./saveJob.js";

/** The counter never leaves the server, and is read under the firm's lock. */
const takeNumber = async (ctx, businessId) => {
  const business = await ctx.db.get("businesses", businessId);
  const lastInvoice = business.lastInvoice + 1;
  ctx.db.put("businesses", { ...business, lastInvoice });
  return invoiceNumber(lastInvoice);
};

const withInvoice = async (ctx, job) => {
  const { scope, businessId, customerId } = job;
  const invoice = insert(ctx, "invoices", {
    id: newId(),
    scope,
    businessId,
    customerId,
    jobId: job.id,
    number: await takeNumber(ctx, businessId),
    // Dated on arrival, so that a higher number never has an earlier date.
    createdAt: ctx.receivedAt,
    issueDate: dateIn(ctx.receivedAt, ctx.viewer.user.timeZone),
    content: await loadReportContent(ctx.db, job),
  });
  ctx.emit("jobInvoiced", { jobId: job.id });
  return { ...job, invoiceId: invoice.id, invoiceNumber: invoice.number };
};

const withoutInvoice = async (ctx, job) => {
  if (job.status !== "invoiced") return job;
  if (!canAdminister(ctx.viewer, job)) throw refused("admins_only");
  const invoice = await ctx.db.get("invoices", job.invoiceId);
  if (invoice) ctx.db.put("invoices", { ...invoice, voidedAt: ctx.receivedAt });
  ctx.emit("invoiceVoided", { jobId: job.id });
  return { ...job, invoiceId: null, invoiceNumber: null, closedAt: null, archived: false };
};

/** On a device the job is only frozen: its invoice and number come back from the server. */
export const invoiceJob = changing("jobs", noInput, async (ctx, job) => {
  const invoiced = afterStep("invoice", job);
  if (invoiced === job) return job;
  return saveJob(ctx, ctx.onServer ? await withInvoice(ctx, invoiced) : invoiced);
});

/**
 * Voids the invoice and opens the job for changes; also reopens a cancelled job. `invoiceNumber`
 * names the invoice to void, so that a request which arrives late spares its replacement.
 */
export const reissueJob = changing(
  "jobs",
  z.object({ invoiceNumber: optional(text(20)) }),
  async (ctx, job, input) => {
    if (input.invoiceNumber && input.invoiceNumber !== job.invoiceNumber) return job;
    return saveJob(ctx, afterStep("reissue", await withoutInvoice(ctx, job)));
  },
);

export const cancelJob = changing("jobs", noInput, async (ctx, job) =>
  saveJob(ctx, afterStep("cancel", await withoutInvoice(ctx, job))),
);
