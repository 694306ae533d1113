import { newEmail } from "../support/account.js";
import { makePhoto } from "../support/files.js";

const date = "2027-01-07";

const build = async ({ account: { create, upload } }) => {
  const home = await create("/properties", { name: "Alder Street" });
  const item = await create("/items", { propertyId: home.id, name: "Furnace" });
  const itemId = item.id;
  const mediaKey = await upload(await makePhoto());
  const invitation = { scopeType: "property", scopeId: home.id, role: "owner" };
  return {
    home,
    item,
    mediaKey,
    looseKey: await upload(await makePhoto()),
    document: await create("/documents", { itemId, type: "receipt", mediaKey }),
    warranty: await create("/warranties", { itemId, startDate: date, lifetime: true }),
    task: await create("/tasks", { itemId, title: "Replace filter", intervalDays: 90 }),
    entry: await create("/service-records", { itemId, date, summary: "New igniter" }),
    membership: await create("/memberships", { ...invitation, inviteEmail: newEmail() }),
  };
};

export const nothing = () => ({});

/** The input that names the world's record of that name. */
export const the = (name) => (world) => ({ id: world[name].id });

const ofItem = ({ item }) => ({ itemId: item.id });

const doors = [
  ["GET /health", null, nothing],
  ["POST /auth/code", null, nothing],
  ["POST /auth/verify", null, nothing],
  ["POST /auth/sign-out", null, nothing],
  ["POST /sync", null, nothing],
  ["GET /account", null, nothing],
  ["PATCH /account", "editProfile", nothing],

  ["POST /media", null, nothing],
  ["GET /media/:key", null, ({ mediaKey }) => ({ key: mediaKey })],
  ["GET /media/:key", null, ({ looseKey }) => ({ key: looseKey })],
  ["GET /media/:key/thumbnail", null, ({ mediaKey }) => ({ key: mediaKey })],

  ["GET /memberships", null, ({ home }) => ({ scopeId: home.id })],
  ["GET /memberships/:id", null, the("membership")],
  [
    "POST /memberships",
    "invite",
    ({ home }) => ({
      scopeType: "property",
      scopeId: home.id,
      role: "owner",
      inviteEmail: "friend@example.test",
    }),
  ],
  ["POST /memberships/:id/accept", "acceptInvitation", the("membership")],
  ["POST /memberships/:id/resend", "resendInvitation", the("membership")],
  ["DELETE /memberships/:id", "endMembership", the("membership")],

  ["GET /properties", null, nothing],
  ["GET /properties/:id", null, the("home")],
  ["POST /properties", "addProperty", ({ home }) => ({ id: home.id, name: "Mine now" })],
  ["PATCH /properties/:id", "editProperty", the("home")],
  ["DELETE /properties/:id", "deleteProperty", the("home")],

  ["GET /items", null, ({ home }) => ({ propertyId: home.id })],
  ["GET /items/:id", null, the("item")],
  ["POST /items", "addItem", ({ home }) => ({ propertyId: home.id, name: "Dryer" })],
  [
    "POST /items",
    "addItem",
    ({ home, item }) => ({ id: item.id, propertyId: home.id, name: "Dryer" }),
  ],
  ["PATCH /items/:id", "editItem", the("item")],
  ["DELETE /items/:id", "trashItem", the("item")],
  ["POST /items/:id/restore", "restoreItem", the("item")],
  ["POST /items/:id/purge", "purgeItem", the("item")],

  ["GET /documents", null, ofItem],
  ["GET /documents/:id", null, the("document")],
  [
    "POST /documents",
    "addDocument",
    ({ item, mediaKey }) => ({ itemId: item.id, type: "photo", mediaKey }),
  ],
  ["PATCH /documents/:id", "editDocument", the("document")],
  ["DELETE /documents/:id", "deleteDocument", the("document")],

  ["GET /warranties", null, ofItem],
  ["GET /warranties/:id", null, the("warranty")],
  [
    "POST /warranties",
    "addWarranty",
    ({ item, document }) => ({
      itemId: item.id,
      startDate: date,
      endDate: date,
      documentId: document.id,
    }),
  ],
  [
    "PATCH /warranties/:id",
    "editWarranty",
    ({ warranty, document }) => ({ id: warranty.id, documentId: document.id }),
  ],
  ["DELETE /warranties/:id", "deleteWarranty", the("warranty")],

  ["GET /tasks", null, ofItem],
  ["GET /tasks/:id", null, the("task")],
  ["POST /tasks", "addTask", ({ item }) => ({ itemId: item.id, title: "Oil", intervalDays: 30 })],
  ["PATCH /tasks/:id", "editTask", the("task")],
  ["POST /tasks/:id/skip", "skipTask", the("task")],
  ["DELETE /tasks/:id", "deleteTask", the("task")],

  ["GET /service-records", null, ofItem],
  ["GET /service-records/:id", null, the("entry")],
  [
    "POST /service-records",
    "logService",
    ({ item, task, looseKey }) => ({
      itemId: item.id,
      taskId: task.id,
      photoKeys: [looseKey],
      date,
      summary: "Done",
    }),
  ],
  ["PATCH /service-records/:id", "editService", the("entry")],
  [
    "POST /service-records/:id/add-photo",
    "addServicePhoto",
    ({ entry, mediaKey }) => ({ id: entry.id, mediaKey }),
  ],
  [
    "POST /service-records/:id/remove-photo",
    "removeServicePhoto",
    ({ entry, mediaKey }) => ({ id: entry.id, mediaKey }),
  ],
  ["DELETE /service-records/:id", "deleteService", the("entry")],
];

const screens = {
  "owner@tendbook.test": [
    "",
    "equipment",
    "tasks",
    "records",
    "more",
    "search",
    "outbox",
    "trash",
    "settings",
    "people/{properties}",
    "properties/{properties}",
    "properties/{properties}/equipment",
    "edit/property",
    "items/{items:Water heater}",
    "items/{items:Water heater}?tab=documents",
    "items/{items:Furnace}?tab=maintenance",
    "items/{items:Furnace}?tab=history",
    "items/{items:Water heater}/plan",
    "edit/item?id={items}",
    "edit/warranty?id={warranties}",
    "documents/{documents:receipt}",
    "documents/{documents:manual}",
    "files/{documents:receipt|mediaKey}",
    "tasks/{tasks}",
    "edit/task?id={tasks}",
    "history/{serviceRecords}",
    "edit/entry?taskId={tasks}",
  ],
};

export default { build, doors, screens };
