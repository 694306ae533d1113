import { describeMonths } from "@tendbook/domain/features/reports/templates/describeStatement.js";
import { sortedBy, unique } from "@tendbook/domain/utils/lists.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SelectField } from "../../../components/Fields";
import { useReportWording } from "../../../hooks/useReportWording";

const COMMON_MONTHS = [1, 3, 6, 12, 24, 36, 60, 72, 84, 120, 144, 180, 240, 300];

/**
 * A warranty's length in months. Blank means none or, where the firm has `defaultMonths`, those;
 * none is then "0".
 */
export default function WarrantyField({ name, defaultMonths, ...props }) {
  const { t } = useTranslation();
  const wording = useReportWording();
  const value = useWatch({ name });
  const describe = (months) => describeMonths(months, wording.t);
  const lengths = sortedBy(unique([...COMMON_MONTHS, Number(value)]).filter(Boolean), Number);
  const options = [
    defaultMonths && {
      value: "",
      label: t("jobWarranty.firmDefault", { length: describe(defaultMonths) }),
    },
    { value: defaultMonths || value === "0" ? "0" : "", label: t("jobWarranty.none") },
    ...lengths.map((months) => ({ value: String(months), label: describe(months) })),
  ];
  return <SelectField name={name} options={options.filter(Boolean)} {...props} />;
}
