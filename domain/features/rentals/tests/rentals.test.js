import { expensesOf } from "../../outlook/spending.js";
import { formatUnit } from "../formatUnit.js";
import {
  blankRoom,
  compareRooms,
  inspectionDigest,
  inspectionFileName,
  isBelowCheckIn,
  READINGS,
} from "../inspections.js";
import { readUnitLabels } from "../units.js";

describe("unit names as people type them", () => {
  test.each([
    ["101", ["101"]],
    ["101–103", ["101", "102", "103"]],
    [" 101 - 103 ", ["101", "102", "103"]],
    ["101 to 103", ["101", "102", "103"]],
    ["١٠١-١٠٣", ["101", "102", "103"]],
    ["08-10", ["08", "09", "10"]],
    ["9-11", ["9", "10", "11"]],
    ["B1-b3", ["B1", "B2", "B3"]],
    ["Flat 1–3", ["Flat 1", "Flat 2", "Flat 3"]],
    ["A-1 – A-3", ["A-1", "A-2", "A-3"]],
    ["2-01 – 2-03", ["2-01", "2-02", "2-03"]],
    ["2A–2C", ["2A", "2B", "2C"]],
    ["A-c", ["A", "B", "C"]],
    ["1, 2، Loft; 2-3,", ["1", "2", "Loft", "3"]],
    ["2-B", ["2-B"]],
    ["B-12", ["B-12"]],
    ["In-law flat", ["In-law flat"]],
  ])("%s", (typed, labels) => expect(readUnitLabels(typed)).toEqual({ labels }));

  test.each([
    [" , ", "required"],
    ["112–101", "range_backwards"],
    ["1-999999", "too_many_units:200"],
    ["1-150, 201-350", "too_many_units:200"],
  ])("%s is refused", (typed, error) => expect(readUnitLabels(typed)).toEqual({ error }));
});

test.each([
  ["101", "en", "Unit 101"],
  ["B-12", "en", "Unit B-12"],
  ["Flat 6", "en", "Flat 6"],
  ["Loft", "en", "Loft"],
  ["2A", "ar", "الوحدة 2A"],
  ["شقة 6", "ar", "شقة 6"],
])("the unit %s is called, in %s, %s", (label, language, expected) =>
  expect(formatUnit(label, language)).toBe(expected),
);

test.each([
  ["18204", "1820", true],
  ["412,6", "412.5", true],
  ["18,204 kWh", "17,900 kWh", true],
  ["٤١٢", "٤١", true],
  ["999", "1000", false],
  ["18,204", "18204", false],
  ["412", "", false],
  ["unreadable", "5", false],
])("a meter that read %j and now reads %j is lower: %s", (before, now, expected) =>
  expect(isBelowCheckIn({ gasMeter: now, checkIn: { gasMeter: before } }, "gasMeter")).toBe(
    expected,
  ),
);

const rated = (room, rating) => ({ ...blankRoom(room), rating });

test("a room has worsened only when both inspections rate it, and the second lower", () => {
  const checkIn = {
    rooms: [
      rated("Kitchen", 4),
      rated("Hall", 4),
      rated("Bath", 2),
      blankRoom("Loft"),
      rated("Shed", 5),
    ],
  };
  const rooms = [
    rated("Kitchen", 3),
    blankRoom("Hall"),
    rated("Bath", 5),
    rated("Loft", 1),
    rated("Cellar", 1),
  ];
  const compared = compareRooms({ rooms, checkIn });
  expect(compared.filter(({ worsened }) => worsened).map(({ name }) => name)).toEqual(["Kitchen"]);
  expect(compared.at(-1)).toEqual({ name: "Shed", before: rated("Shed", 5), worsened: false });
});

describe("an inspection's digest", () => {
  const kitchen = rated("Kitchen", 4);
  const inspection = { id: "a", kind: "check_out", date: "2027-01-07", rooms: [kitchen] };
  const digestWith = (change) => inspectionDigest({ ...inspection, ...change });

  test.each([
    { id: "b" },
    { kind: "check_in" },
    { date: "2027-01-08" },
    { tenantComments: "It was there before" },
    { checkIn: inspection },
    ...READINGS.map((field) => ({ [field]: "1" })),
    ...[{ room: "Hall" }, { rating: 3 }, { note: "Stain" }, { photoKeys: ["c"] }].map((change) => ({
      rooms: [{ ...kitchen, ...change }],
    })),
  ])("changes with %j", (change) => expect(digestWith(change)).not.toBe(digestWith({})));

  test("is the same after a round trip through the database", () => {
    const reordered = Object.fromEntries(Object.entries(kitchen).reverse());
    expect(
      digestWith({ rooms: [reordered], keys: null, tenantComments: null, checkIn: null }),
    ).toBe(digestWith({}));
  });
});

test("a unit's name cannot put a path in a PDF's", () => {
  expect(inspectionFileName({ kind: "check_in", unitLabel: "../2/شقة", date: "2027-01-07" })).toBe(
    "check-in-2-شقة-2027-01-07.pdf",
  );
});

test("a repair to no item counts as spending", () => {
  const problems = [{ cost: "80.00", currency: "USD", resolvedDate: "2027-01-07" }];
  expect(expensesOf({ items: [], serviceRecords: [], problems })).toEqual([
    { kind: "upkeep", amount: "80.00", currency: "USD", category: "other", year: 2027 },
  ]);
});
