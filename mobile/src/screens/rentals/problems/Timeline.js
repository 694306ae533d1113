import { buildTimeline } from "@tendbook/domain/features/rentals/problemTimeline.js";
import { describeStep } from "@tendbook/domain/features/rentals/templates/problemSteps.js";
import { StyleSheet, View } from "react-native";
import { Card, IconTile, Photos, SyncMark, Text } from "../../../components/Common";
import { useLook } from "../../../context/LookContext";
import { joinDetails, useFormat } from "../../../hooks/useFormat";

const LOOKS = {
  reported: { icon: "alert-circle-outline", tone: "warning" },
  reply: { icon: "message-text-outline" },
  urgency: { icon: "alarm-light-outline", tone: "warning" },
  requested: { icon: "send-outline" },
  visit: { icon: "account-clock-outline", tone: "accent" },
  visitCancelled: { icon: "calendar-remove-outline", tone: "neutral" },
  resolved: { icon: "check-circle-outline", tone: "success" },
  reopened: { icon: "restore", tone: "warning" },
};

function TimelineEntry({ entry, isLast }) {
  const { colors, locale } = useLook();
  const format = useFormat();
  const { id, kind, text, photoKeys, date, createdAt } = entry;
  const time = createdAt
    ? joinDetails(format.day(createdAt), format.time(createdAt))
    : date && format.date(date);
  return (
    <View role="listitem" style={styles.entry}>
      <View style={styles.rail}>
        <IconTile {...LOOKS[kind]} size={36} />
        {!isLast && <View style={[styles.line, { backgroundColor: colors.edge }]} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>
        <Text variant="strong">{describeStep(entry, { locale })}</Text>
        {time ? (
          <Text variant="small" tone="muted">
            {time}
          </Text>
        ) : null}
        {text ? <Text selectable>{text}</Text> : null}
        {photoKeys && <Photos keys={photoKeys} />}
        <SyncMark id={id} />
      </View>
    </View>
  );
}

/** The report has the problem's photos and, with `showsDescription`, its whole text. */
export default function Timeline({ problem, steps, showsDescription }) {
  const [report, ...laterEntries] = buildTimeline(problem, steps);
  const { description, photoKeys } = problem;
  const entries = [
    { ...report, photoKeys, text: showsDescription && description },
    ...laterEntries,
  ];
  return (
    <Card role="list" style={styles.list}>
      {entries.map((entry) => (
        <TimelineEntry key={entry.id} entry={entry} isLast={entry === entries.at(-1)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  entry: { flexDirection: "row", gap: 12 },
  rail: { alignItems: "center" },
  line: { flex: 1, width: 2, marginVertical: 4, borderRadius: 1 },
  content: { flex: 1, gap: 2 },
  spaced: { paddingBottom: 18 },
});
