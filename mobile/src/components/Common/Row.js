import { StyleSheet, View } from "react-native";
import { useLook } from "../../context/LookContext";
import { useLayout } from "../../hooks/useLayout";
import { RADIUS } from "../../styles/theme";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Text from "./Text";
import Touchable from "./Touchable";

/**
 * One line of a list. `children` stand under the subtitle; `trailing` stands beside the tappable
 * part, so it may hold buttons of its own. `lines` limits each text, and 0 lifts the limit.
 * `excerpt` is the passage by which a search found the row.
 */
export default function Row({
  icon,
  tone,
  leading,
  title,
  subtitle,
  excerpt,
  trailing,
  selected,
  lines,
  onPress,
  children,
  ...props
}) {
  const { colors } = useLook();
  const { largeText } = useLayout();
  const maxLines = lines ?? (largeText ? 4 : 2);
  const Main = onPress ? Touchable : View;
  return (
    <View style={[styles.row, selected && { backgroundColor: colors.tint }]}>
      <Main style={styles.main} {...(onPress && { onPress })} {...props}>
        {leading ?? (icon && !largeText && <IconTile icon={icon} tone={tone} />)}
        <View style={styles.text}>
          <Text variant="strong" lines={maxLines}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" tone="muted" lines={maxLines}>
              {subtitle}
            </Text>
          ) : null}
          {excerpt ? <Text variant="small">{excerpt}</Text> : null}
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
