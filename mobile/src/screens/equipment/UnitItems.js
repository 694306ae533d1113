import { formatUnit } from "@tendbook/domain/features/rentals/formatUnit.js";
import { useTranslation } from "react-i18next";
import { withRecord } from "../../components/Page";
import { useRecords } from "../../context/RecordsContext";
import { alphabetical, findItems } from "../../selectors/equipment";
import ItemList from "./ItemList";

const selectItems = (view, unitId) => alphabetical(findItems(view, { unitId }));

function UnitItems({ row: { id: unitId, propertyId, label } }) {
  const title = formatUnit(label, useTranslation().i18n.language);
  const items = useRecords(selectItems, unitId);
  return <ItemList title={title} items={items} place={{ propertyId, unitId }} />;
}

export default withRecord("units", UnitItems);
