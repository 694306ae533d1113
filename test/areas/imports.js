import { getEmptyInput } from "../support/endpointInputs.js";

// Both take a file, so `backend/tests/imports/imports.test.js` tries them on a stranger's places.
const endpoints = [
  ["POST /imports/preview", null, getEmptyInput],
  ["POST /imports", null, getEmptyInput],
];

const screens = {
  "owner@tendbook.test": ["properties/{properties}/import"],
  "firm@tendbook.test": ["businesses/{businesses}/import"],
};

export default { endpoints, screens };
