import { SIGNATURE_INK } from "@tendbook/domain/templates/brand.js";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { useLook } from "../../context/LookContext";
import { useFileUri } from "../../hooks/useFileUri";
import { RADIUS } from "../../styles/theme";
import { Icon } from "../Common";

export default function SignatureImage({ mediaKey }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const { uri } = useFileUri(mediaKey);
  return (
    <View
      accessible
      role="img"
      aria-label={t("signaturePad.signature")}
      style={[styles.paper, { borderColor: colors.edge }]}
    >
      {uri ? (
        <Image aria-hidden source={{ uri }} resizeMode="contain" style={styles.ink} />
      ) : (
        <Icon name="draw" size={32} tone={SIGNATURE_INK.penColor} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignItems: "center",
    justifyContent: "center",
    height: 110,
    padding: 12,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    backgroundColor: SIGNATURE_INK.backgroundColor,
  },
  ink: { width: "100%", height: "100%" },
});
