import { useTranslation } from "react-i18next";
import { dotted } from "../../hooks/useFormat";
import { describeRepeat, TaskRow } from "../Cards";

export default function PlannedRow({ row, ...props }) {
  const { t } = useTranslation();
  return (
    <TaskRow
      row={row}
      icon="calendar-sync-outline"
      subtitle={dotted(t("task.repeats", { how: describeRepeat(t, row) }), row.supplies)}
      {...props}
    />
  );
}
