import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useRecords } from "../../context/RecordsContext";
import { selectUnits } from "../../selectors/rentals";
import { Button, PickerSheet } from "../Common";
import { listUnitOptions } from "./UnitRow";

const BUILDING = "building";

/** Whether an item passes the filter's value: none, a unit's id, or the building itself. */
export const isInUnit = (item, value) => !value || (item.unitId ?? BUILDING) === value;

export default function UnitFilter({ propertyId, value, onChange }) {
  const { t } = useTranslation();
  const units = useRecords(selectUnits, propertyId);
  const [picking, setPicking] = useState(false);
  if (!units.length) return null;
  const options = [
    { value: "", label: t("unit.all"), icon: "select-all" },
    { value: BUILDING, label: t("unit.buildingOnly"), icon: "office-building-outline" },
    ...listUnitOptions(units),
  ];
  const chosen = options.find((option) => option.value === value) ?? options[0];
  return (
    <>
      <Button
        kind={value ? "filled" : "tonal"}
        size="small"
        icon="filter-variant"
        label={chosen.label}
        aria-label={`${t("unit.one")}: ${chosen.label}`}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickerSheet
          title={t("unit.choose")}
          options={options}
          value={chosen.value}
          onPick={(picked) => onChange(picked || undefined)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
