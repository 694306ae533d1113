import { suggestFromCodes } from "@tendbook/domain/features/labels/suggestions.js";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { toPhoto } from "../../device/pickers";
import { CONTROL_HEIGHT } from "../../styles/theme";
import { Button, IconButton, Inline, Notice } from "../Common";
import CameraWindow from "./CameraWindow";

/** A plate often has two codes, and the second comes into focus a moment after the first. */
const WAIT_FOR_OTHER_CODES_MS = 1500;

function CameraNotice({ hasFailed, hasCode, children }) {
  const { t } = useTranslation();
  if (hasFailed)
    return <Notice tone="warning" icon="camera-off-outline" message={t("scan.cameraFailed")} />;
  if (hasCode) return <Notice tone="success" message={t("scan.holdStill")} />;
  return children ?? <Notice icon="crop-free" message={t("scan.aim")} />;
}

/**
 * The live camera. A useful barcode, or the shutter, calls `onCapture({ photo, live })`. Codes that
 * were captured are ignored from then on. `children` replace the hint about aiming.
 */
export default function Viewfinder({ onCode, onCapture, onChoosePhoto, children }) {
  const { t } = useTranslation();
  const camera = useRef(null);
  const pendingPhoto = useRef(null);
  const [cameraStatus, setCameraStatus] = useState("starting");
  const [torch, setTorch] = useState(false);
  const [codes, setCodes] = useState([]);
  const live = suggestFromCodes(codes.filter(({ isCaptured }) => !isCaptured));
  const found = live.model.length + live.serial.length > 0;

  const addCode = (code) => {
    onCode?.(code);
    setCodes((previous) =>
      previous.some(({ text }) => text === code.text) ? previous : [...previous, code],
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
  const finishCapture = (photo) => {
    setCodes((previous) => previous.map((code) => ({ ...code, isCaptured: true })));
    onCapture({ live, photo });
  };
  // The codes are worth having even if the picture fails.
  const finishWithCodes = useEffectEvent(async () =>
    finishCapture(await capturePhoto().catch(() => null)),
  );

  useEffect(() => {
    if (!found) return undefined;
    const timer = setTimeout(() => finishWithCodes(), WAIT_FOR_OTHER_CODES_MS);
    return () => clearTimeout(timer);
  }, [found]);

  return (
    <>
      <CameraWindow
        ref={camera}
        enableTorch={torch}
        onCode={addCode}
        onCameraReady={() => setCameraStatus((status) => (status === "failed" ? status : "ready"))}
        onMountError={() => setCameraStatus("failed")}
      />
      <CameraNotice hasFailed={cameraStatus === "failed"} hasCode={found}>
        {children}
      </CameraNotice>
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
          onPress={async () => finishCapture(await capturePhoto())}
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
