import { ARCHIVE_DAYS } from "@tendbook/domain/features/business/jobStatus.js";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../../components/Cards";
import { Notice, Section, Text } from "../../../components/Common";
import { useRecords } from "../../../context/RecordsContext";
import { useFetched } from "../../../hooks/useFetched";
import { newestJobsFirst } from "../../../selectors/business";
import JobRow from "../jobs/JobRow";

const getArchived = async (api, path, after) => {
  const { rows, next } = await api.get(path, { after });
  const rest = next ? await getArchived(api, path, next) : [];
  return [...rows.filter(({ archived }) => archived), ...rest];
};

const selectJobs = (view, customerId, archived = []) =>
  newestJobsFirst([
    ...view.find("jobs", { customerId }),
    ...archived.filter(({ id }) => !view.get("jobs", id)),
  ]);

/** A customer's jobs on this device, and with a connection the older ones too. */
export default function CustomerJobs({ customer }) {
  const { t } = useTranslation();
  const { data, error } = useFetched(`/jobs?customerId=${customer.id}`, getArchived);
  const jobs = useRecords(selectJobs, customer.id, data);
  return (
    <Section title={t("tabs.Jobs")}>
      <RowCard rows={jobs} Row={JobRow} alone />
      {!jobs.length && <Text tone="muted">{t("customer.noJobs")}</Text>}
      {error && !error.isRefusal && (
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          message={t("job.olderOffline", { days: ARCHIVE_DAYS })}
        />
      )}
    </Section>
  );
}
