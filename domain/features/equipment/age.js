import { wholeMonthsBetween } from "../../utils/dates.js";

/**
 * An item's age as `{ years, months, estimated }`, or null when no date tells it.
 * The manufacture date read from a serial counts only when neither real date is known.
 * A replaced item keeps the age at which it was retired.
 */
export const ageOf = (item, today) => {
  const field = ["installDate", "purchaseDate", "manufactureDate"].find((name) => item[name]);
  if (!field) return null;
  const estimated = field === "manufactureDate" || Boolean(item.precision?.[field]);
  const months = Math.max(0, wholeMonthsBetween(item[field], item.retiredDate ?? today));
  return { years: Math.floor(months / 12), months: months % 12, estimated };
};
