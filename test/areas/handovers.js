import { newEmail } from "../support/account.js";
import { selectId } from "../support/endpointInputs.js";

const build = async ({ account, home, item }) => ({
  handover: await account.create("/handovers", {
    propertyId: home.id,
    itemIds: [item.id],
    buyerEmail: newEmail(),
  }),
});

const endpoints = [
  ["GET /handovers", null, ({ home }) => ({ propertyId: home.id })],
  ["GET /handovers/:id", null, selectId("handover")],
  ["GET /handovers/:id/preview", null, selectId("handover")],
  [
    "POST /handovers",
    "offerHandover",
    ({ building, fridge }) => ({
      propertyId: building.id,
      itemIds: [fridge.id],
      buyerEmail: "friend@example.test",
    }),
  ],
  ["POST /handovers/:id/accept", "acceptHandover", selectId("handover")],
  [
    "POST /handovers/:id/correct",
    "correctHandover",
    ({ handover }) => ({ id: handover.id, buyerEmail: "corrected@example.test" }),
  ],
  ["DELETE /handovers/:id", "endHandover", selectId("handover")],
  [
    "POST /items/:id/copy",
    "copySoldItem",
    ({ item, building }) => ({ id: item.id, propertyId: building.id }),
  ],
  ["DELETE /properties/:id/copy", "deleteSoldHome", selectId("home")],
];

const screens = {
  "owner@tendbook.test": ["properties/{properties}/hand-over"],
  "seller@tendbook.test": [
    "handovers/{handovers:offered}",
    "properties/{properties:Lake cabin}",
    "properties/{properties:Birch Lane}",
  ],
  "buyer@tendbook.test": ["", "handovers/{handovers}"],
};

export default { build, endpoints, screens };
