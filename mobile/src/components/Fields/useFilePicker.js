import { useState } from "react";

/**
 * Returns `pickWith(picker)`, which appends the picked files to the list field `name` of `form`
 * and resolves to that list, and the files that the last pick `rejected`.
 */
export const useFilePicker = ({ draft, waitFor, getValues, setValue }, name) => {
  const [rejected, setRejected] = useState([]);
  // `useDraft` reports a draft that cannot be stored.
  const updateDraft = (state) => void draft.update(state).catch(() => {});

  const addFiles = async (picker) => {
    // Not awaited: a browser opens a picker only during the user's gesture.
    updateDraft({ pendingField: name });
    try {
      const result = await picker();
      setRejected(result.rejected);
      setValue(name, [...getValues(name), ...result.files], { shouldDirty: true });
      // The form may have been unmounted meanwhile, by the loss of its record.
      if (result.files.length) updateDraft({ values: getValues() });
      return getValues(name);
    } finally {
      updateDraft({ pendingField: undefined });
    }
  };

  const pickWith = (picker) => {
    const picking = addFiles(picker);
    waitFor(picking);
    return picking;
  };
  return { pickWith, rejected };
};
