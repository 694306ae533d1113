import { parse } from "../../../schema/parse.js";
import { ENTITIES } from "../../../schema/registry.js";
import { pointAnswer, pointsInput } from "../inputRules.js";
import { plotReadings } from "../plotReadings.js";
import { getResult } from "../points.js";
import { groupReadings } from "../readings.js";
import { listStarters } from "../starters/index.js";
import { suitsItem } from "../suitability.js";

const getOutcome = (rule, input) => {
  const { data, error } = rule.safeParse(input);
  return error ? error.issues[0].message : data;
};

test.each([
  ["42", "42"],
  ["0", "0"],
  ["0,45", "0.45"],
  ["٤٢٫٥", "42.5"],
  ["-18", "-18"],
  ["− 0.02", "-0.02"],
  [-3.5, "-3.5"],
  ["-0", "0"],
  [" ", null],
  ["1,250", "ambiguous_number"],
  ["-", "invalid_reading"],
  ["--5", "invalid_reading"],
  ["warm", "invalid_reading"],
])("the reading %j gives %j", (typed, expected) => {
  expect(getOutcome(pointAnswer.shape.value, typed)).toBe(expected);
});

test.each([
  [{ value: "35", min: "35", max: "65" }, "pass"],
  [{ value: "65.1", min: "35", max: "65" }, "fail"],
  [{ value: "9", min: "10" }, "fail"],
  [{ value: "-1", min: "0" }, "fail"],
  [{ value: "0", max: "0" }, "pass"],
  [{ value: "70", max: "65", result: "pass" }, "pass"],
  [{ value: "70" }, null],
  [{ min: "35" }, null],
])("the result of %j is %j", (point, expected) => expect(getResult(point)).toBe(expected));

test.each([
  [[], "points_needed"],
  [
    [
      { label: "Flue", kind: "check" },
      { label: " Flue", kind: "photo" },
    ],
    "point_repeated",
  ],
  [[{ label: "Rise", kind: "reading", min: "10", max: "9" }], "range_reversed"],
])("the points %j are refused with %s", (points, code) => {
  expect(getOutcome(pointsInput, points)).toBe(code);
});

describe("the starters", () => {
  const findRise = (business) =>
    listStarters(business, [], "en")[0].points.find(({ label }) => label === "Temperature rise");

  test.each([
    ["en", "US"],
    ["ar", "JO"],
  ])("are valid checklists in %s for %s", (language, country) => {
    for (const starter of listStarters({ country }, [], language)) {
      expect(parse(ENTITIES.checklists.inputSchema, starter)).toEqual(starter);
    }
  });

  test.each([
    [{ country: "US", currency: "EUR" }, "°F"],
    [{ country: "EC", currency: "USD" }, "°C"],
    [{ currency: "USD" }, "°F"],
  ])("of %j measure in %s", (business, unit) => expect(findRise(business).unit).toBe(unit));

  test("leave out one that the firm has made its own", () => {
    const starters = listStarters({}, [{ starterKey: "furnace" }], "en");
    expect(starters.map(({ starterKey }) => starterKey)).not.toContain("furnace");
  });
});

test.each([
  [["furnace"], { type: "furnace", category: "hvac" }, true],
  [["furnace"], { type: "boiler", category: "hvac" }, false],
  [["furnace"], { category: "hvac" }, true],
  [["sump_pump"], { category: "other" }, false],
  [[], { type: "boiler", category: "hvac" }, true],
])("a checklist for %j suits %j: %s", (types, item, expected) => {
  expect(suitsItem({ types }, item)).toBe(expected);
});

test("readings of one name and unit make a series, newest first", () => {
  const buildRecord = (date, label, unit) => ({ date, readings: [{ label, unit, value: "1" }] });
  const series = groupReadings([
    buildRecord("2025-01-01", "Rise", "°F"),
    buildRecord("2027-01-01", "rise", "°F"),
    buildRecord("2026-01-01", "Rise", "°C"),
    { date: "2024-01-01" },
  ]);
  expect([...series.values()].map((readings) => readings.map(({ date }) => date))).toEqual([
    ["2027-01-01", "2025-01-01"],
    ["2026-01-01"],
  ]);
});

describe("plotReadings", () => {
  const listPositions = ({ points }) => points.map(({ x, y }) => [x, y]);

  test("places readings by date and value, with room for the range", () => {
    const plot = plotReadings([
      { date: "2027-01-05", value: "70", min: "30", max: "60" },
      { date: "2027-01-02", value: "50" },
      { date: "2027-01-01", value: "40" },
    ]);
    expect(listPositions(plot)).toEqual([
      [1, 1],
      [0.25, 0.5],
      [0, 0.25],
    ]);
    expect(plot.band).toEqual({ bottom: 0, top: 0.75 });
  });

  test("keeps equal readings of one day apart", () => {
    const reading = { date: "2027-01-01", value: "5" };
    expect(listPositions(plotReadings([reading, reading]))).toEqual([
      [1, 0.5],
      [0, 0.5],
    ]);
  });
});
