import { urgencyOn } from "@tendbook/domain/features/maintenance/dueDates.js";
import { isTaskCompleted } from "@tendbook/domain/features/maintenance/taskState.js";
import { daysBetween } from "@tendbook/domain/utils/dates.js";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useToday } from "../../hooks/useToday";
import { Pill } from "../Common";

export default function DuePill({ task }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const days = daysBetween(today, task.nextDueDate);

  if (isTaskCompleted(task)) {
    const label = t("task.doneOn", { date: format.date(task.lastDoneDate) });
    return <Pill tone="success" icon="check" label={label} />;
  }
  if (!task.active) return <Pill tone="neutral" icon="pause" label={t("task.paused")} />;
  if (days < 0)
    return (
      <Pill
        tone="danger"
        icon="alert-circle-outline"
        label={t("task.overdueBy", { count: -days })}
      />
    );
  if (urgencyOn(today)(task.nextDueDate) === "later") {
    return (
      <Pill
        icon="calendar-outline"
        label={t("task.dueOn", { date: format.date(task.nextDueDate) })}
      />
    );
  }
  return (
    <Pill
      tone="warning"
      icon="clock-outline"
      label={days ? t("task.dueIn", { count: days }) : t("task.dueToday")}
    />
  );
}
