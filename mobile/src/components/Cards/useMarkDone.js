import { pickParent } from "@tendbook/domain/features/equipment/recordParent.js";
import { useTranslation } from "react-i18next";
import { useClient } from "../../context/RecordsContext";
import { playHaptic } from "../../device/haptics";
import { useFeedback } from "../../hooks/useFeedback";
import { useFormat } from "../../hooks/useFormat";
import { describeCompletion } from "../Maintenance/describeCompletion";

/** Returns a function that logs `task` as done on `date`, without a form, and offers to undo it. */
export const useMarkDone = (task, date) => {
  const { t } = useTranslation();
  const client = useClient();
  const format = useFormat();
  const { toast } = useFeedback();
  return async () => {
    const entry = { ...pickParent(task), taskId: task.id, summary: task.title, date };
    const { id } = await client.run("logService", entry);
    const message = describeCompletion(t, format, client.view.get("tasks", task.id));
    playHaptic("success");
    toast(message, {
      label: t("common.undo"),
      onPress: () => client.run("undoService", { id }),
    });
  };
};
