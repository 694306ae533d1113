import { useNavigation } from "@react-navigation/native";
import { getSuggestion } from "@tendbook/domain/features/equipment/catalog/equipment.js";
import { TASKS } from "@tendbook/domain/features/equipment/catalog/tasks.js";
import { getSuggestionKey } from "@tendbook/domain/features/equipment/catalog/taskTitles.js";
import { isRecurring } from "@tendbook/domain/features/maintenance/dueDates.js";
import { isTaskCompleted } from "@tendbook/domain/features/maintenance/taskState.js";
import { useTranslation } from "react-i18next";
import { DuePill, EntryRow, RowCard } from "../../components/Cards";
import { Card, Facts, Headline, Section, SyncMark } from "../../components/Common";
import { describeSchedule, getScheduleIcon } from "../../components/Maintenance/describeSchedule";
import { Screen, withRecord } from "../../components/Page";
import TaskGuidance from "../../components/Setup/TaskGuidance";
import { useTrashAction } from "../../components/Trash/useTrashAction";
import { useRecords, useRow, useViewer } from "../../context/RecordsContext";
import { Slot } from "../../context/SlotContext";
import { useFormat } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/usePermission";
import { selectAssigneeName } from "../../selectors/assignees";
import { selectHistory } from "../../selectors/equipment";
import ParentLink from "./ParentLink";
import TaskButtons from "./TaskButtons";

/** Why and how to do a task that came from the catalog. */
function Guidance({ task }) {
  const item = useRow("items", task.itemId);
  const key = getSuggestionKey(task);
  if (!Object.hasOwn(TASKS, key)) return null;
  return (
    <Card>
      <TaskGuidance suggestion={getSuggestion(item ?? {}, key)} />
    </Card>
  );
}

function Task({ row: task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const own = usePermission("edit", task);
  const canLog = usePermission("logWork", task);
  const entries = useRecords(selectHistory, "taskId", task.id);
  const assigneeName = useRecords(selectAssigneeName, task);
  const { user } = useViewer();
  const isOpen = !isTaskCompleted(task);
  const remindsUser = task.assigneeId ? task.assigneeId === user.id : own;
  const edit = {
    icon: "pencil-outline",
    label: t("task.edit"),
    onPress: () => navigation.navigate("TaskEditor", { id: task.id }),
  };
  const remove = useTrashAction("deleteTask", { id: task.id, name: task.title });

  return (
    <Screen title={t("task.one")} actions={own ? [edit, remove] : []}>
      <Headline
        icon={getScheduleIcon(task)}
        title={task.title}
        subtitle={describeSchedule(t, task)}
      >
        <DuePill task={task} />
        <SyncMark id={task.id} />
      </Headline>
      {canLog && isOpen && <TaskButtons task={task} editable={own} />}
      <Slot name="taskControls" task={task} />
      <Facts
        facts={[
          {
            label: t(isRecurring(task) ? "task.nextDue" : "task.due"),
            value: format.date(task.nextDueDate),
          },
          { label: t("task.assignee"), value: assigneeName },
          { label: t("task.supplies"), value: task.supplies },
          isOpen &&
            remindsUser && {
              label: t("task.reminder"),
              value: t("task.remindsBefore", { count: task.leadDays }),
            },
        ]}
      />
      <Guidance task={task} />
      <ParentLink record={task} />
      {entries.length > 0 && (
        <Section title={t("item.tabs.history")}>
          <RowCard rows={entries} Row={EntryRow} alone />
        </Section>
      )}
    </Screen>
  );
}

export default withRecord("tasks", Task);
