import UnitRow from "../../../components/Rentals/UnitRow";
import { useRow } from "../../../context/RecordsContext";
import { dotted } from "../../../hooks/useFormat";
import { describeUnit } from "../../../selectors/rentals";

/** A unit in search results, where it names its building. */
export default function UnitHitRow({ row: unit, onPress }) {
  const building = useRow("properties", unit.propertyId);
  const title = dotted(building?.name, describeUnit(unit.label));
  return <UnitRow row={unit} title={title} onPress={onPress} />;
}
