import { selectId } from "../support/endpointInputs.js";

const endpoints = [
  ["POST /items/:id/restore", "restoreItem", selectId("item")],
  ["POST /items/:id/purge", "purgeItem", selectId("item")],
];

const screens = { "owner@tendbook.test": ["trash"] };

export default { endpoints, screens };
