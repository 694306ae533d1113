import { rankEntries, searchEntries, squash } from "@tendbook/domain/features/search/search.js";
import { entryOf } from "@tendbook/domain/utils/lists.js";
import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useRecords } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { indexInBackground, indexRows } from "../../hooks/useSearch";
import { selectPlace } from "../../selectors/equipment";
import { getUnitFields } from "../../selectors/rentals";

/** Indexing visits each entry once, in idle time, so it also groups the entries by item. */
const createRecordSource = (entries) => {
  const entriesByItem = new Map();
  const getFields = (entry) => {
    entryOf(entriesByItem, entry.row.itemId, () => []).push(entry);
    return entry.kind.textOf(entry.row, entry.view);
  };
  return { rows: entries, getFields, entriesByItem };
};

/** An item's name and place are indexed once, not once for each of its records. */
const selectItemSource = (view, { kind, scopes }) => ({
  rows: view.find("items", { scope: scopes }),
  getFields: (item) => {
    const { customer, property, unit } = selectPlace(view, item);
    // A home's own name would match every one of its records.
    const isAtHome = kind === "home" && !unit;
    return [item.name, customer ?? (!isAtHome && property), ...getUnitFields(unit)];
  },
});

/** Maps the id of each item that has a word of `query` to the query without the words it has. */
const mapRemainingQueries = (itemIndex, query) => {
  const words = query.split(/\s+/).filter(squash);
  const remainingQueries = new Map();
  for (const word of words) {
    for (const { id } of searchEntries(itemIndex, word)) {
      const remainingWords = remainingQueries.get(id)?.split(" ") ?? words;
      remainingQueries.set(id, remainingWords.filter((other) => other !== word).join(" "));
    }
  }
  return remainingQueries;
};

/** Like `rankEntries`, but a record needs only the words that its item lacks. */
const rankRecords = (records, items, query) => {
  const recordIndex = indexRows(records.rows, records.getFields);
  const itemIndex = indexRows(items.rows, items.getFields);
  const remainingQueries = mapRemainingQueries(itemIndex, query);

  const groups = rankEntries(itemIndex, query).map((matchedItems) =>
    matchedItems.flatMap(({ id }) => records.entriesByItem.get(id) ?? []),
  );
  for (const remainingQuery of new Set([query, ...remainingQueries.values()])) {
    const needsQuery = ({ row }) => (remainingQueries.get(row.itemId) ?? query) === remainingQuery;
    for (const [rank, entries] of rankEntries(recordIndex, remainingQuery).entries())
      groups[rank] = groups[rank].concat(entries.filter(needsQuery));
  }
  return groups;
};

/** Returns the `entries` that match `query` in one array a rank, or all in one if it is blank. */
export const useRecordSearch = (entries, query) => {
  const { i18n } = useTranslation();
  const records = useMemo(() => createRecordSource(entries), [entries]);
  const items = useRecords(selectItemSource, useWorkspace().workspace, i18n.language);
  useEffect(() => indexInBackground(records.rows, records.getFields), [records]);
  useEffect(() => indexInBackground(items.rows, items.getFields), [items]);
  return useMemo(
    () => (query ? rankRecords(records, items, query) : [records.rows]),
    [records, items, query],
  );
};
