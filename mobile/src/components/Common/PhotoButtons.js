import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePickedFiles } from "../Fields/usePickedFiles";
import Button from "./Button";
import Inline from "./Inline";
import Photos from "./Photos";
import PhotoSources from "./PhotoSources";
import RejectedFiles from "./RejectedFiles";

/**
 * Camera and library outside a form: `onPick(files)` saves the photos at once. After a restart or a
 * failure, the unsaved ones are offered again.
 */
export default function PhotoButtons({ onPick, size = "small" }) {
  const { t } = useTranslation();
  const picked = usePickedFiles(t("photos.title"));
  const [isPicking, setIsPicking] = useState(false);

  const savePhotos = async (files) => {
    if (files.length) await onPick(files);
    await picked.clearFiles();
  };
  const pickAndSave = async (picker) => {
    setIsPicking(true);
    try {
      await savePhotos(await picked.pickWith(picker));
    } finally {
      setIsPicking(false);
    }
  };

  return (
    <>
      {picked.files.length > 0 && !isPicking && (
        <>
          <Photos keys={[]} unsaved={picked.files} />
          <Inline>
            <Button
              grow
              size={size}
              label={t("draft.addPhotos")}
              onPress={() => savePhotos(picked.files)}
            />
            <Button
              kind="plain"
              size={size}
              label={t("form.discard")}
              onPress={picked.confirmDiscard}
            />
          </Inline>
        </>
      )}
      <PhotoSources size={size} onChoose={pickAndSave} />
      <RejectedFiles rejected={picked.rejected} />
    </>
  );
}
