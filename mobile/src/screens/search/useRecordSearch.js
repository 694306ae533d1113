import { getParentId } from "@tendbook/domain/features/equipment/recordParent.js";
import { parseQuery } from "@tendbook/domain/features/search/query.js";
import { rankEntries, rankParents } from "@tendbook/domain/features/search/search.js";
import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useRecords } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { indexInBackground, indexRows } from "../../hooks/useSearch";
import { selectPlace } from "../../selectors/equipment";
import { getUnitFields } from "../../selectors/rentals";

const getEntryFields = ({ kind, row, view }) => kind.textOf(row, view);

const getEntryParentId = ({ row }) => getParentId(row);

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

const rankRecords = (entries, parents, query) =>
  rankEntries(indexRows(entries, getEntryFields), query, {
    ranksById: rankParents(indexRows(parents.rows, parents.getFields), query),
    getId: getEntryParentId,
  });

/** Returns the `entries` that match `text` in one array a rank, or all in one if it is blank. */
export const useRecordSearch = (entries, text) => {
  const { i18n } = useTranslation();
  const parents = useRecords(selectParentSource, useWorkspace().workspace, i18n.language);
  useEffect(() => indexInBackground(entries, getEntryFields), [entries]);
  useEffect(() => indexInBackground(parents.rows, parents.getFields), [parents]);
  return useMemo(
    () => (text ? rankRecords(entries, parents, parseQuery(text)) : [entries]),
    [entries, parents, text],
  );
};
