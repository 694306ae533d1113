import Big from "big.js";
import fc from "fast-check";
import { lineQuantity, taxPercent } from "../inputRules.js";
import {
  amountOf,
  digestOf,
  invoiceNumber,
  percentOf,
  readInvoiceNumber,
  sharesOf,
  totalsOf,
} from "../invoice.js";

const line = (quantity, unitPrice, more) => ({
  kind: "part",
  description: "Valve",
  quantity,
  unitPrice,
  ...more,
});
const added = (amounts) => amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)).toFixed(2);

describe("totals", () => {
  test.each([
    ["2", "15.00", "0.1", "33.00"],
    ["1.5", "33.33", "0", "50.00"],
    ["1", "8180.00", "0.09975", "8995.96"],
    ["1", "138.66", "0.19", "165.01"],
    ["1", "300.00", "0.14975", "344.93"],
  ])("%s × %s at %s is %s", (quantity, unitPrice, taxRate, total) => {
    expect(totalsOf({ lines: [line(quantity, unitPrice)], taxRate }).total).toBe(total);
  });

  test("lines that print higher than their sum get a rounding line", () => {
    const lines = Array(3).fill(line("0.333", "95.00"));
    expect(amountOf(lines[0])).toBe("31.64");
    expect(totalsOf({ lines, taxRate: "0" })).toEqual({
      subtotal: "94.92",
      tax: "0.00",
      rounding: "-0.01",
      total: "94.91",
    });
  });

  test("a line that names an item is that item's, and the rest are shared", () => {
    const lines = [line("1", "100.00", { itemId: "a" }), line("1", "50.00")];
    expect(sharesOf("165.00", lines, ["a", "b"])).toEqual(["137.50", "27.50"]);
  });

  test("the printed figures, and the items' shares, always add up to the total", () => {
    const scaled = (min, max, divisor) =>
      fc.integer({ min, max }).map((value) => new Big(value).div(divisor).toFixed());
    const anyLine = fc.record({
      quantity: scaled(1, 99_999, 1000),
      unitPrice: scaled(0, 999_999, 100),
      itemId: fc.constantFrom(null, "a", "b", "c"),
    });
    const itemIds = fc.subarray(["a", "b", "c"], { minLength: 1 });
    const addsUp = fc.property(
      fc.array(anyLine),
      scaled(0, 30_000, 100_000),
      itemIds,
      (lines, taxRate, ids) => {
        const { tax, rounding, total } = totalsOf({ lines, taxRate });
        const shares = sharesOf(total, lines, ids);
        expect(added([...lines.map(amountOf), tax, rounding])).toBe(total);
        expect(added(shares)).toBe(total);
        expect(shares.filter((share) => share.startsWith("-"))).toEqual([]);
      },
    );
    fc.assert(addsUp, { seed: 3, numRuns: 300 });
  });
});

describe("a signature's digest", () => {
  const lines = [line("2", "15.00"), line("1", "95.00", { kind: "labour" })];
  const terms = { lines, taxRate: "0.1", currency: "USD" };

  test.each([
    { taxRate: "0.11" },
    { currency: "CAD" },
    { lines: [lines[0]] },
    { lines: [...lines, lines[1]] },
    { lines: [line("3", "10.00"), lines[1]] },
    { lines: [{ ...lines[0], description: "Pump" }, lines[1]] },
  ])("changes with %j", (change) => {
    expect(digestOf({ ...terms, ...change })).not.toBe(digestOf(terms));
  });

  test("does not depend on the order of the lines", () => {
    expect(digestOf({ ...terms, lines: [lines[1], lines[0]] })).toBe(digestOf(terms));
  });
});

test.each([
  ["9.975", "0.09975"],
  ["9,975", "0.09975"],
  ["19 %", "0.19"],
  ["١٤٫٥٪", "0.145"],
  ["", "0"],
])("a tax of %j per cent is the rate %s, also after a second save", (typed, rate) => {
  expect(taxPercent.parse(typed)).toBe(rate);
  expect(taxPercent.parse(percentOf(rate))).toBe(rate);
});

test.each(["101", "ten", "-5"])("a tax of %j per cent is refused", (typed) => {
  expect(taxPercent.safeParse(typed).success).toBe(false);
});

test("invoice numbers grow past four digits, and are found however they are typed", () => {
  expect([1, 9999, 10_000].map(invoiceNumber)).toEqual(["INV-0001", "INV-9999", "INV-10000"]);
  expect(["INV-0012", "inv 12", " 12 ", "١٢"].map(readInvoiceNumber)).toEqual(
    Array(4).fill("INV-0012"),
  );
  expect(readInvoiceNumber("12 Quay Road")).toBeNull();
});

test.each([
  ["1:30", "1.5"],
  ["0:20", "0.3333"],
  [":45", "0.75"],
  ["٢:١٥", "2.25"],
])("the quantity %s is %s hours", (typed, expected) => {
  expect(lineQuantity.parse(typed)).toBe(expected);
});
