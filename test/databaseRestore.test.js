import { newEmail } from "./support/account.js";
import { startRestorableServer } from "./support/databaseRestore.js";
import { openDevice } from "./support/device.js";
import { pickedPhoto } from "./support/files.js";
import { newFirm } from "./support/firm.js";

let server;
let firm;
let device;

beforeEach(async () => {
  server = await startRestorableServer();
  firm = await newFirm(server);
  device = await openDevice(server, firm.admin);
});

afterEach(() => server.close());

/** Takes a backup, runs `makeChanges`, restores the backup and signs the device in again. */
const rollBackChanges = async (makeChanges) => {
  await device.sync();
  await server.backUp();

  const result = await makeChanges();
  await device.sync();
  expect(device.unsent()).toEqual([]);

  await server.restore();
  device = await server.signInAgain(device, firm.admin);
  return result;
};

const listInvoiceNumbers = async () => {
  const invoices = await firm.admin.list(`/invoices?businessId=${firm.business.id}`);
  return invoices.map(({ number }) => number).sort();
};

test("a device replays a record and its file that the backup lacks", async () => {
  const photo = await pickedPhoto();
  const input = { itemId: firm.item.id, type: "photo", mediaKey: photo.key };
  await rollBackChanges(() => device.run("addDocument", input, { files: [photo] }));
  expect(await firm.admin.list("/documents")).toEqual([]);

  await device.sync();

  expect(await firm.admin.list("/documents")).toMatchObject([input]);
  expect(await firm.admin.read(`/media/${photo.key}`)).toEqual(photo.content.bytes);
});

test("an invoice number issued after the backup is not issued again", async () => {
  const lostJob = await rollBackChanges(() => firm.jobAt("invoiced"));

  const nextJob = await firm.jobAt("invoiced");

  expect(lostJob.invoiceNumber).toBe("INV-0001");
  expect(nextJob.invoiceNumber).toBe("INV-1001");
});

test("a replayed invoice and its reissue keep their original numbers", async () => {
  const { id } = await firm.jobAt("completed");
  const commandNames = ["invoiceJob", "reissueJob", "completeJob", "invoiceJob"];
  await rollBackChanges(() => device.runAll(commandNames.map((name) => ({ name, input: { id } }))));

  await device.sync();

  expect(await listInvoiceNumbers()).toEqual(["INV-0001", "INV-0002"]);
  expect(device.view.get("jobs", id).invoiceNumber).toBe("INV-0002");
});

test("a replayed invoice keeps the number that the firm chose, and its payment", async () => {
  const { id } = await firm.jobAt("completed");
  await rollBackChanges(async () => {
    await device.run("editBusiness", { id: firm.business.id, nextInvoiceNumber: 5000 });
    await device.run("invoiceJob", { id });
    await device.sync();
    const { invoiceId } = device.view.get("jobs", id);
    await device.run("markInvoicePaid", { id: invoiceId, date: "2027-01-07" });
  });

  await device.sync();

  expect(device.view.find("invoices")).toMatchObject([{ number: "INV-5000", paidAmount: "33.00" }]);
  expect((await firm.jobAt("invoiced")).invoiceNumber).toBe("INV-6000");
});

test("a replayed report and a replayed invitation are not mailed again", async () => {
  server.enablePrinting();
  const { id } = await firm.jobAt("completed");
  const inviteEmail = newEmail();
  const invitation = {
    scopeType: "business",
    scopeId: firm.business.id,
    role: "admin",
    inviteEmail,
  };
  await rollBackChanges(() =>
    device.runAll([
      { name: "invoiceJob", input: { id } },
      { name: "sendReport", input: { id } },
      { name: "invite", input: invitation },
    ]),
  );

  await device.sync();
  await server.finishBackgroundJobs();

  const mails = await server.rows("mails", { scope: firm.business.scope });
  expect(mails.map(({ status }) => status)).toEqual(["sent", "sent"]);
  expect([firm.customer.email, inviteEmail].map((to) => server.smtp.to(to).length)).toEqual([1, 1]);
});

test("a business created after the backup also skips invoice numbers", async () => {
  const { id } = await rollBackChanges(() => device.run("addBusiness", { name: "Quay Plumbing" }));
  await device.sync();

  const replayedFirm = await newFirm(server, { admin: firm.admin, business: { id } });

  expect((await replayedFirm.jobAt("invoiced")).invoiceNumber).toBe("INV-1001");
});

test("a business created after the restore starts at INV-0001", async () => {
  await rollBackChanges(() => firm.jobAt("invoiced"));

  const laterFirm = await newFirm(server);

  expect((await laterFirm.jobAt("invoiced")).invoiceNumber).toBe("INV-0001");
});

test("originalInvoice is ignored when its number was not skipped", async () => {
  await firm.jobAt("invoiced");

  for (const number of ["INV-0001", "INV-0000", "INV-0500", "inv 1"]) {
    const originalInvoice = { number, issueDate: "2027-01-07" };
    await firm.step(await firm.jobAt("completed"), "invoice", { originalInvoice });
  }

  const expectedNumbers = ["INV-0001", "INV-0002", "INV-0003", "INV-0004", "INV-0005"];
  expect(await listInvoiceNumbers()).toEqual(expectedNumbers);
});
