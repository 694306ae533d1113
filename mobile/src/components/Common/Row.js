import { StyleSheet, View } from "react-native";
import { useLook } from "../../context/LookContext";
import { RADIUS } from "../../styles/theme";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Text from "./Text";
import Touchable from "./Touchable";

/**
 * One line of a list. `children` stand under the subtitle; `trailing` stands beside the tappable
 * part, so it may hold buttons of its own.
 */
export default function Row({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  selected,
  onPress,
  children,
  ...props
}) {
  const { colors } = useLook();
  const Main = onPress ? Touchable : View;
  return (
    <View style={[styles.row, selected && { backgroundColor: colors.tint }]}>
      <Main style={styles.main} {...(onPress && { onPress })} {...props}>
        {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
        <View style={styles.text}>
          <Text variant="strong" lines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" tone="muted" lines={2}>
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {onPress && trailing === undefined && <Icon name="chevron-right" tone="muted" />}
      </Main>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", borderRadius: RADIUS.control },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 56,
    padding: 10,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1, gap: 2 },
  trailing: { flexDirection: "row", alignItems: "center", gap: 4, maxWidth: "50%", paddingEnd: 8 },
});
