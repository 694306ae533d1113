import { useTranslation } from "react-i18next";
import { Facts } from "../../components/Common";
import { useFormat } from "../../hooks/useFormat";

export default function ItemFacts({ item }) {
  const { t } = useTranslation();
  const format = useFormat();
  const getDateFact = (field) => ({
    label: t(`item.${field}`),
    value: item[field] && format.dateOf(item, field),
  });
  return (
    <Facts
      facts={[
        { label: t("item.brand"), value: item.brand },
        { label: t("item.model"), value: item.model, code: true },
        { label: t("item.serial"), value: item.serial, code: true },
        getDateFact("installDate"),
        getDateFact("purchaseDate"),
        { label: t("item.price"), value: item.price && format.moneyOf(item, "price") },
        { label: t("common.notes"), value: item.notes },
      ]}
    />
  );
}
