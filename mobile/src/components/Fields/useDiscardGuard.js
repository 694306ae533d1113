import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { confirmBeforeUnload } from "../../device/page";
import { useFeedback } from "../../hooks/useFeedback";

/**
 * Protects unsaved input while `isDirty`. Returns `confirmDiscard()`, which resolves to whether
 * the input may be discarded.
 */
export const useDiscardGuard = (isDirty) => {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  useEffect(() => (isDirty ? confirmBeforeUnload() : undefined), [isDirty]);

  const question = {
    title: t("form.discardTitle"),
    action: t("form.discard"),
    cancel: t("form.keepEditing"),
    danger: true,
  };
  return async () => !isDirty || confirm(question);
};
