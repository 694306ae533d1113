import { DECISIONS, getDecision } from "@tendbook/domain/features/imports/statuses.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chips, Text } from "../../components/Common";
import { useLook } from "../../context/LookContext";
import { useRow } from "../../context/RecordsContext";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { RADIUS } from "../../styles/theme";
import { getFieldLabel } from "./labels";

const SIDES = ["old", "new"];

function Value({ change, side, currency, isKept }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { field, [side]: value } = change;
  const unit = useRow("units", field === "unitId" ? value : null);
  const getText = () => {
    if (value === null) return t("sheets.emptyColumn");
    if (typeof value === "boolean") return t(`sheets.changes.${value}`);
    if (/date$/i.test(field)) return format.dateOf(change, side);
    if (/price|cost/i.test(field)) return format.moneyOf({ ...change, currency }, side);
    return unit?.label ?? value;
  };
  return (
    <View style={styles.side}>
      <Text variant="tiny" tone="muted">
        {t(`sheets.changes.sides.${side}`)}
      </Text>
      <Text variant="small" tone={isKept ? "text" : "muted"} style={!isKept && styles.dropped}>
        {getText()}
      </Text>
    </View>
  );
}

/** The saved values of a record beside the file's, and the choice between them. */
export default function Changes({ entry: { row, record, changes }, currency, flow }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const { selection, select } = flow;
  const decision = getDecision(row, selection);
  // A price list has one price for each description.
  const decisions = changes[0].table === "linePrices" ? SIDES : DECISIONS;
  return (
    <View style={[styles.box, { borderColor: colors.edge }]}>
      {changes.map((change, index) => (
        <View key={index}>
          <Text variant="label">
            {joinDetails(
              change.name !== record.name && change.name,
              getFieldLabel(t, change.field),
            )}
          </Text>
          <View style={styles.sides}>
            {SIDES.map((side) => (
              <Value
                key={side}
                {...{ change, side, currency }}
                isKept={[side, "both"].includes(decision)}
              />
            ))}
          </View>
        </View>
      ))}
      <Chips
        label={t("sheets.row", { n: row })}
        options={decisions.map((value) => ({
          value,
          label: t(`sheets.changes.decisions.${value}`),
        }))}
        value={decision}
        onChange={(value) => select({ decisions: { ...selection.decisions, [row]: value } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: 10,
    margin: 4,
    marginBottom: 10,
    padding: 10,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  sides: { flexDirection: "row", gap: 12 },
  side: { flex: 1 },
  dropped: { textDecorationLine: "line-through" },
});
