import { buildYearPlan } from "@tendbook/domain/features/maintenance/yearPlan.js";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EmptyState, Text, Touchable } from "../../components/Common";
import { ListScreen } from "../../components/Page";
import { useLook } from "../../context/LookContext";
import { useRecords } from "../../context/RecordsContext";
import { useFormat } from "../../hooks/useFormat";
import { useToday } from "../../hooks/useToday";
import { RADIUS } from "../../styles/theme";
import { foldTasks } from "./foldTasks";
import { usePlaceTasks } from "./taskPlaces";
import { useFoldedRows } from "./useFoldedRows";

function MonthTile({ month: { startDate, tasks }, isChosen, onPress }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const format = useFormat();
  const count = t("year.tasks", { count: tasks.length });
  const look = isChosen
    ? { backgroundColor: colors.fill, borderColor: colors.fill }
    : { backgroundColor: colors.card, borderColor: colors.edge };
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={`${format.month(startDate, "long")}: ${count}`}
      onPress={onPress}
      style={[styles.tile, look]}
    >
      <Text variant="label" tone={isChosen ? "onFill" : "text"} center>
        {format.month(startDate, "short")}
      </Text>
      <Text variant="tiny" tone={isChosen ? "onFill" : "muted"} center>
        {count}
      </Text>
    </Touchable>
  );
}

/** The coming twelve months of the tasks at `place`, and what falls due in the chosen one. */
export default function TaskYear({ route: { params = {} } }) {
  const { t } = useTranslation();
  const today = useToday();
  const { tasks } = usePlaceTasks(params);
  const months = useMemo(() => buildYearPlan(tasks, today), [tasks, today]);
  const [chosenIndex, setChosenIndex] = useState(0);
  const month = months[chosenIndex];
  const { rows, renderRow, logSheet } = useFoldedRows(
    useRecords(foldTasks, month.tasks, month.startDate),
    // Marking a task done completes its next turn, which may lie before the month in view.
    { canMarkDone: chosenIndex === 0 },
  );

  const header = (
    <>
      <View role="radiogroup" aria-label={t("year.month")} style={styles.grid}>
        {months.map((one, index) => (
          <MonthTile
            key={one.startDate}
            month={one}
            isChosen={one === month}
            onPress={() => setChosenIndex(index)}
          />
        ))}
      </View>
      <Text variant="small" tone="muted">
        {t("year.help")}
      </Text>
    </>
  );
  return (
    <>
      <ListScreen
        title={t("year.title")}
        {...{ header, rows, renderRow }}
        empty={<EmptyState icon="calendar-check-outline" title={t("year.nothingDue")} />}
      />
      {logSheet}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tile: {
    flexBasis: "22%",
    flexGrow: 1,
    justifyContent: "center",
    minHeight: 60,
    padding: 6,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
});
