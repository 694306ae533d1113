import { useNavigation, useRoute } from "@react-navigation/native";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, CheckRow, EmptyState, Inline, SearchBox, Text } from "../../../components/Common";
import { ListScreen, withRecord } from "../../../components/Page";
import UnitFilter, { isInUnit } from "../../../components/Rentals/UnitFilter";
import { listUnitOptions } from "../../../components/Rentals/UnitRow";
import { useTenantSharing } from "../../../components/Sharing/useTenantSharing";
import { useRecords } from "../../../context/RecordsContext";
import { useFeedback } from "../../../hooks/useFeedback";
import { joinDetails } from "../../../hooks/useFormat";
import { getSearchFields, useSearch } from "../../../hooks/useSearch";
import { findInUse, selectUnits } from "../../../selectors/rentals";

const selectItems = (view, propertyId, unit) =>
  findInUse(view, { propertyId }).filter((item) => isInUnit(item, unit));

const underHeadings = (t, items, units) => {
  const byUnit = groupBy(items, ({ unitId }) => unitId);
  return [{ value: null, label: t("unit.wholeBuilding") }, ...listUnitOptions(units)]
    .filter(({ value }) => byUnit.has(value))
    .flatMap(({ value, label }) => [
      { id: `heading/${value}`, heading: label },
      ...byUnit.get(value),
    ]);
};

/** Shares or unshares every item in view that is not so already. */
function AllButton({ items, shared, setShared }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const changing = items.filter((item) => item.sharedWithTenant !== shared);
  const count = changing.length;
  const showToast = () =>
    toast(t(shared ? "tenantSharing.nowShared" : "tenantSharing.nowUnshared", { count }), {
      label: t("common.undo"),
      onPress: () => setShared(changing, !shared),
    });
  return (
    <Button
      grow
      kind={shared ? "filled" : "tonal"}
      disabled={!count}
      label={t(shared ? "tenantSharing.shareAll" : "tenantSharing.unshareAll")}
      onPress={() => setShared(changing, shared, showToast)}
    />
  );
}

function TenantSharing({ row: { id: propertyId } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setShared, sheet } = useTenantSharing();
  const { unit } = useRoute().params;
  const [query, setQuery] = useState("");
  const units = useRecords(selectUnits, propertyId);
  const found = useSearch(
    useRecords(selectItems, propertyId, unit),
    useDeferredValue(query),
    getSearchFields("items"),
  );
  const rows = useMemo(() => underHeadings(t, found, units), [t, found, units]);

  const header = (
    <>
      <Text tone="muted">{t("tenantSharing.help")}</Text>
      <SearchBox label={t("search.hint")} value={query} onChange={setQuery} />
      <UnitFilter
        propertyId={propertyId}
        value={unit}
        onChange={(value) => navigation.setParams({ unit: value })}
      />
    </>
  );
  const footer = (
    <Inline>
      <AllButton items={found} setShared={setShared} shared={false} />
      <AllButton items={found} setShared={setShared} shared />
    </Inline>
  );
  const renderRow = (item) => (
    <CheckRow
      title={item.name}
      subtitle={joinDetails(item.brand, item.room)}
      checked={item.sharedWithTenant}
      onChange={(shared) => setShared([item], shared)}
    />
  );

  return (
    <>
      <ListScreen
        title={t("tenantSharing.title")}
        {...{ header, footer, rows, renderRow }}
        empty={
          <EmptyState
            icon="toolbox-outline"
            title={t("search.nothing")}
            message={t("tenantSharing.emptyHelp")}
          />
        }
      />
      {sheet}
    </>
  );
}

export default withRecord("properties", TenantSharing, { capability: "share" });
