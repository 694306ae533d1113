import { useNavigation } from "@react-navigation/native";
import { CATEGORIES } from "@tendbook/domain/features/equipment/catalog/equipment.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ItemRow } from "../../components/Cards";
import { Chips, EmptyState, SearchBox } from "../../components/Common";
import { ListScreen, Split, useOpenRow } from "../../components/Page";
import { useRecords, useRow, useViewer } from "../../context/RecordsContext";
import { usePermission } from "../../hooks/usePermission";
import { getSearchFields, useSearch } from "../../hooks/useSearch";
import { useTicks } from "../../hooks/useTicks";
import { getRoomKey, roomsOf } from "../../selectors/equipment";
import { CATEGORY_ICONS } from "../../styles/equipmentIcons";
import Item from "./Item";
import { selectHasDestination } from "./MoveItemsSheet";
import MoveSeveral, { ItemChoice } from "./MoveSeveral";

/** The categories and rooms that these items have, each with its `test`. */
const filtersFor = (t, items) => {
  const byCategory = CATEGORIES.map((value) => ({
    value,
    label: t(`categories.${value}`),
    icon: CATEGORY_ICONS[value],
    test: ({ category }) => category === value,
  }));
  const byRoom = roomsOf(items).map((label) => ({
    value: `room:${getRoomKey(label)}`,
    label,
    icon: "door",
    test: ({ room }) => getRoomKey(room) === getRoomKey(label),
  }));
  return [
    { value: null, label: t("common.all"), test: () => true },
    ...byCategory.filter(({ test }) => items.some(test)),
    ...byRoom,
  ];
};

const retiredLast = (items) => [
  ...items.filter((item) => !item.retiredDate),
  ...items.filter((item) => item.retiredDate),
];

/** Returns `items` under a heading for each room. Without any room, there are no headings. */
const groupByRoom = (t, items) => {
  const inService = items.filter((item) => !item.retiredDate);
  const rooms = roomsOf(inService);
  if (!rooms.length) return items;
  const byRoom = groupBy(inService, ({ room }) => getRoomKey(room));
  const groups = [
    ...rooms.map((room) => [room, byRoom.get(getRoomKey(room))]),
    [t("item.noRoom"), byRoom.get(undefined) ?? []],
    [t("item.retired"), items.filter((item) => item.retiredDate)],
  ];
  return groups.flatMap(([heading, group], index) =>
    group.length ? [{ id: `heading/${index}`, heading }, ...group] : [],
  );
};

/** While several items are being ticked, the list leaves out those that a landlord shares. */
const useSelection = (allItems, propertyId) => {
  const { t } = useTranslation();
  const ticks = useTicks();
  const [isActive, setIsActive] = useState(false);
  const hasDestination = useRecords(selectHasDestination, useViewer(), propertyId);
  const items = useMemo(
    () => (isActive ? allItems.filter((item) => item.propertyId === propertyId) : allItems),
    [allItems, isActive, propertyId],
  );
  const toggle = () => {
    setIsActive(!isActive);
    ticks.clear();
  };
  const look = isActive
    ? { icon: "close", label: t("common.cancel") }
    : { icon: "checkbox-multiple-marked-outline", label: t("move.several") };
  const isOffered = isActive || (hasDestination && items.length > 1);
  return { isActive, items, ticks, toggle, action: isOffered && { ...look, onPress: toggle } };
};

/** Items with search and filters. `place` is where a new one goes: `{ propertyId, unitId }`. */
export default function ItemList({ title, items: allItems, place }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { open, openId } = useOpenRow("Item");
  const { items, ticks, ...selection } = useSelection(allItems, place.propertyId);
  const [query, setQuery] = useState("");
  const [chosen, setChosen] = useState(null);
  const filters = useMemo(() => filtersFor(t, items), [t, items]);
  const filter = filters.find(({ value }) => value === chosen) ?? filters[0];
  const found = useSearch(items, useDeferredValue(query), getSearchFields("items"));
  const rows = useMemo(() => retiredLast(found.filter(filter.test)), [found, filter]);

  // Search results keep their ranking.
  const isGrouped = !query.trim();
  const listRows = useMemo(() => (isGrouped ? groupByRoom(t, rows) : rows), [t, rows, isGrouped]);
  const add = (params) => navigation.navigate("ItemEditor", { ...place, ...params });
  const mayAdd = usePermission("edit", useRow("properties", place.propertyId));
  const hasItems = items.length > 0;
  const header = hasItems && (
    <>
      <SearchBox label={t("search.hint")} value={query} onChange={setQuery} />
      <Chips
        scroll
        label={t("item.filter")}
        options={filters}
        value={filter.value}
        onChange={setChosen}
      />
    </>
  );
  const firstSteps = [
    { label: t("item.scan"), icon: "barcode-scan", onPress: () => add({ scan: true }) },
    { label: t("item.typeIn"), onPress: add },
  ];
  const empty = hasItems ? (
    <EmptyState icon="magnify" title={t("search.nothing")} message={t("search.nothingHelp")} />
  ) : (
    <EmptyState
      icon="toolbox-outline"
      title={t("item.empty")}
      message={t("item.emptyHelp")}
      actions={mayAdd ? firstSteps : []}
    />
  );
  const renderRow = (row) =>
    selection.isActive ? (
      <ItemChoice item={row} ticks={ticks} />
    ) : (
      <ItemRow
        row={row}
        hidesRoom={isGrouped && !row.retiredDate}
        selected={row.id === openId}
        onPress={() => open(row.id)}
      />
    );

  return (
    <Split
      detail={openId && <Item id={openId} />}
      hint={hasItems && { icon: "toolbox-outline", title: t("item.choose") }}
    >
      <ListScreen
        title={title}
        header={header}
        rows={listRows}
        renderRow={renderRow}
        empty={empty}
        actions={[mayAdd && selection.action]}
        fab={hasItems && mayAdd && !selection.isActive && { label: t("item.add"), onPress: add }}
        footer={
          selection.isActive && (
            <MoveSeveral items={items} shownItems={rows} ticks={ticks} onDone={selection.toggle} />
          )
        }
      />
    </Split>
  );
}
