import { getEmptyInput } from "../support/endpointInputs.js";

const endpoints = [
  ["GET /export", null, getEmptyInput],
  ["GET /export/summary", null, getEmptyInput],
  ["POST /restore", null, getEmptyInput],
];

const screens = { "owner@tendbook.test": ["export", "restore"] };

export default { endpoints, screens };
