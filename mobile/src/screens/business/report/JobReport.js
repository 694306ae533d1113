import { isOpen } from "@tendbook/domain/features/business/jobStatus.js";
import { selectSheet } from "@tendbook/domain/features/reports/reportSheet.js";
import { useTranslation } from "react-i18next";
import { Card, Headline, Notice, Pill } from "../../../components/Common";
import { Screen, withRecord } from "../../../components/Page";
import { useRecords } from "../../../context/RecordsContext";
import { Slot } from "../../../context/SlotContext";
import { useFormat } from "../../../hooks/useFormat";
import { useToday } from "../../../hooks/useToday";
import Logo from "../firm/Logo";
import JobNotices from "../job/JobNotices";
import NextSteps from "../job/NextSteps";
import { withJobFile } from "../job/withJobFile";
import JobRow from "../jobs/JobRow";
import ChangesSinceSigning from "./ChangesSinceSigning";
import ReportPreview from "./ReportPreview";

/** The invoice `invoiceId`, or else the job's current one, or else a preview of its first. */
function Report({ file, route, invoiceId = route?.params.invoiceId }) {
  const { job, invoices } = file;
  const { t } = useTranslation();
  const format = useFormat();
  const invoice = invoices.find(({ id }) => id === (invoiceId ?? job.invoiceId));
  const content = useRecords(selectSheet, job, invoice, useToday());
  const { firm, totals, currency } = content;
  const isPreview = !invoice && isOpen(job);

  return (
    <Screen
      title={t("jobReport.title")}
      footer={isPreview && <NextSteps job={job} />}
      footerKey={job.status}
    >
      <Headline
        leading={<Logo mediaKey={firm.logoKey} />}
        title={invoice?.number ?? t("jobReport.unnumbered")}
        subtitle={firm.name}
      >
        <Pill label={format.money(totals.total, currency)} />
        {invoice && (
          <Pill tone="neutral" icon="calendar-outline" label={format.date(invoice.issueDate)} />
        )}
      </Headline>
      {invoice?.voidedAt ? (
        <>
          <Notice
            tone="warning"
            icon="cancel"
            title={t("invoice.void")}
            message={t("invoice.voidedOn", { date: format.day(invoice.voidedAt) })}
          />
          <Slot name="reportActions" job={job} invoice={invoice} />
        </>
      ) : (
        <JobNotices file={file} />
      )}
      <ReportPreview
        content={content}
        signatureNotice={!isPreview && <ChangesSinceSigning job={job} invoice={invoice} />}
      />
      <Card rows>
        <JobRow row={job} />
      </Card>
    </Screen>
  );
}

const JobReport = withJobFile(Report);

export default JobReport;

export const Invoice = withRecord("invoices", function InvoiceReport({ row }) {
  return <JobReport id={row.jobId} invoiceId={row.id} />;
});
