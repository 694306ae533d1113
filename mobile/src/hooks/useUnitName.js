import { useTranslation } from "react-i18next";
import { useRow } from "../context/RecordsContext";
import { dotted } from "./useFormat";

/** As in "Maple Court · Unit 101". */
export const useUnitName = (unitId) => {
  const { t } = useTranslation();
  const unit = useRow("units", unitId);
  const building = useRow("properties", unit?.propertyId);
  return dotted(building?.name, unit && t("item.unit", { label: unit.label }));
};
