import { useContext } from "react";
import { useTranslation } from "react-i18next";
import Photos from "../Common/Photos";
import PhotoSources from "../Common/PhotoSources";
import RejectedFiles from "../Common/RejectedFiles";
import Field from "./Field";
import { FormContext } from "./Form";
import { useField } from "./useField";
import { useFilePicker } from "./useFilePicker";

/** Edits two of the form's fields: the stored `photoKeys`, and `newPhotos` from a picker. */
export default function PhotosField({ size }) {
  const { t } = useTranslation();
  const { pickWith, rejected } = useFilePicker(useContext(FormContext).form, "newPhotos");
  const stored = useField("photoKeys");
  const added = useField("newPhotos");
  const remove = (unwanted) => {
    stored.change(stored.value.filter((key) => key !== unwanted));
    added.change(added.value.filter(({ key }) => key !== unwanted));
  };
  return (
    <Field label={t("photos.title")} error={stored.error}>
      <Photos keys={stored.value} unsaved={added.value} onRemove={remove} />
      <PhotoSources size={size} onChoose={pickWith} />
      <RejectedFiles rejected={rejected} />
    </Field>
  );
}
