import { StyleSheet } from "react-native";
import { Icon, Text, Touchable } from "../../components/Common";
import { useLook } from "../../context/LookContext";
import { CONTROL_HEIGHT } from "../../styles/theme";

/** An icon over its label, narrow enough for two to stand beside a row's text. */
export default function CompactButton({ icon, label, onPress }) {
  const { colors } = useLook();
  return (
    <Touchable style={[styles.button, { backgroundColor: colors.tint }]} onPress={onPress}>
      <Icon name={icon} size={20} tone="onTint" />
      <Text variant="tiny" tone="onTint" center>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    minWidth: CONTROL_HEIGHT,
    minHeight: CONTROL_HEIGHT,
    padding: 6,
    borderRadius: 16,
  },
});
