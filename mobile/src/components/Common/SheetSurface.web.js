import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLook } from "../../context/LookContext";
import { useLayout } from "../../hooks/useLayout";
import { RADIUS } from "../../styles/theme";
import ScrollArea from "./ScrollArea";

const MARGIN = 24;

/** A bottom sheet in a narrow window, and a centred dialog in a wide one. */
export default function SheetSurface({
  header,
  footer,
  backdrop,
  fullHeight,
  contentStyle,
  children,
}) {
  const { colors } = useLook();
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  const placement = {
    justifyContent: wide ? "center" : "flex-end",
    paddingTop: insets.top + MARGIN,
  };
  const sheetStyle = [
    styles.sheet,
    { backgroundColor: colors.card, borderColor: colors.edge },
    wide
      ? [styles.dialog, { marginBottom: insets.bottom + MARGIN }]
      : [styles.bottomSheet, { paddingBottom: insets.bottom }],
    fullHeight && styles.fullHeight,
  ];

  return (
    <View style={[styles.window, placement]}>
      <View style={sheetStyle}>
        {header}
        <ScrollArea contentStyle={contentStyle}>{children}</ScrollArea>
        {footer}
      </View>
      {/* Last, because the Modal focuses its first element. */}
      {backdrop}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: "center" },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: "100%",
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  dialog: { maxWidth: 460, maxHeight: 760 },
  bottomSheet: {
    maxWidth: 560,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  fullHeight: { flexGrow: 1 },
});
