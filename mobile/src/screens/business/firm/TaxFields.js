import { taxName } from "@tendbook/domain/features/billing/inputRules.js";
import { sumTaxRates } from "@tendbook/domain/features/billing/taxes.js";
import { taxPercent } from "@tendbook/domain/features/business/inputRules.js";
import { percentOf } from "@tendbook/domain/features/business/invoice.js";
import { optional } from "@tendbook/domain/schema/fieldRules.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FieldPair, SwitchField, TextField } from "../../../components/Fields";

// The form holds each tax on its own, in per cent. A business holds their sum and a list of them.

const oneTax = z.object({ taxName: optional(taxName), taxRate: taxPercent });
const twoTaxes = oneTax.extend({ taxName, secondTaxName: taxName, secondTaxRate: taxPercent });

export const BLANK_TAXES = {
  taxRate: "",
  taxName: "",
  hasSecondTax: false,
  secondTaxRate: "",
  secondTaxName: "",
};

export const toTaxValues = ({ taxRate, taxes }) => {
  const [first, second] = taxes ?? [{ rate: taxRate }];
  return {
    taxRate: percentOf(first.rate),
    taxName: first.name,
    hasSecondTax: Boolean(second),
    secondTaxRate: second && percentOf(second.rate),
    secondTaxName: second?.name,
  };
};

export const toTaxInput = ({ hasSecondTax, ...typed }) => {
  const values = parse(hasSecondTax ? twoTaxes : oneTax, typed);
  const first = { name: values.taxName, rate: values.taxRate };
  const second = { name: values.secondTaxName, rate: values.secondTaxRate };
  const taxes = hasSecondTax ? [first, second] : [first];
  return { taxRate: sumTaxRates(taxes), taxes: first.name ? taxes : null };
};

/** A firm's tax rate. The fields that refine it appear once there is one. */
export default function TaxFields() {
  const { t } = useTranslation();
  const [typedRate, hasSecondTax] = useWatch({ name: ["taxRate", "hasSecondTax"] });
  const isTaxed = hasSecondTax || taxPercent.safeParse(typedRate).data !== "0";
  return (
    <>
      <FieldPair minWidth={120}>
        <TextField name="taxRate" kind="decimal" label={t("firm.taxPercent")} placeholder="0" />
        <TextField
          name="taxName"
          label={t("billing.taxName")}
          placeholder={t("billing.taxNameExample")}
        />
      </FieldPair>
      {isTaxed && (
        <SwitchField
          name="hasSecondTax"
          label={t("billing.secondTax")}
          hint={t("billing.secondTaxHint")}
        />
      )}
      {hasSecondTax && (
        <FieldPair minWidth={120}>
          <TextField name="secondTaxRate" kind="decimal" label={t("billing.secondTaxPercent")} />
          <TextField name="secondTaxName" label={t("billing.secondTaxName")} />
        </FieldPair>
      )}
      {isTaxed && (
        <SwitchField
          name="isLabourTaxed"
          label={t("billing.labourTaxed")}
          hint={t("billing.labourTaxedHint")}
        />
      )}
    </>
  );
}
