import { ScrollView, StyleSheet, View } from "react-native";
import { useLook } from "../../context/LookContext";
import { useLayout } from "../../hooks/useLayout";
import { TOUCH_TARGET } from "../../styles/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

function Chip({ option, chosen, onPress }) {
  const { colors } = useLook();
  const ink = chosen ? "onFill" : "text";
  const look = chosen
    ? { backgroundColor: colors.fill, borderColor: colors.fill }
    : { backgroundColor: colors.card, borderColor: colors.edge };
  return (
    <Touchable role="radio" aria-checked={chosen} onPress={onPress} style={[styles.chip, look]}>
      {option.icon && <Icon name={option.icon} size={18} tone={ink} />}
      <Text variant="label" tone={ink} style={styles.label}>
        {option.label}
      </Text>
    </Touchable>
  );
}

/** One choice among a few `{ value, label, icon }`. They wrap, or with `scroll` stay on one line. */
export default function Chips({ label, options, value, onChange, scroll }) {
  // A mouse cannot swipe, so it needs the scroll bar.
  const { wide } = useLayout();
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, !scroll && styles.wrap]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          option={option}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={wide}
      style={styles.scroll}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", alignItems: "center", gap: 8 },
  wrap: { flexWrap: "wrap" },
  scroll: { flexGrow: 0, flexShrink: 0 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minWidth: TOUCH_TARGET,
    maxWidth: 290,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderRadius: 24,
  },
  label: { flexShrink: 1 },
});
