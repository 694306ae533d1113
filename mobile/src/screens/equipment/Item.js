import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Headline, Notice, Pill, SyncMark, Tabs } from "../../components/Common";
import { describeKind } from "../../components/Equipment/describeKind";
import AccessPill from "../../components/Members/AccessPill";
import { Screen, withRecord } from "../../components/Page";
import { useClient, useRow } from "../../context/RecordsContext";
import { joinDetails } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/usePermission";
import { usePlaceName } from "../../hooks/usePlaceName";
import CoverPhoto from "./CoverPhoto";
import ItemDocuments from "./ItemDocuments";
import ItemHistory from "./ItemHistory";
import ItemInfo from "./ItemInfo";
import ItemPlan from "./ItemPlan";

const PARTS = {
  info: ItemInfo,
  documents: ItemDocuments,
  maintenance: ItemPlan,
  history: ItemHistory,
};

function Item({ row: item }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const { params } = useRoute();
  const { id } = item;
  const own = usePermission("edit", item);
  const property = useRow("properties", item.propertyId);
  const editable = own && !item.deletedAt;
  const tab = Object.keys(PARTS).find((name) => name === params?.tab) ?? "info";
  const Part = PARTS[tab];
  const planRests = tab === "maintenance" && Boolean(item.retiredDate);

  const kind = describeKind(t, item);
  const tabs = Object.keys(PARTS).map((value) => ({ value, label: t(`item.tabs.${value}`) }));
  const edit = {
    icon: "pencil-outline",
    label: t("item.edit"),
    onPress: () => navigation.navigate("ItemEditor", { id }),
  };
  const share = {
    icon: "share-variant-outline",
    label: t("share.action"),
    onPress: () => navigation.navigate("Share", { itemId: id }),
  };
  const restore = { label: t("trash.restore"), onPress: () => client.run("restoreItem", { id }) };

  return (
    <Screen title={item.room ?? property?.name} actions={editable ? [share, edit] : []}>
      <Headline
        leading={<CoverPhoto item={item} editable={editable} />}
        title={item.name}
        subtitle={joinDetails(item.brand, kind !== item.name && kind, usePlaceName(item))}
      >
        {!own && <AccessPill propertyId={item.propertyId} />}
        {item.retiredDate && (
          <Pill icon="archive-outline" tone="neutral" label={t("item.retired")} />
        )}
        <SyncMark id={id} />
      </Headline>
      {item.deletedAt && (
        <Notice tone="warning" message={t("trash.holdsThis")} actions={own ? [restore] : []} />
      )}
      <Tabs options={tabs} value={tab} onChange={(value) => navigation.setParams({ tab: value })} />
      <Part item={item} editable={editable && !planRests} />
    </Screen>
  );
}

export default withRecord("items", Item);
