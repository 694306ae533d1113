import { derivedId } from "../../utils/ids.js";
import { obstacleTo } from "../business/jobStatus.js";
import { createWorkSnapshot } from "../business/workSnapshot.js";
import { loadReportContent, reportContentOf } from "./reportContent.js";

// A sheet is all that one PDF shows: a report's content and, once there is an invoice, its
// `number`, its dates, the `paidAmount` so far and whether it is `voided`.

/**
 * The charges are as invoiced. Notes and photos that arrive later still join a valid invoice, and
 * the `customer`'s e-mail address follows a correction.
 */
const sheetOf = (
  { notes, photoKeys },
  { content, number, issueDate, dueDate, paidAmount, paidDate, voidedAt },
  customer,
) => ({
  ...content,
  ...(!voidedAt && { notes, photoKeys }),
  ...(customer && { customer: { ...content.customer, email: customer.email } }),
  // An older invoice has no snapshot of the signed work. What arrived after it was not signed.
  signature: { ...content.signature, work: content.signature.work ?? createWorkSnapshot(content) },
  number,
  issueDate,
  dueDate,
  paidAmount,
  paidDate,
  voided: Boolean(voidedAt),
});

export const loadInvoiceSheet = async (db, invoice) => {
  const job = await db.get("jobs", invoice.jobId);
  return sheetOf(job, invoice, await db.get("customers", job.customerId));
};

/** The sheet of a job as it stands. `today` dates one that is not signed yet. */
export const loadSheet = async (db, job, today) => {
  const invoice = await db.get("invoices", job.invoiceId);
  return invoice ? loadInvoiceSheet(db, invoice) : loadReportContent(db, job, today);
};

/** The sheet of `invoice`, or without one that of the job as it stands, from a device's `view`. */
export const selectSheet = (view, job, invoice, today) =>
  invoice
    ? sheetOf(job, invoice, view.get("customers", job.customerId))
    : reportContentOf(view, job, today);

export const reportIdOf = (jobId) => derivedId("report", jobId);

/** Only work that could be invoiced, or has been, is reported to the customer. */
export const obstacleToSending = (job) => obstacleTo("invoice", job);

/** False once the job has been invoiced, voided or repriced since its report was sent off. */
export const isCurrent = (report, job) =>
  report.invoiceId === job.invoiceId &&
  (report.contentDigest ?? job.contentDigest) === job.contentDigest &&
  !obstacleToSending(job);
