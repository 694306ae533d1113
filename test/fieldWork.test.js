import { termsOf } from "@tendbook/domain/features/business/invoice.js";
import { MINUTE } from "@tendbook/domain/utils/dates.js";
import { sendReportRequest, updateCustomer } from "@tendbook/mobile/src/services/reportRequests.js";
import { newEmail } from "./support/account.js";
import { openDevice } from "./support/device.js";
import { pickedPhoto } from "./support/files.js";
import { IGNITER, newFirm } from "./support/firm.js";
import { useServer } from "./support/server.js";

const server = useServer();

/** Opens a new technician's device, syncs it and takes it offline. */
const openOfflineDevice = async (firm) => {
  const technician = await firm.addTechnician();
  const phone = await openDevice(server, technician);
  await phone.sync();
  phone.link.online = false;
  return { ...phone, technician };
};

const reconnect = (phone) => {
  Object.assign(phone.link, { online: true, losesReplies: false });
  return phone.sync();
};

const addPhoto = async (phone, { id }) => {
  const file = await pickedPhoto();
  await phone.run("addJobPhoto", { id, mediaKey: file.key }, { files: [file] });
};

const sign = async (phone, { id }) => {
  const file = await pickedPhoto();
  const terms = termsOf(phone.view.get("jobs", id), phone.view.find("jobLines", { jobId: id }));
  await phone.run("signJob", { id, signatureKey: file.key, terms }, { files: [file] });
};

const closeOut = async (phone, { id }) => {
  await sign(phone, { id });
  await phone.runAll(["completeJob", "invoiceJob"].map((name) => ({ name, input: { id } })));
};

test("a job worked offline is frozen at once, and numbered by the server", async () => {
  const firm = await newFirm(server);
  const job = await firm.jobAt("scheduled");
  const phone = await openOfflineDevice(firm);
  await phone.run("startJob", { id: job.id });
  await phone.run("addJobLine", { ...IGNITER, jobId: job.id, quantity: "2,00", unitPrice: "$15" });
  await closeOut(phone, job);
  expect(phone.view.get("jobs", job.id)).toMatchObject({ status: "invoiced", invoiceNumber: null });

  await firm.jobAt("invoiced", { itemIds: [] });
  await reconnect(phone);
  expect(phone.unsent()).toEqual([]);
  expect(phone.view.get("jobs", job.id)).toMatchObject({
    invoiceNumber: "INV-0002",
    total: "33.00",
  });
  expect(phone.view.find("serviceRecords")).toMatchObject([{ jobId: job.id, cost: "33.00" }]);
});

test("a photo and two signatures survive a restart and lost replies, once each", async () => {
  const firm = await newFirm(server);
  const job = await firm.jobAt("in_progress");
  const phone = await openOfflineDevice(firm);
  await Promise.all([addPhoto(phone, job), sign(phone, job), sign(phone, job)]);

  const restarted = await openDevice(server, phone.technician, { disk: phone.disk });
  restarted.link.losesReplies = true;
  await restarted.sync();
  await reconnect(restarted);
  const files = await server.rows("media", { uploaderId: phone.user.id });
  expect(files.map(({ attached }) => attached)).toEqual([true, true, true]);
  expect(restarted.view.find("jobSignatures")).toHaveLength(2);
});

test("two phones that each add a note and a photo keep all four", async () => {
  const firm = await newFirm(server);
  const job = await firm.jobAt("in_progress");
  const phones = [await openOfflineDevice(firm), await openOfflineDevice(firm)];
  for (const [index, phone] of phones.entries()) {
    await phone.run("addJobNote", { jobId: job.id, text: `Note ${index}` });
    await addPhoto(phone, job);
  }
  await Promise.all(phones.map(reconnect));
  const { notes, photoKeys } = await firm.admin.read(`/jobs/${job.id}`);
  expect(notes.split("\n\n").sort()).toEqual(["Note 0", "Note 1"]);
  expect(photoKeys).toHaveLength(2);
});

test("a signature over a line that the office changed is kept, and invoicing waits", async () => {
  const firm = await newFirm(server);
  const job = await firm.jobAt("in_progress");
  const phone = await openOfflineDevice(firm);
  await firm.admin.update(`/job-lines/${phone.view.find("jobLines")[0].id}`, { quantity: 3 });
  await closeOut(phone, job);
  await reconnect(phone);

  expect(phone.unsent().map(({ failure }) => failure)).toEqual([
    "signature_outdated",
    "job_not_completed",
  ]);
  const { jobs, jobSignatures, invoices } = await firm.admin.read(`/jobs/${job.id}/file`);
  expect(jobs).toMatchObject([{ status: "in_progress", total: "49.50" }]);
  expect(jobSignatures).toMatchObject([{ terms: { lines: [IGNITER], taxRate: "0.1" } }]);
  expect((await firm.admin.get(`/media/${jobSignatures[0].signatureKey}`)).status).toBe(200);
  expect(invoices).toEqual([]);
});

test("work on a job that the office cancelled waits, and goes through once it is reopened", async () => {
  const firm = await newFirm(server);
  const job = await firm.jobAt("in_progress");
  const phone = await openOfflineDevice(firm);
  await firm.step(job, "cancel");
  await closeOut(phone, job);
  await reconnect(phone);
  expect(phone.unsent().map(({ failure }) => failure)).toEqual(Array(3).fill("job_cancelled"));

  await firm.step(job, "reissue");
  await phone.retry(phone.unsent()[0]);
  expect(phone.view.get("jobs", job.id).invoiceNumber).toBe("INV-0001");
});

test("a job booked offline for someone who has left since is kept, unassigned", async () => {
  const firm = await newFirm(server);
  const { user, membership } = await firm.addTechnician();
  const phone = await openOfflineDevice(firm);
  const { id } = await phone.run("addJob", { customerId: firm.customer.id, technicianId: user.id });
  await firm.admin.delete(`/memberships/${membership.id}`);
  await reconnect(phone);
  expect(await firm.admin.read(`/jobs/${id}`)).toMatchObject({ technicianId: null });
});

test("a job can still be edited after its equipment was deleted for good", async () => {
  const firm = await newFirm(server);
  const { id } = await firm.jobAt("requested");
  await firm.admin.delete(`/items/${firm.item.id}`);
  await firm.admin.post(`/items/${firm.item.id}/purge`);
  const phone = await openOfflineDevice(firm);
  expect(await phone.run("editJob", { id, problem: "Noise" })).toMatchObject({ itemIds: [] });
});

test("a note added offline after the invoice can be made internal before it syncs", async () => {
  const firm = await newFirm(server);
  const job = await firm.jobAt("in_progress");
  const phone = await openOfflineDevice(firm);
  await closeOut(phone, job);
  const note = await phone.run("addJobNote", { jobId: job.id, text: "Pays late" });
  await phone.run("editJobNote", { id: note.id, internal: true });
  await reconnect(phone);

  expect(phone.unsent()).toEqual([]);
  expect(await firm.admin.read(`/jobs/${job.id}`)).toMatchObject({ notes: "" });
});

test("a report queued offline goes to the address that was corrected afterwards", async () => {
  const firm = await newFirm(server);
  const job = await firm.jobAt("invoiced");
  const nextJob = await firm.jobAt("in_progress");
  const phone = await openOfflineDevice(firm);
  const email = newEmail();
  await phone.runAll([sendReportRequest(job)]);
  // An upload ends a sync batch, so the correction arrives in a later request.
  await addPhoto(phone, nextJob);
  await updateCustomer(phone, firm.customer.id, { changes: { email } });
  await reconnect(phone);
  await server.parts.worker.runBackgroundJobs();

  expect(server.parts.mailer.to(firm.customer.email)).toHaveLength(0);
  expect(server.parts.mailer.to(email)).toHaveLength(1);
});

test("removing the customer's address offline drops the queued report", async () => {
  const firm = await newFirm(server);
  const job = await firm.jobAt("invoiced");
  const phone = await openOfflineDevice(firm);
  await phone.runAll([sendReportRequest(job)]);
  await updateCustomer(phone, firm.customer.id, { changes: { email: "" } });

  expect(phone.unsent().map(({ name }) => name)).toEqual(["editCustomer"]);
});

test("an older offline edit does not remove equipment that was worked on since", async () => {
  const firm = await newFirm(server);
  const job = await firm.jobAt("in_progress");
  const boiler = await firm.admin.create("/items", { propertyId: firm.site.id, name: "Boiler" });
  const phone = await openOfflineDevice(firm);
  await phone.run("editJob", { id: job.id, itemIds: [] });
  server.parts.clock.advance(MINUTE);
  await firm.step(job, "work", { itemId: boiler.id, summary: "Bled" });
  server.parts.clock.reset();
  await reconnect(phone);

  expect((await firm.admin.read(`/jobs/${job.id}`)).itemIds).toContain(boiler.id);
});

test("an edit of the equipment keeps a colleague's work on another item", async () => {
  const firm = await newFirm(server);
  const job = await firm.jobAt("in_progress");
  const addItem = (name) => firm.admin.create("/items", { propertyId: firm.site.id, name });
  const [boiler, pump] = [await addItem("Boiler"), await addItem("Pump")];
  await firm.step(job, "work", { itemId: boiler.id, summary: "Bled" });
  const phone = await openOfflineDevice(firm);
  const seen = { itemIds: job.itemIds };
  await phone.run("editJob", { id: job.id, itemIds: [pump.id] }, { seen });
  await reconnect(phone);

  expect((await firm.admin.read(`/jobs/${job.id}`)).itemIds).toEqual([boiler.id, pump.id]);
});
