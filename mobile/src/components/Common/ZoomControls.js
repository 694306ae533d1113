import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "./Card";
import IconButton from "./IconButton";

export const MAX_ZOOM = 4;

/** Buttons that halve and double `zoom`, for those who cannot pinch. */
export default function ZoomControls({ zoom, onChange }) {
  const { t } = useTranslation();
  return (
    <Card rows style={styles.controls}>
      <IconButton
        tone="link"
        icon="magnify-minus-outline"
        label={t("viewer.zoomOut")}
        disabled={zoom <= 1}
        onPress={() => onChange(Math.max(zoom / 2, 1))}
      />
      <IconButton
        tone="link"
        icon="magnify-plus-outline"
        label={t("viewer.zoomIn")}
        disabled={zoom >= MAX_ZOOM}
        onPress={() => onChange(Math.min(zoom * 2, MAX_ZOOM))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { position: "absolute", bottom: 16, end: 16, flexDirection: "row" },
});
