import { useNavigation } from "@react-navigation/native";
import { deriveCopyId } from "@tendbook/domain/features/properties/commands/propertyCopies.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice, PickerSheet } from "../../components/Common";
import { useClient, useRecords } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAction } from "../../hooks/useAction";
import { useFeedback } from "../../hooks/useFeedback";
import { useOwnHomes } from "../../hooks/useOwnHomes";
import { selectHandover } from "../../selectors/handovers";

const isKeptBySeller = (view, { id, propertyId, deletedAt, retiredDate }) => {
  if (deletedAt || retiredDate || !view.get("properties", propertyId)?.soldAt) return false;
  return !selectHandover(view, propertyId, "accepted")?.itemIds.includes(id);
};

const selectCopy = (view, homes, itemId) =>
  homes
    .map((home) => view.get("items", deriveCopyId(home.id, "items", itemId)))
    .find((copy) => copy && !copy.deletedAt);

const toOption = ({ id, name, address }) => ({
  value: id,
  label: name,
  detail: address,
  icon: "home-outline",
});

function CopyNotice({ item }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const { toast } = useFeedback();
  const { switchTo } = useWorkspace();
  const [isPicking, setPicking] = useState(false);
  const homes = useOwnHomes();
  const existingCopy = useRecords(selectCopy, homes, item.id);

  const describeCopy = ({ propertyId }) =>
    t("soldItem.added", { name: homes.find(({ id }) => id === propertyId).name });
  const openCopy = async ({ id, propertyId }) => {
    await switchTo(propertyId);
    navigation.navigate("Item", { id });
  };
  const { run: copyItem, busy } = useAction(async (propertyId) => {
    const copy = await client.online((api) => api.post(`/items/${item.id}/copy`, { propertyId }));
    toast(describeCopy(copy));
    await openCopy(copy);
  });

  if (existingCopy) {
    const open = { label: t("soldItem.open"), onPress: () => openCopy(existingCopy) };
    return <Notice tone="success" title={describeCopy(existingCopy)} actions={[open]} />;
  }
  const action = homes.length
    ? { label: t("soldItem.add"), busy, onPress: () => setPicking(true) }
    : { label: t("soldItem.addHome"), onPress: () => navigation.navigate("PropertyEditor") };
  return (
    <>
      <Notice
        icon="truck-outline"
        title={t("soldItem.question")}
        message={t("soldItem.help")}
        actions={[action]}
      />
      {isPicking && (
        <PickerSheet
          title={t("soldItem.add")}
          options={homes.map(toOption)}
          onPick={copyItem}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

/** On an item that the buyer did not get: offers to copy it to another home, or links to its copy. */
export default function SoldItemNotice({ item }) {
  return useRecords(isKeptBySeller, item) ? <CopyNotice item={item} /> : null;
}
