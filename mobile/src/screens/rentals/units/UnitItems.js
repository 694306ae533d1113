import { withRecord } from "../../../components/Page";
import { useRecords } from "../../../context/RecordsContext";
import { alphabetical, findItems } from "../../../selectors/equipment";
import ItemList from "../../equipment/ItemList";
import { useUnitName } from "../useUnitName";

const selectItems = (view, unitId) => alphabetical(findItems(view, { unitId }));

function UnitItems({ row: { id: unitId, propertyId } }) {
  const items = useRecords(selectItems, unitId);
  return <ItemList title={useUnitName(unitId)} items={items} place={{ propertyId, unitId }} />;
}

export default withRecord("units", UnitItems);
