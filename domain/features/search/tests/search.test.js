import { parseQuery } from "../query.js";
import { createSearchEntries, rankEntries, rankParents, searchEntries } from "../search.js";

const DETAILS_BY_NAME = {
  "Étagère blanche": [],
  Гвозди: [],
  "سخّان الماء": [],
  Θερμοσίφωνας: [],
  Drill: ["Black & Decker"],
  Sander: ["Black and Decker"],
  Heater: ["Bradford White", "RG240T6-1NAWW"],
  "Old heater": ["Bradford White", "RG240T6"],
  Filter: ["16 × 25 × 1"],
  Lights: [{ prose: "The ceiling takes six BR 30 bulbs." }],
  Dishwasher: [{ prose: "It showed E:24 and would not drain." }],
  Boiler: [{ prose: "Drained, to replace 24V wiring." }],
  "Unit A": [],
  الغسالة: [{ prose: "تم تنظيف الفلتر بالماء" }],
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
  ["black and decker", ["Sander", "Drill"]],
  ["black & decker", ["Drill", "Sander"]],
  ["rg240t61naww", ["Heater"]],
  ["1naww bradford", ["Heater"]],
  ["RG24OT6", ["Heater", "Old heater"]],
  ["rg240t6", ["Old heater", "Heater"]],
  ["heater", ["Heater", "Old heater"]],
  ["16x25", ["Filter"]],
  ["16 x 25", ["Filter"]],
  ["filters", ["Filter"]],
  ["what is the filter size", ["Filter"]],
  ["BR30", ["Lights"]],
  ["lamp", ["Lights"]],
  ["E24", ["Dishwasher"]],
  ["e 24", ["Dishwasher"]],
  ["drainin", ["Dishwasher", "Boiler"]],
  ["unit a", ["Unit A"]],
  ["السخان", ["سخّان الماء"]],
  ["فلتر", ["الغسالة"]],
  ["bradford etagere", []],
  [" - ", []],
])("%p finds %j", (query, names) => expect(searchEntries(index, query)).toEqual(names));

test("an exact match comes before a look-alike", () => {
  const twins = createSearchEntries(["XWTW5100", "XWTW51OO"], (model) => [model]);
  expect(searchEntries(twins, "wtw51oo")).toEqual(["XWTW51OO", "XWTW5100"]);
});

test("a record with the query's negation comes first", () => {
  const notes = ["Drained the tank", "It doesn’t drain"];
  const entries = createSearchEntries(notes, (prose) => [{ prose }]);
  expect(searchEntries(entries, "not draining")).toEqual(["It doesn’t drain", "Drained the tank"]);
});

test("a word of the query can be in a record's parent", () => {
  const getFields = ({ name }) => [name];
  const items = [
    { id: 1, name: "Furnace" },
    { id: 2, name: "Hood" },
  ];
  const supplies = [
    { itemId: 1, name: "Filter" },
    { itemId: 1, name: "Belt" },
    { itemId: 2, name: "Filter" },
  ];
  const query = parseQuery("furnace filter");
  const parents = {
    ranksById: rankParents(createSearchEntries(items, getFields), query),
    getId: ({ itemId }) => itemId,
  };
  expect(rankEntries(createSearchEntries(supplies, getFields), query, parents).flat()).toEqual([
    supplies[0],
  ]);
});
