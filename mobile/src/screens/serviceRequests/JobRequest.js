import { useTranslation } from "react-i18next";
import { Notice, Section } from "../../components/Common";
import { useConfirmedRun } from "../../hooks/useConfirmedRun";
import { useFormat } from "../../hooks/useFormat";
import { REQUEST_ICON } from "./RequestPill";
import SnapshotFacts from "./SnapshotFacts";

/** At the top of a job that its customer asked for, until it is booked, or if they withdrew it. */
export function JobRequestNotice({ job: { id, status, request } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirmedRun = useConfirmedRun();
  if (request?.withdrawnAt) {
    const date = format.day(request.withdrawnAt);
    return <Notice tone="warning" message={t("serviceRequest.withdrawnByCustomer", { date })} />;
  }
  if (!request || status !== "requested") return null;
  const question = {
    title: t("serviceRequest.declineQuestion"),
    message: t("serviceRequest.declineHelp"),
    action: t("serviceRequest.decline"),
  };
  const decline = () => confirmedRun("cancelJob", { id }, question);
  return (
    <Notice
      icon={REQUEST_ICON}
      title={request.preferredTimes && t("serviceRequest.suits", { times: request.preferredTimes })}
      message={t("serviceRequest.customerFollows")}
      actions={[{ kind: "danger", label: question.action, onPress: decline }]}
    />
  );
}

export function JobRequestSection({ file: { job } }) {
  const { t } = useTranslation();
  if (!job.request) return null;
  return (
    <Section title={t("serviceRequest.fromCustomer")}>
      <SnapshotFacts snapshot={job.request} />
    </Section>
  );
}
