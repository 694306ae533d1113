import { readColumn, readLines, readRow } from "./support.js";

const listFields = (lines, options) => readLines(lines, options).columns.map(({ field }) => field);

describe("a title with a qualifier", () => {
  test("that names a part gives neither the name nor the model", () =>
    expect(
      readLines(["Asset tag|Battery model|Storage type", "PC-1|X200|Flash"]).records,
    ).toMatchObject([{ name: "PC-1", model: null }]));

  test("that another title shows to be a second thing gives no brand", () =>
    expect(listFields(["Name|Serial|Dock serial|Dock make", "Laptop|A1|B2|Dell"])).toEqual([
      "name",
      "serial",
      null,
      null,
    ]));

  test("that is the sheet's subject gives its field", () =>
    expect(listFields(["Motor name|Motor model", "Hoist|X200"])).toEqual(["name", "model"]));

  test("gives the serial beside a row count that is titled as one", () =>
    expect(listFields(["Serial no|Name|Laptop serial", "1|Ada|A1", "2|Bea|B2"])).toEqual([
      null,
      "name",
      "serial",
    ]));

  test("gives no quantity", () =>
    expect(listFields(["Name|Hook qty", "Rack|4"])).toEqual(["name", null]));
});

test("a type that names no known equipment is flagged as the name", () =>
  expect(readLines(["Type|Room", "Leased|Hall"]).problems).toMatchObject([
    { code: "import_column_guessed", field: "name" },
  ]));

test("the date of a stock count is no purchase date", () =>
  expect(listFields(["Item|Quantity|Date", "Chair|4|2020-01-02"])).toEqual([
    "name",
    "quantity",
    null,
  ]));

test("a tax rate is no price", () => expect(readRow({ "Tax rate": "10" }).record.price).toBeNull());

test("in a list of who has which device, the device is the name, and is flagged", () => {
  const { records, problems } = readLines(["Name|Device", "Ana Lee|Laptop"]);
  expect(records).toMatchObject([{ name: "Laptop" }]);
  expect(problems).toContainEqual(expect.objectContaining({ field: "name", outcome: "guessed" }));
});

test("of a log's several totals, the largest is the cost", () => {
  const lines = ["Date|Fluids total|Ticket net total|Labor total", "2020-01-02|5.50|45.50|40.00"];
  expect(readLines(lines, { kind: "history" }).records).toMatchObject([{ cost: "45.50" }]);
});

test.each(["Timestamp|Date", "Date|Date of service"])("a log with %s uses the second", (titles) =>
  expect(readLines([titles, "2020-02-02|2020-01-02"], { kind: "history" }).records).toMatchObject([
    { date: "2020-01-02" },
  ]),
);

test("an item with only a brand and a category is named after both", () =>
  expect(readLines(["Category|Brand", "Laptop|Dell"]).records).toMatchObject([
    { name: "Dell Laptop" },
  ]));

test("a first row whose cells recur below it is a record", () =>
  expect(
    readLines(["DC-8|Norvik|Valve", "DC-9|Norvik|Valve", "X-1|Polara|Gauge"]).headerRow,
  ).toBeNull());

test("a technician's rating is no provider", () =>
  expect(
    listFields(["Date|Work|Technician rating", "2020-01-02|Oiled|good"], { kind: "history" }),
  ).toEqual(["date", "summary", null]));

test("a company is the customer, and its contact goes into the notes", () => {
  const lines = ["Company|Contact person", "Kiln Bakery|Ana Lee", "|Bo Chan"];
  expect(readLines(lines, { kind: "customers" }).records).toMatchObject([
    { name: "Kiln Bakery", notes: "Contact person: Ana Lee" },
    { name: "Bo Chan" },
  ]);
});

test("the notice of unmatched columns names the first twelve", () => {
  const cells = Object.fromEntries(Array.from({ length: 30 }, (_, n) => [`Zq${n}`, "text"]));
  expect(readRow(cells).problems[0].value).toMatch(/^Zq0, .*Zq11, …$/);
});

describe.each([
  ["Rp3,000,000.00", "IDR", "3000000.00"],
  ["1 299,50 zł", "PLN", "1299.50"],
  ["RM 450", "MYR", "450.00"],
  ["Rs. 500/-", "INR", "500.00"],
])("the price %s", (Price, currency, price) => {
  test(`is read in ${currency}`, () =>
    expect(readRow({ Price }, { currency }).record.price).toBe(price));

  test("is flagged in another currency", () =>
    expect(readRow({ Price }, { currency: "USD" }).flags).toEqual([
      [2, "import_other_currency:USD", "noted"],
    ]));
});

describe("a date that may begin with a two-digit year", () => {
  test("is asked about", () =>
    expect(readColumn("purchaseDate", ["22-10-23"]).questions).toMatchObject([
      { readings: { dmy: { value: "2023-10-22" }, ymd: { value: "2022-10-23" } } },
    ]));

  test("follows the answer", () =>
    expect(readColumn("purchaseDate", ["22-10-23"], { dateOrder: "ymd" }).values).toEqual([
      "2022-10-23",
    ]));

  test("follows a date that cannot", () =>
    expect(readColumn("purchaseDate", ["22-10-23", "30-10-23"]).values).toEqual([
      "2023-10-22",
      "2023-10-30",
    ]));

  test("is flagged if it has no reading in the chosen order", () =>
    expect(readColumn("purchaseDate", ["22-10-23"], { dateOrder: "mdy" }).flags).toEqual([
      [2, "import_not_a_date", "noted"],
    ]));
});
