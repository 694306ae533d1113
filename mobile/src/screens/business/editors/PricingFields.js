import { taxPercent } from "@tendbook/domain/features/business/inputRules.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { CurrencyField, FieldPair, TextField } from "../../../components/Fields";

const typedPricing = z.looseObject({ taxRate: taxPercent.optional() });

/** A form holds `taxRate` in per cent. These are its values with the rate as commands take it. */
export const withTaxRate = (values) => parse(typedPricing, values);

export default function PricingFields({ hint }) {
  const { t } = useTranslation();
  return (
    <FieldPair>
      <CurrencyField />
      <TextField
        name="taxRate"
        kind="decimal"
        label={t("firm.taxPercent")}
        placeholder="0"
        hint={hint}
      />
    </FieldPair>
  );
}
