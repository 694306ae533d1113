import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { directionProps } from "../../device/page";
import Card from "./Card";
import IconButton from "./IconButton";

const MAX_ZOOM = 4;

/** ScrollView props that keep the viewport's centre fixed when the content is resized. */
const useCenteredScroll = (axis, viewportLength) => {
  const ref = useRef(null);
  const previous = useRef({ offset: 0, contentLength: 0 });

  const onScroll = ({ nativeEvent }) => {
    const { width, height } = nativeEvent.contentSize;
    const contentLength = axis === "x" ? width : height;
    // Shrinking content clamps the offset before `onContentSizeChange` is called.
    if (Math.abs(contentLength - previous.current.contentLength) > 1) return;
    previous.current.offset = nativeEvent.contentOffset[axis];
  };
  const onContentSizeChange = (width, height) => {
    const contentLength = axis === "x" ? width : height;
    const scale = contentLength / (previous.current.contentLength || contentLength);
    const center = (previous.current.offset + viewportLength / 2) * scale;
    const offset = Math.max(0, center - viewportLength / 2);
    previous.current = { offset, contentLength };
    ref.current?.scrollTo({ [axis]: offset, animated: false });
  };
  return { ref, onScroll, onContentSizeChange, scrollEventThrottle: 16, tabIndex: 0 };
};

/** A scrollable viewport with zoom buttons. `children` is a function of the zoomed viewport size. */
export default function ZoomView({ children }) {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);
  const horizontalScroll = useCenteredScroll("x", viewport.width);
  const verticalScroll = useCenteredScroll("y", viewport.height);
  return (
    // Scroll offsets are counted from the left, whatever the language.
    <View
      {...directionProps("ltr")}
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
    >
      {viewport.width > 0 && (
        <ScrollView maximumZoomScale={MAX_ZOOM} style={StyleSheet.absoluteFill} {...verticalScroll}>
          <ScrollView horizontal {...horizontalScroll}>
            {children({ width: viewport.width * zoom, height: viewport.height * zoom })}
          </ScrollView>
        </ScrollView>
      )}
      <Card rows style={styles.controls}>
        <IconButton
          tone="link"
          icon="magnify-minus-outline"
          label={t("viewer.zoomOut")}
          disabled={zoom === 1}
          onPress={() => setZoom(zoom / 2)}
        />
        <IconButton
          tone="link"
          icon="magnify-plus-outline"
          label={t("viewer.zoomIn")}
          disabled={zoom === MAX_ZOOM}
          onPress={() => setZoom(zoom * 2)}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: "absolute", bottom: 16, end: 16, flexDirection: "row" },
});
