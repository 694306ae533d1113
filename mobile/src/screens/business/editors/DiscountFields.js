import { sumCharges } from "@tendbook/domain/features/billing/discounts.js";
import { taxPercent } from "@tendbook/domain/features/business/inputRules.js";
import { amountOf } from "@tendbook/domain/features/business/invoice.js";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldPair, TextField } from "../../../components/Fields";
import { useFormat } from "../../../hooks/useFormat";

/** A discount is typed with no sign, which a decimal keypad lacks. A percentage fills in its amount. */
export default function DiscountFields({ job, lines, isNew }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { setValue, clearErrors } = useFormContext();
  const chargedAmount = sumCharges(lines);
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
        {isNew && Number(chargedAmount) > 0 && (
          <TextField
            name="percent"
            kind="decimal"
            label={t("discount.percent")}
            hint={t("discount.percentHint", { amount: format.money(chargedAmount, job.currency) })}
            onChange={applyPercent}
          />
        )}
      </FieldPair>
    </>
  );
}
