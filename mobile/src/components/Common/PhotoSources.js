import { useTranslation } from "react-i18next";
import { pickPhotos, takePhoto } from "../../device/pickers";
import Button from "./Button";
import Inline from "./Inline";

/** Camera and library buttons. `onChoose` gets the chosen source's picker. */
export default function PhotoSources({ onChoose, size = "small" }) {
  const { t } = useTranslation();
  return (
    <Inline>
      <Button
        grow
        kind="tonal"
        size={size}
        icon="camera-outline"
        label={t("photos.take")}
        onPress={() => onChoose(takePhoto)}
      />
      <Button
        grow
        kind="tonal"
        size={size}
        icon="image-outline"
        label={t("photos.choose")}
        onPress={() => onChoose(pickPhotos)}
      />
    </Inline>
  );
}
