import { isOpen, isSigned } from "@tendbook/domain/features/business/jobStatus.js";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Common";
import { useSyncStatus } from "../../../context/RecordsContext";
import { Slot } from "../../../context/SlotContext";
import ChangesSinceSigning from "../report/ChangesSinceSigning";
import SigningLinkStatus from "../signing/SigningLinkStatus";
import RefusedChangesNotice from "./RefusedChangesNotice";

const isUnsent = (outbox, job) =>
  outbox.some(
    ({ name, input, failure }) =>
      ["signJob", "invoiceJob"].includes(name) && input.id === job.id && !failure,
  );

/** How a job's changes, signature, invoice and report stand. */
export default function JobNotices({ file }) {
  const { job } = file;
  const { t } = useTranslation();
  const unsent = useSyncStatus(({ outbox }) => isUnsent(outbox, job));
  const invoiced = job.status === "invoiced";
  return (
    <>
      <RefusedChangesNotice job={job} />
      {unsent && isSigned(job) && (
        <Notice
          tone="success"
          icon="cellphone-check"
          title={t("jobSignature.savedHere")}
          message={t(invoiced ? "invoice.numberToCome" : "jobSignature.savedHereHelp")}
        />
      )}
      {isOpen(job) && job.signatureKey && !isSigned(job) && (
        <Notice
          tone="warning"
          title={t("jobSignature.neededAgain")}
          message={t("errors.signature_outdated")}
        />
      )}
      <SigningLinkStatus job={job} />
      {isOpen(job) && isSigned(job) && <ChangesSinceSigning job={job} />}
      <Slot name="jobReportNotices" job={job} />
      {invoiced && <Slot name="jobPayments" file={file} />}
      <Slot name="jobFollowUps" job={job} />
    </>
  );
}
