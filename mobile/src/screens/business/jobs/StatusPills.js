import { listVisits } from "@tendbook/domain/features/visits/visits.js";
import { getLocalPeriod } from "@tendbook/domain/utils/dates.js";
import { useTranslation } from "react-i18next";
import { Pill, SyncMark } from "../../../components/Common";
import { useToday } from "../../../hooks/useToday";
import { STATUS_LOOKS } from "./looks";

/** Marks a scheduled job whose last visit was before today. */
function OverduePill({ job }) {
  const { t } = useTranslation();
  const { start } = getLocalPeriod(useToday(), 1);
  const isOverdue = listVisits(job).at(-1)?.scheduledAt < start;
  return isOverdue && <Pill tone="danger" icon="alert-circle-outline" label={t("week.overdue")} />;
}

export default function StatusPills({ job }) {
  const { id, status, invoiceNumber } = job;
  const { t } = useTranslation();
  return (
    <>
      <Pill {...STATUS_LOOKS[status]} label={t(`job.statuses.${status}`)} />
      {status === "scheduled" && <OverduePill job={job} />}
      {invoiceNumber && <Pill label={invoiceNumber} />}
      <SyncMark id={id} />
    </>
  );
}
