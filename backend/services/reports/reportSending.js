import { setTimeout as sleep } from "node:timers/promises";
import { notFound, Refusal } from "@tendbook/domain/errors/refusal.js";
import { createWorkSnapshot } from "@tendbook/domain/features/business/workSnapshot.js";
import { saveInvoiceWithNotice } from "@tendbook/domain/features/reports/commands/voidNotice.js";
import { isCurrent, loadSheet, reportIdOf } from "@tendbook/domain/features/reports/reportSheet.js";
import { findRequestClaim } from "@tendbook/domain/features/serviceRequests/commands/fileRequestedReport.js";
import { MINUTE } from "@tendbook/domain/utils/dates.js";
import { readSnapshot } from "../../database/reader.js";
import { writeRecords } from "../../sync/unitOfWork.js";
import { reportMail } from "../../views/reportMail.js";
import { deliverCopy, printCopy } from "./deliveries.js";

const POLL_MS = 100;
const SEND_TIMEOUT_MS = 2 * MINUTE;

/** The report that `mail` was queued for, unless a later sending has taken its place. */
const findReport = async (db, { jobId, params }) =>
  (await db.find("reports", { id: reportIdOf(jobId), attempt: params.attempt }))[0];

/**
 * Returns the `sheet` to send, or null if the report is outdated. `email` is read again, because
 * the customer's address may have been corrected since the report was queued.
 */
const loadQueuedSheet = async (db, mail) => {
  const report = await findReport(db, mail);
  if (!report) return null;
  const job = await db.get("jobs", mail.jobId);
  const { email } = await db.get("customers", job.customerId);
  return email && isCurrent(report, job) ? { email, sheet: await loadSheet(db, job) } : null;
};

const composeReportMail = async (dependencies, mail) => {
  const { store, publicUrl } = dependencies;
  const queued = await readSnapshot(store, (db) => loadQueuedSheet(db, mail));
  if (!queued) return null;
  const { language } = mail;
  const copy = await printCopy(dependencies, queued.sheet, { email: queued.email, language });
  const message = reportMail({ ...copy, language, url: `${publicUrl}/app/` });
  return { to: queued.email, message, copy, work: createWorkSnapshot(queued.sheet) };
};

/** Records that the invoice `number` has reached the customer, if `mail` may have arrived. */
export const markInvoiceMailed = async (unitOfWork, { jobId, status, failure }, { number }) => {
  if (status !== "sent" && failure !== "mail_unconfirmed") return;
  const { db, now } = unitOfWork;
  const [invoice] = number ? await db.find("invoices", { jobId, number }) : [];
  if (invoice) await saveInvoiceWithNotice(unitOfWork, { ...invoice, mailedAt: now });
};

/** The report of a requested job reaches the customer's records even if its mail is refused. */
const isRequested = async (db, { jobId, to }) =>
  Boolean(await findRequestClaim(db, await db.get("jobs", jobId), to));

const saveReportStatus = async (unitOfWork, mail, { copy, work = null } = {}) => {
  const { status, to: email, sentAt, failure, reason } = mail;
  const outcome =
    status === "cancelled"
      ? { status: "failed", failure: "report_outdated" }
      : { status, email, sentAt, failure, reason, work };
  const report = await findReport(unitOfWork.db, mail);
  if (report) unitOfWork.db.put("reports", { ...report, ...outcome });
  if (copy) await markInvoiceMailed(unitOfWork, mail, copy.sheet);
};

const deliverReport = async (unitOfWork, mail, copy) => {
  const isMailed = mail.status === "sent";
  if (isMailed || (await isRequested(unitOfWork.db, mail))) {
    await deliverCopy(unitOfWork, mail.jobId, { ...copy, isMailed });
  }
};

/** Leaves the customer's copy to a background job, so that the firm learns the outcome now. */
const deferDelivery = ({ emit }, { jobId, params, status, to }, { bytes, ...copy }) =>
  emit("deliveryDeferred", { mail: { jobId, params, status, to }, copy });

/** Does nothing if the report has been sent again since. */
export const retryDelivery = (dependencies, { mail, copy }) =>
  writeRecords(dependencies, [], async (unitOfWork) => {
    if (await findReport(unitOfWork.db, mail)) await deliverReport(unitOfWork, mail, copy);
  });

const createOutcomeSaver = (handleCopy) => async (unitOfWork, mail, composed) => {
  await saveReportStatus(unitOfWork, mail, composed);
  if (composed) await handleCopy(unitOfWork, mail, composed.copy);
};

export const reportComposer = {
  compose: composeReportMail,
  onSettled: createOutcomeSaver(deliverReport),
  onSettledFallback: createOutcomeSaver(deferDelivery),
  // A client that was told of the failure retries by itself, and the report would go twice.
  isAttemptedOnce: ({ params }) => params.isAwaited,
};

const toRefusal = ({ failure, reason }) => {
  const refusal = new Refusal(failure === "report_outdated" ? 409 : 502, failure);
  if (reason) refusal.message += ` ${reason}`;
  return refusal;
};

/** Waits until a queued report has gone, or throws why not. Any server process may be sending it. */
export const waitUntilSent = async ({ store }, jobId) => {
  for (let waited = 0; waited < SEND_TIMEOUT_MS; waited += POLL_MS) {
    const report = await readSnapshot(store, (db) => db.get("reports", reportIdOf(jobId)));
    if (!report) throw notFound();
    if (report.status === "sent") return;
    if (report.status === "failed") throw toRefusal(report);
    await sleep(POLL_MS);
  }
  throw new Refusal(504, "report_queued");
};
