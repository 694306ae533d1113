import { selectId } from "../support/endpointInputs.js";

const endpoints = [
  ["GET /properties/:id/handbook", null, selectId("home")],
  ["POST /properties/:id/handbook", null, selectId("home")],
  [
    "POST /properties/:id/inventory",
    null,
    ({ home, item }) => ({ id: home.id, itemIds: [item.id] }),
  ],
];

const screens = {
  "owner@tendbook.test": [
    "properties/{properties}/outlook",
    "properties/{properties}/handbook",
    "properties/{properties}/inventory",
  ],
};

export default { endpoints, screens };
