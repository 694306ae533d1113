import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card, Row } from "../../../components/Common";
import { useRecords } from "../../../context/RecordsContext";
import { openTab } from "../../../navigation/tabs";
import { selectUnitItems } from "../../../selectors/rentals";

/** Links to a unit's equipment and, if `editable`, to its tasks, sharing and copying. */
export default function UnitLinks({ unit: { id, propertyId }, editable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useRecords(selectUnitItems, id);
  const count = items.length;
  const shared = items.filter(({ sharedWithTenant }) => sharedWithTenant).length;
  return (
    <Card rows>
      <Row
        icon="toolbox-outline"
        title={t("tabs.Equipment")}
        subtitle={t("unit.items", { count })}
        onPress={() => navigation.navigate("UnitItems", { id })}
      />
      {editable && count > 0 && (
        <>
          <Row
            icon="calendar-check-outline"
            title={t("tabs.Tasks")}
            onPress={() => openTab(navigation, "Tasks", { place: propertyId, unit: id })}
          />
          <Row
            icon="eye-outline"
            title={t("tenantSharing.title")}
            subtitle={t("tenantSharing.count", { shared, total: count })}
            onPress={() => navigation.navigate("TenantSharing", { id: propertyId, unit: id })}
          />
          <Row
            icon="content-copy"
            title={t("copying.title")}
            onPress={() => navigation.navigate("CopyEquipment", { id })}
          />
        </>
      )}
    </Card>
  );
}
