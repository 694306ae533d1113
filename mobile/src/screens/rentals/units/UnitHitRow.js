import UnitRow from "../../../components/Rentals/UnitRow";
import { useRecords, useRow } from "../../../context/RecordsContext";
import { joinDetails } from "../../../hooks/useFormat";
import { describeTenancy, describeUnit, selectOpenTenancies } from "../../../selectors/rentals";

/** A unit in search results, where it names its building. It names its present tenants already. */
export default function UnitHitRow({ row: unit, excerpt, onPress }) {
  const building = useRow("properties", unit.propertyId);
  const title = joinDetails(building?.name, describeUnit(unit.label));
  const tenancies = useRecords(selectOpenTenancies, unit.id);
  const isExcerptShown = tenancies.some((tenancy) => describeTenancy(tenancy).includes(excerpt));
  return (
    <UnitRow row={unit} title={title} excerpt={!isExcerptShown && excerpt} onPress={onPress} />
  );
}
