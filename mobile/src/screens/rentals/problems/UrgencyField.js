import { URGENCIES } from "@tendbook/domain/features/rentals/problemTimeline.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "../../../components/Fields";

export default function UrgencyField() {
  const { t } = useTranslation();
  const urgency = useWatch({ name: "urgency" });
  const options = URGENCIES.map((value) => ({ value, label: t(`urgency.levels.${value}`) }));
  return (
    <ChoiceField
      name="urgency"
      label={t("urgency.label")}
      hint={t(`urgency.hints.${urgency}`)}
      options={options.reverse()}
    />
  );
}
