import { useTranslation } from "react-i18next";
import { useConfirmedRun } from "../../hooks/useConfirmedRun";
import { useClose } from "./useClose";

/** A header action that asks, runs a record's delete command, and closes its screen. */
export const useDeleteAction = (command, id, name) => {
  const { t } = useTranslation();
  const confirmedRun = useConfirmedRun();
  const close = useClose();
  const onPress = async () => {
    if (await confirmedRun(command, { id }, { title: t("common.deleteThis", { name }) })) close();
  };
  return { icon: "trash-can-outline", label: t("common.delete"), onPress };
};
