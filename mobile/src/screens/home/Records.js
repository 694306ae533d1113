import { sortedBy } from "@tendbook/domain/rules/lists.js";
import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { Chips, EmptyState, SearchBox } from "../../components/Common";
import { ListScreen, Split, useOpenRow } from "../../components/Page";
import { useRecords } from "../../context/RecordsContext";
import { useSlot } from "../../context/SlotContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useSearch } from "../../hooks/useSearch";

const selectByKind = (view, kinds, workspace) =>
  kinds
    .map((kind) => ({ kind, rows: kind.find(view, workspace) }))
    .filter(({ rows }) => rows.length > 0);

/** Returns the entries of the kind `kindKey`, or of all kinds if it is null, newest first. */
const selectEntries = (view, byKind, kindKey) => {
  const entries = [];
  for (const { kind, rows } of byKind) {
    if (kindKey && kind.key !== kindKey) continue;
    for (const row of rows) entries.push({ id: row.id, row, kind, view });
  }
  return sortedBy(entries, ({ kind, row }) => kind.dateOf(row)).reverse();
};

const getSearchFields = ({ kind, row, view }) => [
  ...kind.textOf(row),
  view.get("items", row.itemId)?.name,
];

/** Everything on file for the workspace, newest first. */
export default function Records() {
  const { t } = useTranslation();
  const [key, setKey] = useState(null);
  const [query, setQuery] = useState("");
  const { open, openId } = useOpenRow();
  const byKind = useRecords(selectByKind, useSlot("recordKinds"), useWorkspace().workspace);
  const entries = useRecords(selectEntries, byKind, key);
  const rows = useSearch(entries, useDeferredValue(query), getSearchFields);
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
        rows={rows}
        renderRow={({ id, row, kind }) => (
          <kind.Row row={row} selected={id === openId} onPress={() => open(id, kind.screen)} />
        )}
        empty={<EmptyState icon="folder-outline" {...empty} />}
      />
    </Split>
  );
}
