import { useNavigation } from "@react-navigation/native";
import { isOpen } from "@tendbook/domain/features/business/jobStatus.js";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../../components/Cards";
import { Headline, Section } from "../../../components/Common";
import { Screen } from "../../../components/Page";
import { useRow } from "../../../context/RecordsContext";
import { Slot } from "../../../context/SlotContext";
import { STATUS_LOOKS } from "../jobs/looks";
import StatusPills from "../jobs/StatusPills";
import InvoiceRow from "../report/InvoiceRow";
import JobActions from "./JobActions";
import JobEquipment from "./JobEquipment";
import JobLines from "./JobLines";
import JobNotes from "./JobNotes";
import JobNotices from "./JobNotices";
import JobPhotos from "./JobPhotos";
import JobSignatures from "./JobSignatures";
import JobVisit from "./JobVisit";
import NextSteps from "./NextSteps";
import { WorkWarrantyPill } from "./WarrantyPills";
import { withJobFile } from "./withJobFile";

function Job({ file }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { job, invoices } = file;
  const customer = useRow("customers", job.customerId);
  const edit = {
    icon: "pencil-outline",
    label: t("job.edit"),
    onPress: () => navigation.navigate("JobEditor", { id: job.id }),
  };

  return (
    <Screen
      title={t("job.one")}
      actions={[isOpen(job) && edit]}
      footer={<NextSteps job={job} />}
      footerKey={job.status}
    >
      <Headline {...STATUS_LOOKS[job.status]} title={customer?.name} subtitle={job.problem}>
        <StatusPills job={job} />
        <WorkWarrantyPill file={file} />
      </Headline>
      <JobNotices file={file} />
      <JobVisit job={job} customer={customer} />
      <JobEquipment file={file} />
      <JobLines file={file} />
      <Slot name="jobQuotes" job={job} quotes={file.quotes} />
      <JobNotes file={file} />
      <JobPhotos job={job} />
      <JobSignatures file={file} />
      {invoices.length > 0 && (
        <Section title={t("records.kinds.invoices")}>
          <RowCard rows={invoices} Row={InvoiceRow} alone />
        </Section>
      )}
      <JobActions file={file} />
    </Screen>
  );
}

export default withJobFile(Job);
