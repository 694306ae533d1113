import { useDeferredValue, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, SearchBox } from "../../components/Common";
import { ListScreen } from "../../components/Page";
import { useRecords } from "../../context/RecordsContext";
import { useSlot } from "../../context/SlotContext";
import { indexInBackground, searchRows } from "../../hooks/useSearch";

/** Past this, typing on is quicker than scrolling, and the other kinds stay within reach. */
const MOST_OF_A_KIND = 30;

const selectAll = (view, sources) =>
  sources.map((source) => ({ source, rows: source.select(view) }));

/** Searches every workspace on this device. */
export default function Search({ navigation }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed).trim();
  const everything = useRecords(selectAll, useSlot("searchSources"));

  useEffect(() => {
    const cancellers = everything.map(({ source, rows }) => indexInBackground(rows, source.textOf));
    return () => cancellers.forEach((cancel) => cancel());
  }, [everything]);

  const resultsOf = ({ source, rows }) => {
    const found = searchRows(rows, query, source.textOf).slice(0, MOST_OF_A_KIND);
    if (!found.length) return [];
    return [
      { heading: t(`search.kinds.${source.key}`) },
      ...found.map((row) => ({ id: source.key + row.id, row, source })),
    ];
  };

  return (
    <ListScreen
      title={t("search.title")}
      actions={[
        {
          icon: "barcode-scan",
          label: t("scanner.title"),
          onPress: () => navigation.navigate("Scanner"),
        },
      ]}
      header={<SearchBox label={t("search.hint")} value={typed} onChange={setTyped} autoFocus />}
      rows={query ? everything.flatMap(resultsOf) : []}
      renderRow={({ row, source }) => (
        <source.Row
          row={row}
          onPress={() => navigation.navigate(source.screen, { id: source.getId?.(row) ?? row.id })}
        />
      )}
      empty={
        <EmptyState
          icon="magnify"
          title={t(query ? "search.nothing" : "search.start")}
          message={t(query ? "search.nothingHelp" : "search.startHelp")}
        />
      }
    />
  );
}
