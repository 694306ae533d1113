import { useTranslation } from "react-i18next";
import { Text } from "../../components/Common";
import { Screen, withRecord } from "../../components/Page";
import { useRecords } from "../../context/RecordsContext";
import { usePermission } from "../../hooks/usePermission";
import { alphabetical, findItems } from "../../selectors/equipment";
import Lifespans from "./Lifespans";
import NoEquipment from "./NoEquipment";
import Spending from "./Spending";

const selectItems = (view, propertyId) => alphabetical(findItems(view, { propertyId }));

const selectHasHistory = (view, propertyId) =>
  view.find("serviceRecords", { propertyId }).length > 0;

function Outlook({ row: property }) {
  const { t } = useTranslation();
  const items = useRecords(selectItems, property.id);
  const hasHistory = useRecords(selectHasHistory, property.id);
  const seesCosts = usePermission("readAll", property);
  return (
    <Screen title={t("outlook.title")}>
      {items.length || (seesCosts && hasHistory) ? (
        <>
          <Text variant="title">{property.name}</Text>
          {seesCosts && <Spending propertyId={property.id} items={items} />}
          {items.length > 0 && <Lifespans items={items} />}
        </>
      ) : (
        <NoEquipment property={property} icon="chart-bar" message={t("outlook.emptyHelp")} />
      )}
    </Screen>
  );
}

export default withRecord("properties", Outlook);
