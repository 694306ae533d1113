import { useTranslation } from "react-i18next";
import { withRecord } from "../../components/Page";
import { useRecords } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { alphabetical, findItems } from "../../selectors/equipment";
import ItemList from "./ItemList";

const selectItems = (view, field, value) => alphabetical(findItems(view, { [field]: value }));

export function Equipment() {
  const { t } = useTranslation();
  const { workspace } = useWorkspace();
  const items = useRecords(selectItems, "scope", workspace.scopes);
  return (
    <ItemList title={t("tabs.Equipment")} items={items} place={{ propertyId: workspace.id }} />
  );
}

export const PropertyItems = withRecord("properties", function ItemsOf({ row: property }) {
  const items = useRecords(selectItems, "propertyId", property.id);
  return <ItemList title={property.name} items={items} place={{ propertyId: property.id }} />;
});
