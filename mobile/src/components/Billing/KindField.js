import { isTaxedByDefault } from "@tendbook/domain/features/billing/taxes.js";
import { LINE_KINDS } from "@tendbook/domain/features/business/inputRules.js";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "../Fields";
import { LINE_ICONS } from "./lineIcons";

/** Part or labour. A change also sets the form's `taxable` to what `business` does for that kind. */
export default function KindField({ business }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const options = LINE_KINDS.map((value) => ({
    value,
    icon: LINE_ICONS[value],
    label: t(`line.kinds.${value}`),
  }));
  return (
    <ChoiceField
      name="kind"
      label={t("line.kind")}
      options={options}
      onChange={(kind) => setValue("taxable", isTaxedByDefault(business, kind))}
    />
  );
}
