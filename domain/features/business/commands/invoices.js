import { z } from "zod";
import { checkPermitted } from "../../../access/permissions.js";
import { defineUpdateCommand } from "../../../commands/define.js";
import { insert } from "../../../commands/rows.js";
import { date, id, optional, text } from "../../../schema/fieldRules.js";
import { dateIn, plusDays } from "../../../utils/dates.js";
import { newId } from "../../../utils/ids.js";
import { saveBalance } from "../../billing/commands/saveBalance.js";
import { saveInvoiceWithNotice } from "../../reports/commands/voidNotice.js";
import { loadReportContent } from "../../reports/reportContent.js";
import { getInvoiceCounter, invoiceNumber, parseInvoiceSequence } from "../invoice.js";
import { afterStep } from "../jobStatus.js";
import { saveJob } from "./saveJob.js";

/** `lastInvoice` is server-only, and is incremented under the business's lock. */
const allocateInvoice = (ctx, business) => {
  const lastInvoice = getInvoiceCounter(business) + 1;
  ctx.db.put("businesses", { ...business, lastInvoice, nextInvoiceNumber: null });
  return {
    number: invoiceNumber(lastInvoice),
    // Uses `receivedAt`, so that a higher number never has an earlier date.
    issueDate: dateIn(ctx.receivedAt, ctx.viewer.user.timeZone),
  };
};

/** Unused numbers up to `lastInvoice` exist only in a range skipped after a database restore. */
const isSkippedNumber = async (ctx, business, number) => {
  const sequence = parseInvoiceSequence(number);
  if (!sequence || sequence > business.lastInvoice || number !== invoiceNumber(sequence)) {
    return false;
  }
  const invoices = await ctx.db.find("invoices", { number, businessId: business.id });
  return invoices.length === 0;
};

/** Inserts the job's invoice. `originalInvoice` is set when the operation is replayed. */
const issueInvoice = async (ctx, job, originalInvoice) => {
  const { scope, businessId, customerId } = job;
  const business = await ctx.db.get("businesses", businessId);
  const keepsOriginal =
    originalInvoice &&
    (await isSkippedNumber(ctx, business, originalInvoice.number)) &&
    !(await ctx.db.get("invoices", originalInvoice.id));
  const identity = keepsOriginal ? originalInvoice : allocateInvoice(ctx, business);
  const invoice = insert(ctx, "invoices", {
    ...identity,
    // Replayed payments name the id that the invoice had.
    id: identity.id ?? newId(),
    dueDate: plusDays(identity.issueDate, business.paymentDays),
    scope,
    businessId,
    customerId,
    jobId: job.id,
    createdAt: ctx.receivedAt,
    content: await loadReportContent(ctx.db, job),
  });
  ctx.emit("jobInvoiced", { jobId: job.id });
  return { ...job, invoiceId: invoice.id, invoiceNumber: invoice.number };
};

const withoutInvoice = async (ctx, job) => {
  if (job.status !== "invoiced") return job;
  checkPermitted(ctx.viewer, "administer", job);
  const invoice = await ctx.db.get("invoices", job.invoiceId);
  // The payments stay with the job, and count for its next invoice.
  const voided = { voidedAt: ctx.receivedAt, paidAmount: "0.00", paidDate: null };
  if (invoice) await saveInvoiceWithNotice(ctx, { ...invoice, ...voided });
  ctx.emit("invoiceVoided", { jobId: job.id });
  return {
    ...job,
    invoiceId: null,
    invoiceNumber: null,
    closedAt: null,
    awaitsPayment: false,
    archived: false,
  };
};

const invoiceInput = z.object({
  originalInvoice: z.object({ id: id.optional(), number: text(20), issueDate: date }).optional(),
});

/** On a device only the job's status changes: the server creates the invoice and its number. */
export const invoiceJob = defineUpdateCommand({
  table: "jobs",
  capability: "edit",
  input: invoiceInput,
  run: async (ctx, job, { originalInvoice }) => {
    if (job.status === "invoiced") return job;
    const invoicedJob = { ...afterStep("invoice", job), invoicedPhotoCount: job.photoKeys.length };
    if (!ctx.onServer) return saveJob(ctx, invoicedJob);
    const issuedJob = await issueInvoice(ctx, invoicedJob, originalInvoice);
    return saveBalance(ctx, await saveJob(ctx, issuedJob));
  },
  getReplayInput: async (db, job) => {
    const { number, issueDate } = await db.get("invoices", job.invoiceId);
    return { originalInvoice: { id: job.invoiceId, number, issueDate } };
  },
});

/**
 * Voids the invoice and opens the job for changes; also reopens a cancelled job. `invoiceNumber`
 * names the invoice to void, so that a request which arrives late spares its replacement.
 */
export const reissueJob = defineUpdateCommand({
  table: "jobs",
  capability: "edit",
  input: z.object({ invoiceNumber: optional(text(20)) }),
  run: async (ctx, job, input) => {
    if (input.invoiceNumber && input.invoiceNumber !== job.invoiceNumber) return job;
    return saveJob(ctx, afterStep("reissue", await withoutInvoice(ctx, job)));
  },
});

export const cancelJob = defineUpdateCommand({
  table: "jobs",
  capability: "edit",
  run: async (ctx, job) => {
    if (job.status === "completed") ctx.emit("jobCancelled", { jobId: job.id });
    return saveJob(ctx, afterStep("cancel", await withoutInvoice(ctx, job)));
  },
});
