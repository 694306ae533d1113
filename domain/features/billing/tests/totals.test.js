import { signedAmount } from "../../../schema/fieldRules.js";
import { digestOfText } from "../../../utils/digest.js";
import { describeCharges, digestOf, sharesOf, totalsOf } from "../../business/invoice.js";
import { splitDiscount } from "../discounts.js";
import { getPeriodDates } from "../periods.js";
import { listTotalRows } from "../totalRows.js";

const QUEBEC = {
  taxRate: "0.14975",
  taxes: [
    { name: "GST", rate: "0.05" },
    { name: "QST", rate: "0.09975" },
  ],
};

const taxed = (unitPrice, itemId) => ({
  kind: "part",
  description: "Valve",
  quantity: "1",
  unitPrice,
  itemId,
});
const untaxed = (...values) => ({ ...taxed(...values), taxable: false });

describe("totals at 10%", () => {
  test.each([
    ["an untaxed line adds no tax", [taxed("30.00"), untaxed("100.00")], "3.00", "133.00"],
    ["a discount comes off before tax", [taxed("100.00"), taxed("-20.00")], "8.00", "88.00"],
    [
      "an untaxed discount comes off after it",
      [taxed("100.00"), untaxed("-110.00")],
      "10.00",
      "0.00",
    ],
    ["tax is never negative", [untaxed("200.00"), taxed("-50.00")], "0.00", "150.00"],
  ])("%s", (_, lines, tax, total) => {
    expect(totalsOf({ lines, taxRate: "0.1" })).toMatchObject({ tax, total, rounding: "0.00" });
  });

  test("use all of a discount that equals a line which was rounded up", () => {
    const lines = [{ ...taxed("99.99"), quantity: "1.5" }, taxed("-149.99")];
    const expected = { subtotal: "0.00", tax: "0.00", rounding: "0.00", total: "0.00" };
    expect(totalsOf({ lines, taxRate: "0.1" })).toEqual(expected);
  });

  test("stop at zero, and say how much of the discount was not used", () => {
    expect(totalsOf({ lines: [taxed("30.00"), taxed("-40.00")], taxRate: "0.1" })).toEqual({
      unusedDiscount: "10.00",
      subtotal: "0.00",
      tax: "0.00",
      rounding: "0.00",
      total: "0.00",
    });
  });
});

describe("two named taxes", () => {
  test.each([
    ["300.00", ["15.00", "29.93"], "0.00", "344.93"],
    ["10.10", ["0.51", "1.01"], "-0.01", "11.61"],
  ])(
    "on %s are %j, and leave the total as one rate gives it",
    (price, taxAmounts, rounding, total) => {
      const lines = [taxed(price)];
      expect(totalsOf({ ...QUEBEC, lines })).toMatchObject({ taxAmounts, rounding, total });
      expect(totalsOf({ taxRate: QUEBEC.taxRate, lines }).total).toBe(total);
    },
  );
});

test.each([
  ["taxed", [taxed("100.00")], [{ unitPrice: "10.00", taxable: true }]],
  [
    "partly taxed",
    [taxed("33.33"), untaxed("66.67")],
    [
      { unitPrice: "3.33", taxable: true },
      { unitPrice: "6.67", taxable: false },
    ],
  ],
])("a discount on all of a %s job is taxed as the job is", (_, lines, expected) => {
  expect(splitDiscount("10.00", lines)).toEqual(expected);
});

describe("an item's share of the total", () => {
  test.each([
    ["has only its own tax", [taxed("100.00", "a"), untaxed("100.00", "b")], ["110.00", "100.00"]],
    ["is never negative", [taxed("100.00", "a"), taxed("-20.00", "b")], ["88.00", "0.00"]],
    ["can be tax alone", [taxed("100.00"), untaxed("-100.00")], ["5.00", "5.00"]],
  ])("%s", (_, lines, expected) => {
    const { total } = totalsOf({ lines, taxRate: "0.1" });
    expect(sharesOf(total, lines, ["a", "b"], "0.1")).toEqual(expected);
  });
});

describe("a signature's digest", () => {
  const terms = { lines: [{ ...taxed("15.00"), taxable: true }], ...QUEBEC, currency: "CAD" };

  test("of taxed lines is what stored signatures have", () => {
    expect(digestOf(terms)).toBe(digestOfText('CAD\n0.14975\n["part","Valve","1","15.00"]'));
  });

  test("changes when a line becomes untaxed", () => {
    expect(digestOf({ ...terms, lines: [untaxed("15.00")] })).not.toBe(digestOf(terms));
  });
});

test.each([
  [{ paidAmount: "40.00" }, ["deposit -40.00", "balance 60.00"]],
  [{ paidAmount: "100.00", number: "INV-0001" }, ["paid -100.00", "balance 0.00"]],
  [{ paidAmount: "125.00", number: "INV-0001" }, ["paid -125.00", "overpaid 25.00"]],
])("with %j, a total of 100.00 is followed by %j", (payment, expected) => {
  const charges = describeCharges({ taxRate: "0" }, [taxed("100.00")]);
  const rows = listTotalRows({ ...charges, ...payment }).slice(-2);
  expect(rows.map(({ key, amount }) => `${key} ${amount}`)).toEqual(expected);
});

test.each([-19.99, "-19.99", "−19,99", "-$19.99", "$-19.99", "(19.99)", "- 19.99 €", "-١٩٫٩٩"])(
  "the price %j is -19.99",
  (typed) => expect(signedAmount.parse(typed)).toBe("-19.99"),
);

test.each([
  ["20,-", "20.00"],
  ["-0", "0.00"],
])("the price %j is %s", (typed, expected) => expect(signedAmount.parse(typed)).toBe(expected));

test.each(["-", "--5", "5-3"])("the price %j is refused", (typed) => {
  expect(signedAmount.safeParse(typed).success).toBe(false);
});

test.each([
  ["thisMonth", "2028-02-01", "2028-02-29"],
  ["lastMonth", "2028-01-01", "2028-01-31"],
  ["thisQuarter", "2028-01-01", "2028-03-31"],
  ["lastQuarter", "2027-10-01", "2027-12-31"],
  ["lastYear", "2027-01-01", "2027-12-31"],
])("on 2028-02-10, %s runs from %s to %s", (name, from, to) => {
  expect(getPeriodDates(name, "2028-02-10")).toEqual({ from, to });
});
