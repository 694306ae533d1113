import { nothing } from "./household.js";

// Both take a file, so `backend/tests/sheetImports.test.js` tries them on a stranger's places.
const doors = [
  ["POST /imports/preview", null, nothing],
  ["POST /imports", null, nothing],
];

const screens = {
  "owner@tendbook.test": ["properties/{properties}/import"],
  "firm@tendbook.test": ["businesses/{businesses}/import"],
};

export default { doors, screens };
