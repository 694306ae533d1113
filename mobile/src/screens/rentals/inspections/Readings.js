import { isBelowCheckIn, READINGS } from "@tendbook/domain/features/rentals/inspections.js";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Pill, Text } from "../../../components/Common";
import { Column, Columns, listColumns } from "./RoomState";

/** Keys and meter readings, in a check-out beside those of the check-in. */
export default function Readings({ inspection }) {
  const { t } = useTranslation();
  const columns = listColumns(t, inspection);
  const noted = READINGS.filter((field) => columns.some(({ found }) => found[field]));
  return (
    <Card>
      {!noted.length && <Text tone="muted">{t("inspection.nothingNoted")}</Text>}
      {noted.map((field) => (
        <View key={field}>
          <Text variant="strong">{t(`inspection.readings.${field}`)}</Text>
          <Columns>
            {columns.map(({ heading, found }) => (
              <Column key={heading} heading={heading}>
                <Text selectable>{found[field] ?? "–"}</Text>
              </Column>
            ))}
          </Columns>
          {isBelowCheckIn(inspection, field) && (
            <Pill tone="warning" icon="alert-outline" label={t("inspection.belowCheckIn")} />
          )}
        </View>
      ))}
    </Card>
  );
}
