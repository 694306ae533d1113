import { RECORDINGS } from "./recordings.js";

/** For `client.runAll`. The report stays on the device while any of the job's dictation does. */
export const sendReportRequest = ({ id }) => ({
  name: "sendReport",
  input: { id },
  waitsFor: { table: RECORDINGS, where: { jobId: id } },
});

export const selectFailedJobIds = (view, scope) =>
  view.find("reports", { scope, status: "failed" }).map(({ jobId }) => jobId);

/** Turns a recording into a note. A report that waited for it moves behind the note. */
export const acceptRecording = async (client, { id, jobId }, note) => {
  await client.run("addJobNote", { ...note, id, jobId });
  const isHeld = ({ name, input, failure }) =>
    name === "sendReport" && input.id === jobId && !failure;
  for (const entry of client.status.get().outbox.filter(isHeld)) {
    await client.runAll([sendReportRequest(entry.input)]);
    await client.discard(entry);
  }
  await client.removeLocal(RECORDINGS, id);
};
