import { inLineOrder } from "@tendbook/domain/features/business/invoice.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { useTranslation } from "react-i18next";
import { Loading } from "../../../components/Common";
import { Missing, Screen } from "../../../components/Page";
import { useRecords } from "../../../context/RecordsContext";
import { useFetched } from "../../../hooks/useFetched";

const toFile = (job, rowsOf) => {
  const oldestFirst = (table) => sortedBy(rowsOf(table), ({ createdAt }) => createdAt);
  return {
    job,
    lines: inLineOrder(rowsOf("jobLines")),
    work: rowsOf("jobWork"),
    quotes: rowsOf("quotes"),
    checklists: rowsOf("jobChecklists"),
    notes: oldestFirst("jobNotes"),
    signatures: oldestFirst("jobSignatures"),
    invoices: oldestFirst("invoices"),
    payments: oldestFirst("payments"),
  };
};

const selectFile = (view, jobId) => {
  const job = view.get("jobs", jobId);
  return job && toFile(job, (table) => view.find(table, { jobId }));
};

/**
 * Like `withRecord`, for a component that takes a job with all its rows as `file`. A job that has
 * left the device is fetched from the server.
 */
export const withJobFile = (Detail) =>
  function JobScreen({ route, id = route.params?.id, ...props }) {
    const { t } = useTranslation();
    const held = useRecords(selectFile, id);
    const { data, error } = useFetched(!held && `/jobs/${encodeURIComponent(id)}/file`);
    // One that is not archived was deleted here a moment ago, or comes with the next sync.
    const fetched = data?.jobs[0].archived && toFile(data.jobs[0], (table) => data[table]);
    const file = held ?? fetched;
    if (file) return <Detail key={id} file={file} route={route} {...props} />;
    if (data || error) return <Missing />;
    return (
      <Screen title={t("job.one")}>
        <Loading />
      </Screen>
    );
  };
