import { useTranslation } from "react-i18next";
import { useRecords } from "../context/RecordsContext";
import { useWorkspace } from "../context/WorkspaceContext";
import { selectPlace } from "../selectors/equipment";
import { dotted } from "./useFormat";

/** Where an item stands. Someone with a single home needs no telling which. */
export const usePlaceName = (item) => {
  const { t } = useTranslation();
  const { workspaces } = useWorkspace();
  const { customer, property, unit } = useRecords(selectPlace, item);
  return dotted(
    customer ?? (workspaces.length > 1 && property),
    unit && t("item.unit", { label: unit }),
  );
};
