import { getEmptyInput } from "../support/endpointInputs.js";

// Both take a file, so `backend/tests/imports/imports.test.js` tries them on a stranger's places.
const endpoints = [
  ["POST /imports/preview", null, getEmptyInput],
  ["POST /imports", null, getEmptyInput],
];

const screens = {
  "owner@tendbook.test": [
    "properties/{properties}/import",
    "properties/{properties}/import-history",
  ],
  "firm@tendbook.test": ["businesses/{businesses}/import", "businesses/{businesses}/import-prices"],
};

export default { endpoints, screens };
