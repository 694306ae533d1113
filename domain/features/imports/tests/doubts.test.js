import { readLines, readRow } from "./support.js";

const listFlags = (lines, kind = "equipment") => readLines(lines, { kind, notes: true }).flags;

const FULL_ROWS = ["Drill|Makita|D1|S1|Shed", "Saw|Bosch|B2|S2|Shed", "Lathe|Jet|J3|S3|Shed"];
const TITLES = "Item|Brand|Model|Serial|Room";

test.each([
  ["equipment", [TITLES, ...FULL_ROWS]],
  ["history", ["Date|Item|Work|Cost|Downtime hours", "2020-01-02|Fan|Cleaned|12.50|1.25"]],
  [
    "customers",
    ["No.|Name|Phone|Address", "1|Ana|555-0117|1 Elm St", "2|Ben|555-0118|2 Elm St", "3|Cy"],
  ],
])("a clean sheet of %s has no problem", (kind, lines) =>
  expect(listFlags(lines, kind)).toEqual([]),
);

describe("a row that may be no record", () => {
  test.each([
    ["Signed: Ana||||Ben", "import_lone_name", "kept"],
    ["Example: toaster|Acme|T1|S9|Kitchen", "import_example_row", "kept"],
    ["Sample Vehicle|Acme|T1|S9|Yard", "import_example_row", "kept"],
    ["Example Laptop|Acme|T1|S9|Office", "import_example_row", "kept"],
    ["Item|Colour|Size|Brand|Owner", "import_titles_row", "skipped"],
    ["合计||||3", "import_totals_row", "skipped"],
  ])("%s is the problem %s", (line, code, outcome) =>
    expect(listFlags([TITLES, ...FULL_ROWS, line])).toEqual([[5, code, outcome]]),
  );

  test.each(["Example", "Sample data", "Replace this row with your own"])(
    "with the note “%s” is flagged as an example",
    (note) => expect(readRow({ Notes: note }).flags).toEqual([[2, "import_example_row", "kept"]]),
  );

  test("is not a sample freezer far down the sheet", () => {
    const rows = ["Drill", "Saw", "Lathe", "Kiln", "Press", "Sample freezer"];
    expect(listFlags(["Item|Room", ...rows.map((name) => `${name}|Lab`)])).toEqual([]);
  });

  test("above the titles is a problem of the sheet", () =>
    expect(listFlags(["Kiln|Skutt|K1|4417|Studio", TITLES, ...FULL_ROWS])).toEqual([
      [null, "import_rows_above", "skipped"],
    ]));
});

describe("titles", () => {
  test("may take two rows", () => {
    const lines = ["Item|Room|Purchase|", "||Date|Amount", "Fan|Hall|2020-01-02|40"];
    expect(readLines(lines).records).toMatchObject([
      { name: "Fan", room: "Hall", purchaseDate: "2020-01-02", price: "40.00" },
    ]);
  });

  test("may share a table's prefix", () => {
    const lines = ["tbx_name|tbx_brand|tbx_room|tbx_price", "Fan|Acme|Hall|40"];
    expect(readLines(lines)).toMatchObject({ flags: [], records: [{ brand: "Acme" }] });
  });

  test.each([
    ["Модель техники", "model"],
    ["设备型号", "model"],
    ["제조사명", "brand"],
    ["Vị trí", "room"],
  ])("%s is %s", (title, field) =>
    expect(readRow({ [title]: "Abc" }).columns[1].field).toBe(field),
  );

  test("of Tendbook's own export are left out of no other file", () =>
    expect(readRow({ licenseKey: "A-1" }, { notes: true }).record.notes).toBe("LicenseKey: A-1"));
});

describe("a column", () => {
  test("of row numbers with a gap is no serial", () => {
    const { records } = readLines(["S/N|Item", "1|Fan", "2|Lamp", "4|Saw", "5|Drill"]);
    expect(records.map(({ serial }) => serial)).toEqual([null, null, null, null]);
  });

  test("that counts something else is kept", () =>
    expect(readRow({ "Number of keys": "1" }, { notes: true }).record.notes).toBe(
      "Number of keys: 1",
    ));

  test("of names that repeat beside varied descriptions is a guess", () =>
    expect(
      listFlags(["Product|Description", "Norvik|Saw", "Norvik|Drill", "Norvik|Lathe"]),
    ).toEqual([[null, "import_column_guessed", "guessed"]]));

  test("of people's names beside their devices is a guess", () =>
    expect(listFlags(["Name|Device type", "Ana Lee|Laptop"])).toEqual([
      [null, "import_column_guessed", "guessed"],
    ]));

  test("of totals that are not amounts is a guess", () =>
    expect(readRow({ "Total devices": "3" }).problems).toMatchObject([
      { code: "import_column_guessed" },
    ]));

  test("that says what was done gives a log's summary, whatever its title", () => {
    const lines = ["Date|Plate|Type|Remit", "2020-01-02|AB 12|Van|Changed the oil"];
    expect(readLines(lines, { kind: "history" }).records).toMatchObject([
      { summary: "Changed the oil" },
    ]);
  });
});

test("a word for a missing serial is a note", () =>
  expect(readRow({ Serial: "not found" }).record).toMatchObject({
    serial: null,
    notes: "Serial: not found",
  }));

test.each([
  [{ POAddressLine1: "1 Elm St", POCity: "Salem" }, "1 Elm St, Salem"],
  [{ "Address company": "Acme", "Address 1": "1 Elm St" }, "1 Elm St"],
  [{ Straße: "Mühlweg", Hausnummer: "4a", Ort: "Linz" }, "Mühlweg 4a, Linz"],
  [
    { Address1: "1 Elm St", Address2: "2B", Province: "Ontario", "Province code": "ON" },
    "1 Elm St, 2B, Ontario",
  ],
])("%j is the address %s", (cells, address) =>
  expect(readRow(cells, { kind: "customers" }).record.properties).toMatchObject([{ address }]),
);

describe("rows that are merged", () => {
  const readItems = (...rows) =>
    readLines(["Name|Phone|Equipment|Serial|Brand", ...rows], { kind: "customers" });

  test("fill each other's blanks", () => {
    const { records } = readItems("Ana|555-0117|Boiler|B1|", "Ana|555-0117|Boiler|B1|Vaillant");
    expect(records[0].properties[0].items).toMatchObject([{ brand: "Vaillant" }]);
  });

  test("keep a differing value in the notes, and say so", () =>
    expect(
      readItems("Ana|555-0117|Boiler|B1|Baxi", "Ana|555-0117|Boiler|B1|Vaillant"),
    ).toMatchObject({
      records: [{ notes: "Brand: Vaillant" }],
      flags: [[null, "import_rows_disagree", "noted"]],
    }));

  test.each([
    [["2020-01-02|Fan|70-29280|Hall", "2020-02-02|Fan|70-29280|Den"], "import_rows_disagree", 1],
    [["2020-01-02|Fan||Hall", "2020-02-02|Fan||Den"], "import_split_by_room", 2],
  ])("in the log %j are the problem %s", (rows, code, itemCount) => {
    const { problems, records } = readLines(["Date|Item|Asset tag|Room", ...rows], {
      kind: "history",
    });
    expect(problems).toMatchObject([{ code }]);
    expect(new Set(records.map(({ item }) => item.id)).size).toBe(itemCount);
  });
});
