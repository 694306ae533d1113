import { unique } from "@tendbook/domain/utils/lists.js";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { addDatePrecision } from "../../services/labelReadings";
import { ChoiceField } from "../Fields";

/** A choice among the `readings` of "type" or "manufactureDate". With none, it takes no room. */
export default function PrintedFactField({ name, currentValue, readings, onEdit }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!readings.length) return null;

  const isType = name === "type";
  const toOption = (value) => {
    const text = isType
      ? t(`types.${value}`)
      : format.dateOf(addDatePrecision({ [name]: value }), name);
    return { value, label: value === currentValue ? t("scan.keep", { value: text }) : text };
  };
  const options = unique([currentValue, ...readings].filter(Boolean)).map(toOption);
  if (!currentValue) options.push({ value: "", label: t("scan.leaveBlank") });
  return (
    <ChoiceField
      name={name}
      label={t(isType ? "item.type" : "scan.manufactureDate")}
      options={options}
      onChange={onEdit}
    />
  );
}
