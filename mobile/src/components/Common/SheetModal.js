import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLook } from "../../context/LookContext";
import { directionProps } from "../../device/page";
import { useLayout } from "../../hooks/useLayout";
import { RADIUS } from "../../styles/theme";
import IconButton from "./IconButton";
import KeyboardScrollView from "./KeyboardScrollView";
import Text from "./Text";
import Touchable from "./Touchable";

const MARGIN = 24;

// By default, iOS rotates a phone's Modal to portrait.
const ORIENTATIONS = ["portrait", "landscape"];

/**
 * The layout of Sheet and ConfirmSheet: a bottom sheet on a phone, a centred dialog elsewhere.
 * Unlike Paper's Dialog, it traps focus and keeps React context. `overlay` is rendered above it.
 */
export default function SheetModal({
  title,
  fullHeight,
  overlay,
  Container = Modal,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const { colors, paper, direction } = useLook();
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  const backdropStyle = {
    justifyContent: wide ? "center" : "flex-end",
    paddingTop: insets.top + MARGIN,
    backgroundColor: paper.colors.backdrop,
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
    <Container
      transparent
      animationType="fade"
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
      aria-label={title}
    >
      <View {...directionProps(direction)}>
        {/* Not collapsable, so that the sheet's zIndex does not lift it above `overlay`. */}
        <KeyboardAvoidingView
          collapsable={false}
          behavior="padding"
          style={[styles.backdrop, backdropStyle]}
        >
          <View style={sheetStyle}>
            <View style={styles.header}>
              <Text variant="heading" lines={4} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label={t("common.close")} tone="muted" onPress={onClose} />
            </View>
            <KeyboardScrollView contentContainerStyle={styles.body}>{children}</KeyboardScrollView>
          </View>
          <Touchable
            role="none"
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        </KeyboardAvoidingView>
        {overlay}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: "center" },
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
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: 12,
    paddingStart: 20,
    paddingEnd: 10,
  },
  title: { flex: 1 },
  body: { gap: 12, padding: 20, paddingTop: 6 },
});
