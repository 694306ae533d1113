import {
  describeRange,
  formatReading,
} from "@tendbook/domain/features/checklists/templates/describePoint.js";
import { StyleSheet, View } from "react-native";
import { useLook } from "../../context/LookContext";
import { joinDetails } from "../../hooks/useFormat";
import { useReportWording } from "../../hooks/useReportWording";
import { Inline, Photos, Text } from "../Common";
import ResultPill from "./ResultPill";

/** A failed point's note is its recommendation, which has a section of its own. */
function ReportedPoint({ point }) {
  const { colors } = useLook();
  const wording = useReportWording();
  const { label, value, result, note, photoKeys } = point;
  const detail = joinDetails(value && describeRange(point, wording), result !== "fail" && note);
  return (
    <View style={[styles.point, { borderColor: colors.edge }]}>
      <Inline>
        <View style={styles.label}>
          <Text>{label}</Text>
          {detail ? (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          ) : null}
        </View>
        <Inline>
          {value ? <Text variant="strong">{formatReading(point, wording)}</Text> : null}
          <ResultPill result={result} />
        </Inline>
      </Inline>
      <Photos keys={photoKeys} />
    </View>
  );
}

/** One of the checklists in a report's content. */
export default function ReportedChecklist({ checklist: { name, points } }) {
  return (
    <View style={styles.checklist}>
      <Text variant="label" tone="onTint" style={styles.name}>
        {name}
      </Text>
      {points.map((point, index) => (
        <ReportedPoint key={index} point={point} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  checklist: { paddingHorizontal: 10 },
  name: { paddingVertical: 6 },
  point: { gap: 6, paddingVertical: 8, borderTopWidth: 1 },
  label: { flexGrow: 1, flexBasis: 120 },
});
