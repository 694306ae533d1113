import { StyleSheet } from "react-native";
import { Icon, Text, Touchable } from "../../../components/Common";
import { useLook } from "../../../context/LookContext";
import { GLOVED_TARGET, RADIUS } from "../../../styles/theme";

/** A button that shows a point's answer: outlined until it has a `tone`. */
export default function AnswerButton({ icon, label, tone, ...props }) {
  const { colors, tones } = useLook();
  const { ink = colors.text, ground = colors.card } = tones[tone] ?? {};
  const look = { backgroundColor: ground, borderColor: tone ? ink : colors.edge };
  return (
    <Touchable style={[styles.button, look]} {...props}>
      <Icon name={icon} size={22} tone={tone ? ink : "muted"} />
      <Text variant={tone ? "strong" : "body"} tone={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: GLOVED_TARGET,
    paddingHorizontal: 8,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
