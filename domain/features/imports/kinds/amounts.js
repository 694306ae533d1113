import { entryOf } from "../../../utils/lists.js";
import { hasOtherCurrency, hasOtherCurrencyInTitle } from "../currencies.js";
import { stripEstimateMarker } from "../estimates.js";

const foreignColumns = new WeakMap();

/** True if the cell, its title or the row's currency column names another currency. */
export const isForeignAmount = (row, field, currency) => {
  const column = row.getColumn(field);
  const texts = [stripEstimateMarker(row.getText(column)), row.values.currency ?? ""];
  return (
    Boolean(currency) &&
    (entryOf(foreignColumns, column, () => hasOtherCurrencyInTitle(column.title, currency)) ||
      texts.some((text) => hasOtherCurrency(text, currency)))
  );
};

/** Returns the amount in `field`, or null. One that is not in `currency` goes into the notes. */
export const getAmount = (row, field, { currency }) => {
  const amount = row.values[field] ?? null;
  if (!amount || !isForeignAmount(row, field, currency)) return amount;
  row.flag(field, `import_other_currency:${currency}`, "noted");
  row.note("currency");
  return null;
};
