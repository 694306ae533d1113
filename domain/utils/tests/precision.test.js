import { mergeFields } from "../../commands/rows.js";
import { ageOf } from "../../features/equipment/age.js";
import { formatFor } from "../../templates/format.js";
import { sumByCurrency } from "../money.js";
import { selectAmount } from "../precision.js";

const format = formatFor("en");

const item = {
  installDate: "2015-03-01",
  purchaseDate: "2010-01-01",
  price: "4000.00",
  currency: "USD",
  precision: { installDate: "month", purchaseDate: "year", price: "estimate" },
};

const edit = (changes) => mergeFields({ now: "2027-01-07", seen: {} }, item, changes);

test("a date is shown no more exactly than it is known", () => {
  expect(format.dateOf(item, "installDate")).toBe("Mar 2015");
  expect(format.dateOf(item, "purchaseDate")).toBe("2010");
});

test("a total that includes an estimate is an estimate", () => {
  const amounts = [item, { price: "5.00", currency: "USD" }].map((row) =>
    selectAmount(row, "price"),
  );
  expect(format.totals(sumByCurrency(amounts))).toBe("about $4,005.00");
});

test("an age from an approximate date is estimated", () =>
  expect(ageOf(item, "2027-01-07").estimated).toBe(true));

test("an edited value becomes exact, and the others stay approximate", () =>
  expect(edit({ price: "3950.00", purchaseDate: item.purchaseDate }).precision).toEqual({
    installDate: "month",
    purchaseDate: "year",
  }));
