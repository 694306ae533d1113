import { StyleSheet, View } from "react-native";
import { useLook } from "../../context/LookContext";
import { useLayout } from "../../hooks/useLayout";
import { RADIUS } from "../../styles/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

function Stat({ icon, label, value, detail, tone, onPress }) {
  const { colors } = useLook();
  const flexBasis = useLayout().largeText ? "100%" : "40%";
  const Box = onPress ? Touchable : View;
  return (
    <Box
      {...(onPress && { onPress })}
      style={[styles.stat, { flexBasis, backgroundColor: colors.card, borderColor: colors.edge }]}
    >
      <View style={styles.label}>
        <Icon name={icon} size={18} tone={tone ?? "link"} />
        <Text variant="small" tone="muted" style={styles.shrink}>
          {label}
        </Text>
      </View>
      <Text variant="strong" tone={tone} style={styles.value}>
        {value}
      </Text>
      {detail ? (
        <Text variant="small" tone="muted" lines={2}>
          {detail}
        </Text>
      ) : null}
    </Box>
  );
}

/** Key figures, two to a line on a phone. Each is `{ icon, label, value, detail, tone, onPress }`. */
export default function Stats({ stats }) {
  return (
    <View style={styles.grid}>
      {stats.filter(Boolean).map((stat) => (
        <Stat key={stat.label} {...stat} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  stat: {
    flexGrow: 1,
    gap: 2,
    padding: 14,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  label: { flexDirection: "row", alignItems: "center", gap: 6 },
  shrink: { flexShrink: 1 },
  value: { fontSize: 18, lineHeight: 26 },
});
