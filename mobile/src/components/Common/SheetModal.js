import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, useWindowDimensions, View } from "react-native";
import { useLook } from "../../context/LookContext";
import { useKeyboardHeight } from "../../device/keyboard";
import { directionProps } from "../../device/page";
import IconButton from "./IconButton";
import SheetSurface from "./SheetSurface";
import Text from "./Text";
import Touchable from "./Touchable";

// By default, iOS rotates a phone's Modal to portrait.
const ORIENTATIONS = ["portrait", "landscape"];

/** In less room, as above the keyboard in landscape, a pinned footer would hide the content. */
const MIN_HEIGHT_TO_PIN_FOOTER = 300;

/**
 * The layout of Sheet and ConfirmSheet. Unlike Paper's Dialog, it traps focus and keeps React
 * context. `overlay` is rendered above it.
 */
export default function SheetModal({
  title,
  footer,
  fullHeight,
  overlay,
  Container = Modal,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const { paper, direction } = useLook();
  const { height, fontScale } = useWindowDimensions();
  const hasRoom = height - useKeyboardHeight() >= MIN_HEIGHT_TO_PIN_FOOTER * fontScale;
  const isFooterPinned = Boolean(footer) && hasRoom;
  const header = (
    <View style={styles.header}>
      <Text variant="heading" lines={4} style={styles.fill}>
        {title}
      </Text>
      <IconButton icon="close" label={t("common.close")} tone="muted" onPress={onClose} />
    </View>
  );
  const backdrop = (
    <Touchable
      role="none"
      aria-hidden
      tabIndex={-1}
      tintsOnHover={false}
      onPress={onClose}
      style={StyleSheet.absoluteFill}
    />
  );

  return (
    <Container
      transparent
      animationType="fade"
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
      aria-label={title}
    >
      <View {...directionProps(direction)}>
        <View
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.fill, { backgroundColor: paper.colors.backdrop }]}
        >
          <SheetSurface
            {...{ header, backdrop, fullHeight, onClose }}
            footer={isFooterPinned ? <View style={styles.footer}>{footer}</View> : null}
            contentStyle={[styles.content, isFooterPinned && styles.aboveFooter]}
          >
            {children}
            {!isFooterPinned && footer}
          </SheetSurface>
        </View>
        {overlay}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: 12,
    paddingStart: 20,
    paddingEnd: 10,
  },
  content: { gap: 12, padding: 20, paddingTop: 6 },
  aboveFooter: { paddingBottom: 4 },
  footer: { gap: 12, padding: 20, paddingTop: 12 },
});
