import { formatUnit } from "@tendbook/domain/features/rentals/formatUnit.js";
import { useTranslation } from "react-i18next";
import { useRecords } from "../context/RecordsContext";
import { useWorkspace } from "../context/WorkspaceContext";
import { selectPlace } from "../selectors/equipment";
import { joinDetails } from "./useFormat";

/** Where an item stands. Someone with a single home needs no telling which. */
export const usePlaceName = (item) => {
  const { i18n } = useTranslation();
  const { workspaces } = useWorkspace();
  const { customer, property, unit } = useRecords(selectPlace, item);
  return joinDetails(
    customer ?? (workspaces.length > 1 && property),
    unit && formatUnit(unit, i18n.language),
  );
};
