import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { describeRepeat, RowCard, TaskRow } from "../../components/Cards";
import { Button, EmptyState } from "../../components/Common";
import { useRecords } from "../../context/RecordsContext";
import { dotted } from "../../hooks/useFormat";
import { selectItemTasks } from "../../selectors/equipment";

export function PlannedRow({ row, ...props }) {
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

export default function ItemPlan({ item, editable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tasks = useRecords(selectItemTasks, item.id);
  return (
    <>
      <RowCard rows={tasks} Row={PlannedRow} />
      {!tasks.length && (
        <EmptyState
          icon="calendar-check-outline"
          title={t("plan.empty")}
          message={editable && t("plan.emptyHelp")}
        />
      )}
      {editable && (
        <Button
          icon="plus"
          label={t(tasks.length ? "plan.addTasks" : "plan.build")}
          onPress={() => navigation.navigate("PlanBuilder", { id: item.id })}
        />
      )}
    </>
  );
}
