import { findServedMembership } from "@tendbook/domain/features/rentals/taskReports.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice, Section } from "../../../components/Common";
import { DateField, FormSheet, useRecordForm } from "../../../components/Fields";
import { checkWorkDate } from "../../../components/Maintenance/checkWorkDate";
import { useClient, useRecords, useRow, useViewer } from "../../../context/RecordsContext";
import { useWorkspace } from "../../../context/WorkspaceContext";
import { useFormat } from "../../../hooks/useFormat";
import { useToday } from "../../../hooks/useToday";
import { selectDeclinedReport, selectOpenReports } from "./selectors";
import TaskReportCard from "./TaskReportCard";

const MAX_HOME_CARDS = 3;

function ReportDoneSheet({ task, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const today = useToday();
  const form = useRecordForm("reportDone", { date: "" }, { id: task.id, date: today });
  const save = ({ date }) => {
    checkWorkDate(date, today);
    return client.run("reportTaskDone", { taskId: task.id, date });
  };
  return (
    <FormSheet
      form={form}
      title={task.title}
      saveLabel={t("problem.send")}
      onSave={save}
      onClose={onClose}
    >
      <DateField name="date" label={t("taskReport.date")} hint={t("taskReport.hint")} />
    </FormSheet>
  );
}

function ReportDoneButton({ task }) {
  const { t } = useTranslation();
  const format = useFormat();
  const declinedReport = useRecords(selectDeclinedReport, task);
  const hasOpenReport = useRecords(selectOpenReports, "taskId", task.id).length > 0;
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      {declinedReport && (
        <Notice
          tone="warning"
          message={t("taskReport.wasDeclined", { date: format.date(declinedReport.date) })}
        />
      )}
      {!hasOpenReport && (
        <Button icon="check" label={t("taskReport.report")} onPress={() => setIsReporting(true)} />
      )}
      {isReporting && <ReportDoneSheet task={task} onClose={() => setIsReporting(false)} />}
    </>
  );
}

/** On a task: a tenant says here that it is done, and the landlord answers. */
export function TaskReportControls({ task }) {
  const reports = useRecords(selectOpenReports, "taskId", task.id);
  const membership = findServedMembership(useViewer(), useRow("items", task.itemId));
  return (
    <>
      {reports.map((report) => (
        <TaskReportCard key={report.id} report={report} alone />
      ))}
      {membership && <ReportDoneButton task={task} />}
    </>
  );
}

/** On Home. Each report that is answered makes room for the next. */
export function OpenTaskReports() {
  const { t } = useTranslation();
  const { scopes, sold } = useWorkspace().workspace;
  const reports = useRecords(selectOpenReports, "scope", scopes);
  if (sold || !reports.length) return null;
  return (
    <Section title={t("taskReport.count", { count: reports.length })}>
      {reports.slice(0, MAX_HOME_CARDS).map((report) => (
        <TaskReportCard key={report.id} report={report} />
      ))}
    </Section>
  );
}
