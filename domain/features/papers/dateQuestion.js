const swapDayAndMonth = (date) => date.replace(/-(\d\d)-(\d\d)$/, "-$2-$1");

/** Returns the best of a reading's `dates`, or both ways to read it if it is one like 03/04/2026. */
export const listLikelyDates = ([best, second]) =>
  [best, best && second === swapDayAndMonth(best) && second].filter(Boolean);
