import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { describeRepeat, DuePill, EntryRow, RowCard } from "../../components/Cards";
import { Facts, Headline, Section, SyncMark } from "../../components/Common";
import ItemLink from "../../components/Equipment/ItemLink";
import { Screen, withRecord } from "../../components/Page";
import { useTrashAction } from "../../components/Trash/useTrashAction";
import { useRecords } from "../../context/RecordsContext";
import { useFormat } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/usePermission";
import { selectHistory } from "../../selectors/equipment";
import TaskButtons from "./TaskButtons";

function Task({ row: task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const own = usePermission("edit", task);
  const canLog = usePermission("logWork", task);
  const entries = useRecords(selectHistory, "taskId", task.id);
  const edit = {
    icon: "pencil-outline",
    label: t("task.edit"),
    onPress: () => navigation.navigate("TaskEditor", { id: task.id }),
  };
  const remove = useTrashAction("deleteTask", { id: task.id, name: task.title });

  return (
    <Screen title={t("task.one")} actions={own ? [edit, remove] : []}>
      <Headline
        icon="calendar-sync-outline"
        title={task.title}
        subtitle={t("task.repeats", { how: describeRepeat(t, task) })}
      >
        <DuePill task={task} />
        <SyncMark id={task.id} />
      </Headline>
      {canLog && <TaskButtons task={task} editable={own} />}
      <Facts
        facts={[
          { label: t("task.nextDue"), value: format.date(task.nextDueDate) },
          { label: t("task.supplies"), value: task.supplies },
          own && {
            label: t("task.reminder"),
            value: t("task.remindsBefore", { count: task.leadDays }),
          },
        ]}
      />
      <ItemLink id={task.itemId} />
      {entries.length > 0 && (
        <Section title={t("item.tabs.history")}>
          <RowCard rows={entries} Row={EntryRow} alone />
        </Section>
      )}
    </Screen>
  );
}

export default withRecord("tasks", Task);
