import { getEmptyInput } from "../support/endpointInputs.js";

const endpoints = [
  ["POST /sync", null, getEmptyInput],
  ["GET /sync/events", null, getEmptyInput],
];

const screens = { "owner@tendbook.test": ["outbox", "outbox/{users}"] };

export default { endpoints, screens };
