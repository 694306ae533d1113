import {
  DOCUMENT_TYPES,
  EQUIPMENT_DOCUMENT_TYPES,
} from "@tendbook/domain/features/equipment/entities/documents.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCurrency } from "../../hooks/useCurrency";
import { DOCUMENT_ICONS } from "../../styles/equipmentIcons";
import { ChoiceField, DateField, FieldPair, TextField } from "../Fields";

export const BLANK_DOCUMENT = { name: "", type: "", date: "", seller: "", amount: "" };

/** What can be typed about a document of `parent`. `currency` is that of an amount it has already. */
export default function DocumentFields({ parent, currency, nameHint }) {
  const { t } = useTranslation();
  const [type, seller, amount] = useWatch({ name: ["type", "seller", "amount"] });
  const propertyCurrency = useCurrency(parent?.propertyId);
  // The fields stay once they are in view, so that emptying one does not take it away.
  const [isPurchase, setIsPurchase] = useState(false);
  if (!isPurchase && (type === "receipt" || seller || amount)) setIsPurchase(true);
  const options = DOCUMENT_TYPES.filter(
    (value) => !parent?.item || value === type || EQUIPMENT_DOCUMENT_TYPES.includes(value),
  ).map((value) => ({ value, label: t(`document.types.${value}`), icon: DOCUMENT_ICONS[value] }));
  return (
    <>
      <ChoiceField name="type" label={t("item.type")} options={options} />
      <TextField name="name" label={t("common.name")} hint={nameHint} />
      {isPurchase && (
        <FieldPair>
          <TextField name="seller" label={t("document.seller")} />
          <TextField
            name="amount"
            kind="decimal"
            label={t("document.amount")}
            unit={currency ?? propertyCurrency}
          />
        </FieldPair>
      )}
      <DateField name="date" label={t("entry.date")} />
    </>
  );
}
