import { createSearchEntry, searchEntries } from "../rules/search.js";

const index = [
  ["Étagère blanche"],
  ["Гвозди"],
  ["سخّان الماء"],
  ["Heater", "Bradford White", "RG240T6-1NAWW"],
  ["Old heater", "Bradford White", "RG240T6"],
].map((fields) => createSearchEntry(fields[0], fields));

test.each([
  ["etagere", ["Étagère blanche"]],
  ["гвозди", ["Гвозди"]],
  ["سخان", ["سخّان الماء"]],
  ["rg240t61naww", ["Heater"]],
  ["1naww bradford", ["Heater"]],
  ["RG24OT6", ["Heater", "Old heater"]],
  ["rg240t6", ["Old heater", "Heater"]],
  ["heater", ["Heater", "Old heater"]],
  ["bradford etagere", []],
  [" - ", []],
])("%p finds %j", (query, names) => expect(searchEntries(index, query)).toEqual(names));

test("an exact match comes before a look-alike", () => {
  const twins = ["XWTW5100", "XWTW51OO"].map((model) => createSearchEntry(model, [model]));
  expect(searchEntries(twins, "wtw51oo")).toEqual(["XWTW51OO", "XWTW5100"]);
});
