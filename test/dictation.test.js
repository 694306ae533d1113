import { readFile } from "node:fs/promises";
import {
  keepRecording,
  selectRecordings,
  transcribeWaiting,
} from "@tendbook/mobile/src/services/recordings.js";
import {
  acceptRecording,
  selectFailedJobIds,
  sendReportRequest,
} from "@tendbook/mobile/src/services/reportRequests.js";
import { readPdf } from "./pdfText.js";
import { openDevice } from "./support/device.js";
import { newFirm } from "./support/firm.js";
import { useServer } from "./support/server.js";

const server = useServer();

/** A phone with no signal, on which a note is dictated and the job is invoiced and sent. */
const closeOutOffline = async () => {
  const firm = await newFirm(server);
  const job = await firm.jobAt("completed");
  const phone = await openDevice(server, firm.admin);
  await phone.sync();
  phone.link.online = false;
  const bytes = await readFile(new URL("fixtures/speech/sentence.m4a", import.meta.url));
  await keepRecording(phone, { jobId: job.id, seconds: 3, content: { bytes }, mime: "audio/mp4" });
  await phone.runAll([{ name: "invoiceJob", input: { id: job.id } }, sendReportRequest(job)]);

  const catchUp = async () => {
    await phone.sync();
    await transcribeWaiting({ ...phone, fileStore: phone.disk.fileStore });
    await server.parts.worker.runErrands();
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
