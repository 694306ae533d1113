import { useState } from "react";

/**
 * Returns `pickWith(picker)`, which appends the picked files to the list field `name` of `form`
 * and resolves to that list, and the files that the last pick `rejected`.
 */
export const useFilePicker = ({ draft, waitFor, getValues, setValue }, name) => {
  const [rejected, setRejected] = useState([]);
  // `useDraft` reports a draft that cannot be stored.
  const setPendingField = (pendingField) => void draft.update({ pendingField }).catch(() => {});

  const addFiles = async (picker) => {
    // Not awaited: a browser opens a picker only during the user's gesture.
    setPendingField(name);
    try {
      const result = await picker();
      setRejected(result.rejected);
      setValue(name, [...getValues(name), ...result.files], { shouldDirty: true });
      return getValues(name);
    } finally {
      setPendingField(undefined);
    }
  };

  const pickWith = (picker) => {
    const picking = addFiles(picker);
    waitFor(picking);
    return picking;
  };
  return { pickWith, rejected };
};
