import { useTranslation } from "react-i18next";
import { useRecords } from "../../context/RecordsContext";
import { joinDetails } from "../../hooks/useFormat";
import { selectAssigneeName } from "../../selectors/assignees";
import { TaskRow } from "../Cards";
import { describeSchedule, getScheduleIcon } from "./describeSchedule";

export default function PlannedRow({ row, ...props }) {
  const { t } = useTranslation();
  const assigneeName = useRecords(selectAssigneeName, row);
  return (
    <TaskRow
      row={row}
      icon={getScheduleIcon(row)}
      subtitle={joinDetails(describeSchedule(t, row), row.supplies, assigneeName)}
      {...props}
    />
  );
}
