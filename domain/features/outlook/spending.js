import { groupBy, sortedBy } from "../../utils/lists.js";
import { sumByCurrency } from "../../utils/money.js";
import { selectAmount } from "../../utils/precision.js";
import { CATEGORIES } from "../equipment/catalog/equipment.js";
import { byItem } from "../equipment/itemRecords.js";
import { listProblemRepairs } from "../rentals/problemRepairs.js";

const yearOf = (date) => (date ? Number(date.slice(0, 4)) : null);

const toUpkeep = (work, category, date) => ({
  kind: "upkeep",
  ...selectAmount(work, "cost"),
  category,
  year: yearOf(date),
});

/** Every price and cost as `{ kind, amount, currency, category, year }`. An undated one has no year. */
export const expensesOf = ({ items, serviceRecords, problems = [] }) => {
  const entriesOf = byItem(serviceRecords);
  const ofItem = (item) => {
    const { category } = item;
    const year = yearOf(item.purchaseDate ?? item.installDate);
    const upkeep = entriesOf(item).map((entry) => toUpkeep(entry, category, entry.date));
    return [{ kind: "purchase", ...selectAmount(item, "price"), category, year }, ...upkeep];
  };
  const workOnNoItem = [
    ...serviceRecords.filter(({ itemId }) => !itemId),
    ...problems.flatMap(listProblemRepairs),
  ].map((work) => toUpkeep(work, "other", work.date));
  return [...items.flatMap(ofItem), ...workOnNoItem].filter(({ amount }) => Number(amount) > 0);
};

/** The currencies of some expenses, the most used first. */
export const currenciesOf = (expenses) =>
  sortedBy([...groupBy(expenses, ({ currency }) => currency)], ([, { length }]) => -length).map(
    ([currency]) => currency,
  );

const totalOf = (expenses) => sumByCurrency(expenses)[0]?.amount ?? "0.00";

const breakDown = (expenses) => {
  const groups = groupBy(expenses, ({ category }) => category);
  const categories = CATEGORIES.filter((category) => groups.has(category)).map((category) => ({
    category,
    total: totalOf(groups.get(category)),
  }));
  const { amount: total = "0.00", isEstimate } = sumByCurrency(expenses)[0] ?? {};
  return { total, isEstimate, categories };
};

/**
 * What was spent in one currency: its `total` and `categories`, and the same for each of `years`,
 * which run without a gap from the first expense to today. `undated` is the part in no year.
 */
export const spendingIn = (currency, allExpenses, today) => {
  const expenses = allExpenses.filter((expense) => expense.currency === currency);
  const groups = groupBy(expenses, ({ year }) => year);
  const known = [...groups.keys(), yearOf(today)].filter(Boolean);
  const years = [];
  for (let year = Math.min(...known); year <= Math.max(...known); year += 1) {
    years.push({ year, ...breakDown(groups.get(year) ?? []) });
  }
  const undated = groups.has(null) ? totalOf(groups.get(null)) : null;
  return { ...breakDown(expenses), years, undated };
};
