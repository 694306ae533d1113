import { useTranslation } from "react-i18next";
import { SelectField } from "../../../components/Fields";
import { useRecords } from "../../../context/RecordsContext";
import { dotted } from "../../../hooks/useFormat";
import { selectServing } from "../../../selectors/rentals";
import { iconOfItem } from "../../../styles/equipmentIcons";

/** The form's `itemId`: one of the items that serve a unit, or none. */
export default function EquipmentField({ propertyId, unitId, hint }) {
  const { t } = useTranslation();
  const items = useRecords(selectServing, propertyId, unitId);
  if (!items.length) return null;
  const toOption = (item) => ({
    value: item.id,
    label: item.name,
    detail: dotted(!item.unitId && t("unit.wholeBuilding"), item.room),
    icon: iconOfItem(item),
  });
  const options = [{ value: "", label: t("problem.noItem"), icon: "wall" }, ...items.map(toOption)];
  return <SelectField name="itemId" label={t("tabs.Equipment")} hint={hint} options={options} />;
}
