import { isCurrent, reportIdOf } from "@tendbook/domain/features/reports/reportSheet.js";
import { RECORDINGS } from "./recordings.js";

/** For `client.runAll`. The report stays on the device while any of the job's dictation does. */
export const sendReportRequest = ({ id }) => ({
  name: "sendReport",
  input: { id },
  waitsFor: { table: RECORDINGS, where: { jobId: id } },
});

/** The job's `report` as far as it still counts, the customer's `email`, and the `state` of both. */
export const selectSending = (view, job, last = view.get("reports", reportIdOf(job.id))) => {
  const email = view.get("customers", job.customerId)?.email;
  const report = last && isCurrent(last, job) ? last : null;
  if (!email) return { state: "noEmail" };
  if (report?.status === "sent" && report.email !== email) return { state: "moved", email, report };
  return { state: report?.status ?? "unsent", email, report };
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
const requeueReport = async (client, job) => {
  const { state } = selectSending(client.view, job);
  if (state !== "queued" && state !== "noEmail") return;
  for (const entry of unsentReports(client.status.get(), job.id)) {
    if (state === "queued") await client.runAll([sendReportRequest(job)]);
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
  await client.removeLocal(RECORDINGS, id);
};
