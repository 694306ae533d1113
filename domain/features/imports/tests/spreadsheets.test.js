import fc from "fast-check";
import { cleanInput } from "../../../commands/run.js";
import { newId } from "../../../utils/ids.js";
import { KINDS } from "../kinds.js";
import { importOptions } from "../options.js";
import { readSheet } from "../readSheet.js";
import { keepRow } from "../table.js";

const today = "2027-01-07";

const read = (grid, options) => {
  const rows = [];
  grid.forEach((cells, index) => keepRow(rows, index + 1, cells));
  const sheet = readSheet(rows, { ...importOptions.parse({}), today, ...options });
  const flags = sheet.problems.map(({ row, code, outcome }) => [row, code, outcome]);
  return { ...sheet, flags, records: sheet.entries.map(({ record }) => record) };
};

/** A sheet of one row, given as title → cell. */
const readRow = (cells, options) => {
  const row = { Name: "Thing", ...cells };
  const sheet = read([Object.keys(row), Object.values(row)], options);
  return { ...sheet, record: sheet.records[0] };
};

const readColumn = (field, cells, options) => {
  const sheet = read([["Name", field], ...cells.map((cell) => ["Thing", cell])], options);
  return { ...sheet, values: sheet.records.map((record) => record[field]) };
};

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
    ["Price", "about 40", "invalid_amount"],
    ["Purchase date", "09/30/0202", "import_not_a_date"],
    ["Purchase date", "30.02.2022", "import_not_a_date"],
    ["Install date", "2019", "import_partial_date"],
    ["Install date", "Mar-19", "import_partial_date"],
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

describe("warranties", () => {
  const bought = { PurchaseDate: "2024-01-15", Vendor: "Costco" };

  test.each([
    [{ IsLifetime: "FALSE", ExpirationDate: "2027-01-15" }, "2027-01-15"],
    [{ IsLifetime: "TRUE", ExpirationDate: "" }, null],
    [{ "Warranty Expiration": "2027-01-15", "Warranty Lifetime": false }, "2027-01-15"],
    [{ "HB.lifetime_warranty": "true", "HB.warranty_expires": "0001-01-01" }, null],
    [{ "Warranty (months)": 36 }, "2027-01-15"],
    [{ WarrantyDurationYears: "2", WarrantyDurationMonths: "6" }, "2026-07-15"],
    [{ Garantie: "3 Jahre" }, "2027-01-15"],
    [{ Warranty: "Limited lifetime" }, null],
    [{ Garantie: "Garantie à vie" }, null],
    [{ Warranty: "مدى الحياة" }, null],
    [{ Warranty: "2 years", "Warranty months": 24 }, "2026-01-15"],
    [{ "Warranty years": 2, "Warranty months": 24 }, "2026-01-15"],
    [{ Warranty: "2 years", "Warranty end": "2026-01-15" }, "2026-01-15"],
  ])("%j ends on %s", (cells, endDate) => {
    const { record, flags } = readRow({ ...bought, ...cells });
    const warranty = { provider: "Costco", startDate: "2024-01-15", endDate, lifetime: !endDate };
    expect([record.warranties, flags]).toEqual([[warranty], []]);
  });

  test.each([
    ["10 years parts, lifetime heat exchanger", "import_not_a_term"],
    ["Lifetime", "import_warranty_conflict"],
    ["2 years", "import_warranty_conflict"],
  ])("an end date wins over %s, which is flagged", (text, code) => {
    const { record, flags } = readRow({ ...bought, Warranty: text, "Warranty end": "2034-01-15" });
    expect(record.warranties).toMatchObject([{ endDate: "2034-01-15", lifetime: false }]);
    expect(record.notes).toContain(`Warranty: ${text}`);
    expect(flags).toEqual([[2, code, "noted"]]);
  });

  test.each([
    { Warranty: "2 years", "Warranty months": 6 },
    { "Warranty years": 2, "Warranty months": 18 },
    { Warranty: "2 years", Lifetime: "yes" },
  ])("%j disagree, so both are flagged", (cells) => {
    const { record, flags } = readRow({ ...bought, ...cells });
    expect(record.warranties).toEqual([]);
    expect(flags).toEqual(Array(2).fill([2, "import_warranty_conflict", "noted"]));
  });

  test("a bare length is asked", () => {
    const cells = { ...bought, Warranty: "12" };
    expect(readRow(cells).questions).toMatchObject([{ key: "warrantyUnit" }]);
    const { record } = readRow(cells, { warrantyUnit: "months" });
    expect(record.warranties).toMatchObject([{ endDate: "2025-01-15" }]);
  });

  test("one with no start keeps its end, and one that ends before its start is noted", () => {
    const open = readRow({ "Warranty until": "2030-05-01" });
    expect(open.record.warranties).toMatchObject([{ startDate: today, endDate: "2030-05-01" }]);
    expect(open.flags).toEqual([[2, "import_no_warranty_start", "started"]]);
    const backwards = readRow({ ...bought, "Warranty until": "2020-05-01" });
    expect(backwards.record.warranties).toEqual([]);
    expect(backwards.flags).toEqual([[2, "import_warranty_backwards", "noted"]]);
  });
});

describe("columns", () => {
  test("a stray second cell in a single-column list is not taken for the header", () => {
    const { records, flags } = read([["Name"], ["Oven"], ["Fridge", "big"], ["Dryer"]]);
    expect(records).toMatchObject([{ name: "Oven" }, { name: "Dryer" }]);
    expect(flags).toEqual([[3, "import_shifted_row", "skipped"]]);
  });

  const cells = { Model: "Macbook Pro", "Model Number": "A1", Colour: "Grey", Notes: "Dented" };

  test("the most telling title wins, and the rest can go into the notes", () => {
    expect(readRow(cells).record).toMatchObject({ model: "A1", notes: "Dented" });
    const { notes } = readRow(cells, { notes: true }).record;
    expect(notes).toBe("Dented\nColour: Grey\nModel: Macbook Pro");
  });

  test("any can be remapped or left out, but no field has two", () => {
    const { record } = readRow(cells, { notes: true, mapping: { 1: "model", 3: "room", 4: null } });
    expect(record).toMatchObject({ model: "Macbook Pro", room: "Grey", notes: "Model number: A1" });
    expect(() => readRow(cells, { mapping: { 1: "room", 2: "room" } })).toThrow("another look");
  });

  test("unknown titles ask for the name's column, and a sheet may have no titles", () => {
    const grid = [
      ["Gizmo", "Bosch"],
      ["Fridge", "Appliance"],
    ];
    expect(read(grid).flags).toEqual([[null, "import_no_name_column", "skipped"]]);
    const { records } = read(grid, { titled: false, mapping: { 0: "name" } });
    expect(records.map(({ name }) => name)).toEqual(["Gizmo", "Fridge"]);
  });

  test.each([
    [{ Name: "Kühlschrank" }, "appliance", "refrigerator"],
    [{ Name: "Bosch 800", Category: "Dishwashers" }, "appliance", "dishwasher"],
    [{ Name: "Water heater", Category: "Plumbing" }, "water_heater", "tank_heater"],
    [{ Name: "Toy dryer", Category: "other" }, "other", null],
  ])("%j is %s, %s", (row, category, type) => {
    expect(readRow(row).record).toMatchObject({ category, type });
  });

  test("a landlord's units are found by their labels", () => {
    const units = [{ id: newId(), label: "2B" }];
    expect(readRow({ Unit: "Apt. 2b" }, { units }).record.unitId).toBe(units[0].id);
    expect(readRow({ Unit: "9" }, { units }).flags).toEqual([[2, "import_unknown_unit", "noted"]]);
  });
});

describe("units with similar labels", () => {
  const units = ["1-11", "11-1", "1.1", "11", "2B", "2-B"].map((label) => ({ id: newId(), label }));

  test.each([
    ["11-1", "11-1"],
    ["Apt 11/1", "11-1"],
    ["11", "11"],
    ["2-B", "2-B"],
  ])("%s is unit %s", (cell, label) => {
    const { unitId } = readRow({ Unit: cell }, { units }).record;
    expect(units).toContainEqual({ id: unitId, label });
  });

  test.each([
    ["Apt 2b", "import_ambiguous_unit"],
    ["111", "import_unknown_unit"],
  ])("%s is flagged", (cell, code) => {
    expect(readRow({ Unit: cell }, { units }).flags).toEqual([[2, code, "noted"]]);
  });
});

describe("customers", () => {
  const kind = "customers";

  test("parts of names and addresses are joined, and a repeated customer has two sites", () => {
    const { records, flags } = read(
      [
        ["First Name", "Last Name", "Company", "E-mail", "Street", "City", "State", "ZIP"],
        ["Ana", "Dvořák", "", "Ana@Example.test", "1 Elm St", "Salem", "OR", "97301"],
        ["Ana", "Dvořák", "", "Ana <ana@example.test>", "9 Oak St", "Salem", "OR", "97301"],
        ["", "", "Café Sol", "ask at the bar", "", "", "", ""],
      ],
      { kind },
    );
    const sites = [{ address: "1 Elm St, Salem, OR 97301" }, { name: "9 Oak St" }];
    expect(records).toMatchObject([
      { name: "Ana Dvořák", email: "ana@example.test", properties: sites },
      { name: "Café Sol", email: null, notes: "E-mail: ask at the bar", properties: [] },
    ]);
    expect(flags).toEqual([[4, "invalid_email", "noted"]]);
  });

  test.each([
    [{ Vorname: "Jan", Name: "Jansen" }, "Jan Jansen"],
    [{ "First name": "Jan", Name: "Jan Jansen" }, "Jan Jansen"],
    [{ Name: "Ana", Apellidos: "Ruiz Gil" }, "Ana Ruiz Gil"],
    [{ Name: "Acme", "First name": "Jan", "Last name": "Jansen" }, "Acme"],
  ])("%j is called %s", (cells, name) => {
    expect(readRow(cells, { kind }).record.name).toBe(name);
  });
});

test.each(Object.keys(KINDS))("whatever the cells hold, the commands accept the %s", (name) => {
  const { titles, commands, place, part } = KINDS[name];
  const likely = ["2199-12-31", "999 years", "1.250", "1e+999", "x".repeat(12_000), "\0", "yes"];
  const cell = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.constantFrom(...likely),
    fc.double(),
    fc.date(),
    fc.boolean(),
  );
  const header = fc.array(fc.constantFrom(...titles.keys()), { minLength: 9, maxLength: 9 });
  const accepts = (words, rows) => {
    for (const record of read([["name", ...words], ...rows], { kind: name, notes: true }).records) {
      expect(cleanInput(commands.add, { ...record, [place.field]: newId() }).name).toBe(
        record.name,
      );
      record[part.table].forEach((one) => cleanInput(part.add, { ...one, [part.field]: newId() }));
    }
  };
  fc.assert(fc.property(header, fc.array(fc.array(cell)), accepts), { seed: 6, numRuns: 200 });
});
