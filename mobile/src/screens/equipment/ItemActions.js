import { useNavigation } from "@react-navigation/native";
import { getObstacleToWithdrawal } from "@tendbook/domain/features/serviceRequests/status.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, Row } from "../../components/Common";
import { getTenureContext } from "../../components/Properties/tenures";
import { useTrashAction } from "../../components/Trash/useTrashAction";
import { useRecords, useRow, useViewer } from "../../context/RecordsContext";
import { Slot } from "../../context/SlotContext";
import { useFeedback } from "../../hooks/useFeedback";
import { findItems } from "../../selectors/equipment";
import MoveItemsSheet, { selectHasDestination } from "./MoveItemsSheet";

const selectHasOtherItems = (view, propertyId) => findItems(view, { propertyId }).length > 1;

const selectHasWithdrawableRequest = (view, itemId) =>
  view.find("serviceRequests", { itemId }).some((request) => !getObstacleToWithdrawal(request));

/** The rows at the end of an item's Info tab, for those who may edit it. */
export default function ItemActions({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, propertyId } = item;
  const [isMoving, setIsMoving] = useState(false);
  const property = useRow("properties", propertyId);
  const canMove = useRecords(selectHasDestination, useViewer(), propertyId);
  const canMerge = useRecords(selectHasOtherItems, propertyId);
  const trash = useTrashAction("trashItem", { id, name, undoCommand: "restoreItem" });
  const hasRequest = useRecords(selectHasWithdrawableRequest, id);
  const { confirm } = useFeedback();

  // Undo restores the item, but not a visit that was cancelled.
  const deleteItem = async () => {
    const question = {
      title: t("serviceRequest.deleteItemQuestion", { name }),
      message: t("serviceRequest.deleteItemHelp"),
      action: trash.label,
      danger: true,
    };
    if (!hasRequest || (await confirm(question))) await trash.onPress();
  };

  return (
    <Card rows>
      <Slot name="itemLinks" item={item} />
      {canMove && (
        <Row
          icon="home-export-outline"
          title={t("move.action")}
          subtitle={t("move.hint", getTenureContext(property))}
          onPress={() => setIsMoving(true)}
        />
      )}
      {canMerge && (
        <Row
          icon="call-merge"
          title={t("merge.title")}
          subtitle={t("merge.hint")}
          onPress={() => navigation.navigate("MergeItem", { id })}
        />
      )}
      <Row
        icon={trash.icon}
        tone="danger"
        title={trash.label}
        subtitle={t("trash.keeps")}
        trailing={null}
        onPress={deleteItem}
      />
      {isMoving && <MoveItemsSheet items={[item]} onClose={() => setIsMoving(false)} />}
    </Card>
  );
}
