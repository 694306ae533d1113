import { StyleSheet, View } from "react-native";
import { useLook } from "../../context/LookContext";
import { TOUCH_TARGET } from "../../styles/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

export default function IconButton({
  icon,
  label,
  tone = "text",
  count = 0,
  tinted,
  size = TOUCH_TARGET,
  style,
  ...props
}) {
  const { colors } = useLook();
  const look = { width: size, height: size, backgroundColor: tinted ? colors.tint : undefined };
  return (
    <Touchable aria-label={label} style={[styles.button, look, style]} {...props}>
      <Icon name={icon} size={24} tone={tinted ? "onTint" : tone} />
      {count > 0 && (
        <View aria-hidden style={[styles.count, { backgroundColor: colors.fill }]}>
          <Text variant="tiny" tone="onFill" center maxFontSizeMultiplier={1}>
            {count > 99 ? "99+" : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: 16 },
  count: {
    position: "absolute",
    top: 4,
    end: 2,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: 9,
  },
});
