import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Icon, Inline, Section, Text, Touchable } from "../../../components/Common";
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

/** How many jobs wait at each stage, if any do. A missing list is still loading. */
export default function Queues({ title, lists, onOpen }) {
  const names = Object.keys(QUEUE_ICONS);
  if (!names.some((name) => lists[name]?.length)) return null;
  const card = (
    <Card rows style={styles.queues}>
      {names.map((name) => (
        <Queue key={name} name={name} count={lists[name]?.length} onPress={() => onOpen(name)} />
      ))}
    </Card>
  );
  return title ? <Section title={title}>{card}</Section> : card;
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
