import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, ScrollView, StyleSheet, View } from "react-native";
import { IconButton, Inline } from "../../components/Common";

const MAX_ZOOM = 8;

export default function ZoomablePicture({ uri, title }) {
  const { t } = useTranslation();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);
  const size = { width: frame.width * zoom, height: frame.height * zoom };
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <ScrollView style={StyleSheet.absoluteFill}>
        <ScrollView horizontal>
          <Image source={{ uri }} aria-label={title} resizeMode="contain" style={size} />
        </ScrollView>
      </ScrollView>
      <Inline style={styles.controls}>
        <IconButton
          tinted
          icon="magnify-minus-outline"
          label={t("viewer.zoomOut")}
          disabled={zoom === 1}
          onPress={() => setZoom(zoom / 2)}
        />
        <IconButton
          tinted
          icon="magnify-plus-outline"
          label={t("viewer.zoomIn")}
          disabled={zoom === MAX_ZOOM}
          onPress={() => setZoom(zoom * 2)}
        />
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  controls: { position: "absolute", bottom: 16, end: 16 },
});
