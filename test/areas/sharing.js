import { getEmptyInput, selectId } from "../support/endpointInputs.js";

const build = async ({ account: { create }, item }) => ({
  shareLink: await create("/share-links", { itemIds: [item.id] }),
});

const twoItems = ({ item, wornItem }) => ({ itemIds: [wornItem.id, item.id] });

const endpoints = [
  ["GET /share-links", null, getEmptyInput],
  ["GET /share-links/:id", null, selectId("shareLink")],
  ["POST /share-links", null, twoItems],
  ["POST /share-links/stickers", null, twoItems],
  ["GET /properties/:id/disclosures", null, selectId("home")],
  [
    "POST /properties/:id/disclosures",
    "reviewDisclosures",
    ({ building, fridge }) => ({
      id: building.id,
      disclosures: [{ id: fridge.id, field: "name", recipient: "tenant", shown: false }],
    }),
  ],
  ["DELETE /share-links/:id", "revokeShareLink", selectId("shareLink")],
];

const screens = {
  "owner@tendbook.test": [
    "share",
    "share?itemId={items:Water heater}",
    "links",
    "links/{shareLinks}",
    "open/{shareLinks}",
    "shared-text",
    "stickers?propertyId={properties}",
  ],
};

export default { build, endpoints, screens };
