import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Icon, Inline, Text, Touchable } from "../../../components/Common";
import { useFormat } from "../../../hooks/useFormat";
import { RADIUS } from "../../../styles/theme";
import { QUEUE_ICONS } from "../jobs/looks";

function Queue({ name, count, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const tone = !count ? "muted" : name === "sendFailed" ? "danger" : "link";
  return (
    <Touchable onPress={onPress} style={styles.queue}>
      <Inline>
        <Icon name={QUEUE_ICONS[name]} tone={tone} />
        <Text variant="strong" tone={tone} style={styles.count}>
          {count === undefined ? "…" : format.number(count)}
        </Text>
      </Inline>
      <Text variant="small" tone="muted" center>
        {t(`job.lists.${name}`)}
      </Text>
    </Touchable>
  );
}

/** How many jobs wait at each stage, from request to report. A missing list is still loading. */
export default function Queues({ lists, onOpen }) {
  return (
    <Card rows style={styles.queues}>
      {Object.keys(QUEUE_ICONS).map((name) => (
        <Queue key={name} name={name} count={lists[name]?.length} onPress={() => onOpen(name)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  queues: { flexDirection: "row", flexWrap: "wrap" },
  queue: {
    flexGrow: 1,
    flexBasis: 100,
    alignItems: "center",
    padding: 10,
    borderRadius: RADIUS.control,
  },
  count: { fontSize: 26, lineHeight: 34 },
});
