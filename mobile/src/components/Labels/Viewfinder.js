import { suggestFromCodes } from "@tendbook/domain/features/labels/suggestions.js";
import { CameraView } from "expo-camera";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { prepareBarcodeDecoder } from "../../device/barcodeDecoder";
import { toPhoto } from "../../device/pickers";
import { CONTROL_HEIGHT, RADIUS } from "../../styles/theme";
import { Button, IconButton, Inline, Notice } from "../Common";

const SCANNER = { barcodeTypes: ["code128", "code39", "datamatrix", "qr"] };

/** A plate often has two codes, and the second comes into focus a moment after the first. */
const WAIT_FOR_OTHER_CODES_MS = 1500;

prepareBarcodeDecoder();

function CameraNotice({ hasFailed, hasCode }) {
  const { t } = useTranslation();
  if (hasFailed)
    return <Notice tone="warning" icon="camera-off-outline" message={t("scan.cameraFailed")} />;
  if (hasCode) return <Notice tone="success" message={t("scan.holdStill")} />;
  return <Notice icon="crop-free" message={t("scan.aim")} />;
}

/** The live camera. A useful barcode, or the shutter, ends in `onCapture({ photo, live })`. */
export default function Viewfinder({ onCapture, onChoosePhoto }) {
  const { t } = useTranslation();
  const camera = useRef(null);
  const pendingPhoto = useRef(null);
  const [cameraStatus, setCameraStatus] = useState("starting");
  const [torch, setTorch] = useState(false);
  const [codes, setCodes] = useState([]);
  const live = suggestFromCodes(codes);
  const found = live.model.length + live.serial.length > 0;

  // A browser keeps calling the first closure that it was given, so this reads no state.
  const addCode = ({ data, raw, type: format }) => {
    // On Android, `data` is ML Kit's display value, which may omit part of the `raw` payload.
    const text = raw || data;
    setCodes((previous) =>
      previous.some((code) => code.text === text) ? previous : [...previous, { text, format }],
    );
  };

  // iOS rejects concurrent captures, so the shutter and the barcode timer share one promise.
  const capturePhoto = () => {
    pendingPhoto.current ??= camera.current
      .takePictureAsync({ quality: 0.85, imageType: "jpg" })
      .then(({ uri }) => toPhoto({ uri, name: t("scan.photoName") }))
      .finally(() => {
        pendingPhoto.current = null;
      });
    return pendingPhoto.current;
  };
  // The codes are worth having even if the picture fails.
  const finishWithCodes = useEffectEvent(async () =>
    onCapture({ live, photo: await capturePhoto().catch(() => null) }),
  );

  useEffect(() => {
    if (!found) return undefined;
    const timer = setTimeout(() => finishWithCodes(), WAIT_FOR_OTHER_CODES_MS);
    return () => clearTimeout(timer);
  }, [found]);

  return (
    <>
      <View style={styles.window}>
        <CameraView
          ref={camera}
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={SCANNER}
          onBarcodeScanned={addCode}
          onCameraReady={() =>
            setCameraStatus((status) => (status === "failed" ? status : "ready"))
          }
          onMountError={() => setCameraStatus("failed")}
          style={styles.camera}
        />
        <View style={styles.guide} />
      </View>
      <CameraNotice hasFailed={cameraStatus === "failed"} hasCode={found} />
      <Inline>
        <IconButton
          tinted
          size={CONTROL_HEIGHT}
          icon={torch ? "flashlight-off" : "flashlight"}
          label={t(torch ? "scan.torchOff" : "scan.torchOn")}
          onPress={() => setTorch(!torch)}
        />
        <Button
          grow
          label={t("photos.take")}
          disabled={cameraStatus !== "ready"}
          onPress={async () => onCapture({ live, photo: await capturePhoto() })}
        />
        <IconButton
          tinted
          size={CONTROL_HEIGHT}
          icon="image-outline"
          label={t("photos.choose")}
          onPress={onChoosePhoto}
        />
      </Inline>
    </>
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
