import { useTranslation } from "react-i18next";
import { Text } from "../../components/Common";
import { Screen, withRecord } from "../../components/Page";
import { useRecords } from "../../context/RecordsContext";
import { alphabetical, findItems } from "../../selectors/equipment";
import Lifespans from "./Lifespans";
import NoEquipment from "./NoEquipment";
import Spending from "./Spending";

const selectItems = (view, propertyId) => alphabetical(findItems(view, { propertyId }));

function Outlook({ row: property }) {
  const { t } = useTranslation();
  const items = useRecords(selectItems, property.id);
  return (
    <Screen title={t("outlook.title")}>
      {items.length ? (
        <>
          <Text variant="title">{property.name}</Text>
          <Spending items={items} />
          <Lifespans items={items} />
        </>
      ) : (
        <NoEquipment property={property} icon="chart-bar" message={t("outlook.emptyHelp")} />
      )}
    </Screen>
  );
}

export default withRecord("properties", Outlook);
