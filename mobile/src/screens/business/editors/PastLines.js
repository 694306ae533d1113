import { useDeferredValue } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, Row } from "../../../components/Common";
import { useRecords } from "../../../context/RecordsContext";
import { useFormat } from "../../../hooks/useFormat";
import { useSearch } from "../../../hooks/useSearch";

const MOST_SHOWN = 3;

const selectPrices = (view, kind, businessId, currency) =>
  view.find("linePrices", { kind, businessId, currency }).sort((a, b) => b.uses - a.uses);

const textOf = ({ description }) => [description];

/** What the firm has charged for before that matches the description so far, at its last price. */
export default function PastLines({ job: { businessId, currency } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { setValue, clearErrors } = useFormContext();
  const [kind, typed, price] = useWatch({ name: ["kind", "description", "unitPrice"] });
  const prices = useRecords(selectPrices, kind, businessId, currency);
  const found = useSearch(prices, useDeferredValue(typed), textOf).slice(0, MOST_SHOWN);
  if (!found.length || (price && typed)) return null;

  const pick = ({ description, unitPrice }) => {
    setValue("description", description, { shouldDirty: true });
    setValue("unitPrice", unitPrice);
    clearErrors();
  };
  return (
    <View>
      {found.map((past) => (
        <Row
          key={past.id}
          leading={<Icon name="history" tone="link" />}
          title={past.description}
          subtitle={t("line.lastPrice", { price: format.money(past.unitPrice, currency) })}
          trailing={null}
          onPress={() => pick(past)}
        />
      ))}
    </View>
  );
}
