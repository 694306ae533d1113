import {
  compareWork,
  hasChanges,
  NO_CHANGES,
} from "@tendbook/domain/features/business/workSnapshot.js";
import {
  isCurrent,
  reportIdOf,
  selectSheet,
} from "@tendbook/domain/features/reports/reportSheet.js";
import { RECORDINGS, removeRecording } from "./recordings.js";

/** For `client.runAll`. The report stays on the device while any of the job's dictation does. */
export const sendReportRequest = ({ id }, input) => ({
  name: "sendReport",
  input: { ...input, id },
  waitsFor: { table: RECORDINGS, where: { jobId: id } },
});

/** An archived job's invoice is not on the device, and the app does not change such a job. */
const selectChangesSinceSending = (view, job, { work }) =>
  job.archived
    ? NO_CHANGES
    : compareWork(work, selectSheet(view, job, view.get("invoices", job.invoiceId)));

/**
 * The job's `report` as far as it still counts, the customer's `email`, and the `state` of both.
 * In the state "changed" it also has the `changes` since the report was sent.
 */
export const selectSending = (view, job, last = view.get("reports", reportIdOf(job.id))) => {
  const email = view.get("customers", job.customerId)?.email;
  const report = last && isCurrent(last, job) ? last : null;
  if (!email) return { state: "noEmail" };
  if (report?.status !== "sent") return { state: report?.status ?? "unsent", email, report };
  if (report.email !== email) return { state: "moved", email, report };
  const changes = selectChangesSinceSending(view, job, report);
  return { state: hasChanges(changes) ? "changed" : "sent", email, report, changes };
};

/** Invoiced jobs whose report nobody has sent, also if a colleague's device is holding it back. */
export const selectUnsentJobs = (view, scope) => {
  const reports = new Map(view.find("reports", { scope }).map((report) => [report.jobId, report]));
  const isRequested = (job) => reports.has(job.id) && isCurrent(reports.get(job.id), job);
  return view
    .find("jobs", { scope, status: "invoiced" })
    .filter((job) => !isRequested(job) && view.get("customers", job.customerId)?.email);
};

export const selectFailedJobIds = (view, scope) =>
  view
    .find("reports", { scope, status: "failed" })
    .map(({ jobId }) => view.get("jobs", jobId))
    .filter((job) => job && selectSending(view, job).state === "failed")
    .map(({ id }) => id);

/** The outbox entries that are to send a job's report. */
export const unsentReports = ({ outbox }, jobId) =>
  outbox.filter(
    ({ name, input, failure }) => name === "sendReport" && input.id === jobId && !failure,
  );

/**
 * Moves a job's unsent `sendReport` entries to the end of the outbox, so that the server applies
 * later changes before it sends the mail. Drops them if the customer has no address any more.
 */
export const requeueReport = async (client, job) => {
  const { state } = selectSending(client.view, job);
  if (state !== "queued" && state !== "noEmail") return;
  for (const entry of unsentReports(client.status.get(), job.id)) {
    if (state === "queued") await client.runAll([sendReportRequest(job, entry.input)]);
    await client.discard(entry);
  }
};

/** Runs `editCustomer`. After a change of `email`, unsent reports go to the new address. */
export const updateCustomer = async (client, customerId, { changes, seen }) => {
  await client.run("editCustomer", { ...changes, id: customerId }, { seen });
  if (!("email" in changes)) return;
  for (const job of client.view.find("jobs", { customerId })) await requeueReport(client, job);
};

/** Saves a recording's transcript as a note, ahead of the job's unsent report. */
export const acceptRecording = async (client, { id, jobId }, note) => {
  await client.run("addJobNote", { ...note, id, jobId });
  await requeueReport(client, client.view.get("jobs", jobId));
  await removeRecording(client, id);
};
