import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { TRASH_DAYS } from "@tendbook/domain/features/trash/retention.js";
import { DAY, shiftInstant } from "@tendbook/domain/utils/dates.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { useTranslation } from "react-i18next";
import { EmptyState, IconButton, Row } from "../../components/Common";
import { ListScreen } from "../../components/Page";
import { useClient, useRecords, useViewer } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useConfirmedRun } from "../../hooks/useConfirmedRun";
import { useFeedback } from "../../hooks/useFeedback";
import { useFormat } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/usePermission";
import { iconOfItem } from "../../styles/equipmentIcons";

const selectTrash = (view, scope) =>
  sortedBy(
    view.find("items", { scope, deletedAt: { not: null } }),
    ({ deletedAt }) => deletedAt,
  ).reverse();

function TrashedRow({ item }) {
  const { t } = useTranslation();
  const client = useClient();
  const confirmedRun = useConfirmedRun();
  const { toast } = useFeedback();
  const { id, name } = item;
  const canPurge = isPermitted(useViewer(), "administer", item);
  const date = useFormat().day(shiftInstant(item.deletedAt, TRASH_DAYS * DAY));

  const restore = async () => {
    await client.run("restoreItem", { id });
    toast(t("trash.restored", { name }));
  };
  const purge = () =>
    confirmedRun(
      "purgeItem",
      { id },
      { title: t("common.deleteThis", { name }), message: t("trash.purgeHelp") },
    );

  const buttons = usePermission("edit", item) && (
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
    <Row
      icon={iconOfItem(item)}
      title={name}
      subtitle={t("trash.until", { date })}
      trailing={buttons}
    />
  );
}

export default function Trash() {
  const { t } = useTranslation();
  const items = useRecords(selectTrash, useWorkspace().workspace.scopes);
  const empty = (
    <EmptyState icon="trash-can-outline" title={t("trash.empty")} message={t("trash.keeps")} />
  );
  return (
    <ListScreen
      title={t("trash.title")}
      rows={items}
      renderRow={(item) => <TrashedRow item={item} />}
      empty={empty}
    />
  );
}
