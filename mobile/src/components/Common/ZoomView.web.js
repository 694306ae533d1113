import { useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { directionProps } from "../../device/page";
import ZoomControls from "./ZoomControls";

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

/** Zooms by button; the browser handles a pinch. `children` is a function of the size to render at. */
export default function ZoomView({ children }) {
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
        <ScrollView style={StyleSheet.absoluteFill} {...verticalScroll}>
          <ScrollView horizontal {...horizontalScroll}>
            {children({ width: viewport.width * zoom, height: viewport.height * zoom })}
          </ScrollView>
        </ScrollView>
      )}
      <ZoomControls zoom={zoom} onChange={setZoom} />
    </View>
  );
}
