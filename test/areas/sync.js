import { getEmptyInput } from "../support/endpointInputs.js";

const endpoints = [["POST /sync", null, getEmptyInput]];

const screens = { "owner@tendbook.test": ["outbox"] };

export default { endpoints, screens };
