import { useNavigation } from "@react-navigation/native";
import { isTaxable } from "@tendbook/domain/features/business/invoice.js";
import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { LINE_ICONS } from "../../components/Billing/lineIcons";
import { EmptyState, Row, SearchBox, SyncMark } from "../../components/Common";
import { ListScreen, withRecord } from "../../components/Page";
import { useRecords } from "../../context/RecordsContext";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/usePermission";
import { useSearch } from "../../hooks/useSearch";
import { getPriceTexts } from "../../selectors/billing";
import { alphabetical } from "../../selectors/equipment";

const selectPrices = (view, businessId) =>
  alphabetical(view.find("linePrices", { businessId }), ({ description }) => description);

/** Labour comes first, since a firm has few rates and many parts. */
const groupByKind = (prices, t) =>
  ["labour", "part"].flatMap((kind) => {
    const rows = prices.filter((price) => price.kind === kind);
    return rows.length ? [{ heading: t(`priceList.kinds.${kind}`) }, ...rows] : [];
  });

export function PriceRow({ row: price }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = usePermission("administer", price);
  const amount = useFormat().money(price.unitPrice, price.currency);
  return (
    <Row
      icon={LINE_ICONS[price.kind]}
      title={price.description}
      subtitle={joinDetails(amount, !isTaxable(price) && t("billing.untaxed"))}
      onPress={canEdit && (() => navigation.navigate("PriceEditor", { id: price.id }))}
    >
      <SyncMark id={price.id} />
    </Row>
  );
}

function PriceList({ row: business }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState("");
  const canEdit = usePermission("administer", business);
  const prices = useRecords(selectPrices, business.id);
  const matches = useSearch(prices, useDeferredValue(query), getPriceTexts);
  const rows = useMemo(() => groupByKind(matches, t), [matches, t]);

  const hasPrices = prices.length > 0;
  const add = canEdit && {
    label: t("priceList.add"),
    onPress: () => navigation.navigate("PriceEditor", { businessId: business.id }),
  };
  const importSheet = canEdit && {
    icon: "table-arrow-down",
    label: t("priceList.import"),
    onPress: () => navigation.navigate("PriceImport", { id: business.id }),
  };
  const empty = hasPrices
    ? { icon: "magnify", title: t("search.nothing") }
    : {
        icon: "tag-multiple-outline",
        title: t("priceList.empty"),
        message: t("priceList.emptyHelp"),
        actions: [add, importSheet],
      };
  return (
    <ListScreen
      title={t("priceList.title")}
      actions={[hasPrices && importSheet]}
      header={
        hasPrices && <SearchBox label={t("priceList.search")} value={query} onChange={setQuery} />
      }
      rows={rows}
      renderRow={(price) => <PriceRow row={price} />}
      empty={<EmptyState {...empty} />}
      fab={hasPrices && add}
    />
  );
}

export default withRecord("businesses", PriceList);
