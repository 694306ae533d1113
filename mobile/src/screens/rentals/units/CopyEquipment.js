import { useNavigation } from "@react-navigation/native";
import { listPermittedScopes } from "@tendbook/domain/access/permissions.js";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../../components/Cards";
import { Button, CheckRow, Notice, Section, Text } from "../../../components/Common";
import { Screen, withRecord } from "../../../components/Page";
import { useClient, useRecords, useViewer } from "../../../context/RecordsContext";
import { useFeedback } from "../../../hooks/useFeedback";
import { joinDetails } from "../../../hooks/useFormat";
import { useTicks } from "../../../hooks/useTicks";
import { useUnitName } from "../../../hooks/useUnitName";
import {
  describeUnit,
  findBuildings,
  selectUnitItems,
  selectUnits,
} from "../../../selectors/rentals";

/** The user's buildings with their other `units`, starting with this unit's own. */
const selectTargets = (view, viewer, source) =>
  findBuildings(view, listPermittedScopes(viewer, "edit"), source.propertyId)
    .map((building) => ({
      ...building,
      units: selectUnits(view, building.id).filter(({ id }) => id !== source.id),
    }))
    .filter(({ units }) => units.length > 0);

function ItemChoice({ row: item, ticks }) {
  return (
    <CheckRow
      title={item.name}
      subtitle={joinDetails(item.brand, item.model, item.room)}
      {...ticks.boxOf(item)}
    />
  );
}

function UnitChoice({ row: unit, ticks }) {
  const { t } = useTranslation();
  const count = useRecords(selectUnitItems, unit.id).length;
  return (
    <CheckRow
      title={describeUnit(unit.label)}
      subtitle={t("unit.items", { count })}
      {...ticks.boxOf(unit)}
    />
  );
}

function Choices({ title, rows, Row, ticks }) {
  return (
    <Section title={title} action={ticks.allButtonOf(rows)}>
      <RowCard rows={rows} Row={Row} ticks={ticks} />
    </Section>
  );
}

function CopyEquipment({ row: source }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const { toast } = useFeedback();
  const items = useRecords(selectUnitItems, source.id);
  const buildings = useRecords(selectTargets, useViewer(), source);
  const ticks = useTicks(items);
  const idsAmong = (rows) => ticks.among(rows).map(({ id }) => id);
  const itemIds = idsAmong(items);
  const unitIds = idsAmong(buildings.flatMap(({ units }) => units));
  const count = unitIds.length;

  const copy = async () => {
    await client.run("copyEquipment", { id: source.id, itemIds, unitIds });
    navigation.goBack();
    toast(t("copying.done", { count }));
  };
  const footer = (
    <Button
      icon="content-copy"
      disabled={!count || !itemIds.length}
      label={count ? t("copying.action", { count }) : t("copying.chooseUnits")}
      onPress={copy}
    />
  );

  return (
    <Screen title={t("copying.title")} footer={footer}>
      <Text tone="muted">{t("copying.help", { name: useUnitName(source.id) })}</Text>
      <Choices title={t("tabs.Equipment")} rows={items} Row={ItemChoice} ticks={ticks} />
      {buildings.map(({ id, name, units }) => (
        <Choices key={id} title={name} rows={units} Row={UnitChoice} ticks={ticks} />
      ))}
      {!buildings.length && <Notice message={t("copying.noUnits")} />}
    </Screen>
  );
}

export default withRecord("units", CopyEquipment, { capability: "edit" });
