import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Headline, Notice, Row, Text, Toggle } from "../../components/Common";
import { Screen, withRecord } from "../../components/Page";
import DisclosureSection from "../../components/Sharing/DisclosureSection";
import { useDraftChoices } from "../../components/Sharing/useChoices";
import OfflineNotice from "../../components/Sync/OfflineNotice";
import { useRecords } from "../../context/RecordsContext";
import { usePdf } from "../../hooks/usePdf";
import { findItems } from "../../selectors/equipment";
import { selectPropertyDisclosures } from "../../selectors/sharing";
import { INVENTORY_ICON } from "./Inventory";
import NoEquipment from "./NoEquipment";

const ICON = "book-open-page-variant-outline";

const SHARE = { recipient: "handbook" };

const selectCount = (view, propertyId) => findItems(view, { propertyId }).length;

const selectHasOwnRecords = (view, propertyId) =>
  ["tasks", "serviceRecords"].some((table) => view.find(table, { propertyId }).length > 0);

function Handbook({ row: property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sharePdf = usePdf();
  const { id, name } = property;
  const count = useRecords(selectCount, id);
  const hasOwnRecords = useRecords(selectHasOwnRecords, id);
  const [costs, setCosts] = useState(false);
  const choices = useDraftChoices();
  const disclosures = useRecords(selectPropertyDisclosures, id, SHARE);
  const title = t("handbook.title");

  if (!count && !hasOwnRecords) {
    return (
      <Screen title={title}>
        <NoEquipment property={property} icon={ICON} message={t("handbook.help")} />
      </Screen>
    );
  }

  const make = () =>
    sharePdf(
      `/properties/${id}/handbook`,
      `${title} - ${name}.pdf`,
      { costs },
      { disclosures: choices.listDecisions(disclosures) },
    );
  const footer = (
    <>
      <OfflineNotice />
      <Button icon="file-pdf-box" label={t("handbook.make")} onPress={make} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <Headline icon={ICON} title={name} subtitle={t("handbook.items", { count })} />
      <Text tone="muted">{t("handbook.help")}</Text>
      <Card rows>
        <Row
          icon={INVENTORY_ICON}
          title={t("inventory.title")}
          subtitle={t("inventory.hint")}
          onPress={() => navigation.navigate("Inventory", { id })}
        />
      </Card>
      <Card>
        <Toggle
          label={t("handbook.costs")}
          hint={t("handbook.costsHint")}
          value={costs}
          onChange={setCosts}
        />
      </Card>
      <Notice icon="eye-off-outline" message={t("handbook.leftOut")} />
      {!costs && <DisclosureSection destination="handbook" {...{ disclosures, choices }} />}
    </Screen>
  );
}

export default withRecord("properties", Handbook, { capability: "printHandbook" });
