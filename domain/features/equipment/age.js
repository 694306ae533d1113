import { wholeMonthsBetween } from "../../utils/dates.js";

/**
 * An item's age as `{ years, months, estimated }`, or null when no date tells it.
 * The manufacture date read from a serial counts only when neither real date is known.
 * A replaced item keeps the age at which it was retired.
 */
export const ageOf = (item, today) => {
  const known = item.installDate ?? item.purchaseDate;
  const since = known ?? item.manufactureDate;
  if (!since) return null;
  const months = Math.max(0, wholeMonthsBetween(since, item.retiredDate ?? today));
  return { years: Math.floor(months / 12), months: months % 12, estimated: !known };
};
