import { read, readColumn, readRow } from "./support.js";

describe("dates", () => {
  test.each([
    ...["2022-10-23", "2022/10/23", "20221023", "2022-10-23T23:30:00-10:00", "44857"],
    ...["23.10.2022", "10/23/22", "10/23/2022 4:05 PM", "٢٣/١٠/٢٠٢٢", "23-Oct-22"],
    ...["Sunday, October 23rd, 2022", "23. Oktober 2022", "23 de octubre de 2022"],
    new Date("2022-10-23"),
  ])("%s is 23 October 2022", (cell) => {
    expect(readColumn("installDate", [cell])).toMatchObject({ values: ["2022-10-23"], flags: [] });
  });

  test("one clear date settles its column", () => {
    const { values, questions } = readColumn("purchaseDate", ["03/04/2022", "23/10/2022"]);
    expect([values, questions]).toEqual([["2022-04-03", "2022-10-23"], []]);
  });

  test.each([[[]], [["23/10/2022", "10/23/2022"]]])("beside %j, 03/04/2022 is asked", (others) => {
    const cells = ["03/04/2022", ...others];
    const { values, questions, flags } = readColumn("purchaseDate", cells);
    expect(values[0]).toBeNull();
    expect(questions).toMatchObject([{ key: "dateOrder", example: "03/04/2022", answer: null }]);
    expect(flags).toEqual([[2, "import_two_readings", "asked"]]);
    expect(readColumn("purchaseDate", cells, { dateOrder: "mdy" }).values[0]).toBe("2022-03-04");
  });

  test("an order that rests on one row among several is only a suggestion", () => {
    const cells = ["03/04/2022", "05/06/2022", "07/08/2022", "23/10/2022"];
    expect(readColumn("purchaseDate", cells).questions).toMatchObject([
      { key: "dateOrder", answer: null, suggestion: "dmy" },
    ]);
    const { values } = readColumn("purchaseDate", cells, { dateOrder: "mdy" });
    expect(values).toEqual(["2022-03-04", "2022-05-06", "2022-07-08", "2022-10-23"]);
  });

  test.each([
    ...["March 2015", "Mar-15", "03/2015", "2015-03", "März 2015"].map((cell) => [
      cell,
      "2015-03-01",
      "month",
    ]),
    ...["2010", 2010, "~2010", "c. 2010", "2010?", "Spring 2010"].map((cell) => [
      cell,
      "2010-01-01",
      "year",
    ]),
    ["about 2010-05-06", "2010-05-06", "estimate"],
  ])("%s is %s, known to the %s", (cell, installDate, precision) => {
    const { record } = readRow({ Installed: cell });
    expect(record).toMatchObject({ installDate, precision: { installDate: precision } });
  });

  test("a two-digit year is past for a purchase, and may be ahead for a warranty", () => {
    const { record } = readRow({ Bought: "1/23/98", "Warranty ends": "1/23/35" });
    expect(record.warranties).toMatchObject([{ startDate: "1998-01-23", endDate: "2035-01-23" }]);
  });
});

describe("prices", () => {
  test.each([
    ["1.000,99 € | $1,299.00 | ١٩٫٩٩ | 3.995E+01", ["1000.99", "1299.00", "19.99", "39.95"]],
    ["1.250 | 19,99", ["1250.00", "19.99"]],
    ["1.250 | 19.99", ["1.25", "19.99"]],
    ["1,299 | 0 | n/a | 0.00", ["1299.00", null, null, "0.00"]],
  ])("%s", (cells, values) => {
    expect(readColumn("price", cells.split(" | "))).toMatchObject({ values, flags: [] });
  });

  test.each([
    { Price: "~4000" },
    { Price: "about $4,000" },
    { Price: "4000 (est.)" },
    { "Estimated value": "4000" },
  ])("%j is an estimate", (cells) => {
    const { record } = readRow(cells, { currency: "USD" });
    expect(record).toMatchObject({ price: "4000.00", precision: { price: "estimate" } });
  });

  test("45,500 in dinars is asked", () => {
    const options = { currency: "TND" };
    expect(readColumn("price", ["45,500"], options).questions).toMatchObject([{ answer: null }]);
    expect(readColumn("price", ["45,500"], { ...options, decimalMark: "comma" }).values).toEqual([
      "45.50",
    ]);
  });

  test("1.250 alone is asked", () => {
    expect(readColumn("price", ["1.250"]).questions).toMatchObject([{ key: "decimalMark" }]);
    expect(readColumn("price", ["1.250"], { decimalMark: "comma" }).values).toEqual(["1250.00"]);
  });

  test("a workbook's numbers are rounded, and say nothing about the text beside them", () => {
    expect(readColumn("price", [107.9892, 1.25, "1.250"]).values).toEqual(["107.99", "1.25", null]);
  });

  test("one in another currency goes into the notes", () => {
    const { record, flags } = readRow({ Price: "45", Currency: "EUR" }, { currency: "USD" });
    expect(record).toMatchObject({ price: null, notes: "Currency: EUR\nPrice: 45" });
    expect(flags).toEqual([[2, "import_other_currency:USD", "noted"]]);
  });

  test.each([
    ["£300", "USD"],
    ["300 EUR", "USD"],
    ["$300", "EUR"],
    ["US$300", "CAD"],
    ["300 د.إ", "JOD"],
    ...["CA$300", "R$ 300", "$300 CAD", "300 kr", "300 zł", "٣٠٠ دينار", "300 د.أ"].map((cell) => [
      cell,
      "USD",
    ]),
  ])("%s is flagged in a property that uses %s", (cell, currency) => {
    const { record, flags } = readRow({ Price: cell }, { currency });
    expect(record).toMatchObject({ price: null, notes: `Price: ${cell}` });
    expect(flags).toEqual([[2, `import_other_currency:${currency}`, "noted"]]);
  });

  test.each([
    ["$300", "CAD"],
    ["US$300", "USD"],
    ["300 usd", "USD"],
    ["300 €", "EUR"],
    ["$300.00 USD", "USD"],
    ["3E+02", "USD"],
    ["C$300", "CAD"],
    ["CAD$300", "CAD"],
    ["R$ 300", "BRL"],
    ["300 kr.", "DKK"],
    ["300 zł", "PLN"],
    ["Fr. 300.-", "CHF"],
    ["٣٠٠ دينار", "JOD"],
    ["300 د.أ", "JOD"],
  ])("%s is accepted in a property that uses %s", (cell, currency) => {
    expect(readRow({ Price: cell }, { currency }).record.price).toBe("300.00");
  });

  test.each([
    "Price (EUR)",
    "Price in EUR",
    "Price €",
    "Cost [CA$]",
    "Price (RON)",
    "السعر (بالدينار)",
  ])("a column titled %s is flagged in a property that uses USD", (title) => {
    const { record, flags } = readRow({ [title]: "300" }, { currency: "USD" });
    expect(record).toMatchObject({ price: null, notes: `${title}: 300` });
    expect(flags).toEqual([[2, "import_other_currency:USD", "noted"]]);
  });

  test.each(["Price (USD)", "Price$", "Price (US dollars)", "Price (incl. VAT)", "Cost (all in)"])(
    "a column titled %s is accepted in a property that uses USD",
    (title) => {
      expect(readRow({ [title]: "300" }, { currency: "USD" }).record.price).toBe("300.00");
    },
  );

  test.each([
    ["€", null],
    ["Euro", null],
    ["$", "45.00"],
    ["US Dollar", "45.00"],
  ])("beside the currency %s, 45 is %s in a property that uses USD", (cell, price) => {
    expect(readRow({ Price: "45", Currency: cell }, { currency: "USD" }).record.price).toBe(price);
  });
});

describe("a cell that does not fit", () => {
  test.each([
    ["Model", "6.37702E+15", "import_lost_digits"],
    ["Serial", "6,37702E+15", "import_lost_digits"],
    ["Serial", "S".repeat(41), "too_long:40"],
    ["Brand", "#REF!", "import_formula_error"],
    ["Price", "30 to 40", "invalid_amount"],
    ["Quantity", "a few", "import_not_a_quantity"],
    ["Purchase date", "09/30/0202", "import_not_a_date"],
    ["Purchase date", "30.02.2022", "import_not_a_date"],
    ["Install date", "March 19", "import_partial_date"],
    ["Warranty", "ask Bob", "import_not_a_term"],
    ["Warranty", "1 year (not lifetime)", "import_not_a_term"],
    ["Warranty", "Lifetime on the tank only", "import_not_a_term"],
    ["Warranty", "2 years", "import_no_warranty_start"],
  ])("%s: %s is flagged and kept in the notes", (title, cell, code) => {
    const { record, problems } = readRow({ [title]: cell });
    expect(problems).toMatchObject([{ row: 2, column: title, code, outcome: "noted" }]);
    expect(record).toEqual({ ...readRow({}).record, notes: `${title}: ${cell}` });
  });

  test("a workbook's model that became a number or a date is flagged", () => {
    const { values, problems } = readColumn("model", [39351, 6377020000000000, new Date(0)]);
    expect(values).toEqual(["39351", null, null]);
    expect(problems.map(({ code }) => code)).toEqual(["import_lost_digits", "import_became_date"]);
  });

  test("a name of 120 characters is flagged, shortened and kept whole in the notes", () => {
    const { record, flags } = readRow({ Name: "n".repeat(120) });
    expect(flags).toEqual([[2, "too_long:80", "shortened"]]);
    expect(record.name).toBe(`${"n".repeat(79)}…`);
    expect(record.notes).toBe(`Name: ${"n".repeat(120)}`);
  });

  test("a row with no name takes its model's, and one with neither is left out", () => {
    const { records, flags } = read([
      ["Name", "Make", "Model #", "Cost (USD)"],
      ["", "Rheem", "XE50", "5"],
      ["", "", "", "5"],
      ["```"],
      ["Fridge", " large", "LG", "X1", "5"],
      ["Total", "", "", "15"],
    ]);
    expect(records).toMatchObject([{ name: "Rheem XE50", price: "5.00" }]);
    expect(flags).toEqual([
      [2, "import_no_name", "named"],
      [3, "import_no_name", "skipped"],
      [4, "import_no_name", "skipped"],
      [5, "import_shifted_row", "skipped"],
      [6, "import_totals_row", "skipped"],
    ]);
  });
});
