import { useNavigation } from "@react-navigation/native";
import { propertyAudience } from "@tendbook/domain/access/audiences.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ENTRY_LOOKS } from "../../components/Cards";
import { Button, Card, Facts, Headline, Photos, Pill, SyncMark } from "../../components/Common";
import MoveRecordSheet from "../../components/Equipment/MoveRecordSheet";
import BillRow from "../../components/Maintenance/BillRow";
import OriginPill from "../../components/Maintenance/OriginPill";
import { Screen, withRecord } from "../../components/Page";
import { useTrashAction } from "../../components/Trash/useTrashAction";
import { useViewer } from "../../context/RecordsContext";
import { Slot } from "../../context/SlotContext";
import { useFormat } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/usePermission";
import ParentLink from "./ParentLink";

function Entry({ row: entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const [isMoving, setIsMoving] = useState(false);
  const look = ENTRY_LOOKS[entry.kind];
  const isAuthor = entry.createdBy === useViewer().user.id;
  // A job's record changes only with the job, but a customer may move or delete their own copy.
  const editable = usePermission(isAuthor ? "logWork" : "edit", entry) && !entry.jobId;
  const removable =
    usePermission("delete", entry) &&
    (!entry.jobId || entry.scope.startsWith(propertyAudience("")));
  const edit = {
    icon: "pencil-outline",
    label: t("entry.edit"),
    onPress: () => navigation.navigate("LogEntry", { id: entry.id }),
  };
  const remove = useTrashAction("deleteService", { id: entry.id, name: entry.summary });

  return (
    <Screen title={t("entry.one")} actions={[editable && edit, removable && remove]}>
      <Headline {...look} title={entry.summary} subtitle={format.dateOf(entry, "date")}>
        <Pill tone={look.tone} label={t(`entry.kinds.${entry.kind}`)} />
        <OriginPill entry={entry} />
        <SyncMark id={entry.id} />
      </Headline>
      <Photos keys={entry.photoKeys ?? []} />
      <Facts
        facts={[
          { label: t("entry.cost"), value: entry.cost && format.moneyOf(entry, "cost") },
          { label: t("entry.provider"), value: entry.provider },
          { label: t("entry.doneBy"), value: entry.doneBy },
          { label: t("common.notes"), value: entry.notes },
        ]}
      />
      {entry.billKey && (
        <Card rows>
          <BillRow mediaKey={entry.billKey} />
        </Card>
      )}
      <Slot name="entryCards" entry={entry} />
      <ParentLink record={entry} />
      {removable && (
        <Button
          kind="tonal"
          icon="file-move-outline"
          label={t("move.toItem")}
          onPress={() => setIsMoving(true)}
        />
      )}
      {isMoving && (
        <MoveRecordSheet command="moveService" record={entry} onClose={() => setIsMoving(false)} />
      )}
    </Screen>
  );
}

export default withRecord("serviceRecords", Entry);
