import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SelectField } from "../../../components/Fields";
import { useRecords } from "../../../context/RecordsContext";
import { joinDetails } from "../../../hooks/useFormat";
import { selectServing } from "../../../selectors/rentals";
import { iconOfItem } from "../../../styles/equipmentIcons";

/** The form's `itemId`: one of the items that serve a unit, a `replacedItem`, or none. */
export default function EquipmentField({ propertyId, unitId, replacedItem, hint }) {
  const { t } = useTranslation();
  const items = useRecords(selectServing, propertyId, unitId).concat(replacedItem ?? []);
  const isUnanswered = useWatch({ name: "itemId" }) === null;
  if (!items.length && !isUnanswered) return null;
  const toOption = (item) => ({
    value: item.id,
    label: item.name,
    detail: joinDetails(
      item.retiredDate && t("problem.replaced"),
      unitId && !item.unitId && t("unit.wholeBuilding"),
      item.room,
    ),
    icon: iconOfItem(item),
  });
  const options = [{ value: "", label: t("problem.noItem"), icon: "wall" }, ...items.map(toOption)];
  return <SelectField name="itemId" label={t("tabs.Equipment")} hint={hint} options={options} />;
}
