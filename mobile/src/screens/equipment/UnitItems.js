import { withRecord } from "../../components/Page";
import { useRecords } from "../../context/RecordsContext";
import { useUnitName } from "../../hooks/useUnitName";
import { alphabetical, findItems } from "../../selectors/equipment";
import ItemList from "./ItemList";

const selectItems = (view, unitId) => alphabetical(findItems(view, { unitId }));

function UnitItems({ row: { id: unitId, propertyId } }) {
  const items = useRecords(selectItems, unitId);
  return <ItemList title={useUnitName(unitId)} items={items} place={{ propertyId, unitId }} />;
}

export default withRecord("units", UnitItems);
