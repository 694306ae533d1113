import { ActivityIndicator, StyleSheet } from "react-native";
import { useLook } from "../../context/LookContext";
import { CONTROL_HEIGHT, GLOVED_TARGET, RADIUS, TOUCH_TARGET } from "../../styles/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const KINDS = {
  filled: { ink: "onFill", ground: "fill" },
  tonal: { ink: "onTint", ground: "tint" },
  danger: { ink: "danger", ground: "dangerTint" },
  plain: { ink: "link" },
};

const HEIGHTS = { small: TOUCH_TARGET, regular: CONTROL_HEIGHT, gloved: GLOVED_TARGET };

export default function Button({
  label,
  icon,
  kind = "filled",
  size = "regular",
  busy,
  grow,
  style,
  ...props
}) {
  const { colors } = useLook();
  const { ink, ground } = KINDS[kind];
  const look = {
    backgroundColor: colors[ground],
    minHeight: HEIGHTS[size],
    borderColor: kind === "tonal" ? colors.edge : "transparent",
  };
  return (
    <Touchable
      style={[styles.button, look, size === "small" && styles.small, grow && styles.grow, style]}
      {...props}
    >
      {(running) => (
        <>
          {busy || running ? (
            <ActivityIndicator aria-hidden color={colors[ink]} />
          ) : (
            icon && <Icon name={icon} size={20} tone={ink} />
          )}
          <Text
            variant={size === "small" ? "label" : "strong"}
            tone={ink}
            center
            style={styles.label}
          >
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    maxWidth: "100%",
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  small: { paddingHorizontal: 14, borderRadius: 16 },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
});
