import { SIGNATURE_INK } from "@tendbook/domain/templates/brand.js";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useLook } from "../../context/LookContext";
import SignaturePad from "../../device/SignaturePad";
import { GUTTER, RADIUS } from "../../styles/theme";
import { Button, Text } from "../Common";

/** A screenful that holds the pad. Until it `isActive`, a touch scrolls to it instead of drawing. */
export default function PadPage({ padRef, height, isActive, onActivate, onBegin, onReadAgain }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  return (
    <View style={[styles.page, { height }]}>
      <View style={styles.heading}>
        <Text variant="heading">{t("signaturePad.here")}</Text>
        {isActive && (
          <Button
            kind="plain"
            size="small"
            icon="chevron-up"
            label={t("signaturePad.readAgain")}
            onPress={onReadAgain}
          />
        )}
      </View>
      <View
        role="img"
        aria-label={t("signaturePad.pad")}
        style={[styles.pad, { borderColor: colors.inputEdge }]}
      >
        <SignaturePad ref={padRef} onBegin={onBegin} />
      </View>
      {!isActive && (
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onActivate} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { minHeight: 180, paddingHorizontal: GUTTER, paddingBottom: 10 },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: 48,
  },
  pad: {
    flex: 1,
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADIUS.control,
    backgroundColor: SIGNATURE_INK.backgroundColor,
  },
});
