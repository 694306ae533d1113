import { useTranslation } from "react-i18next";
import { useClient } from "../../context/RecordsContext";
import { playHaptic } from "../../device/haptics";
import { useFeedback } from "../../hooks/useFeedback";
import { useFormat } from "../../hooks/useFormat";

/** Returns a function that logs `task` as done on `date`, without a form, and offers to undo it. */
export const useMarkDone = ({ id: taskId, itemId, title }, date) => {
  const { t } = useTranslation();
  const client = useClient();
  const format = useFormat();
  const { toast } = useFeedback();
  return async () => {
    const { id } = await client.run("logService", { itemId, taskId, summary: title, date });
    const { nextDueDate } = client.view.get("tasks", taskId);
    playHaptic("success");
    toast(t("entry.nextDue", { date: format.date(nextDueDate) }), {
      label: t("common.undo"),
      onPress: () => client.run("undoService", { id }),
    });
  };
};
