import { readRow, today } from "./support.js";

describe("warranties", () => {
  const bought = { PurchaseDate: "2024-01-15", Vendor: "Costco" };

  test.each([
    [{ IsLifetime: "FALSE", WarrantyExpiration: "2027-01-15" }, "2027-01-15"],
    [{ IsLifetime: "TRUE", ExpirationDate: "" }, null],
    [{ "Warranty Expiration": "2027-01-15", "Warranty Lifetime": false }, "2027-01-15"],
    [{ "HB.lifetime_warranty": "true", "HB.warranty_expires": "0001-01-01" }, null],
    [{ "Warranty (months)": 36 }, "2027-01-15"],
    [{ WarrantyDurationYears: "2", WarrantyDurationMonths: "6" }, "2026-07-15"],
    [{ Warranty: "90 days" }, "2024-04-14"],
    [{ "Warranty (days)": 90 }, "2024-04-14"],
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

  test("each length with what it covers is a warranty", () => {
    expect(
      readRow({ ...bought, Warranty: "5 yr parts, 1 year labor" }).record.warranties,
    ).toMatchObject([
      { endDate: "2029-01-15", coverage: "5 yr parts" },
      { endDate: "2025-01-15", coverage: "1 year labor" },
    ]);
  });

  test("a length from an approximate start has an approximate end", () => {
    expect(readRow({ Bought: "2010", Warranty: "10 years" }).record.warranties).toMatchObject([
      { endDate: "2020-01-01", precision: { startDate: "year", endDate: "year" } },
    ]);
  });

  test("one that ends in a month lasts to that month's end", () => {
    expect(readRow({ ...bought, "Warranty end": "Feb 2028" }).record.warranties).toMatchObject([
      { endDate: "2028-02-29", precision: { endDate: "month" } },
    ]);
  });

  test.each([
    [{ "Warranty start date": "2023-03-15", Months: "36" }, 1],
    [{ start_date: "2023-03-15", months: "36" }, 2],
    [{ "Start date": "2023-03-15", Years: "3" }, 2],
    [{ "Start date": "2023-03-15", "Warranty (months)": "36" }, 1],
  ])("%j is a warranty, with %d guessed columns", (cells, guessCount) => {
    const { record, flags } = readRow(cells);
    expect(record.warranties).toMatchObject([{ startDate: "2023-03-15", endDate: "2026-03-15" }]);
    expect(flags).toEqual(Array(guessCount).fill([null, "import_column_guessed", "guessed"]));
  });

  test.each([{ "Start date": "2023-03-15" }, { Months: "36" }, { Years: "3" }])(
    "%j alone has no field",
    (cells) => expect(readRow({ ...bought, ...cells }).columns.at(-1).field).toBeNull(),
  );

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
