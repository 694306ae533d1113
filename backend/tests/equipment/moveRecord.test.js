import { newFirm } from "../../../test/support/firm.js";
import { newFurnishedHome } from "../../../test/support/furnished.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer();

test("a moved entry keeps its cost and photos, and no longer completes the old item's task", async () => {
  const { owner, entry, task, washer } = await newFurnishedHome(server);
  const moved = await owner.create(`/service-records/${entry.id}/move`, { itemId: washer.id });
  expect(moved).toEqual({ ...entry, itemId: washer.id, taskId: null });
  expect(await owner.read(`/tasks/${task.id}`)).toMatchObject({ lastDoneDate: null });
});

test("a moved entry completes the new item's task of the same title", async () => {
  const { owner, entry, task, washer } = await newFurnishedHome(server);
  const { id } = await owner.create("/tasks", {
    itemId: washer.id,
    title: task.title,
    intervalDays: 30,
  });
  await owner.create(`/service-records/${entry.id}/move`, { itemId: washer.id });
  expect(await owner.read(`/tasks/${id}`)).toMatchObject({ nextDueDate: "2026-03-31" });
});

test("a moved document is no longer linked to the old item's warranty", async () => {
  const { owner, receipt, washer } = await newFurnishedHome(server);
  await owner.create(`/documents/${receipt.id}/move`, { itemId: washer.id });
  expect(await owner.list("/warranties")).toMatchObject([{ documentId: null }]);
});

test("a document that moves to another home is lost to the old home's co-owner", async () => {
  const { owner, receipt, addCoOwner } = await newFurnishedHome(server);
  const coOwner = await addCoOwner();
  const cabin = await owner.create("/properties", { name: "Cabin" });
  const stove = await owner.create("/items", { propertyId: cabin.id, name: "Stove" });
  await owner.create(`/documents/${receipt.id}/move`, { itemId: stove.id });
  await owner.get(`/media/${receipt.mediaKey}`).expect(200);
  await coOwner.get(`/media/${receipt.mediaKey}`).expect(404);
});

test("a record cannot move to an item in the trash", async () => {
  const { owner, receipt, trashed } = await newFurnishedHome(server);
  await owner
    .post(`/documents/${receipt.id}/move`, { itemId: trashed.id })
    .expect(409, /item_in_trash/);
});

test("a firm cannot move an entry away from its job's equipment", async () => {
  const { admin, site, jobAt } = await newFirm(server);
  await jobAt("completed");
  const [entry] = await admin.list("/service-records");
  const boiler = await admin.create("/items", { propertyId: site.id, name: "Boiler" });
  await admin
    .post(`/service-records/${entry.id}/move`, { itemId: boiler.id })
    .expect(409, /read_only/);
});
