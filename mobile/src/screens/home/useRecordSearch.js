import { entryOf } from "@tendbook/domain/rules/lists.js";
import { rankEntries, searchEntries, squash } from "@tendbook/domain/rules/search.js";
import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useRecords } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { indexInBackground, indexRows } from "../../hooks/useSearch";
import { selectPlace } from "../../selectors/equipment";
import { getUnitFields } from "../rentals/searchFields";

const getRecordFields = ({ kind, row, view }) => kind.textOf(row, view);

/** An item's name and place are indexed once, not once for each of its records. */
const selectItemSource = (view, { kind, scopes }) => ({
  items: view.find("items", { scope: scopes }),
  getItemFields: (item) => {
    const { customer, property, unit } = selectPlace(view, item);
    // A home's own name would match every one of its records.
    const isAtHome = kind === "home" && !unit;
    return [item.name, customer ?? (!isAtHome && property), ...getUnitFields(unit)];
  },
});

/** Maps each item that has a word of `query` to the words that it lacks, or else to its rank. */
const matchItems = (itemIndex, query) => {
  const words = query.split(/\s+/).filter(squash);
  const matches = new Map();
  for (const word of words) {
    for (const { id } of searchEntries(itemIndex, word)) {
      const missingWords = (matches.get(id)?.missingWords ?? words).filter((one) => one !== word);
      matches.set(id, { missingWords, remainingQuery: missingWords.join(" ") });
    }
  }
  for (const [rank, items] of rankEntries(itemIndex, query).entries())
    for (const { id } of items) matches.set(id, { rank });
  return matches;
};

/** Like `rankEntries`, but a record needs only the words that its item lacks. */
const rankRecords = (recordIndex, itemIndex, query) => {
  const matches = matchItems(itemIndex, query);
  if (!matches.size) return rankEntries(recordIndex, query);

  const noMatch = { remainingQuery: query };
  const groups = [];
  const indexesByQuery = new Map();
  for (const entry of recordIndex) {
    const { rank, remainingQuery } = matches.get(entry.value.row.itemId) ?? noMatch;
    if (remainingQuery) entryOf(indexesByQuery, remainingQuery, () => []).push(entry);
    else (groups[rank] ??= []).push(entry.value);
  }
  for (const [remainingQuery, index] of indexesByQuery)
    for (const [rank, values] of rankEntries(index, remainingQuery).entries())
      groups[rank] = values.concat(groups[rank] ?? []);
  return groups.filter(Boolean);
};

/** Returns the `entries` that match `query` in one array a rank, or all in one while it is blank. */
export const useRecordSearch = (entries, query) => {
  const { i18n } = useTranslation();
  const { workspace } = useWorkspace();
  const { items, getItemFields } = useRecords(selectItemSource, workspace, i18n.language);
  useEffect(() => indexInBackground(entries, getRecordFields), [entries]);
  useEffect(() => indexInBackground(items, getItemFields), [items, getItemFields]);
  return useMemo(() => {
    if (!query) return [entries];
    return rankRecords(indexRows(entries, getRecordFields), indexRows(items, getItemFields), query);
  }, [entries, items, getItemFields, query]);
};
