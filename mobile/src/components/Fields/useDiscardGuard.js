import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { confirmBeforeUnload } from "../../device/page";
import { useFeedback } from "../../hooks/useFeedback";

/**
 * Protects unsaved input while `isDirty`. Returns `confirmDiscard()`, which resolves to whether
 * the input may be discarded. For input that has a draft, and so survives a reload, pass
 * `discardDraft`.
 */
export const useDiscardGuard = (isDirty, discardDraft) => {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const isLostOnUnload = isDirty && !discardDraft;
  useEffect(() => (isLostOnUnload ? confirmBeforeUnload() : undefined), [isLostOnUnload]);

  const question = {
    title: t("form.discardTitle"),
    action: t("form.discard"),
    cancel: t("form.keepEditing"),
    danger: true,
  };
  return async () => {
    const isConfirmed = !isDirty || (await confirm(question));
    if (isConfirmed) discardDraft?.();
    return isConfirmed;
  };
};
