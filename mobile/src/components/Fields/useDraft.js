import { useEffect, useState } from "react";

/**
 * Keeps the draft of `form` up to date while the calling component is mounted. `opensWithRoute`
 * tells whether navigating to the current route shows the form. Returns whether storing the
 * draft `hasFailed`.
 */
export const useDraft = (form, { title, opensWithRoute }) => {
  const { draft, isDirty, saveCount, getValues, subscribe } = form;
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    draft.open();
    return draft.releaseUnusedFiles;
  }, [draft]);

  // A sheet leaves its screen focused, and that screen may list drafts.
  useEffect(() => (opensWithRoute ? undefined : draft.markVisible()), [draft, opensWithRoute]);

  // `saveCount` stores the draft again after an attempt that left the form open, such as a preview.
  useEffect(() => {
    const storeValues = () => {
      const values = isDirty ? getValues() : draft.initialValues;
      draft.update({ title, opensWithRoute, values }).then(
        () => hasFailed && setHasFailed(false),
        () => setHasFailed(true),
      );
    };
    storeValues();
    // A subscription, unlike `watch`, does not re-render the form on each keystroke.
    return subscribe({ formState: { values: true }, callback: storeValues });
  }, [draft, isDirty, saveCount, getValues, subscribe, title, opensWithRoute, hasFailed]);

  return { hasFailed };
};
