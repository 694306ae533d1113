import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { TaskRow } from "../../../components/Cards";
import { EmptyState, Text } from "../../../components/Common";
import { ListScreen, withRecord } from "../../../components/Page";
import { useMaintenanceDue } from "../useFirm";

/** A customer's task, which opens as a new job. A job completes only the tasks of items. */
export function DueRow({ row: task }) {
  const navigation = useNavigation();
  const book = () => navigation.navigate("JobEditor", { taskId: task.id });
  if (!task.itemId) return <TaskRow row={task} />;
  return <TaskRow row={task} trailing={undefined} onPress={book} />;
}

function MaintenanceDue({ row: business }) {
  const { t } = useTranslation();
  const tasks = useMaintenanceDue(business.scope);
  return (
    <ListScreen
      title={t("firm.due")}
      header={tasks.length > 0 && <Text tone="muted">{t("firm.dueHelp")}</Text>}
      rows={tasks}
      renderRow={(row) => <DueRow row={row} />}
      empty={
        <EmptyState
          icon="calendar-check-outline"
          title={t("home.nothingDue")}
          message={t("firm.nothingDueHelp")}
        />
      }
    />
  );
}

export default withRecord("businesses", MaintenanceDue);
