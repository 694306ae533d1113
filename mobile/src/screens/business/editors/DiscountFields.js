import { taxPercent } from "@tendbook/domain/features/business/inputRules.js";
import { amountOf, isDiscount } from "@tendbook/domain/features/business/invoice.js";
import { sumDecimals } from "@tendbook/domain/utils/money.js";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldPair, TextField } from "../../../components/Fields";
import { useRecords } from "../../../context/RecordsContext";
import { useFormat } from "../../../hooks/useFormat";

const selectChargedAmount = (view, jobId) => {
  const charges = view.find("jobLines", { jobId }).filter((line) => !isDiscount(line));
  return sumDecimals(charges.map(amountOf)).toFixed(2);
};

/** A discount is typed with no sign, which a decimal keypad lacks. A percentage fills in its amount. */
export default function DiscountFields({ job, isNew }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { setValue, clearErrors } = useFormContext();
  const chargedAmount = useRecords(selectChargedAmount, job.id);
  const applyPercent = (typed) => {
    const { data: rate } = taxPercent.safeParse(typed);
    const amount = Number(rate) ? amountOf({ quantity: rate, unitPrice: chargedAmount }) : "";
    setValue("unitPrice", amount);
    clearErrors();
  };
  return (
    <>
      <TextField name="description" label={t("line.description")} selectTextOnFocus />
      <FieldPair minWidth={120}>
        <TextField
          name="unitPrice"
          kind="decimal"
          label={t("payment.amount")}
          unit={job.currency}
          autoFocus={isNew}
          onChange={() => setValue("percent", "")}
        />
        <TextField
          name="percent"
          kind="decimal"
          label={t("discount.percent")}
          hint={t("discount.percentHint", { amount: format.money(chargedAmount, job.currency) })}
          onChange={applyPercent}
        />
      </FieldPair>
    </>
  );
}
