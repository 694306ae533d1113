import fc from "fast-check";
import { readAmount, sumByCurrency } from "../money.js";

test.each([
  ["19,99", "19.99"],
  ["1.000,45", "1000.45"],
  ["1,299.00", "1299.00"],
  ["1,299", "1299.00"],
  ["$45", "45.00"],
  ["١٩٫٩٩", "19.99"],
  ["1 299,50 €", "1299.50"],
  ["CHF 1'299.–", "1299.00"],
  ["₹1,29,999", "129999.00"],
  [".5", "0.50"],
  ["007.50", "7.50"],
  [15, "15.00"],
  [15.25, "15.25"],
  [0, "0.00"],
])("%p is read as %s, and again the same", (typed, value) => {
  expect(readAmount(typed)).toEqual({ value });
  expect(readAmount(value)).toEqual({ value });
});

test.each([
  ["a lot", "invalid_amount"],
  ["$", "invalid_amount"],
  ["-5", "invalid_amount"],
  ["5k", "invalid_amount"],
  ["10-20", "invalid_amount"],
  ["1,2,3", "invalid_amount"],
  ["1e3", "invalid_amount"],
  ["1.299", "ambiguous_number"],
  ["0.125", "too_many_decimals:2"],
  [1.005, "too_many_decimals:2"],
  ["999999999.01", "too_big:999999999"],
  ["10000000000", "too_big:999999999"],
])("%p gets the message %s, never a number", (typed, error) =>
  expect(readAmount(typed)).toEqual({ error }),
);

test("an amount reads back from the way that any locale prints it", () => {
  const locales = fc.constantFrom("en-US", "en-IN", "de-DE", "de-CH", "fr-FR", "es-ES", "ar-EG");
  const property = fc.property(fc.nat(2e9), locales, (cents, locale) => {
    const printed = (cents / 100).toLocaleString(locale, { style: "currency", currency: "EUR" });
    expect(readAmount(printed)).toEqual({ value: (cents / 100).toFixed(2) });
  });
  fc.assert(property, { seed: 1 });
});

test("sums are exact, and never mix currencies", () => {
  const entries = [
    ["0.10", "USD"],
    ["5.00", "EUR"],
    ["0.20", "USD"],
    [null, null],
  ];
  expect(sumByCurrency(entries.map(([amount, currency]) => ({ amount, currency })))).toEqual([
    { amount: "0.30", currency: "USD" },
    { amount: "5.00", currency: "EUR" },
  ]);
});
