import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useRecords } from "../../context/RecordsContext";
import { joinDetails } from "../../hooks/useFormat";
import { useParentLabel } from "../../hooks/useParentLabel";
import { usePermission } from "../../hooks/usePermission";
import { useToday } from "../../hooks/useToday";
import { selectAssigneeName } from "../../selectors/assignees";
import { IconButton, Row, SyncMark } from "../Common";
import SwipeRow from "../Common/SwipeRow";
import DuePill from "./DuePill";
import { useMarkDone } from "./useMarkDone";

/** Formats a task's interval, as in "every 90 days" or "every 3 years". */
export const describeRepeat = (t, { intervalMonths, intervalDays }) => {
  const yearCount = intervalMonths ? intervalMonths / 12 : intervalDays / 365;
  if (Number.isInteger(yearCount)) return t("task.everyYears", { count: yearCount });
  return intervalMonths
    ? t("task.everyMonths", { count: intervalMonths })
    : t("task.everyDays", { count: intervalDays });
};

/** Its button opens the log form, and a swipe marks the task done. `trailing` replaces both. */
export default function TaskRow({ row: task, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const parent = useParentLabel(task);
  const subtitle = joinDetails(parent.label, useRecords(selectAssigneeName, task));
  const today = useToday();
  const markDone = useMarkDone(task, today);
  const canMarkDone = usePermission("logWork", task) && !("trailing" in props);
  const markDoneButton = canMarkDone && (
    <IconButton
      tinted
      icon="check"
      label={t("task.markThisDone", { title: task.title })}
      onPress={() => navigation.navigate("LogEntry", { taskId: task.id })}
    />
  );
  return (
    <SwipeRow
      icon="check"
      label={t("task.markDone")}
      enabled={canMarkDone && task.lastDoneDate !== today}
      onSwipe={markDone}
    >
      <Row
        icon={parent.icon}
        title={task.title}
        subtitle={subtitle}
        trailing={markDoneButton}
        onPress={() => navigation.navigate("Task", { id: task.id })}
        {...props}
      >
        <DuePill task={task} />
        <SyncMark id={task.id} />
      </Row>
    </SwipeRow>
  );
}
