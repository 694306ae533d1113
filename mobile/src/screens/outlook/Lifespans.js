import { useNavigation } from "@react-navigation/native";
import { TYPES } from "@tendbook/domain/features/equipment/catalog/equipment.js";
import { lifespanOf } from "@tendbook/domain/features/outlook/lifespan.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RowCard } from "../../components/Cards";
import { Button, Row, Section, Text } from "../../components/Common";
import { useRow } from "../../context/RecordsContext";
import { joinDetails } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/usePermission";
import { useToday } from "../../hooks/useToday";
import { describeUnit } from "../../selectors/rentals";
import { iconOfItem } from "../../styles/equipmentIcons";
import LifespanBar from "./LifespanBar";

const URGENCY = ["past", "reached", "nearing", "early"];

const mostUrgentFirst = (items) =>
  sortedBy(
    sortedBy(items, ({ lifespan: { life, years } }) => life[0] - years),
    ({ lifespan }) => URGENCY.indexOf(lifespan.stage),
  );

function OpenRow({ item, detail, ...props }) {
  const navigation = useNavigation();
  const unit = useRow("units", item.unitId);
  return (
    <Row
      title={item.name}
      subtitle={joinDetails(unit && describeUnit(unit.label), detail)}
      onPress={() => navigation.navigate("Item", { id: item.id })}
      {...props}
    />
  );
}

function EstimatedRow({ row: item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, lifespan } = item;
  const isWorn = ["past", "reached"].includes(lifespan.stage);
  const own = usePermission("edit", item);
  return (
    <View>
      <OpenRow item={item} trailing={null}>
        <LifespanBar lifespan={lifespan} />
      </OpenRow>
      {own && isWorn && (
        <Button
          kind="tonal"
          size="small"
          icon="swap-horizontal"
          label={t("replace.action")}
          aria-label={t("replace.this", { name })}
          style={styles.replace}
          onPress={() => navigation.navigate("Replace", { id })}
        />
      )}
    </View>
  );
}

function UnknownRow({ row: item }) {
  const { t } = useTranslation();
  const lacking = !item.type ? "type" : TYPES[item.type]?.life ? "date" : "life";
  return <OpenRow item={item} icon={iconOfItem(item)} detail={t(`lifespan.lacks.${lacking}`)} />;
}

/** The age of each item in service against its typical life. */
export default function Lifespans({ items }) {
  const { t } = useTranslation();
  const today = useToday();
  const { estimated, unknown } = useMemo(() => {
    const inService = items
      .filter(({ retiredDate }) => !retiredDate)
      .map((item) => ({ ...item, lifespan: lifespanOf(item, today) }));
    return {
      estimated: mostUrgentFirst(inService.filter(({ lifespan }) => lifespan)),
      unknown: inService.filter(({ lifespan }) => !lifespan),
    };
  }, [items, today]);

  return (
    <>
      {estimated.length > 0 && (
        <Section title={t("lifespan.title")}>
          <Text variant="small" tone="muted">
            {t("lifespan.estimate")}
          </Text>
          <RowCard rows={estimated} Row={EstimatedRow} />
        </Section>
      )}
      {unknown.length > 0 && (
        <Section title={t("lifespan.unknown")}>
          <RowCard rows={unknown} Row={UnknownRow} />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ replace: { marginHorizontal: 10, marginBottom: 10 } });
