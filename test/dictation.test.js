import {
  saveRecording,
  selectOrphanedRecordings,
  selectRecordings,
  transcribeWaiting,
  updateRecording,
} from "@tendbook/mobile/src/services/recordings.js";
import {
  createRecordingSession,
  recoverRecording,
} from "@tendbook/mobile/src/services/recordingSession.js";
import {
  acceptRecording,
  selectFailedJobIds,
  sendReportRequest,
} from "@tendbook/mobile/src/services/reportRequests.js";
import { readPdf } from "./pdfText.js";
import { openDevice, openSyncedDevice } from "./support/device.js";
import { newFirm } from "./support/firm.js";
import { usePrintingServer } from "./support/server.js";
import { readSpeechFixture, SENTENCE } from "./support/speech.js";

const server = usePrintingServer();

const AUDIO = { content: { bytes: readSpeechFixture("sentence.aac") }, mime: "audio/aac" };

const startRecording = (phone, job, captured = { audio: AUDIO }) =>
  createRecordingSession(phone, { read: () => captured, stop: async () => {} }, { jobId: job.id });

const fetchTranscripts = (phone) =>
  transcribeWaiting({ ...phone, fileStore: phone.disk.fileStore });

const openJob = async () => {
  const firm = await newFirm(server);
  const job = await firm.jobAt("requested");
  return { firm, job, phone: await openSyncedDevice(server, firm.admin) };
};

/** A phone with no signal, on which a note is dictated and the job is invoiced and sent. */
const closeOutOffline = async () => {
  const firm = await newFirm(server);
  const job = await firm.jobAt("completed");
  const phone = await openDevice(server, firm.admin);
  await phone.sync();
  phone.link.online = false;
  await startRecording(phone, job).finish();
  await phone.runAll([{ name: "invoiceJob", input: { id: job.id } }, sendReportRequest(job)]);

  const catchUp = async () => {
    await phone.sync();
    await fetchTranscripts(phone);
    await server.parts.worker.runBackgroundJobs();
    await phone.sync();
    return selectRecordings(phone.view, job.id)[0];
  };
  return { firm, job, phone, catchUp };
};

test("a report waits for its transcript, and leaves the device after the note", async () => {
  const { firm, job, phone, catchUp } = await closeOutOffline();
  expect(await catchUp()).toMatchObject({ status: "waiting" });

  phone.link.online = true;
  const draft = await catchUp();
  expect(phone.view.get("jobs", job.id).invoiceNumber).toBe("INV-0001");
  expect(server.parts.mailer.to(firm.customer.email)).toEqual([]);

  await acceptRecording(phone, draft, { text: draft.text });
  expect(phone.unsent().map(({ name }) => name)).toEqual(["addJobNote", "sendReport"]);
  await catchUp();
  const [{ attachments }] = server.parts.mailer.to(firm.customer.email);
  expect((await readPdf(attachments[0].content)).text).toContain("replaced the filter");
  expect([...phone.disk.blobs.keys()]).toEqual([]);
});

test("a transcript is still accepted after the office has cancelled the job", async () => {
  const { firm, job, phone, catchUp } = await closeOutOffline();
  await firm.step(job, "cancel");
  phone.link.online = true;
  await acceptRecording(phone, await catchUp(), { text: "Filter replaced" });

  expect(await catchUp()).toBeUndefined();
  expect((await firm.admin.read(`/jobs/${job.id}`)).notes).toBe("Filter replaced");
  expect(server.parts.mailer.to(firm.customer.email)).toEqual([]);
});

test("a failed report stops counting once its invoice is void", async () => {
  const { job, phone, catchUp } = await closeOutOffline();
  server.parts.mailer.refusal = "Mailbox full";
  phone.link.online = true;
  await acceptRecording(phone, await catchUp(), { text: "Filter replaced" });
  await catchUp();
  expect(selectFailedJobIds(phone.view, job.scope)).toEqual([job.id]);

  await phone.run("reissueJob", { id: job.id });
  expect(selectFailedJobIds(phone.view, job.scope)).toEqual([]);
});

test.each([
  ["audio", undefined, AUDIO, SENTENCE],
  ["recognised words", "Filter replaced", undefined, "Filter replaced"],
])("a checkpoint of %s becomes a draft after a restart", async (_kind, text, audio, expected) => {
  const { firm, job, phone } = await openJob();
  await saveRecording(phone, { id: "cut-short", jobId: job.id, status: "recording", text }, audio);

  const restarted = await openDevice(server, firm.admin, { disk: phone.disk });
  await recoverRecording(restarted, "cut-short");
  await fetchTranscripts(restarted);

  expect(selectRecordings(restarted.view, job.id)).toMatchObject([
    { status: "draft", text: expected },
  ]);
});

test("a recording that is still being made is not recovered", async () => {
  const { job, phone } = await openJob();
  await startRecording(phone, job).checkpoint();
  await recoverRecording(phone, selectRecordings(phone.view, job.id)[0].id);
  expect(selectRecordings(phone.view, job.id)).toMatchObject([{ status: "recording" }]);
});

test("audio that the phone has recognised is not sent to the server", async () => {
  const { job, phone } = await openJob();
  await startRecording(phone, job, { audio: AUDIO, text: "Filter replaced" }).finish();
  const { requests } = phone.link;
  await fetchTranscripts(phone);
  expect(phone.link.requests).toBe(requests);
});

test("a note typed after a failure is kept when a retry succeeds", async () => {
  const { job, phone } = await openJob();
  await startRecording(phone, job, { audio: AUDIO, failure: "no_speech" }).finish();
  const [{ id }] = selectRecordings(phone.view, job.id);

  await Promise.all([
    updateRecording(phone, id, { text: "Typed by hand" }),
    updateRecording(phone, id, { status: "waiting" }),
  ]);
  await fetchTranscripts(phone);

  expect(selectRecordings(phone.view, job.id)).toMatchObject([
    { status: "draft", text: "Typed by hand", transcript: SENTENCE },
  ]);
});

test("a recording whose job was deleted is still transcribed", async () => {
  const { firm, job, phone } = await openJob();
  await startRecording(phone, job).finish();
  await firm.admin.delete(`/jobs/${job.id}`);
  await phone.sync();
  await fetchTranscripts(phone);
  expect(selectOrphanedRecordings(phone.view)).toMatchObject([{ text: SENTENCE }]);
});
