import { readLines, readRow, today } from "./support.js";

const listValues = (records, field) => records.map((record) => record[field]);

describe("a sheet in sections", () => {
  const lines = [
    ...["Item|Brand|Price", "KITCHEN", "Dishwasher|Norvik|600", "Kettle", "Kitchen total||600"],
    ...[
      "Garage",
      "Total Gym||400",
      "Subtotal - Garage||400",
      "Total value||1000",
      "* Prices include tax",
    ],
  ];

  test("has only its items, each in the room of its heading", () => {
    expect(readLines(lines).records.map(({ name, room }) => `${name} in ${room}`)).toEqual([
      "Dishwasher in KITCHEN",
      "Kettle in KITCHEN",
      "Total Gym in Garage",
    ]);
  });

  test("lists each row that it leaves out", () =>
    expect(listValues(readLines(lines).problems, "row")).toEqual([2, 5, 6, 8, 9, 10]));

  test("takes a row that the user includes", () =>
    expect(listValues(readLines(lines, { include: [6] }).records, "name")).toContain("Garage"));
});

test.each([
  [
    "a heading above each copy of the titles",
    ["Kitchen", "Item|Brand", "Oven|A", "Den", "Item|Brand", "Lamp|B"],
    ["Kitchen", "Den"],
  ],
  ["a heading that is a category", ["Item|Brand", "ELECTRONICS", "Radio|A"], [null]],
  ["a room among the items", ["Item|Brand", "Oven|A", "Shed", "Mower|B"], [null, null, null]],
  ["a room that is named once", ["Room|Item", "Kitchen|Oven", "|Hood"], ["Kitchen", "Kitchen"]],
])("%s gives the right rooms", (_, lines, rooms) =>
  expect(listValues(readLines(lines).records, "room")).toEqual(rooms),
);

test("a folder is no item", () => {
  const lines = ["Entry Name|Entry Type|Primary Folder", "Shed|Folder|", "Trimmer|Item|Shed"];
  expect(readLines(lines).records).toMatchObject([{ name: "Trimmer", room: "Shed" }]);
});

test("a title of two cells is not the header", () =>
  expect(
    readLines(["Appliances|updated Jan 2027", "What|S/N|Paid", "Fridge|A1|$19"]).headerRow,
  ).toBe(2));

test("the user can pick the header row", () => {
  const lines = ["Name|Date|Room", "Thing|Colour", "Lamp|Red"];
  expect(listValues(readLines(lines, { headerRow: 2 }).records, "name")).toEqual(["Lamp"]);
});

test("a corrected cell is read in place of the file's", () => {
  const { record, flags } = readRow(
    { Bought: "09/30/0202" },
    { corrections: { 2: { 1: "09/30/2020" } } },
  );
  expect([record.purchaseDate, flags]).toEqual(["2020-09-30", []]);
});

test.each([
  [{ Qty: "6", Price: "25" }, {}, "150.00"],
  [{ Qty: "6", Price: "25" }, { priceBasis: "total" }, "25.00"],
  [{ Qty: "6", "Total cost": "150" }, {}, "150.00"],
  [{ Qty: "6", "Unit price": "25", Total: "150" }, {}, "150.00"],
])("%j with %j costs %s", (cells, options, price) => {
  const { record } = readRow(cells, options);
  expect(record).toMatchObject({ price, notes: expect.stringContaining("Qty: 6") });
});

test.each([
  [{ "Sold on": "2026-06-14" }, "2026-06-14"],
  [{ Archived: "true" }, today],
  [{ Status: "Disposed" }, today],
  [{ Room: "Disposed of" }, today],
  [{ Sold: "thrown out in 2025" }, today],
  [{ Room: "Lost property room" }, undefined],
  [{ Archived: "false", Status: "In use" }, undefined],
])("%j is retired on %s", (cells, retiredDate) =>
  expect(readRow(cells).record.retiredDate).toBe(retiredDate),
);

test.each([
  ["Garden tools", [2, "import_heading_row", "skipped"]],
  ["Woodwork", [2, "import_lone_name", "kept"]],
])("the lone name %s above a fuller row is the problem %j", (text, flag) =>
  expect(readLines(["Item|Qty", text, "Rake|2"]).flags).toEqual([flag]),
);
