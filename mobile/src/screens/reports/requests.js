import { isCurrent, reportIdOf } from "@tendbook/domain/rules/reportSheet.js";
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

/** Turns a recording into a note. A report that waited for it moves behind the note. */
export const acceptRecording = async (client, { id, jobId }, note) => {
  await client.run("addJobNote", { ...note, id, jobId });
  const { state } = selectSending(client.view, client.view.get("jobs", jobId));
  const held = state === "queued" ? unsentReports(client.status.get(), jobId) : [];
  for (const entry of held) {
    await client.runAll([sendReportRequest(entry.input)]);
    await client.discard(entry);
  }
  await client.removeLocal(RECORDINGS, id);
};
