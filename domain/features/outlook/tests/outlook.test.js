import { lifespanOf } from "../lifespan.js";
import { currenciesOf, expensesOf, spendingIn } from "../spending.js";

const TODAY = "2027-01-07";

describe("spending", () => {
  const dollars = { currency: "USD" };
  const expenses = expensesOf({
    items: [
      {
        id: "furnace",
        category: "hvac",
        price: "4000.10",
        ...dollars,
        purchaseDate: "2024-12-31",
        installDate: "2025-01-02",
      },
      { id: "dryer", category: "appliance", price: "500.00", ...dollars },
      { id: "tap", category: "fixture", price: null, currency: null },
    ],
    serviceRecords: [
      { itemId: "tap", date: "2020-06-01", cost: "70.00", currency: "EUR" },
      { itemId: "furnace", date: "2026-01-01", cost: "0.20", ...dollars },
      { itemId: "dryer", date: "2026-12-31", cost: "0.10", ...dollars },
      { itemId: "dryer", date: "2019-05-05", cost: null, currency: null },
      { itemId: "elsewhere", date: "2026-05-05", cost: "99.00", ...dollars },
    ],
  });

  test("adds up exactly, by year and category", () => {
    const { years, ...whole } = spendingIn("USD", expenses, TODAY);
    expect(whole).toEqual({
      total: "4500.40",
      undated: "500.00",
      categories: [
        { category: "appliance", total: "500.10" },
        { category: "hvac", total: "4000.30" },
      ],
    });
    expect(years.map(({ year, total }) => `${year}: ${total}`)).toEqual([
      "2024: 4000.10",
      "2025: 0.00",
      "2026: 0.30",
      "2027: 0.00",
    ]);
    expect(years[2].categories).toEqual([
      { category: "appliance", total: "0.10" },
      { category: "hvac", total: "0.20" },
    ]);
  });

  test("keeps each currency apart", () => {
    expect(currenciesOf(expenses)).toEqual(["USD", "EUR"]);
    expect(spendingIn("EUR", expenses, TODAY)).toMatchObject({ total: "70.00", undated: null });
  });
});

describe("a tank heater's typical 6 to 12 years", () => {
  const heater = (dates) => lifespanOf({ type: "tank_heater", ...dates }, TODAY);

  test.each([
    ["2023-01-08", "early"],
    ["2023-01-07", "nearing"],
    ["2021-01-07", "reached"],
    ["2014-01-08", "reached"],
    ["2014-01-07", "past"],
  ])("installed %s: %s", (installDate, stage) => expect(heater({ installDate }).stage).toBe(stage));

  test("a date from the serial stands in, as an estimate", () => {
    expect(heater({ manufactureDate: "2020-07-01" })).toMatchObject({
      age: { estimated: true },
      years: 6.5,
      ends: [2026, 2032],
    });
  });

  test.each([
    { installDate: null },
    { installDate: "2020-10-07", type: null },
    { installDate: "2020-10-07", type: "toilet" },
    { installDate: "2020-10-07", retiredDate: "2026-01-01" },
  ])("%j has no estimate", (fields) => expect(heater(fields)).toBeNull());
});
