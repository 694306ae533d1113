import { compareToRange } from "@tendbook/domain/features/checklists/points.js";
import { formatReading } from "@tendbook/domain/features/checklists/templates/describePoint.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Inline, Pill, Text } from "../../../components/Common";
import { useReportWording } from "../../../hooks/useReportWording";

const LEVEL_ICONS = { low: "arrow-down", high: "arrow-up" };

export default function ReadingRow({ title, reading }) {
  const { t } = useTranslation();
  const level = compareToRange(reading);
  return (
    <Inline>
      <Text style={styles.title}>{title}</Text>
      {level in LEVEL_ICONS && (
        <Pill tone="warning" icon={LEVEL_ICONS[level]} label={t(`point.levels.${level}`)} />
      )}
      <Text variant="strong">{formatReading(reading, useReportWording())}</Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ title: { flexGrow: 1, flexBasis: 100 } });
