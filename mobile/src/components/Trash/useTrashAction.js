import { useTranslation } from "react-i18next";
import { useTrash } from "../../hooks/useTrash";
import { useClose } from "../Page";

/** A header action that moves a record to the trash and closes its screen. See `useTrash`. */
export const useTrashAction = (command, record) => {
  const { t } = useTranslation();
  const trash = useTrash(command, record);
  const close = useClose();
  return {
    icon: "trash-can-outline",
    label: t("common.delete"),
    onPress: () => trash().then(close),
  };
};
