import { unique } from "@tendbook/domain/utils/lists.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, Row } from "../../components/Common";
import { useClient } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";
import { joinDetails } from "../../hooks/useFormat";
import { getMovableTarget } from "../../offline/retarget";
import EditEntrySheet, { listEditableFields } from "./EditEntrySheet";
import RetargetSheet from "./RetargetSheet";

const useDiscard = (entry) => {
  const { t } = useTranslation();
  const client = useClient();
  const { confirm, toast } = useFeedback();
  return async () => {
    const dependents = await client.listDependents(entry);
    const names = joinDetails(...unique(dependents.map(({ name }) => t(`commands.${name}`))));
    const count = dependents.length;
    const question = {
      title: t("outbox.discardQuestion"),
      message: count > 0 ? t("outbox.discardWith", { count, names }) : t("common.cannotUndo"),
      action: t("form.discard"),
      danger: true,
    };
    if (!(await confirm(question))) return;
    if (!(await client.discard(entry))) toast(t("outbox.alreadySent"));
  };
};

/** What can be done about an outbox entry. One that is only waiting can be discarded. */
export default function EntryActions({ entry }) {
  const { t } = useTranslation();
  const client = useClient();
  const discard = useDiscard(entry);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const isParked = Boolean(entry.failure);
  return (
    <>
      <Card rows>
        {isParked && (
          <Row
            icon="refresh"
            title={t("common.retry")}
            trailing={null}
            onPress={() => client.retry(entry)}
          />
        )}
        {isParked && listEditableFields(entry).length > 0 && (
          <Row
            icon="pencil-outline"
            title={t("outbox.edit")}
            onPress={() => setOpenSheet("edit")}
          />
        )}
        {isParked && getMovableTarget(entry) && (
          <Row
            icon="file-move-outline"
            title={t("outbox.retarget")}
            subtitle={t("outbox.retargetHelp")}
            onPress={() => setOpenSheet("retarget")}
          />
        )}
        <Row
          icon="trash-can-outline"
          tone="danger"
          title={t("form.discard")}
          trailing={null}
          onPress={discard}
        />
      </Card>
      {openSheet === "edit" && <EditEntrySheet entry={entry} onClose={closeSheet} />}
      {openSheet === "retarget" && <RetargetSheet entry={entry} onClose={closeSheet} />}
    </>
  );
}
