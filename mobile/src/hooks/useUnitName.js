import { formatUnit } from "@tendbook/domain/features/rentals/formatUnit.js";
import { useTranslation } from "react-i18next";
import { useRow } from "../context/RecordsContext";
import { joinDetails } from "./useFormat";

/** As in "Maple Court · Unit 101". */
export const useUnitName = (unitId) => {
  const { i18n } = useTranslation();
  const unit = useRow("units", unitId);
  const building = useRow("properties", unit?.propertyId);
  return joinDetails(building?.name, unit && formatUnit(unit.label, i18n.language));
};
