import { useTranslation } from "react-i18next";
import { withRecord } from "../../components/Page";
import { useRecords } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { alphabetical, findItemsAt } from "../../selectors/equipment";
import ItemList from "./ItemList";

const selectItems = (view, workspaces, id) => alphabetical(findItemsAt(view, workspaces, id));

export function Equipment() {
  const { t } = useTranslation();
  const { workspace, workspaces } = useWorkspace();
  const items = useRecords(selectItems, workspaces, workspace.id);
  return (
    <ItemList title={t("tabs.Equipment")} items={items} place={{ propertyId: workspace.id }} />
  );
}

export const PropertyItems = withRecord("properties", function ItemsOf({ row: property }) {
  const items = useRecords(selectItems, useWorkspace().workspaces, property.id);
  return <ItemList title={property.name} items={items} place={{ propertyId: property.id }} />;
});
