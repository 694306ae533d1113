import { search, searchable } from "@tendbook/domain/rules/search.js";
import { entryOf } from "@tendbook/domain/rules/lists.js";
import { useMemo } from "react";

// Rows never change in place, so each one's normalised text is kept for as long as the row is.
const prepared = new WeakMap();

/** The rows that match, best first. `fieldsOf(row)` lists its text, and is defined once. */
export const searchRows = (rows, query, fieldsOf) => {
  const known = entryOf(prepared, fieldsOf, () => new WeakMap());
  const entries = entryOf(known, rows, () =>
    rows.map((row) => entryOf(known, row, () => searchable(row, fieldsOf(row)))),
  );
  return search(entries, query);
};

/** The same, but all of the rows while the query is blank. */
export const useSearch = (rows, query, fieldsOf) =>
  useMemo(() => (query.trim() ? searchRows(rows, query, fieldsOf) : rows), [rows, query, fieldsOf]);
