import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useClient } from "../../context/RecordsContext";
import { addDatePrecision, applyLabel, keepPhoto, readLater } from "../../services/labelReadings";
import { Photos } from "../Common";
import { useField } from "../Fields";
import ScanButton from "./ScanButton";

/** The fields that scanning adds to a form. They are in its draft, but no input of its command. */
export const BLANK_SCAN = { labelPhotos: [], labelCorrections: null, automaticName: "" };

function LabelPhotos() {
  const { value: photos, change } = useField("labelPhotos");
  const removePhoto = (removedKey) => change(photos.filter(({ key }) => key !== removedKey));
  return <Photos keys={[]} unsaved={photos} onRemove={removePhoto} />;
}

/**
 * Scanning for the form of the item `id`, which includes `BLANK_SCAN`: show `scanner`, and run the
 * form's command through `save`.
 */
export const useScannedLabel = (form, id, { atOnce } = {}) => {
  const { t } = useTranslation();
  const client = useClient();

  // A touched category is no longer guessed from the name.
  const takeLabel = (label) => {
    for (const [name, value] of Object.entries(applyLabel(form.getValues(), label, t)))
      form.setValue(name, value, { shouldDirty: true, shouldTouch: true });
  };
  // A photo under review is in the draft already. After a restart, it is read like an offline one.
  const replaceReviewedPhoto = (previousPhoto, photo) => {
    const replacedKeys = [previousPhoto?.key, photo?.key];
    const photos = form.getValues("labelPhotos").filter(({ key }) => !replacedKeys.includes(key));
    if (photo) photos.push({ ...photo, isUnread: true });
    form.setValue("labelPhotos", photos, { shouldDirty: true });
  };
  const setCorrections = (values) =>
    form.setValue("labelCorrections", values, { shouldDirty: true });
  // A restart closes the review, so the corrections typed in it move to the form's own fields.
  const restoreCorrections = useEffectEvent(() => {
    const values = form.getValues("labelCorrections");
    if (!values) return;
    takeLabel({ values });
    setCorrections(null);
  });
  useEffect(() => restoreCorrections(), []);

  const save = async (request) => {
    const photos = form.getValues("labelPhotos");
    const input = photos.length
      ? addDatePrecision(request.input, client.view.get("items", id))
      : request.input;
    const [saved] = await client.runAll([
      { ...request, input },
      ...photos.map((photo) => keepPhoto(id, photo)),
    ]);
    for (const photo of photos) if (photo.isUnread) await readLater(client, id, photo);
    return saved;
  };
  const scanner = (
    <>
      <ScanButton
        atOnce={atOnce && !form.draft.restoredAt}
        getCurrentValues={form.getValues}
        onReviewChange={replaceReviewedPhoto}
        onCorrect={setCorrections}
        onConfirm={takeLabel}
      />
      <LabelPhotos />
    </>
  );
  return { scanner, save };
};
