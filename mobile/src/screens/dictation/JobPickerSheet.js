import { listPermittedScopes } from "@tendbook/domain/access/permissions.js";
import { useTranslation } from "react-i18next";
import { PickerSheet } from "../../components/Common";
import { useRecords, useViewer } from "../../context/RecordsContext";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { newestJobsFirst } from "../../selectors/business";
import { canTakeRecording } from "../../services/recordings";

const selectJobs = (view, viewer) => {
  const jobs = view.find("jobs", { scope: listPermittedScopes(viewer, "edit") });
  return newestJobsFirst(jobs.filter(canTakeRecording)).map((job) => ({
    job,
    customer: view.get("customers", job.customerId),
  }));
};

export default function JobPickerSheet({ onPick, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const options = useRecords(selectJobs, useViewer()).map(({ job, customer }) => ({
    value: job.id,
    label: customer?.name,
    detail: joinDetails(format.day(job.scheduledAt ?? job.createdAt), job.problem),
  }));
  return (
    <PickerSheet title={t("dictation.move")} options={options} onPick={onPick} onClose={onClose} />
  );
}
