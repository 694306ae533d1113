import { fromLocalDate } from "@tendbook/domain/utils/dates.js";
import { sortedBy, sortPartially } from "@tendbook/domain/utils/lists.js";
import { useCallback, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { Chips, EmptyState, SearchBox } from "../../components/Common";
import AddRecordSheet, { useRecordForms } from "../../components/Equipment/AddRecordSheet";
import { ListScreen, Split, useOpenRow } from "../../components/Page";
import { useRecords, useRow } from "../../context/RecordsContext";
import { useSlot } from "../../context/SlotContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useRecordSearch } from "./useRecordSearch";
import { useTypeFilter } from "./useTypeFilter";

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

/** The id breaks a tie, so that every device shows the same order. */
const compareNewestFirst = (a, b) => ((a.date === b.date ? a.id < b.id : a.date < b.date) ? 1 : -1);

/** The day that a row shows, then the time that it was recorded. */
const getExactSortKey = ({ row, date, id }) =>
  [row.date ?? fromLocalDate(new Date(row.createdAt)), row.createdAt, date, id].join();

/**
 * A firm's whole history takes too long to sort. `dateOf`, which mixes days and instants, selects
 * the newest `limit` entries, and only those are put in exact order.
 */
const pickNewest = (entries, limit) =>
  sortedBy(sortPartially(entries, compareNewestFirst, limit), getExactSortKey).reverse();

function NoRecords({ workspace, navigation }) {
  const { t } = useTranslation();
  const isFirm = workspace.kind === "business";
  const addJob = { label: t("job.add"), onPress: () => navigation.navigate("JobEditor") };
  const openEquipment = {
    label: t("task.openEquipment"),
    onPress: () => navigation.navigate("PropertyItems", { id: workspace.id }),
  };
  return (
    <EmptyState
      icon="folder-outline"
      title={t("records.empty")}
      message={t(isFirm ? "records.emptyFirmHelp" : "records.emptyHelp")}
      actions={[isFirm ? addJob : openEquipment]}
    />
  );
}

/** Everything on file for the workspace, newest first. */
export default function Records({ navigation }) {
  const { t, i18n } = useTranslation();
  const { workspace } = useWorkspace();
  const [key, setKey] = useState(null);
  const [query, setQuery] = useState("");
  const { open, openId } = useOpenRow();
  const byKind = useRecords(selectByKind, useSlot("recordKinds"), workspace);
  // A kind's chip goes with its last record.
  if (key && !byKind.some(({ kind }) => kind.key === key)) setKey(null);
  // An entry's search text is cached and partly translated, so each language has its own entries.
  const entries = useRecords(selectEntries, byKind, key, i18n.language);
  const chosenKind = byKind.find(({ kind }) => kind.key === key)?.kind;
  const { shownEntries, typeChips } = useTypeFilter(entries, chosenKind);
  const groups = useRecordSearch(shownEntries, useDeferredValue(query).trim());
  const getRows = useCallback(
    (limit) => groups.flatMap((group) => pickNewest(group, limit)),
    [groups],
  );
  const opened = openId && entries.find(({ id }) => id === openId);
  const property = useRow("properties", workspace.id);
  const business = useRow("businesses", workspace.id);
  // A task is not listed here, and is added from Tasks.
  const forms = useRecordForms(property ?? business).filter((form) => form.key !== "task");
  const [isAdding, setIsAdding] = useState(false);

  const filters = [
    { value: null, label: t("common.all") },
    ...byKind.map(({ kind }) => ({ value: kind.key, label: t(`records.kinds.${kind.key}`) })),
  ];
  const header = byKind.length > 0 && (
    <>
      <SearchBox label={t("records.search")} value={query} onChange={setQuery} />
      <Chips scroll label={t("records.kind")} options={filters} value={key} onChange={setKey} />
      {typeChips && <Chips scroll {...typeChips} />}
    </>
  );
  const empty = byKind.length ? (
    <EmptyState icon="magnify" title={t("search.nothing")} message={t("search.nothingHelp")} />
  ) : (
    <NoRecords workspace={workspace} navigation={navigation} />
  );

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
        empty={empty}
        fab={forms.length > 0 && { label: t("records.add"), onPress: () => setIsAdding(true) }}
      />
      {isAdding && (
        <AddRecordSheet
          forms={forms}
          propertyId={property?.id}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Split>
  );
}
