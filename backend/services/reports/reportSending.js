import { setTimeout as sleep } from "node:timers/promises";
import { notFound, Refusal } from "@tendbook/domain/errors/refusal.js";
import { isCurrent, reportIdOf } from "@tendbook/domain/features/reports/reportSheet.js";
import { MINUTE } from "@tendbook/domain/utils/dates.js";
import { readSnapshot } from "../../database/reader.js";
import { writeRecords } from "../../sync/unitOfWork.js";
import { reportMail } from "../../views/reportMail.js";
import { deliverCopy, printCopy } from "./deliveries.js";
import { loadSheet } from "./reportSheets.js";

const MAX_REASON = 500;
const POLL_MS = 100;
const SEND_TIMEOUT_MS = 2 * MINUTE;

/** A failed connection has no reply, and its message would name our own hosts to the firm. */
const toFailure = ({ command, response, message }) => {
  if (command === "CONN" && !response) return { failure: "mail_unreachable" };
  const reason = (response ?? message).replace(/\p{Cc}+/gu, " ").slice(0, MAX_REASON);
  return { failure: "mail_refused", reason: reason.toWellFormed() };
};

const mailCopy = ({ mailer, publicUrl }, { email, sheet, pdf, bytes }, language) =>
  mailer.send({
    to: email,
    ...(sheet.firm.email && { replyTo: { name: sheet.firm.name, address: sheet.firm.email } }),
    ...reportMail({ sheet, email, language, url: `${publicUrl}/app/` }),
    attachments: [{ filename: pdf.name, contentType: pdf.mime, content: bytes }],
  });

/** Resolves to `{ copy }` or `{ failure, reason }`: the firm is told, and decides about retrying. */
const printAndMail = async (parts, report, sheet) => {
  if (!sheet) return { failure: "report_outdated" };
  try {
    const copy = await printCopy(parts, sheet, report);
    return await mailCopy(parts, copy, report.language).then(() => ({ copy }), toFailure);
  } catch (error) {
    parts.logger.error({ err: error }, "printing a report failed");
    return { failure: error instanceof Refusal ? error.code : "server_error" };
  }
};

/** The report, unless this attempt is over or a later one has taken its place. */
const findQueued = async (db, { jobId, attempt }) =>
  (await db.find("reports", { id: reportIdOf(jobId), attempt, status: "queued" }))[0];

/**
 * Returns the queued `report` and its `sheet`, which is null if the report is outdated. `email` is
 * read again, because the customer's address may have been corrected since the report was queued.
 */
const loadQueuedReport = async (db, request) => {
  const report = await findQueued(db, request);
  if (!report) return {};
  const job = await db.get("jobs", request.jobId);
  const { email } = await db.get("customers", job.customerId);
  if (!email || !isCurrent(report, job)) return { report, sheet: null };
  return { report: { ...report, email }, sheet: await loadSheet(db, job) };
};

export const mailReport = async (parts, request) => {
  const { report, sheet } = await readSnapshot(parts.store, (db) => loadQueuedReport(db, request));
  if (!report) return;

  const { copy, ...failed } = await printAndMail(parts, report, sheet);
  await writeRecords(parts, [report.scope], async (ledger) => {
    const outcome = copy ? { status: "sent", sentAt: ledger.now } : { status: "failed", ...failed };
    if (await findQueued(ledger.db, request)) ledger.db.put("reports", { ...report, ...outcome });
    if (copy) await deliverCopy(ledger, request.jobId, copy);
  });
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
