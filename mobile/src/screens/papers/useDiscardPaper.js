import { useTranslation } from "react-i18next";
import { useConfirmedRun } from "../../hooks/useConfirmedRun";

/** Returns a function that asks, discards `paper`, and resolves to whether it did. */
export const useDiscardPaper = ({ id, files }) => {
  const { t } = useTranslation();
  const confirmedRun = useConfirmedRun();
  const question = {
    title: t("papers.discardQuestion"),
    message: t("papers.discardHelp"),
    action: t("form.discard"),
  };
  const mediaKeys = files.map(({ key }) => key);
  return () => confirmedRun("discardPaper", { id, mediaKeys }, question);
};
