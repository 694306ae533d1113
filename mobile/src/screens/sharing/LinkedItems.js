import { findLinkedItems } from "@tendbook/domain/features/sharing/shareUrl.js";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ItemRow } from "../../components/Cards";
import { EmptyState, Loading } from "../../components/Common";
import { ListScreen } from "../../components/Page";
import { useRecords, useSyncStatus } from "../../context/RecordsContext";
import { replaceWithRecord } from "../../navigation/stackRouter";
import { openTab } from "../../navigation/tabs";
import { getSyncProblem } from "../../offline/status";

/** Where a link or sticker leads its owner: to its item, or to a list if it has several. */
export default function LinkedItems({ route, navigation }) {
  const { t } = useTranslation();
  const items = useRecords(findLinkedItems, route.params.tokenHash);
  const connection = useSyncStatus((status) => status.connection);
  const syncProblem = getSyncProblem({ connection });
  const onlyItemId = items.length === 1 ? items[0].id : null;

  useEffect(() => {
    if (onlyItemId) replaceWithRecord(navigation, "Item", { id: onlyItemId });
  }, [navigation, onlyItemId]);

  const notFound = (
    <EmptyState
      icon="link-variant-off"
      title={t("linkedItems.notFound")}
      message={t(syncProblem ? `missing.${syncProblem}` : "linkedItems.notFoundHelp")}
      actions={[{ label: t("missing.home"), onPress: () => openTab(navigation, "Home") }]}
    />
  );

  return (
    <ListScreen
      title={t("linkedItems.title")}
      rows={items}
      renderRow={(item) => (
        <ItemRow row={item} onPress={() => navigation.navigate("Item", { id: item.id })} />
      )}
      empty={connection === "connecting" ? <Loading /> : notFound}
    />
  );
}
