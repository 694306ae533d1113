import { getEmptyInput } from "../support/endpointInputs.js";

const endpoints = [
  ["GET /transcribe", null, getEmptyInput],
  ["POST /transcribe", null, getEmptyInput],
];

export default { endpoints, screens: { "technician@tendbook.test": ["recordings"] } };
