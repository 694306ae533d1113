import { buildYearPlan } from "@tendbook/domain/features/maintenance/yearPlan.js";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Icon, Text, Touchable } from "../../components/Common";
import { useLook } from "../../context/LookContext";
import { useFormat } from "../../hooks/useFormat";
import { useToday } from "../../hooks/useToday";
import { RADIUS } from "../../styles/theme";

const MAX_BAR_HEIGHT = 28;
const MIN_BAR_HEIGHT = 3;

/** A bar for each coming month, as tall as its share of `tasks`. */
export default function YearGlance({ tasks, onPress }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const format = useFormat();
  const today = useToday();
  const months = useMemo(() => buildYearPlan(tasks, today), [tasks, today]);
  const maxCount = Math.max(...months.map((month) => month.tasks.length));
  if (!maxCount) return null;

  const renderMonth = ({ startDate, tasks: { length: count } }) => {
    const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * count) / maxCount);
    return (
      <View key={startDate} style={styles.month}>
        <View
          style={[styles.bar, { height, backgroundColor: count ? colors.link : colors.edge }]}
        />
        <Text variant="tiny" tone="muted" lines={1} center>
          {format.monthTick(startDate)}
        </Text>
      </View>
    );
  };
  return (
    <Card rows>
      <Touchable aria-label={t("year.title")} onPress={onPress} style={styles.button}>
        <View style={styles.line}>
          <Text variant="label" style={styles.title}>
            {t("year.title")}
          </Text>
          <Icon name="chevron-right" tone="muted" />
        </View>
        <View style={styles.months}>{months.map(renderMonth)}</View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { gap: 4, paddingHorizontal: 12, paddingVertical: 6, borderRadius: RADIUS.control },
  line: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
  months: { flexDirection: "row", alignItems: "flex-end", gap: 6 },
  month: { flex: 1, gap: 2 },
  bar: { borderRadius: 6 },
});
