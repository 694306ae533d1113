import { sortPartially } from "@tendbook/domain/rules/lists.js";
import { rankEntries } from "@tendbook/domain/rules/search.js";
import { useCallback, useDeferredValue, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Chips, EmptyState, SearchBox } from "../../components/Common";
import { ListScreen, Split, useOpenRow } from "../../components/Page";
import { useRecords } from "../../context/RecordsContext";
import { useSlot } from "../../context/SlotContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { indexInBackground, indexRows } from "../../hooks/useSearch";

const selectByKind = (view, kinds, workspace) =>
  kinds
    .map((kind) => ({ kind, rows: kind.find(view, workspace) }))
    .filter(({ rows }) => rows.length > 0);

/** Returns the entries of the kind `kindKey`, or of all kinds if it is null. */
const selectEntries = (view, byKind, kindKey) => {
  const entries = [];
  for (const { kind, rows } of byKind) {
    if (kindKey && kind.key !== kindKey) continue;
    for (const row of rows) entries.push({ id: row.id, date: kind.dateOf(row), row, kind, view });
  }
  return entries;
};

const getSearchFields = ({ kind, row, view }) => [
  ...kind.textOf(row),
  view.get("items", row.itemId)?.name,
];

/** The id breaks a tie, so that every device shows the same order. */
const compareNewestFirst = (a, b) => ((a.date === b.date ? a.id < b.id : a.date < b.date) ? 1 : -1);

/** Returns the list's `getRows`. A firm's whole history takes too long to sort on each change. */
const useRowGetter = (entries, query) => {
  useEffect(() => indexInBackground(entries, getSearchFields), [entries]);
  return useCallback(
    (limit) => {
      const groups = query ? rankEntries(indexRows(entries, getSearchFields), query) : [entries];
      return groups.flatMap((group) => sortPartially(group, compareNewestFirst, limit));
    },
    [entries, query],
  );
};

/** Everything on file for the workspace, newest first. */
export default function Records() {
  const { t } = useTranslation();
  const [key, setKey] = useState(null);
  const [query, setQuery] = useState("");
  const { open, openId } = useOpenRow();
  const byKind = useRecords(selectByKind, useSlot("recordKinds"), useWorkspace().workspace);
  const entries = useRecords(selectEntries, byKind, key);
  const getRows = useRowGetter(entries, useDeferredValue(query).trim());
  const opened = openId && entries.find(({ id }) => id === openId);

  const filters = [
    { value: null, label: t("common.all") },
    ...byKind.map(({ kind }) => ({ value: kind.key, label: t(`records.kinds.${kind.key}`) })),
  ];
  const header = byKind.length > 0 && (
    <>
      <SearchBox label={t("records.search")} value={query} onChange={setQuery} />
      <Chips scroll label={t("records.kind")} options={filters} value={key} onChange={setKey} />
    </>
  );
  const empty = byKind.length
    ? { title: t("search.nothing") }
    : { title: t("records.empty"), message: t("records.emptyHelp") };

  return (
    <Split
      detail={opened && <opened.kind.Detail id={openId} />}
      hint={byKind.length > 0 && { icon: "folder-outline", title: t("records.choose") }}
    >
      <ListScreen
        title={t("tabs.Records")}
        header={header}
        getRows={getRows}
        renderRow={({ id, row, kind }) => (
          <kind.Row row={row} selected={id === openId} onPress={() => open(id, kind.screen)} />
        )}
        empty={<EmptyState icon="folder-outline" {...empty} />}
      />
    </Split>
  );
}
