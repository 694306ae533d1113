import { readLines, readRow, today } from "./support.js";

const findField = (title, cell, kind = "equipment") =>
  readRow({ [title]: cell }, { kind }).columns[1].field;

const readLog = (lines) => readLines(lines, { kind: "history" });

test.each([
  ["Lab no", "B2", "room"],
  ["Office", "106", "room"],
  ["Building id", "B2", null],
  ["Installed quantity", "3", "quantity"],
  ["Reorder quantity", "3", null],
  ["Cost center", "4100", null],
  ["Date placed in service", "2020-01-02", "installDate"],
  ["ExpirationDate", "2030-01-02", "warrantyEnd"],
  ["Supplier invoice date", "2020-01-02", "purchaseDate"],
  ["Vendor", "Whirlpool", "brand"],
  ["Data de aquisição", "2020-01-02", "purchaseDate"],
  ["購入日期", "2020-01-02", "purchaseDate"],
])("%s over %s is %s", (title, cell, field) => expect(findField(title, cell)).toBe(field));

test.each([
  ["Last contact", "2020-01-02", null],
  ["Position", "Caretaker", null],
  ["Number", "12", null],
  ["Client no", "+254700000001", "phone"],
  ["Account name", "Acme", "companyName"],
  ["Address", "中山路12號", "address"],
])("a customer's %s over %s is %s", (title, cell, field) =>
  expect(findField(title, cell, "customers")).toBe(field),
);

test("an unknown word keeps the parts of a second address together", () => {
  const cells = {
    Address: "1 Elm St",
    City: "Salem",
    "Cabin address": "3 Kiln Way",
    "Cabin city": "Hadley",
  };
  expect(readRow(cells, { kind: "customers" }).record.properties).toMatchObject([
    { address: "1 Elm St, Salem" },
    { address: "3 Kiln Way, Hadley" },
  ]);
});

describe("the preview names", () => {
  test("the columns that no field takes, unless their title rules every field out", () =>
    expect(readRow({ Whereabouts: "North", Colour: "Red", Keeper: "Ana" }).problems).toMatchObject([
      { code: "import_unmatched_columns", value: "Whereabouts, Keeper" },
    ]));

  test("a column that was matched in spite of an unknown word", () =>
    expect(readRow({ "Burner model": "X1" }).problems).toMatchObject([
      { code: "import_column_guessed", field: "model" },
    ]));

  test("a text field whose cells hold something else", () =>
    expect(readRow({ Room: "2020-01-02" }).problems).toMatchObject([
      { code: "import_column_guessed", field: "room" },
    ]));

  test("a price whose title has another currency's code in lower case", () =>
    expect(readRow({ cost_ron: "5" }, { currency: "USD" }).flags).toContainEqual([
      2,
      "import_other_currency:USD",
      "noted",
    ]));
});

test("of two columns that could give the name, the more varied one does", () => {
  const { records } = readLines(["Kind|Type", "Tool|Drill", "Tool|Saw"]);
  expect(records).toMatchObject([{ name: "Drill" }, { name: "Saw" }]);
});

test("a record with one known word is not taken for the titles", () =>
  expect(
    readLines(["EQ001|Drill|Tools|2020-01-02", "EQ002|Saw|Tools|2020-01-03"]).headerRow,
  ).toBeNull());

test("a record does not outrank the titles above it", () =>
  expect(readLines(["Name|Room|Stage", "Computer|Location 2|Retired"]).headerRow).toBe(1));

test("a template's instructions are no record", () =>
  expect(
    readLines(["Name|Room", "Required|Optional", "# One row each", "Fan|Hall"]).records,
  ).toMatchObject([{ name: "Fan" }]));

test.each([[{ Status: "Stored", Condition: "Scrapped" }], [{ Stage: "Donated" }]])(
  "an item with %j is retired",
  (cells) => expect(readRow(cells).record.retiredDate).toBe(today),
);

describe("a log", () => {
  test("takes its date from the column that holds dates", () =>
    expect(readLog(["Repair time|Work|Date", "2 hours|Cleaned|2020-01-02"]).records).toMatchObject([
      { date: "2020-01-02" },
    ]));

  test.each([
    ["Corrective", "Belt slipped"],
    ["Belt change", "Belt change"],
  ])("with the type %s beside notes has the summary %s", (type, summary) =>
    expect(readLog(["Date|Type|Notes", `2020-01-02|${type}|Belt slipped`]).records).toMatchObject([
      { summary },
    ]),
  );

  test("files routine work under the title Issue as maintenance", () =>
    expect(readLog(["Date|Issue|Work", "2020-01-02|Routine check|Oiled"]).records).toMatchObject([
      { kind: "maintenance" },
    ]));

  test("takes two models of one name for two items", () => {
    const lines = ["Date|Item|Model", "2020-01-02|Fan|A1", "2020-01-03|Fan|B2", "2020-01-04|Fan|"];
    expect(readLog(lines).records.map(({ item }) => item.model)).toEqual(["A1", "B2", "A1"]);
  });

  test("keeps a room that is not its item's in the entry's notes", () => {
    const lines = ["Date|Asset tag|Room", "2020-01-02|F-1|Hall", "2020-02-02|F-1|Den"];
    expect(readLog(lines).records).toMatchObject([{ notes: null }, { notes: "Room: Den" }]);
  });

  test("adds up parts and labour", () =>
    expect(readLog(["Date|Parts cost|Labor cost", "2020-01-02|12.50|40"]).records).toMatchObject([
      { cost: "52.50" },
    ]));

  test("takes an id that repeats for its equipment", () => {
    const { records } = readLog([
      "Date|Kiln id|Work",
      "2020-01-02|K-1|Swept",
      "2020-02-02|K-1|Swept",
    ]);
    expect(records[1].item).toMatchObject({ id: records[0].item.id, name: "K-1" });
  });

  test("keeps the tag of new equipment, which is one item in any room", () => {
    const { records } = readLog([
      "Date|Item|Asset tag|Room",
      "2020-01-02|Fan|F-1|Hall",
      "2020-02-02|Fan|F-1|Den",
    ]);
    expect(records[1].item).toMatchObject({ id: records[0].item.id, notes: "Asset tag: F-1" });
  });

  test.each(["Inspected, no leaks", "Cleaned the fixture"])("files %s as maintenance", (work) =>
    expect(readLog(["Date|Work", `2020-01-02|${work}`]).records).toMatchObject([
      { kind: "maintenance" },
    ]),
  );

  test.each([
    ["Awaiting parts", [[2, "import_not_done", "skipped"]]],
    ["Escalated", [[null, "import_unknown_status", "noted"]]],
    ["Verified and closed", []],
    ["En proceso", [[2, "import_not_done", "skipped"]]],
    ["Cerrada", []],
  ])("with the status %s has the problems %j", (status, flags) =>
    expect(readLog(["Date|Item|Status", `2020-01-02|Fan|${status}`]).flags).toEqual(flags),
  );
});
