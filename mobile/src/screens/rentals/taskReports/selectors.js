import {
  isAwaitingAnswer,
  isReportCovered,
} from "@tendbook/domain/features/rentals/taskReports.js";
import { latestFirst } from "../../../selectors/rentals";

/** Returns the reports that wait for a landlord and whose `field` is `value`, newest first. */
export const selectOpenReports = (view, field, value) =>
  latestFirst(view.find("taskReports", { [field]: value, status: "pending" })).filter((report) => {
    const task = view.get("tasks", report.taskId);
    return isAwaitingAnswer(report, task) && !view.get("items", task.itemId)?.deletedAt;
  });

/** Returns the last report of `task` if it was declined and the task has not been done since. */
export const selectDeclinedReport = (view, task) => {
  const [report] = latestFirst(view.find("taskReports", { taskId: task.id }));
  return report?.status === "declined" && !isReportCovered(report, task) ? report : null;
};
