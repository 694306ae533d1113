import { CameraView } from "expo-camera";
import { StyleSheet, View } from "react-native";
import { prepareBarcodeDecoder } from "../../device/barcodeDecoder";
import { RADIUS } from "../../styles/theme";

const SCANNER_SETTINGS = { barcodeTypes: ["code128", "code39", "datamatrix", "qr"] };

prepareBarcodeDecoder();

/**
 * The live camera. It calls `onCode({ text, format })` for as long as a barcode is in view. A browser
 * keeps calling the first `onCode` that it was given, so that must read no state.
 */
export default function CameraWindow({ onCode, ...cameraProps }) {
  // On Android, `data` is ML Kit's display value, which may omit part of the `raw` payload.
  const reportCode = ({ data, raw, type }) => onCode({ text: raw || data, format: type });
  return (
    <View style={styles.window}>
      <CameraView
        facing="back"
        barcodeScannerSettings={SCANNER_SETTINGS}
        onBarcodeScanned={reportCode}
        style={styles.camera}
        {...cameraProps}
      />
      <View style={styles.guide} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    aspectRatio: 1,
    borderRadius: RADIUS.control,
    overflow: "hidden",
    backgroundColor: "black",
  },
  camera: { flex: 1 },
  guide: {
    position: "absolute",
    top: "14%",
    bottom: "14%",
    start: "6%",
    end: "6%",
    borderWidth: 2,
    borderColor: "white",
    borderRadius: RADIUS.tile,
    // Dims the surroundings, so the guide is visible on a white appliance.
    boxShadow: "0 0 0 200px rgba(0, 0, 0, 0.4)",
  },
});
