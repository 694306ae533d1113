import { selectId, selectItemId } from "../support/endpointInputs.js";

const date = "2027-01-07";

const build = async ({ account: { create }, home, mediaKey }) => {
  const item = await create("/items", { propertyId: home.id, name: "Furnace" });
  const itemId = item.id;
  return {
    item,
    wornItem: await create("/items", { propertyId: home.id, name: "Old boiler" }),
    document: await create("/documents", { itemId, type: "receipt", mediaKey }),
    itemDetail: await create("/item-details", { itemId, kind: "supply", label: "Filter" }),
    warranty: await create("/warranties", { itemId, startDate: date, lifetime: true }),
  };
};

const endpoints = [
  ["GET /items", null, ({ home }) => ({ propertyId: home.id })],
  ["GET /items/:id", null, selectId("item")],
  ["POST /items", "addItem", ({ home }) => ({ propertyId: home.id, name: "Dryer" })],
  [
    "POST /items",
    "addItem",
    ({ home, item }) => ({ id: item.id, propertyId: home.id, name: "Dryer" }),
  ],
  ["PATCH /items/:id", "editItem", selectId("item")],
  ["DELETE /items/:id", "trashItem", selectId("item")],
  ["GET /documents", null, selectItemId],
  ["GET /documents/:id", null, selectId("document")],
  [
    "POST /documents",
    "addDocument",
    ({ item, mediaKey }) => ({ itemId: item.id, type: "photo", mediaKey }),
  ],
  ["PATCH /documents/:id", "editDocument", selectId("document")],
  ["DELETE /documents/:id", "deleteDocument", selectId("document")],
  ["GET /item-details", null, selectItemId],
  ["GET /item-details/:id", null, selectId("itemDetail")],
  [
    "POST /item-details",
    "addItemDetail",
    ({ item, task }) => ({ itemId: item.id, taskId: task.id, kind: "supply", label: "Belt" }),
  ],
  ["PATCH /item-details/:id", "editItemDetail", selectId("itemDetail")],
  ["DELETE /item-details/:id", "deleteItemDetail", selectId("itemDetail")],
  ["GET /warranties", null, selectItemId],
  ["GET /warranties/:id", null, selectId("warranty")],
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
  ["DELETE /warranties/:id", "deleteWarranty", selectId("warranty")],
  [
    "POST /items/:id/replace",
    "replaceItem",
    ({ wornItem, item }) => ({ id: wornItem.id, successorId: item.id }),
  ],
  [
    "POST /items/:id/retire",
    "retireItem",
    ({ wornItem }) => ({ id: wornItem.id, retiredDate: date }),
  ],
  ["POST /items/:id/reinstate", "reinstateItem", selectId("wornItem")],
  [
    "POST /items/:id/move",
    "moveItem",
    ({ wornItem, home }) => ({ id: wornItem.id, propertyId: home.id }),
  ],
  [
    "POST /items/:id/merge",
    "mergeItem",
    ({ wornItem, item }) => ({ id: wornItem.id, intoId: item.id }),
  ],
  [
    "POST /documents/:id/move",
    "moveDocument",
    ({ document, wornItem }) => ({ id: document.id, itemId: wornItem.id }),
  ],
];

const screens = {
  "owner@tendbook.test": [
    "equipment",
    "properties/{properties}/equipment",
    "items/{items:Water heater}",
    "items/{items:Water heater}?tab=documents",
    "items/{items:Furnace}?tab=maintenance",
    "items/{items:Furnace}?tab=history",
    "edit/item?id={items}",
    "edit/warranty?id={warranties}",
    "documents/{documents:receipt}",
    "documents/{documents:manual}",
    "files/{documents:receipt|mediaKey}",
    "items/{items:Water heater}/replace",
    "items/{items:Water heater}/merge",
  ],
};

export default { build, endpoints, screens };
