import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { RADIUS } from "../../styles/theme";
import { Icon, Touchable } from "../Common";

const ZOOM_SCALE = 3;

/** A keyboard press has no coordinates, and zooms on the centre. */
const getTransformOrigin = ({ locationX, locationY }) =>
  locationX === undefined ? "center" : `${Math.round(locationX)}px ${Math.round(locationY)}px`;

/** The label's photo. A tap toggles a zoom on the tapped point, for checking small print. */
export default function LabelPhoto({ uri }) {
  const { t } = useTranslation();
  const [isZoomed, setIsZoomed] = useState(false);
  const [transformOrigin, setTransformOrigin] = useState("center");
  const updateOrigin = ({ nativeEvent }) => {
    if (!isZoomed) setTransformOrigin(getTransformOrigin(nativeEvent));
  };
  return (
    <Touchable
      aria-label={t(isZoomed ? "scan.zoomOut" : "scan.zoomIn")}
      onPressIn={updateOrigin}
      onPress={() => setIsZoomed(!isZoomed)}
      style={styles.frame}
    >
      <Image
        aria-hidden
        source={{ uri }}
        resizeMode="contain"
        // Android would otherwise downsample the bitmap to the unzoomed size.
        resizeMethod="scale"
        style={[
          styles.photo,
          { transformOrigin, transform: [{ scale: isZoomed ? ZOOM_SCALE : 1 }] },
        ]}
      />
      <View style={styles.badge}>
        <Icon name={isZoomed ? "magnify-minus-outline" : "magnify-plus-outline"} tone="white" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.control, overflow: "hidden", backgroundColor: "black" },
  photo: { height: 170 },
  badge: {
    position: "absolute",
    bottom: 8,
    end: 8,
    padding: 6,
    borderRadius: RADIUS.control,
    backgroundColor: "rgba(0, 0, 0, 0.6)",
    pointerEvents: "none",
  },
});
