// A row's `precision` maps the name of each approximate date or amount to one of `PRECISIONS`.
// A date that is known to the month or the year is stored as a day within that period.

export const PRECISIONS = ["month", "year", "estimate"];

/** Returns the `precision` of a row from field → precision, or null if every field is exact. */
export const buildPrecision = (precisionByField) => {
  const entries = Object.entries(precisionByField).filter(([, precision]) => precision);
  return entries.length ? Object.fromEntries(entries) : null;
};

/** Returns the `precision` of `row` once it has taken `fields` from `source`. */
export const mergePrecision = (row, source, fields) =>
  buildPrecision({
    ...row.precision,
    ...Object.fromEntries(fields.map((field) => [field, source.precision?.[field]])),
  });

/** Returns the amount in `field` of `row` as an entry for `sumByCurrency`. */
export const selectAmount = (row, field) => ({
  amount: row[field],
  currency: row.currency,
  ...(row[field] && row.precision?.[field] && { isEstimate: true }),
});
