import { matchItems } from "../matching.js";
import { buildFilingInput, proposeAdditions, proposeValues } from "../proposal.js";
import { readPaper } from "../reading/readPaper.js";
import { SAMPLES, toPages } from "./samples.js";

const today = "2027-01-09";

const readSample = (name) => readPaper(SAMPLES[name].pages, { today });

const DISHWASHER = { name: "Dishwasher", type: "dishwasher" };
const FURNACE = { name: "Furnace", type: "furnace" };
const FRIDGE = { name: "Fridge", type: "refrigerator" };

describe("matching", () => {
  const listEvidence = (name, ...itemLists) =>
    matchItems(readSample(name), ...itemLists).map(({ item, evidence }) => [item.name, evidence]);

  test.each([
    ["usHvac", { ...FURNACE, serial: "41O8A-21345" }, "serial"],
    ["usTill", { ...DISHWASHER, model: "SHEM63W55N" }, "model"],
    ["usTill", { ...DISHWASHER, brand: "Bosch" }, "brandAndType"],
  ])("%s prefers %j to another of its type", (name, item, evidence) => {
    const other = { name: "Other", type: item.type };
    expect(listEvidence(name, [other, item])).toEqual([[item.name, evidence]]);
  });

  test("a brand is enough where the paper names no type", () => {
    const reading = readPaper(toPages("Shop\nBOSCH DW 24IN  849.00\nTotal  849.00"), { today });
    expect(matchItems(reading, [FURNACE, { ...DISHWASHER, brand: "Bosch" }])).toMatchObject([
      { item: DISHWASHER, evidence: "brand" },
    ]);
  });

  test("two of one type are both returned", () =>
    expect(listEvidence("usTill", [DISHWASHER, DISHWASHER, FURNACE])).toHaveLength(2));

  test.each([{ brand: "Miele" }, { model: "G7110SC" }])("an item with %j is another", (facts) =>
    expect(listEvidence("usTill", [{ ...DISHWASHER, ...facts }])).toEqual([]),
  );

  test("a placeholder or a short serial matches nothing", () => {
    const items = ["n/a", "2291", "98402"].map((serial) => ({ name: "Sofa", serial }));
    expect(listEvidence("usHvac", items)).toEqual([]);
  });

  test("another home's item matches by its serial, and not by its type", () => {
    expect(listEvidence("usHvac", [], [FURNACE])).toEqual([]);
    const cabinFurnace = { ...FURNACE, name: "Cabin", serial: "4108A21345" };
    expect(listEvidence("usHvac", [FURNACE], [cabinFurnace])).toEqual([["Cabin", "serial"]]);
  });
});

describe("additions", () => {
  const listTicked = (name, records) =>
    Object.entries(proposeAdditions(readSample(name), records))
      .filter(([, value]) => value === true)
      .map(([field]) => field);

  test("an item's receipt adds its date, price and warranty", () =>
    expect(listTicked("usSingle", { item: FRIDGE })).toEqual([
      "setsPurchaseDate",
      "setsPrice",
      "addsWarranty",
    ]));

  test("what the item has is not replaced", () => {
    const item = { ...FRIDGE, purchaseDate: "2026-03-04", price: "1.00" };
    expect(listTicked("usSingle", { item, warranties: [{}] })).toEqual([]);
  });

  test("a receipt from years after the installation adds nothing", () =>
    expect(listTicked("usSingle", { item: { ...FRIDGE, installDate: "2015-01-01" } })).toEqual([]));

  test("a filter's receipt adds nothing to its furnace", () =>
    expect(listTicked("usCashTill", { item: FURNACE })).toEqual([]));

  test("a bill adds an entry and its warranty, and no purchase", () =>
    expect(listTicked("usHvac", { item: FURNACE })).toEqual(["addsWarranty", "addsEntry"]));

  test("a bill for work that is logged adds no second entry", () =>
    expect(listTicked("usHvac", { item: FURNACE, entries: [{ date: "2026-10-22" }] })).toEqual([]));

  test.each([
    ["usHvac", true],
    ["usDeposit", false],
  ])("the warranty on the bill %s has coversWork %p", (name, coversWork) => {
    const input = buildFilingInput(readSample(name), { itemId: "item" }, { addsWarranty: true });
    expect(input).toMatchObject({ coversWork });
  });

  test("an installer's bill adds the item, and its cost only once", () => {
    const reading = readSample("usDeposit");
    const values = { ...proposeValues(reading, "USD"), ...proposeAdditions(reading, {}) };
    const input = buildFilingInput(reading, { propertyId: "home" }, values);
    expect(input).toMatchObject({
      amount: "2140.00",
      newItem: { brand: "Rheem", serial: "Q152612345", installDate: "2026-04-17" },
      work: { kind: "repair" },
    });
    expect(input.price).toBeUndefined();
  });
});

test.each([
  ["germanShop", "USD", "EUR"],
  ["germanShop", "EUR", ""],
  ["usSingle", "CAD", ""],
  ["canadian", "USD", "CAD"],
])("%s in a %s home proposes the currency %j", (name, localCurrency, currency) =>
  expect(proposeValues(readSample(name), localCurrency).currency).toBe(currency),
);

test("an ambiguous date is not proposed", () =>
  expect(proposeValues(readSample("usSingle"), "USD").date).toBe(""));
