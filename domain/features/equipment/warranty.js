import { plusDays } from "../../utils/dates.js";
import { sortedBy } from "../../utils/lists.js";

export const EXPIRING_DAYS = 30;

export const warrantyStatus = ({ lifetime, startDate, endDate }, today) => {
  if (startDate > today) return "upcoming";
  if (lifetime) return "active";
  if (endDate < today) return "expired";
  return endDate <= plusDays(today, EXPIRING_DAYS) ? "expiring" : "active";
};

export const isInForce = (warranty, date) =>
  ["active", "expiring"].includes(warrantyStatus(warranty, date));

/** The warranty that covers an item the longest, if it has any. */
const findLongestWarranty = (warranties) =>
  warranties.find(({ lifetime }) => lifetime) ??
  sortedBy(warranties, ({ endDate }) => endDate).at(-1);

/**
 * Returns the equipment's warranty in force that lasts longest, or else the next to start or the
 * last to end. One on a firm's work says nothing of the equipment's own cover.
 */
export const selectMainWarranty = (itemWarranties, today) => {
  const warranties = itemWarranties.filter(({ coversWork }) => !coversWork);
  const longest = findLongestWarranty(warranties.filter(({ startDate }) => startDate <= today));
  if (longest && warrantyStatus(longest, today) !== "expired") return longest;
  const upcoming = warranties.filter(({ startDate }) => startDate > today);
  return sortedBy(upcoming, ({ startDate }) => startDate)[0] ?? longest;
};
