import { getParentId } from "@tendbook/domain/features/equipment/recordParent.js";
import { rankEntries, searchEntries, squash } from "@tendbook/domain/features/search/search.js";
import { entryOf } from "@tendbook/domain/utils/lists.js";
import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useRecords } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { indexInBackground, indexRows } from "../../hooks/useSearch";
import { selectPlace } from "../../selectors/equipment";
import { getUnitFields } from "../../selectors/rentals";

/** Indexing visits each entry once, in idle time, so it also groups the entries by parent. */
const createRecordSource = (entries) => {
  const entriesByParent = new Map();
  const getFields = (entry) => {
    entryOf(entriesByParent, getParentId(entry.row), () => []).push(entry);
    return entry.kind.textOf(entry.row, entry.view);
  };
  return { rows: entries, getFields, entriesByParent };
};

/** The name and place of an item or a property are indexed once, not once for each record. */
const selectParentSource = (view, { kind, scopes }) => ({
  rows: [...view.find("items", { scope: scopes }), ...view.find("properties", { scope: scopes })],
  getFields: (row) => {
    const item = row.propertyId ? row : null;
    const { customer, property, unit } = selectPlace(view, item ?? { propertyId: row.id });
    // A home's own name would match every one of its records.
    const isAtHome = kind === "home" && !unit;
    return [item?.name, customer ?? (!isAtHome && property), ...getUnitFields(unit)];
  },
});

/** Maps the id of each parent that has a word of `query` to the query without the words it has. */
const mapRemainingQueries = (parentIndex, query) => {
  const words = query.split(/\s+/).filter(squash);
  const remainingQueries = new Map();
  for (const word of words) {
    for (const { id } of searchEntries(parentIndex, word)) {
      const remainingWords = remainingQueries.get(id)?.split(" ") ?? words;
      remainingQueries.set(id, remainingWords.filter((other) => other !== word).join(" "));
    }
  }
  return remainingQueries;
};

/** Like `rankEntries`, but a record needs only the words that its parent lacks. */
const rankRecords = (records, parents, query) => {
  const recordIndex = indexRows(records.rows, records.getFields);
  const parentIndex = indexRows(parents.rows, parents.getFields);
  const remainingQueries = mapRemainingQueries(parentIndex, query);

  const groups = rankEntries(parentIndex, query).map((matchedParents) =>
    matchedParents.flatMap(({ id }) => records.entriesByParent.get(id) ?? []),
  );
  for (const remainingQuery of new Set([query, ...remainingQueries.values()])) {
    const needsQuery = ({ row }) =>
      (remainingQueries.get(getParentId(row)) ?? query) === remainingQuery;
    for (const [rank, entries] of rankEntries(recordIndex, remainingQuery).entries())
      groups[rank] = groups[rank].concat(entries.filter(needsQuery));
  }
  return groups;
};

/** Returns the `entries` that match `query` in one array a rank, or all in one if it is blank. */
export const useRecordSearch = (entries, query) => {
  const { i18n } = useTranslation();
  const records = useMemo(() => createRecordSource(entries), [entries]);
  const parents = useRecords(selectParentSource, useWorkspace().workspace, i18n.language);
  useEffect(() => indexInBackground(records.rows, records.getFields), [records]);
  useEffect(() => indexInBackground(parents.rows, parents.getFields), [parents]);
  return useMemo(
    () => (query ? rankRecords(records, parents, query) : [records.rows]),
    [records, parents, query],
  );
};
