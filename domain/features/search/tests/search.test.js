import { createSearchEntries, searchEntries } from "../search.js";

const DETAILS_BY_NAME = {
  "Étagère blanche": [],
  Гвозди: [],
  "سخّان الماء": [],
  Θερμοσίφωνας: [],
  Drill: ["Black & Decker"],
  Sander: ["Black and Decker"],
  Heater: ["Bradford White", "RG240T6-1NAWW"],
  "Old heater": ["Bradford White", "RG240T6"],
};

const index = createSearchEntries(Object.keys(DETAILS_BY_NAME), (name) => [
  name,
  ...DETAILS_BY_NAME[name],
]);

test.each([
  ["etagere", ["Étagère blanche"]],
  ["гвозди", ["Гвозди"]],
  ["سخان", ["سخّان الماء"]],
  ["ΘΕΡΜΟΣ", ["Θερμοσίφωνας"]],
  ["black and decker", ["Drill", "Sander"]],
  ["black & decker", ["Drill", "Sander"]],
  ["rg240t61naww", ["Heater"]],
  ["1naww bradford", ["Heater"]],
  ["RG24OT6", ["Heater", "Old heater"]],
  ["rg240t6", ["Old heater", "Heater"]],
  ["heater", ["Heater", "Old heater"]],
  ["bradford etagere", []],
  [" - ", []],
])("%p finds %j", (query, names) => expect(searchEntries(index, query)).toEqual(names));

test("an exact match comes before a look-alike", () => {
  const twins = createSearchEntries(["XWTW5100", "XWTW51OO"], (model) => [model]);
  expect(searchEntries(twins, "wtw51oo")).toEqual(["XWTW51OO", "XWTW5100"]);
});
