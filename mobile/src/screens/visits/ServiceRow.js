import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { TaskRow } from "../../components/Cards";
import DuePill from "../../components/Cards/DuePill";
import { Inline, Pill, Row } from "../../components/Common";
import { useRecords } from "../../context/RecordsContext";
import { useFormat } from "../../hooks/useFormat";
import { useParentLabel } from "../../hooks/useParentLabel";
import { selectReminderState } from "../../selectors/servicesDue";

const REMINDER_LOOKS = {
  queued: { tone: "brand", icon: "email-fast-outline" },
  sent: { tone: "success", icon: "email-check-outline" },
  failed: { tone: "danger", icon: "email-alert-outline" },
  unsubscribed: { tone: "neutral", icon: "email-off-outline" },
};

function ReminderPill({ task }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, sentAt } = useRecords(selectReminderState, task) ?? {};
  if (!status) return null;
  const label = t(`serviceReminder.statuses.${status}`, { date: sentAt && format.day(sentAt) });
  return <Pill {...REMINDER_LOOKS[status]} label={label} />;
}

function ItemServiceRow({ task }) {
  const navigation = useNavigation();
  const { icon, label } = useParentLabel(task);
  const book = () => navigation.navigate("JobEditor", { taskId: task.id });
  return (
    <Row icon={icon} title={task.title} subtitle={label} onPress={book}>
      <Inline>
        <DuePill task={task} />
        <ReminderPill task={task} />
      </Inline>
    </Row>
  );
}

/** A customer's task, which opens as a new job. A job completes only the tasks of items. */
function ServiceRow({ row: { task } }) {
  return task.itemId ? <ItemServiceRow task={task} /> : <TaskRow row={task} />;
}

export default memo(ServiceRow);
