import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Card, IconTile, Pill, Row, Section, Text } from "../../components/Common";
import { useRecords } from "../../context/RecordsContext";
import { selectItemsAndTasks, selectUnplannedItems } from "../../selectors/setup";
import { iconOfItem } from "../../styles/equipmentIcons";

const PICTURE_TONES = {
  refrigerator: "warning",
  washer: "brand",
  furnace: "accent",
  tank_heater: "brand",
  roof: "success",
};

const selectProgress = (view, propertyId) => {
  const { items, tasks } = selectItemsAndTasks(view, propertyId);
  return {
    hasItem: items.length > 0,
    hasLabel: items.some(({ model, serial }) => model || serial),
    hasTask: tasks.length > 0,
    hasSuggestions: selectUnplannedItems(view, propertyId).length > 0,
  };
};

function FirstRunCard({ onOpenGrid, onOpenWalk }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.pictures}>
        {Object.entries(PICTURE_TONES).map(([type, tone]) => (
          <IconTile key={type} icon={iconOfItem({ type })} tone={tone} size={48} />
        ))}
      </View>
      <View>
        <Text variant="heading" center>
          {t("setup.question")}
        </Text>
        <Text tone="muted" center>
          {t("setup.questionHelp")}
        </Text>
      </View>
      <Button label={t("setup.title")} onPress={onOpenGrid} />
      <Button
        kind="plain"
        size="small"
        icon="camera-burst"
        label={t("walk.title")}
        onPress={onOpenWalk}
      />
    </Card>
  );
}

function Step({ isDone, ...row }) {
  const { t } = useTranslation();
  if (!isDone) return <Row {...row} />;
  const donePill = <Pill tone="success" label={t("common.done")} />;
  return <Row {...row} icon="check" tone="success" subtitle={null} trailing={donePill} />;
}

/** The first steps in the home of `workspace`, shown until one of its items has a task. */
export default function SetupChecklist({ workspace: { id } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasItem, hasLabel, hasTask, hasSuggestions } = useRecords(selectProgress, id);
  if (hasTask) return null;

  const openGrid = () => navigation.navigate("SetupGrid", { id });
  const openWalk = () => navigation.navigate("LabelWalk", { id });
  const openPlan = () => navigation.navigate("HousePlan", { id });

  if (!hasItem) return <FirstRunCard onOpenGrid={openGrid} onOpenWalk={openWalk} />;
  return (
    <Section title={t("setup.firstSteps")}>
      <Card rows>
        <Row
          icon="view-grid-plus-outline"
          title={t("setup.title")}
          subtitle={t("setup.linkHelp")}
          onPress={openGrid}
        />
        <Step
          icon="camera-burst"
          title={t("walk.title")}
          subtitle={t("walk.linkHelp")}
          isDone={hasLabel}
          onPress={openWalk}
        />
        {hasSuggestions && (
          <Row
            icon="calendar-star"
            title={t("housePlan.title")}
            subtitle={t("housePlan.linkHelp")}
            onPress={openPlan}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  pictures: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 8 },
});
