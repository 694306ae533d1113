import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ResumableZoom } from "react-native-zoom-toolkit";
import ZoomControls, { MAX_ZOOM } from "./ZoomControls";

/** Zooms by pinch, double tap or button. `children` is a function of the size to render at. */
export default function ZoomView({ children }) {
  const zoomRef = useRef(null);
  const [viewport, setViewport] = useState(null);
  const [zoom, setZoom] = useState(1);
  const changeZoom = (value) => {
    setZoom(value);
    zoomRef.current?.zoom(value);
  };
  return (
    <View style={styles.viewport} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
      {viewport && (
        <ResumableZoom
          ref={zoomRef}
          maxScale={MAX_ZOOM}
          onGestureEnd={() => setZoom(zoomRef.current?.getState().scale)}
        >
          {children({ width: viewport.width, height: viewport.height })}
        </ResumableZoom>
      )}
      <ZoomControls zoom={zoom} onChange={changeZoom} />
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: "hidden" } });
