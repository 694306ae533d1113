import { plusDays } from "../../utils/dates.js";
import { sortedBy } from "../../utils/lists.js";

export const EXPIRING_DAYS = 30;

export const warrantyStatus = ({ lifetime, endDate }, today) => {
  if (lifetime) return "active";
  if (endDate < today) return "expired";
  return endDate <= plusDays(today, EXPIRING_DAYS) ? "expiring" : "active";
};

/** The warranty that covers an item the longest, if it has any. */
export const longestWarranty = (warranties) =>
  warranties.find(({ lifetime }) => lifetime) ??
  sortedBy(warranties, ({ endDate }) => endDate).at(-1);
