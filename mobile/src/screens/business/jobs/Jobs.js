import { readInvoiceNumber } from "@tendbook/domain/features/business/invoice.js";
import { ARCHIVE_DAYS } from "@tendbook/domain/features/business/jobStatus.js";
import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, EmptyState, SearchBox, Text } from "../../../components/Common";
import { ListScreen, Split, useOpenRow } from "../../../components/Page";
import { useRecords } from "../../../context/RecordsContext";
import { useWorkspace } from "../../../context/WorkspaceContext";
import { useFetched } from "../../../hooks/useFetched";
import { joinDetails } from "../../../hooks/useFormat";
import {
  newestJobsFirst,
  selectClosedJobs,
  selectReportJobLists,
} from "../../../selectors/business";
import Job from "../job/Job";
import InvoiceRow from "../report/InvoiceRow";
import { useFirmScope, useIsAdmin, useStartupJobLists } from "../useFirm";
import { useJobSearch } from "../useFirmSearch";
import JobListChoice, { LISTS } from "./JobListChoice";
import JobRow from "./JobRow";
import { QUEUE_ICONS } from "./looks";

const ICON = "clipboard-text-outline";

// Closed jobs far outnumber the rest, so they are read only when asked for.
const selectList = (view, list, startupLists, reportLists, scope) => {
  if (list === "closed") return selectClosedJobs(view, scope);
  return startupLists[list] ?? newestJobsFirst(reportLists[list]);
};

/** An old or voided invoice, which no job on this device is known by. */
function InvoiceOnServer({ query, jobs, onOpen }) {
  const { workspace } = useWorkspace();
  const number = readInvoiceNumber(query);
  const unknown = number && !jobs.some(({ invoiceNumber }) => invoiceNumber === number);
  const { data } = useFetched(unknown && `/businesses/${workspace.id}/invoices/${number}`);
  if (!data) return null;
  return (
    <Card rows>
      <InvoiceRow row={data} onPress={() => onOpen(data.jobId)} />
    </Card>
  );
}

export default function Jobs({ route, navigation }) {
  const { t } = useTranslation();
  const scope = useFirmScope();
  const usual = useIsAdmin({ scope }) ? "open" : "mine";
  const list = LISTS.find((name) => name === route.params?.list) ?? usual;
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed).trim();
  const startupLists = useStartupJobLists(scope);
  const reportLists = useRecords(selectReportJobLists, scope);
  const jobLists = { ...startupLists, ...reportLists };
  const listed = useRecords(selectList, list, startupLists, reportLists, scope);
  const found = useJobSearch(scope, query);
  const { open, openId } = useOpenRow("Job");
  const rows = query ? found : listed;
  const hasJobs = jobLists.open.length > 0 || rows.length > 0;

  const choose = (value) => {
    setTyped("");
    navigation.setParams({ list: value });
  };
  const header = (
    <>
      <SearchBox label={t("job.search")} value={typed} onChange={setTyped} />
      <JobListChoice lists={jobLists} value={query ? null : list} onChange={choose} />
      {query ? (
        <InvoiceOnServer query={query} jobs={found} onOpen={open} />
      ) : (
        <Text variant="label" tone="muted">
          {joinDetails(t(`job.lists.${list}`), t("job.count", { count: listed.length }))}
        </Text>
      )}
    </>
  );
  const empty = query
    ? { icon: "magnify", title: t("job.noMatch"), message: t("firm.searchHelp") }
    : { icon: QUEUE_ICONS[list] ?? ICON, title: t("job.none"), message: t(`job.listHelp.${list}`) };
  const aboutOlder = (query || list === "closed") && (
    <Text variant="small" tone="muted" center>
      {t("job.older", { days: ARCHIVE_DAYS })}
    </Text>
  );

  return (
    <Split
      detail={openId && <Job id={openId} />}
      hint={hasJobs && { icon: ICON, title: t("job.choose") }}
    >
      <ListScreen
        title={t("tabs.Jobs")}
        header={header}
        rows={rows}
        renderRow={(row) => (
          <JobRow row={row} selected={row.id === openId} onPress={() => open(row.id)} />
        )}
        empty={<EmptyState {...empty} />}
        after={aboutOlder}
        fab={{ label: t("job.add"), onPress: () => navigation.navigate("JobEditor") }}
      />
    </Split>
  );
}
