import { newEmail } from "../support/account.js";
import { nothing, the } from "./household.js";

const build = async ({ account, home, item }) => ({
  handover: await account.create("/handovers", {
    propertyId: home.id,
    itemIds: [item.id],
    buyerEmail: newEmail(),
  }),
});

const doors = [
  ["GET /export", null, nothing],
  ["GET /export/summary", null, nothing],
  ["POST /restore", null, nothing],

  ["GET /handovers", null, ({ home }) => ({ propertyId: home.id })],
  ["GET /handovers/:id", null, the("handover")],
  ["GET /handovers/:id/preview", null, the("handover")],
  [
    "POST /handovers",
    "offerHandover",
    ({ building, fridge }) => ({
      propertyId: building.id,
      itemIds: [fridge.id],
      buyerEmail: "friend@example.test",
    }),
  ],
  ["POST /handovers/:id/accept", "acceptHandover", the("handover")],
  ["DELETE /handovers/:id", "endHandover", the("handover")],
  [
    "POST /items/:id/copy",
    "copySoldItem",
    ({ item, building }) => ({ id: item.id, propertyId: building.id }),
  ],
  ["DELETE /properties/:id/copy", "deleteSoldHome", the("home")],

  [
    "POST /businesses/:id/close",
    "closeBusiness",
    ({ business }) => ({ id: business.id, name: business.name }),
  ],
  ["DELETE /account", null, nothing],
];

const screens = {
  "owner@tendbook.test": [
    "export",
    "restore",
    "delete-account",
    "properties/{properties}/hand-over",
  ],
  "seller@tendbook.test": [
    "handovers/{handovers:offered}",
    "properties/{properties:Lake cabin}",
    "properties/{properties:Birch Lane}",
  ],
  "buyer@tendbook.test": ["", "handovers/{handovers}"],
};

export default { build, doors, screens };
