import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { FormContext } from "./Form";

/**
 * Returns a hint for as long as the field `name` holds an approximate `value` of the form's record,
 * which its input can only show as exact. `formatValue` is `dateOf` or `moneyOf`.
 */
export const usePrecisionHint = (name, value, formatValue) => {
  const { t } = useTranslation();
  const record = useContext(FormContext)?.form.record;
  if (!record?.precision?.[name] || value !== record[name]) return undefined;
  return t("form.approximate", { value: formatValue(record, name) });
};
