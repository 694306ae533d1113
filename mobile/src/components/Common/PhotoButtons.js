import { useTranslation } from "react-i18next";
import { pickPhotos, takePhoto } from "../../device/pickers";
import Button from "./Button";
import Inline from "./Inline";

/** Camera and library. `onPick` gets the chosen files, and is not called if there are none. */
export default function PhotoButtons({ onPick, size = "small" }) {
  const { t } = useTranslation();
  const from = (picker) => async () => {
    const files = await picker();
    if (files.length) await onPick(files);
  };
  return (
    <Inline>
      <Button
        grow
        kind="tonal"
        size={size}
        icon="camera-outline"
        label={t("photos.take")}
        onPress={from(takePhoto)}
      />
      <Button
        grow
        kind="tonal"
        size={size}
        icon="image-outline"
        label={t("photos.choose")}
        onPress={from(pickPhotos)}
      />
    </Inline>
  );
}
