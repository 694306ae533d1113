import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useLook } from "../../context/LookContext";
import { directionProps } from "../../device/page";
import { RADIUS } from "../../styles/theme";
import IconButton from "./IconButton";
import Text from "./Text";

/** A dialog, shown for as long as it is rendered. Unlike Paper's, it traps focus and keeps context. */
export default function Sheet({ title, onClose, children }) {
  const { t } = useTranslation();
  const { colors, paper, direction } = useLook();
  return (
    <Modal transparent animationType="fade" onRequestClose={onClose} aria-label={title}>
      <View {...directionProps(direction)}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.backdrop, { backgroundColor: paper.colors.backdrop }]}
        >
          <View style={[styles.sheet, { backgroundColor: colors.card, borderColor: colors.edge }]}>
            <View style={styles.head}>
              <Text variant="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label={t("common.close")} tone="muted" onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          </View>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: 16 },
  sheet: {
    zIndex: 1,
    width: "100%",
    maxWidth: 460,
    maxHeight: "84%",
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  head: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: 12,
    paddingStart: 20,
    paddingEnd: 10,
  },
  title: { flex: 1 },
  body: { gap: 12, padding: 20, paddingTop: 6 },
});
