import { drawQrCode } from "@tendbook/domain/features/sharing/qrCode.js";
import { LIGHT } from "@tendbook/domain/templates/brand.js";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { RADIUS } from "../../styles/theme";

const SIDE = 228;

export default function QrCode({ text, label }) {
  const { viewBox, path } = useMemo(() => drawQrCode(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.ground}>
      <Svg width={SIDE} height={SIDE} viewBox={viewBox}>
        <Path d={path} fill={LIGHT.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Light in either theme, since some scanners cannot read an inverted code.
  ground: { alignSelf: "center", borderRadius: RADIUS.tile, backgroundColor: LIGHT.card },
});
