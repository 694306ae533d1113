import { useTranslation } from "react-i18next";
import { pickPhotos, takePhoto } from "../../device/pickers";
import Button from "./Button";
import Inline from "./Inline";

/**
 * Camera and library. `onPick` gets the chosen files, and is not called if there are none.
 * `onStart` gets a promise of that, since photos may load long after the picker has closed.
 */
export default function PhotoButtons({ onStart, onPick, size = "small" }) {
  const { t } = useTranslation();
  const from = (picker) => () => {
    const picking = picker().then((files) => files.length > 0 && onPick(files));
    onStart?.(picking);
    return picking;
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
