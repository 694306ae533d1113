import { exportOf, restoreTo } from "../../../test/support/exports.js";
import { makePdf } from "../../../test/support/files.js";
import { sellHome } from "../../../test/support/handover.js";
import { newHousehold } from "../../../test/support/household.js";
import { everythingSyncedTo, tenantOf } from "../../../test/support/rental.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer();

const PATHS = ["/documents", "/tasks", "/service-records"];

/** A household whose home has a lease, a task and an entry of its own. */
const createHome = async () => {
  const household = await newHousehold(server);
  const { owner, home } = household;
  const propertyId = home.id;
  const addDocument = async (type, name) =>
    owner.create("/documents", {
      propertyId,
      type,
      mediaKey: await owner.upload(await makePdf(name), name),
    });
  const lease = await addDocument("contract", "Lease.pdf");
  const task = await owner.create("/tasks", {
    propertyId,
    title: "Sweep the yard",
    intervalDays: 30,
  });
  const entry = await owner.create("/service-records", {
    propertyId,
    taskId: task.id,
    date: "2026-10-01",
    summary: "Swept the yard",
    cost: "80",
  });
  const admit = async (invitation) => {
    const member = await server.signIn();
    await owner.admit(member, { scopeType: "property", scopeId: propertyId, ...invitation });
    return member;
  };
  return { ...household, propertyId, lease, task, entry, addDocument, admit };
};

const listRecords = (account, propertyId) =>
  Promise.all(PATHS.map((path) => account.list(`${path}?propertyId=${propertyId}`)));

test("a property's records are listed by its id", async () => {
  const { owner, propertyId, lease, task, entry } = await createHome();
  expect(await listRecords(owner, propertyId)).toMatchObject(
    [lease, task, entry].map(({ id }) => [{ id, itemId: null, propertyId }]),
  );
});

test("an entry moves the property's task on", async () => {
  const { owner, task } = await createHome();
  expect(await owner.read(`/tasks/${task.id}`)).toMatchObject({ nextDueDate: "2026-10-31" });
});

test("a record needs a parent", async () => {
  const { owner } = await newHousehold(server);
  const { body } = await owner.post("/tasks", { title: "Oil", intervalDays: 30 }).expect(400);
  expect(JSON.stringify(body)).toContain("itemId");
});

test("an item's entry cannot complete the property's task", async () => {
  const { owner, item, task } = await createHome();
  const input = { itemId: item.id, taskId: task.id, date: "2026-10-02", summary: "Swept" };
  await owner.post("/service-records", input).expect(400);
});

test("a stranger cannot add a record to the property", async () => {
  const { home } = await newHousehold(server);
  const stranger = await server.signIn();
  await stranger
    .post("/tasks", { propertyId: home.id, title: "Oil", intervalDays: 30 })
    .expect(404);
});

test("a tenant gets none of them, not even a manual", async () => {
  const { owner, propertyId, lease, task, entry, addDocument, admit } = await createHome();
  const manual = await addDocument("manual", "Intercom.pdf");
  await owner.update(`/properties/${propertyId}`, { kind: "rental" });
  const tenant = await admit(tenantOf(await owner.create("/units", { propertyId, label: "1" })));
  const synced = await everythingSyncedTo(tenant);
  expect([lease, manual, task, entry].filter(({ id }) => synced.includes(id))).toEqual([]);
});

test("a maintainer gets the manuals, the tasks and the history without its costs", async () => {
  const { propertyId, addDocument, admit } = await createHome();
  await addDocument("manual", "Intercom.pdf");
  const records = await listRecords(await admit({ role: "maintainer" }), propertyId);
  expect(records).toMatchObject([
    [{ name: "Intercom.pdf" }],
    [{ title: "Sweep the yard" }],
    [{ summary: "Swept the yard" }],
  ]);
  expect(records[2][0]).not.toHaveProperty("cost");
});

test("a maintainer does not get a title that the owner withheld", async () => {
  const { owner, propertyId, admit } = await createHome();
  const maintainer = await admit({ role: "maintainer" });
  const disclosures = [{ field: "title", shown: false }];
  const { id } = await owner.create("/tasks", {
    propertyId,
    title: "Move the spare key",
    intervalDays: 30,
    disclosures,
  });
  expect(await maintainer.read(`/tasks/${id}`)).toMatchObject({ title: "Maintenance" });
});

test("a buyer gets the tasks and the history, and no document", async () => {
  const { buyer, bought } = await sellHome(server, await createHome(), { extras: ["receipts"] });
  expect(await listRecords(buyer, bought.id)).toMatchObject([
    [],
    [{ title: "Sweep the yard", active: true }],
    [{ summary: "Swept the yard", cost: null }],
  ]);
});

test("a buyer gets the documents that the seller chose", async () => {
  const home = await createHome();
  const report = await home.addDocument("report", "Inspection.pdf");
  const { buyer } = await sellHome(server, home, { documentIds: [report.id] });
  expect(await buyer.list("/documents")).toMatchObject([{ name: "Inspection.pdf" }]);
});

test("a task comes back from the trash with its history", async () => {
  const { owner, propertyId, task, entry } = await createHome();
  await owner.delete(`/tasks/${task.id}`).expect(204);
  await owner.create(`/trashed-records/${task.id}/restore`);
  expect(await owner.read(`/tasks/${task.id}`)).toMatchObject({ propertyId, active: true });
  expect(await owner.read(`/service-records/${entry.id}`)).toMatchObject({ taskId: task.id });
});

test("an entry moves to an item and back, where it completes its task again", async () => {
  const { owner, propertyId, item, task, entry } = await createHome();
  const path = `/service-records/${entry.id}`;
  await owner.update(path, { summary: task.title });
  expect(await owner.create(`${path}/move`, { itemId: item.id })).toMatchObject({
    itemId: item.id,
    propertyId: null,
    taskId: null,
  });
  expect(await owner.create(`${path}/move`, { propertyId })).toMatchObject({
    itemId: null,
    propertyId,
    taskId: task.id,
  });
});

test("an export restores them, and those in the trash", async () => {
  const { owner, lease } = await createHome();
  await owner.delete(`/documents/${lease.id}`).expect(204);
  const account = await server.signIn();
  await restoreTo(account, (await exportOf(owner)).bytes).expect(200);
  const [{ id: propertyId }] = await account.list("/properties");
  expect(await listRecords(account, propertyId)).toMatchObject([
    [],
    [{ title: "Sweep the yard" }],
    [{ cost: "80.00" }],
  ]);
  expect(await account.list("/trashed-records")).toMatchObject([
    { propertyId, table: "documents" },
  ]);
});

test("an export offers back a document that was deleted for good", async () => {
  const { owner, propertyId, lease } = await createHome();
  const { bytes } = await exportOf(owner);
  await owner.delete(`/documents/${lease.id}`).expect(204);
  await owner.push("purgeRecord", { id: lease.id });
  await restoreTo(owner, bytes).expect(200);
  const [offer] = await owner.list("/trashed-records");
  expect(offer).toMatchObject({ propertyId, values: { name: "Lease.pdf" } });
  expect(offer.id).not.toBe(lease.id);
});

test("a property that has only records of its own is not deleted", async () => {
  const owner = await server.signIn();
  const { id: propertyId } = await owner.create("/properties", { name: "Cabin" });
  await owner.create("/tasks", { propertyId, title: "Air the rooms", intervalDays: 30 });
  const { body } = await owner.delete(`/properties/${propertyId}`);
  expect(JSON.stringify(body)).toContain("property_not_empty");
});

test("a document's amount takes the property's currency", async () => {
  const { owner, lease } = await createHome();
  expect(await owner.update(`/documents/${lease.id}`, { amount: "12.5" })).toMatchObject({
    amount: "12.50",
    currency: "USD",
  });
});

test("the handbook has the property's tasks, and its costs in the total", async () => {
  const { owner, propertyId } = await createHome();
  await owner.create(`/properties/${propertyId}/handbook?costs=true`, {});
  const page = server.parts.printer.pages.at(-1);
  expect(page).toContain("Sweep the yard");
  expect(page).toContain("$80.00");
});
