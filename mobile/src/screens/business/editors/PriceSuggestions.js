import { isTaxable } from "@tendbook/domain/features/business/invoice.js";
import { useDeferredValue } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { View } from "react-native";
import { LINE_ICONS } from "../../../components/Billing/lineIcons";
import { Icon, Row } from "../../../components/Common";
import { useRecords } from "../../../context/RecordsContext";
import { useFormat } from "../../../hooks/useFormat";
import { useSearch } from "../../../hooks/useSearch";
import { getPriceTexts, selectPricesByUse } from "../../../selectors/billing";

const MAX_SUGGESTIONS = 3;

/** The listed prices that match the description so far, or the most used of the line's kind. */
export default function PriceSuggestions({ job: { businessId, currency } }) {
  const format = useFormat();
  const { setValue, clearErrors } = useFormContext();
  const [kind, description, unitPrice] = useWatch({ name: ["kind", "description", "unitPrice"] });
  const prices = useRecords(selectPricesByUse, businessId, currency);
  const suggestions = useSearch(prices, useDeferredValue(description), getPriceTexts)
    .filter((price) => description || price.kind === kind)
    .slice(0, MAX_SUGGESTIONS);
  if (!suggestions.length || (unitPrice && description)) return null;

  const applyPrice = (price) => {
    setValue("kind", price.kind);
    setValue("description", price.description, { shouldDirty: true });
    setValue("unitPrice", price.unitPrice);
    setValue("taxable", isTaxable(price));
    clearErrors();
  };
  return (
    <View>
      {suggestions.map((price) => (
        <Row
          key={price.id}
          leading={<Icon name={LINE_ICONS[price.kind]} tone="link" />}
          title={price.description}
          subtitle={format.money(price.unitPrice, currency)}
          trailing={null}
          onPress={() => applyPrice(price)}
        />
      ))}
    </View>
  );
}
