import { useEffect, useRef, useState } from "react";

/**
 * Keeps the draft of `form` up to date while the calling component is mounted. `opensWithRoute`
 * tells whether navigating to the current route shows the form. Returns `hasFailed`, and
 * `closeDraft()`, which removes the draft of a form that is about to close.
 */
export const useDraft = (form, { title, opensWithRoute }) => {
  const { draft, isDirty, saveCount, getValues, subscribe } = form;
  const [hasFailed, setHasFailed] = useState(false);
  const isClosed = useRef(false);

  // `saveCount` stores the draft again after an attempt that left the form open, such as a preview.
  useEffect(() => {
    const storeValues = () => {
      if (isClosed.current) return;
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

  useEffect(() => draft.releaseUnusedFiles, [draft]);

  const closeDraft = () => {
    isClosed.current = true;
    return draft.remove();
  };
  return { hasFailed, closeDraft };
};
