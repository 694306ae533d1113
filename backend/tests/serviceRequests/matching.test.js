import { newEmail } from "../../../test/support/account.js";
import { changeEmail } from "../../../test/support/emailChange.js";
import { useServer } from "../../../test/support/server.js";
import { newFirmWithFiledReport } from "../../../test/support/serviceRequests.js";

const server = useServer();
let firm, admin, owner, ownItem;

beforeEach(async () => {
  firm = await newFirmWithFiledReport(server);
  ({ admin, owner, ownItem } = firm);
});

const addItem = (fields, account = owner) =>
  account.create("/items", { propertyId: firm.home.id, name: "Boiler", ...fields });

const addCabin = (account = owner) =>
  account.create("/properties", { name: "Cabin", address: "1 Lake Road" });

const addCoOwner = async () => {
  const partner = await server.signIn();
  await owner.admit(partner, { scopeType: "property", scopeId: firm.home.id, role: "owner" });
  return partner;
};

const finishAndListItemIds = async (job) => {
  await firm.finishJob(job);
  return (await owner.list(`/service-records?jobId=${job.id}`)).map(({ itemId }) => itemId);
};

test("equipment that the firm has never seen is added to its site once", async () => {
  const boiler = await addItem({ model: "B-200", serial: "77123" });
  const { job } = await firm.askFirm({ itemId: boiler.id });
  const { job: secondJob } = await firm.askFirm({ itemId: boiler.id, description: "It drips" });
  expect(await admin.read(`/items/${job.itemIds[0]}`)).toMatchObject({
    propertyId: firm.site.id,
    serial: "77123",
  });
  expect(secondJob.itemIds).toEqual(job.itemIds);
  expect(await finishAndListItemIds(job)).toEqual([boiler.id]);
});

test("equipment that was on no report is matched by its serial", async () => {
  const firmBoiler = await addItem({ propertyId: firm.site.id, serial: "77-123" }, admin);
  const { job } = await firm.askFirm({ itemId: (await addItem({ serial: "77123" })).id });
  expect(job.itemIds).toEqual([firmBoiler.id]);
});

test("a second home becomes a second site of the same customer", async () => {
  const boiler = await addItem({ propertyId: (await addCabin()).id });
  const { job } = await firm.askFirm({ itemId: boiler.id });
  expect(await admin.read(`/properties/${job.propertyId}`)).toMatchObject({
    customerId: firm.customer.id,
    name: "1 Lake Road",
  });
});

test("a co-owner's request goes on the customer that the home has", async () => {
  const { job } = await firm.askFirm({}, await addCoOwner());
  expect(job).toMatchObject({ customerId: firm.customer.id, itemIds: [firm.item.id] });
  expect(await finishAndListItemIds(job)).toEqual([ownItem.id]);
});

test("a co-owner's request for a home of their own makes them a customer", async () => {
  const partner = await addCoOwner();
  const boiler = await addItem({ propertyId: (await addCabin(partner)).id }, partner);
  const { job } = await firm.askFirm({ itemId: boiler.id }, partner);
  expect(await admin.read(`/customers/${job.customerId}`)).toMatchObject({
    email: partner.user.email,
  });
});

test("after a change of address the customer is the same, and the old address holds no copy", async () => {
  await changeEmail(server, owner);
  const { job } = await firm.askFirm();
  expect(job.customerId).toBe(firm.customer.id);
  expect(await finishAndListItemIds(job)).toEqual([ownItem.id]);
  const successor = await server.signIn({ email: firm.customer.email });
  expect(await successor.list("/deliveries")).toEqual([]);
});

test("someone who got a report by a mistyped address does not become that customer", async () => {
  await admin.update(`/customers/${firm.customer.id}`, { email: newEmail() });
  const { job } = await firm.askFirm();
  expect(await admin.read(`/customers/${job.customerId}`)).toMatchObject({
    email: owner.user.email,
  });
});

test("the report follows an item that was moved to another home", async () => {
  const { job } = await firm.askFirm();
  await owner.create(`/items/${ownItem.id}/move`, { propertyId: (await addCabin()).id });
  expect(await finishAndListItemIds(job)).toEqual([ownItem.id]);
});

test("the report follows an item that was merged into another", async () => {
  const { job } = await firm.askFirm();
  const kept = await addItem();
  await owner.create(`/items/${ownItem.id}/merge`, { intoId: kept.id });
  expect(await finishAndListItemIds(job)).toEqual([kept.id]);
});

test("the report stays with an item that was replaced", async () => {
  const { job } = await firm.askFirm();
  await owner.create(`/items/${ownItem.id}/replace`);
  expect(await finishAndListItemIds(job)).toEqual([ownItem.id]);
});

test("the report on an item deleted during the work waits on Home, and completes the request once it is added", async () => {
  const { path, job } = await firm.askFirm();
  await firm.step(job, "start");
  await owner.delete(`/items/${ownItem.id}`);
  await firm.closeJob(job);
  expect(await owner.list(`/service-records?jobId=${job.id}`)).toEqual([]);
  await owner.create(`/items/${ownItem.id}/restore`);
  await firm.claimReport(job);
  expect(await owner.read(path)).toMatchObject({ serviceRecordId: expect.any(String) });
});

test("other equipment on the report waits for the owner to place it", async () => {
  const { job } = await firm.askFirm();
  const firmBoiler = await addItem({ propertyId: firm.site.id }, admin);
  await firm.step(job, "work", { itemId: firmBoiler.id });
  expect(await finishAndListItemIds(job)).toEqual([ownItem.id]);
  await firm.claimReport(job);
  expect(await owner.list(`/service-records?jobId=${job.id}`)).toHaveLength(2);
});

test("an entry that was moved to the property follows its voided invoice", async () => {
  const [{ id }] = await owner.list("/service-records");
  await owner.create(`/service-records/${id}/move`, { propertyId: firm.home.id });
  await firm.step(firm.firstJob, "reissue");
  await server.parts.worker.runBackgroundJobs();
  expect(await owner.read(`/service-records/${id}`)).toMatchObject({ itemId: null, cost: null });
});
