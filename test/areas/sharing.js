import { nothing, the } from "./household.js";

const build = async ({ account: { create }, home, item }) => ({
  shareLink: await create("/share-links", { itemIds: [item.id] }),
  wornItem: await create("/items", { propertyId: home.id, name: "Old boiler" }),
});

const twoItems = ({ item, wornItem }) => ({ itemIds: [wornItem.id, item.id] });

const doors = [
  ["GET /public/share/:token", null, ({ shareLink }) => ({ token: shareLink.id })],
  ["GET /share-links", null, nothing],
  ["GET /share-links/:id", null, the("shareLink")],
  ["POST /share-links", null, twoItems],
  ["POST /share-links/stickers", null, twoItems],
  ["DELETE /share-links/:id", "revokeShareLink", the("shareLink")],
  ["GET /properties/:id/handbook", null, the("home")],
  [
    "POST /items/:id/replace",
    "replaceItem",
    ({ wornItem, item }) => ({ id: wornItem.id, successorId: item.id }),
  ],
  ["POST /items/:id/reinstate", "reinstateItem", the("wornItem")],
];

const screens = {
  "owner@tendbook.test": [
    "share",
    "share?itemId={items:Water heater}",
    "links",
    "stickers?propertyId={properties}",
    "properties/{properties}/outlook",
    "properties/{properties}/handbook",
    "items/{items:Water heater}/replace",
  ],
};

export default { build, doors, screens };
