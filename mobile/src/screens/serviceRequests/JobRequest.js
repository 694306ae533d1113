import { toCompactKey } from "@tendbook/domain/features/search/search.js";
import { useTranslation } from "react-i18next";
import { Notice, Section } from "../../components/Common";
import { useRow } from "../../context/RecordsContext";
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
      actions={[{ kind: "plain", label: question.action, onPress: decline }]}
    />
  );
}

/** One of two spellings may add the town. */
const isSameAddress = (first, second) =>
  toCompactKey(first).includes(toCompactKey(second)) ||
  toCompactKey(second).includes(toCompactKey(first));

/** The customer may have moved since the report that ties their home to the job's site. */
export function JobAddressNotice({ job: { propertyId, startedAt, request } }) {
  const { t } = useTranslation();
  const site = useRow("properties", request && propertyId);
  const address = request?.address;
  if (startedAt || !address || !site?.address || isSameAddress(address, site.address)) return null;
  return <Notice tone="warning" message={t("serviceRequest.otherAddress", { address })} />;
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
