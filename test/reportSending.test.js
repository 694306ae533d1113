import { RECORDINGS } from "@tendbook/mobile/src/services/recordings.js";
import {
  requeueReport,
  selectSending,
  selectUnsentJobs,
  sendReportRequest,
} from "@tendbook/mobile/src/services/reportRequests.js";
import { openDevice } from "./support/device.js";
import { newFirm } from "./support/firm.js";
import { useServer } from "./support/server.js";

const server = useServer();

const settle = async (device) => {
  device.link.online = true;
  await device.sync();
  await server.parts.worker.runBackgroundJobs();
  await device.sync();
};

/** An invoiced job, on the devices of the office and of a technician, both offline. */
const openInvoicedJob = async () => {
  const firm = await newFirm(server);
  const job = await firm.jobAt("invoiced");
  const office = await openDevice(server, firm.admin);
  const phone = await openDevice(server, await firm.addTechnician());
  for (const device of [office, phone]) {
    await device.sync();
    device.link.online = false;
  }
  return { job, office, phone, listMails: () => server.parts.mailer.to(firm.customer.email) };
};

const send = async (device, job, input) => {
  await device.runAll([sendReportRequest(job, input)]);
  await settle(device);
};

test("a report that two devices both send is mailed once", async () => {
  const { job, office, phone, listMails } = await openInvoicedJob();
  await send(office, job);
  await send(phone, job);
  expect(listMails()).toHaveLength(1);
});

test("Send again mails an unchanged report a second time", async () => {
  const { job, office, listMails } = await openInvoicedJob();
  await send(office, job);
  await send(office, job, { again: true });
  expect(listMails()).toHaveLength(2);
});

test("a note that arrives after the report went shows as a change until it is sent", async () => {
  const { job, office } = await openInvoicedJob();
  const getSending = () => selectSending(office.view, office.view.get("jobs", job.id));
  await send(office, job);
  await office.run("addJobNote", { jobId: job.id, text: "Flue is loose" });
  expect(getSending()).toMatchObject({
    state: "changed",
    changes: { added: [{ text: "Flue is loose" }], removed: [] },
  });

  await send(office, job);
  expect(getSending().state).toBe("sent");
});

test("a report that is queued offline leaves after a note that is added meanwhile", async () => {
  const { job, phone } = await openInvoicedJob();
  await phone.runAll([sendReportRequest(job)]);
  await phone.run("addJobNote", { jobId: job.id, text: "Flue is loose" });
  await requeueReport(phone, job);
  expect(phone.unsent().map(({ name }) => name)).toEqual(["addJobNote", "sendReport"]);
});

test("a report that a dictation draft holds back is in the office's queue", async () => {
  const { job, office, phone } = await openInvoicedJob();
  await phone.putLocal(RECORDINGS, { id: "draft", jobId: job.id, status: "draft" });
  await send(phone, job);
  await settle(office);
  expect(selectUnsentJobs(office.view, job.scope)).toMatchObject([{ id: job.id }]);

  await send(office, job);
  expect(selectUnsentJobs(office.view, job.scope)).toEqual([]);
});
