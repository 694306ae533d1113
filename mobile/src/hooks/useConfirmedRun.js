import { useTranslation } from "react-i18next";
import { useClient } from "../context/RecordsContext";
import { useFeedback } from "./useFeedback";

/** Asks before running a destructive command, and resolves to whether it ran. */
export const useConfirmedRun = () => {
  const { t } = useTranslation();
  const client = useClient();
  const { confirm } = useFeedback();
  return async (name, input, question) => {
    const agreed = await confirm({
      message: t("common.cannotUndo"),
      action: t("common.delete"),
      danger: true,
      ...question,
    });
    if (agreed) await client.run(name, input);
    return agreed;
  };
};
