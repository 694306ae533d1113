import { findProduct } from "@tendbook/domain/features/papers/matching.js";
import { isWorkOnlyBill } from "@tendbook/domain/features/papers/proposal.js";
import { useTranslation } from "react-i18next";
import { CheckRow } from "../../components/Common";
import { joinDetails, useFormat } from "../../hooks/useFormat";

const describeTerm = (t, months) =>
  months % 12
    ? t("papers.warrantyMonths", { count: months })
    : t("papers.warrantyYears", { count: months / 12 });

/** What filing `reading` on `item`, or on a property, can add. Each row ticks a field of `values`. */
export default function AdditionRows({ reading, item, values, currency, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { date, price, addsItem } = values;
  const isPurchase = reading.kind === "receipt" && (item ? findProduct(reading, item) : addsItem);
  const hasDate = reading.date.length > 0;
  const describeOld = (value) => value && t("papers.replaces", { value });

  const rowsByField = {
    addsItem: !item &&
      values.itemName && {
        title: t("papers.newItemNamed", { name: values.itemName }),
        subtitle: joinDetails(values.brand, values.model, values.serial),
      },
    setsPurchaseDate: isPurchase &&
      hasDate &&
      date !== item?.purchaseDate && {
        title: date ? t("papers.boughtOn", { date: format.date(date) }) : t("papers.purchaseDate"),
        subtitle: describeOld(item?.purchaseDate && format.dateOf(item, "purchaseDate")),
      },
    setsPrice: isPurchase &&
      price &&
      price !== item?.price && {
        title: t("papers.priced", { price: format.money(price, currency) }),
        subtitle: describeOld(item?.price && format.moneyOf(item, "price")),
      },
    addsWarranty: (item || addsItem) &&
      reading.warrantyMonths &&
      (hasDate || item?.purchaseDate || item?.installDate) && {
        title: describeTerm(t, reading.warrantyMonths),
        subtitle: isWorkOnlyBill(reading) ? t("jobWarranty.work") : undefined,
      },
    addsEntry: values.summary && hasDate && { title: t("papers.entry"), subtitle: values.summary },
  };

  return Object.entries(rowsByField)
    .filter(([, row]) => row)
    .map(([field, row]) => (
      <CheckRow
        key={field}
        {...row}
        checked={values[field]}
        onChange={(checked) => onChange({ [field]: checked })}
      />
    ));
}
