import { StyleSheet, View } from "react-native";
import { useLook } from "../../context/LookContext";
import Icon from "./Icon";
import Text from "./Text";

/** A status: its own colour, icon and word. */
export default function Pill({ label, icon, tone = "brand" }) {
  const { ink, ground } = useLook().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: ground }]}>
      {icon && <Icon name={icon} size={14} tone={ink} />}
      <Text variant="tiny" tone={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: 4,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 14,
  },
  label: { flexShrink: 1 },
});
