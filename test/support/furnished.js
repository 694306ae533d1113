import { makePdf, makePhoto } from "./files.js";
import { newHousehold } from "./household.js";

/** A household whose furnace has one of everything, beside a `washer` and a `trashed` item. */
export const newFurnishedHome = async (server, who) => {
  const household = await newHousehold(server, who);
  const { owner, home } = household;
  const { create, upload } = owner;
  const itemId = household.item.id;
  const addDocument = async (type, name) =>
    create("/documents", { itemId, type, mediaKey: await upload(await makePdf(name), name) });

  await owner.update("/account", { displayName: "Sam Seller" });
  const item = await owner.update(`/items/${itemId}`, {
    model: "59SC5B060",
    installDate: "2020-10-07",
    price: "3200.00",
    notes: "The key is under the mat",
  });
  const manual = await addDocument("manual", "Гарантия.pdf");
  const receipt = await addDocument("receipt", "Receipt.pdf");
  const period = { startDate: "2020-10-07", endDate: "2040-10-07" };
  await create("/warranties", { itemId, ...period, documentId: receipt.id });
  const task = await create("/tasks", { itemId, title: "Replace filter", intervalDays: 90 });
  const entry = await create("/service-records", {
    itemId,
    taskId: task.id,
    date: "2026-03-01",
    summary: "New filter",
    notes: "Paid in cash",
    cost: "19.99",
    photoKeys: [await upload(await makePhoto(), "filter.jpg")],
  });
  await owner.update(`/tasks/${task.id}`, { nextDueDate: "2026-04-15" });
  const washer = await create("/items", { propertyId: home.id, name: "Washer" });
  const trashed = await create("/items", { propertyId: home.id, name: "Old fan" });
  await owner.delete(`/items/${trashed.id}`);
  return { ...household, item, manual, receipt, task, entry, washer, trashed };
};

/** A check-in of a rental's unit, with a photo, that both parties have signed. */
export const lockedCheckIn = async ({ landlord, tenant, unit }) => {
  const photo = async (account) => account.upload(await makePhoto());
  const { id } = await landlord.create("/inspections", {
    unitId: unit.id,
    kind: "check_in",
    rooms: [{ room: "Kitchen", rating: 4, photoKeys: [await photo(landlord)] }],
    landlordSig: await photo(landlord),
  });
  return tenant.update(`/inspections/${id}`, { tenantSig: await photo(tenant) });
};
