import { groupBy } from "@tendbook/domain/utils/lists.js";
import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Row, SearchBox } from "../../components/Common";
import { ListScreen, Split, useOpenRow } from "../../components/Page";
import UnitRow from "../../components/Rentals/UnitRow";
import { useRecords } from "../../context/RecordsContext";
import { Slot } from "../../context/SlotContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useSearch } from "../../hooks/useSearch";
import { findBuildings, selectOpenTenancies, selectUnits } from "../../selectors/rentals";
import AddUnitsSheet from "./units/AddUnitsSheet";
import Unit from "./units/Unit";

const listSearchedNames = ({ name, people }) => [
  name,
  ...people.flatMap(({ displayName, inviteEmail }) => [displayName, inviteEmail]),
];

/** For each building: itself, its units, and a row that adds more. */
const selectEntries = (view, { id: currentId, scopes, readOnly }) =>
  findBuildings(view, scopes, currentId).flatMap((building) => {
    const ofUnit = (unit) => {
      const names = selectOpenTenancies(view, unit.id).flatMap(listSearchedNames);
      return { id: unit.id, building, unit, text: [unit.label, building.name, ...names] };
    };
    return [
      { id: building.id, building, text: [building.name, building.address] },
      ...selectUnits(view, building.id).map(ofUnit),
      ...(readOnly ? [] : [{ id: `add/${building.id}`, building, adds: true, text: [] }]),
    ];
  });

const textOf = ({ text }) => text;

const underHeadings = (entries) =>
  [...groupBy(entries, ({ building }) => building)].flatMap(([{ id, name }, group]) => [
    { id: `heading/${id}`, heading: name },
    ...group,
  ]);

/** A landlord's buildings with all their units. */
export default function Properties({ navigation }) {
  const { t } = useTranslation();
  const { open, openId } = useOpenRow();
  const [query, setQuery] = useState("");
  const [addingTo, setAddingTo] = useState(null);
  const entries = useRecords(selectEntries, useWorkspace().workspace);
  const found = useSearch(entries, useDeferredValue(query), textOf);
  const rows = useMemo(() => underHeadings(found), [found]);
  const opened = entries.find(({ id }) => id === openId);
  const detail = opened?.unit ? <Unit id={openId} /> : <Slot name="propertyDetail" id={openId} />;

  const renderRow = ({ id, building, unit, adds }) => {
    const selected = id === openId;
    if (unit) return <UnitRow row={unit} selected={selected} onPress={() => open(id, "Unit")} />;
    if (adds)
      return (
        <Row
          icon="plus"
          title={t("unit.add")}
          trailing={null}
          onPress={() => setAddingTo(building.id)}
        />
      );
    return (
      <Row
        icon="office-building-outline"
        title={t("unit.wholeBuilding")}
        subtitle={building.address}
        selected={selected}
        onPress={() => open(id, "Property")}
      />
    );
  };
  const addProperty = {
    icon: "home-plus-outline",
    label: t("property.add"),
    onPress: () => navigation.navigate("PropertyEditor", { tenure: "landlord" }),
  };

  return (
    <Split detail={opened && detail} hint={{ icon: "door", title: t("unit.choose") }}>
      <ListScreen
        title={t("tabs.Properties")}
        actions={[addProperty]}
        header={<SearchBox label={t("unit.search")} value={query} onChange={setQuery} />}
        rows={rows}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="magnify"
            title={t("search.nothing")}
            message={t("search.nothingHelp")}
          />
        }
      />
      {addingTo && <AddUnitsSheet propertyId={addingTo} onClose={() => setAddingTo(null)} />}
    </Split>
  );
}
