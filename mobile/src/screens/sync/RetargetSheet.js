import { listPermittedScopes } from "@tendbook/domain/access/permissions.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { useTranslation } from "react-i18next";
import { PickerSheet } from "../../components/Common";
import { useClient, useRecords, useViewer } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { getRowLabel, listLineage } from "../../offline/entries";
import { countCompanions, getMovableTarget } from "../../offline/retarget";

/** The rows that could take `entry`: those of the same customer or home first, then the newest. */
const selectTargets = (view, viewer, entry) => {
  const { table, id, capability } = getMovableTarget(entry);
  const contextIds = entry.context.records.map((record) => record.id);
  const targets = view
    .find(table, { scope: listPermittedScopes(viewer, capability) })
    .filter((row) => row.id !== id && !row.deletedAt)
    .map((row) => {
      const [, ...ancestors] = listLineage(view.get, table, row).map((one) => one.row);
      return { row, parent: ancestors[0] };
    });
  const getRank = ({ row, parent }) =>
    `${Number(contextIds.includes(parent?.id))} ${row.createdAt}`;
  return sortedBy(targets, getRank).reverse();
};

export default function RetargetSheet({ entry, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const format = useFormat();
  const { confirm, toast } = useFeedback();
  const options = useRecords(selectTargets, useViewer(), entry).map(({ row, parent }) => {
    const date = row.date
      ? format.dateOf(row, "date")
      : row.scheduledAt && format.day(row.scheduledAt);
    const [label = format.day(row.createdAt), ...details] = [
      getRowLabel(row),
      parent && getRowLabel(parent),
      row.room,
      date,
    ].filter(Boolean);
    return { value: row.id, label, detail: joinDetails(...details) };
  });

  const send = async (targetId) => {
    const { label, detail } = options.find(({ value }) => value === targetId);
    const count = countCompanions(
      client.status.get().outbox.filter(({ failure }) => failure),
      entry,
    );
    const question = {
      title: t("outbox.retargetQuestion", { name: joinDetails(label, detail) }),
      message: count > 0 ? t("outbox.retargetWith", { count }) : undefined,
      action: t("outbox.send"),
    };
    if (!(await confirm(question))) return;
    await client.retargetEntry(entry, targetId);
    toast(t("outbox.retargeted", { name: label }));
  };

  return (
    <PickerSheet title={t("outbox.retarget")} options={options} onPick={send} onClose={onClose} />
  );
}
