import { useEffect, useRef, useState } from "react";
import { Platform, ScrollView, StyleSheet, View } from "react-native";
import { useLook } from "../../context/LookContext";
import { useLayout } from "../../hooks/useLayout";
import { TOUCH_TARGET } from "../../styles/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

function Chip({ option, chosen, ...props }) {
  const { colors } = useLook();
  const ink = chosen ? "onFill" : "text";
  const look = chosen
    ? { backgroundColor: colors.fill, borderColor: colors.fill }
    : { backgroundColor: colors.card, borderColor: colors.edge };
  return (
    <Touchable role="radio" aria-checked={chosen} style={[styles.chip, look]} {...props}>
      {option.icon && <Icon name={option.icon} size={18} tone={ink} />}
      <Text variant="label" tone={ink} style={styles.label}>
        {option.label}
      </Text>
    </Touchable>
  );
}

/** Scrolls sideways, and centres the chosen chip whenever `value` or a width changes. */
function ChipScroller({ chosenChipRef, value, children }) {
  const { direction } = useLook();
  // A mouse cannot swipe, so it needs the scroll bar.
  const { wide } = useLayout();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const [visibleWidth, setVisibleWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);

  useEffect(() => {
    const maxOffset = contentWidth - visibleWidth;
    if (!visibleWidth || maxOffset <= 0) return;
    // Phones count the offset from the left edge. A browser counts it from where the line starts.
    const origin = Platform.OS === "web" && direction === "rtl" ? maxOffset : 0;
    chosenChipRef.current?.measureLayout(contentRef.current, (left, _top, width) => {
      const offset = Math.min(Math.max(left + (width - visibleWidth) / 2, 0), maxOffset);
      scrollRef.current?.scrollTo({ x: offset - origin });
    });
  }, [chosenChipRef, value, visibleWidth, contentWidth, direction]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={wide}
      onLayout={({ nativeEvent }) => setVisibleWidth(nativeEvent.layout.width)}
      onContentSizeChange={(width) => setContentWidth(width)}
      style={styles.scroll}
    >
      <View ref={contentRef} collapsable={false}>
        {children}
      </View>
    </ScrollView>
  );
}

/** One choice among a few `{ value, label, icon }`. They wrap, or with `scroll` stay on one line. */
export default function Chips({ label, options, value, onChange, scroll }) {
  const chosenChipRef = useRef(null);
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, !scroll && styles.wrap]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          ref={option.value === value ? chosenChipRef : null}
          option={option}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scroll) return group;
  return (
    <ChipScroller chosenChipRef={chosenChipRef} value={value}>
      {group}
    </ChipScroller>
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
