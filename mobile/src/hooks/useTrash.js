import { useTranslation } from "react-i18next";
import { useClient } from "../context/RecordsContext";
import { useFeedback } from "./useFeedback";

/** Returns a function that runs a record's delete `command`, with any more `input`, and offers to undo it. */
export const useTrash = (command, { id, name, undoCommand = "restoreRecord", input }) => {
  const { t } = useTranslation();
  const client = useClient();
  const { toast } = useFeedback();
  return async () => {
    await client.run(command, { ...input, id });
    toast(t("trash.moved", { name }), {
      label: t("common.undo"),
      onPress: () => client.run(undoCommand, { id }),
    });
  };
};
