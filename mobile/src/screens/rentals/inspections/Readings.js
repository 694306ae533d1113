import { isBelowCheckIn, READINGS } from "@tendbook/domain/features/rentals/inspections.js";
import { StyleSheet, View } from "react-native";
import { Card, Pill, Text } from "../../../components/Common";
import { Column, Columns, listColumns } from "./RoomState";
import { useInspectionWording } from "./useInspectionWording";

export function LowReadingPill({ inspection }) {
  const t = useInspectionWording(inspection);
  return <Pill tone="warning" icon="alert-outline" label={t("inspection.belowCheckIn")} />;
}

/** Keys and meter readings, in a check-out beside those of the check-in. */
export default function Readings({ inspection, hidesIfEmpty }) {
  const t = useInspectionWording(inspection);
  const columns = listColumns(t, inspection);
  const noted = READINGS.filter((field) => columns.some(({ found }) => found[field]));
  if (hidesIfEmpty && !noted.length) return null;
  return (
    <Card>
      {!noted.length && <Text tone="muted">{t("inspection.nothingNoted")}</Text>}
      {noted.map((field) => (
        <View key={field} style={styles.reading}>
          <Text variant="strong">{t(`inspection.readings.${field}`)}</Text>
          <Columns>
            {columns.map(({ heading, found }) => (
              <Column key={heading} heading={heading}>
                <Text selectable>{found[field] ?? "–"}</Text>
              </Column>
            ))}
          </Columns>
          {isBelowCheckIn(inspection, field) && <LowReadingPill inspection={inspection} />}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ reading: { gap: 4 } });
