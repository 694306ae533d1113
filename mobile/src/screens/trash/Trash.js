import { TRASH_DAYS } from "@tendbook/domain/features/trash/retention.js";
import { DAY, shiftInstant } from "@tendbook/domain/utils/dates.js";
import { useTranslation } from "react-i18next";
import { EmptyState, IconButton, Row, Text } from "../../components/Common";
import { ListScreen } from "../../components/Page";
import { useClient, useRecords, useViewer } from "../../context/RecordsContext";
import { useConfirmedRun } from "../../hooks/useConfirmedRun";
import { useFeedback } from "../../hooks/useFeedback";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/usePermission";
import { usePlaceName } from "../../hooks/usePlaceName";
import { selectTrashRows } from "./trashRows";

const NO_PARENT = {};

function TrashedRow({ row: { id, name, icon, kind, parent, deletedAt, commands } }) {
  const { t } = useTranslation();
  const client = useClient();
  const confirmedRun = useConfirmedRun();
  const { toast } = useFeedback();
  const isItem = parent?.id === id;
  const canPurge = usePermission("administer", parent) || !parent;
  const subtitle = joinDetails(kind, !isItem && parent?.name, usePlaceName(parent ?? NO_PARENT));
  const date = useFormat().day(shiftInstant(deletedAt, TRASH_DAYS * DAY));

  const restore = async () => {
    await client.run(commands.restore, { id });
    toast(t("trash.restored", { name }));
  };
  const purge = () =>
    confirmedRun(
      commands.purge,
      { id },
      {
        title: t("common.deleteThis", { name }),
        message: t(isItem ? "trash.purgeHelp" : "common.cannotUndo"),
      },
    );

  const buttons = (
    <>
      <IconButton
        tinted
        icon="restore"
        label={t("trash.restoreThis", { name })}
        onPress={restore}
      />
      {canPurge && (
        <IconButton
          icon="delete-forever-outline"
          tone="danger"
          label={t("trash.purgeThis", { name })}
          onPress={purge}
        />
      )}
    </>
  );
  return (
    <Row icon={icon} title={name} subtitle={subtitle} trailing={buttons}>
      <Text variant="small" tone="muted">
        {t("trash.until", { date })}
      </Text>
    </Row>
  );
}

export default function Trash() {
  const { t } = useTranslation();
  const rows = useRecords(selectTrashRows, useViewer(), t);
  const empty = (
    <EmptyState icon="trash-can-outline" title={t("trash.empty")} message={t("trash.emptyHelp")} />
  );
  return (
    <ListScreen
      title={t("trash.title")}
      rows={rows}
      renderRow={(row) => <TrashedRow row={row} />}
      empty={empty}
    />
  );
}
