import { groupBy } from "../../utils/lists.js";
import { sumByCurrency } from "../../utils/money.js";
import { selectAmount } from "../../utils/precision.js";
import { describePlace } from "../equipment/templates/itemFacts.js";

/** Returns the sum of the prices of `items`, as one `{ amount, currency }` for each currency. */
export const sumPrices = (items) =>
  sumByCurrency(items.filter(({ price }) => price).map((item) => selectAmount(item, "price")));

/**
 * Returns `{ id, name, items }` for each room of each unit, in natural order. Items with no unit
 * and no room come last, under an empty `name`.
 */
export const groupByRoom = ({ items, units }, language) => {
  const labels = new Map(units.map(({ id, label }) => [id, label]));
  const getName = ({ unitId, room }) => describePlace({ unit: labels.get(unitId), room }, language);
  const getId = (item) => `room:${getName(item).normalize().toLowerCase().replace(/\s+/g, " ")}`;
  const { compare } = new Intl.Collator(language, { numeric: true });
  const compareNames = (a, b) => !a.name - !b.name || compare(a.name, b.name);
  return [...groupBy(items, getId)]
    .map(([id, roomItems]) => ({
      id,
      // A capitalized spelling sorts first.
      name: roomItems.map(getName).sort()[0],
      items: roomItems.sort(compareNames),
    }))
    .sort(compareNames);
};
