import { StyleSheet, View } from "react-native";
import { useLook } from "../../context/LookContext";
import { TOUCH_TARGET } from "../../styles/theme";
import Text from "./Text";
import Touchable from "./Touchable";

/** A labelled switch. The whole line is its target. */
export default function Toggle({ label, hint, value, onChange }) {
  const { colors } = useLook();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.line}
    >
      <View style={styles.text}>
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View
        style={[
          styles.track,
          value && styles.on,
          { backgroundColor: value ? colors.fill : colors.inputEdge },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.onFill }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: TOUCH_TARGET,
    borderRadius: 12,
  },
  text: { flex: 1 },
  track: { width: 52, padding: 4, borderRadius: 16 },
  on: { alignItems: "flex-end" },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
