import { useWatch } from "react-hook-form";
import { useDiscardGuard } from "./useDiscardGuard";
import { useDraft } from "./useDraft";
import { useFilePicker } from "./useFilePicker";
import { useRecordForm } from "./useRecordForm";

/** Files that are picked outside any form. They are a draft named `title` until `clearFiles()`. */
export const usePickedFiles = (title) => {
  const form = useRecordForm("pickedFiles", { files: [] });
  useDraft(form, { title, opensWithRoute: true });
  const files = useWatch({ control: form.control, name: "files" });
  // Only a photo from the camera is stored nowhere else.
  const hasOnlyCopy = files.some(({ isFromCamera }) => isFromCamera);
  return {
    ...useFilePicker(form, "files"),
    files,
    clearFiles: form.startOver,
    confirmDiscard: useDiscardGuard(hasOnlyCopy, form.startOver),
  };
};
