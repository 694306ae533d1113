import { useCameraPermissions } from "expo-camera";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { openAppSettings } from "../../device/appSettings";
import { pickPhoto } from "../../device/pickers";
import { Button, Notice } from "../Common";
import ScanSheet from "./ScanSheet";

const CLOSED = { step: "closed" };

const afterAsking = ({ granted }) => ({ step: granted ? "open" : "denied" });

/**
 * "Scan label" in the item editor. With `atOnce`, the camera opens without a tap.
 * `onReviewChange(previousPhoto, photo)` reports a change of the photo that is under review,
 * and `onCorrect(values)` the corrections typed in that review, or null once it ends.
 */
export default function ScanButton({
  atOnce,
  getCurrentValues,
  onReviewChange,
  onCorrect,
  onConfirm,
}) {
  const { t } = useTranslation();
  const [, askForCamera] = useCameraPermissions({ get: false });
  const [{ step, capture }, setState] = useState(CLOSED);

  useEffect(() => {
    if (atOnce) askForCamera().then((answer) => setState(afterAsking(answer)));
  }, [atOnce, askForCamera]);

  const changeStep = (state) => {
    if (capture?.photo || state.capture?.photo)
      onReviewChange(capture?.photo, state.capture?.photo);
    if (capture) onCorrect(null);
    setState(state);
  };
  const openCamera = async () => changeStep(afterAsking(await askForCamera()));
  const review = (captured) => changeStep({ step: "open", capture: captured });
  const choosePhoto = async () => {
    const photo = await pickPhoto();
    if (photo) review({ photo });
  };
  const confirm = (label) => {
    changeStep(CLOSED);
    onConfirm(label);
  };
  const deniedActions = [
    { label: t("photos.choose"), onPress: choosePhoto },
    openAppSettings && { label: t("notifying.openSettings"), onPress: openAppSettings },
  ].filter(Boolean);

  return (
    <>
      <Button kind="tonal" icon="barcode-scan" label={t("item.scan")} onPress={openCamera} />
      {step === "denied" && (
        <Notice
          tone="warning"
          icon="camera-off-outline"
          title={t("scan.denied")}
          message={t("scan.deniedHelp")}
          actions={deniedActions}
        />
      )}
      {step === "open" && (
        <ScanSheet
          capture={capture}
          currentValues={getCurrentValues()}
          onCapture={review}
          onChoosePhoto={choosePhoto}
          onScanAgain={openCamera}
          onCorrect={onCorrect}
          onConfirm={confirm}
          onClose={() => changeStep(CLOSED)}
        />
      )}
    </>
  );
}
