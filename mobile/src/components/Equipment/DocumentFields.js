import {
  DOCUMENT_TYPES,
  EQUIPMENT_DOCUMENT_TYPES,
} from "@tendbook/domain/features/equipment/entities/documents.js";
import { listLikelyDates } from "@tendbook/domain/features/papers/dateQuestion.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCurrency } from "../../hooks/useCurrency";
import { useFormat } from "../../hooks/useFormat";
import { DOCUMENT_ICONS } from "../../styles/equipmentIcons";
import { ChoiceField, DateField, TextField } from "../Fields";
import SuggestionChips from "./SuggestionChips";

export const BLANK_DOCUMENT = { name: "", type: "", date: "", seller: "", amount: "" };

/**
 * What can be typed about a document of `parent`. `currency` is that of an amount it has already,
 * and `suggestions` are the `{ seller, date, total }` that were read on it.
 */
export default function DocumentFields({ parent, currency, nameHint, suggestions }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [type, seller, amount, date] = useWatch({ name: ["type", "seller", "amount", "date"] });
  const asksDate = !date && listLikelyDates(suggestions?.date ?? []).length > 1;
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
        <>
          <TextField name="seller" label={t("document.seller")} />
          <SuggestionChips
            name="seller"
            label={t("document.suggestedSellers")}
            values={suggestions?.seller}
          />
          <TextField
            name="amount"
            kind="decimal"
            label={t("document.amount")}
            unit={currency ?? propertyCurrency}
          />
          <SuggestionChips
            name="amount"
            label={t("document.suggestedAmounts")}
            values={suggestions?.total}
          />
        </>
      )}
      <DateField name="date" label={t("entry.date")} hint={asksDate && t("document.whichDate")} />
      <SuggestionChips
        name="date"
        label={t("document.suggestedDates")}
        values={suggestions?.date}
        formatValue={format.date}
      />
    </>
  );
}
