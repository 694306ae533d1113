import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EntryRow, RowCard } from "../../components/Cards";
import { Notice } from "../../components/Common";
import { useVisitFormat } from "../../components/Visits/useVisitFormat";
import { useRecords, useRow } from "../../context/RecordsContext";
import { usePermission } from "../../hooks/usePermission";
import RequestLink from "./RequestLink";
import { useIsUnsent } from "./RequestPill";
import { getRecipientName } from "./selectors";
import Submission from "./Submission";

const selectDelivery = (view, jobId) => jobId && view.find("deliveries", { jobId })[0];

function Waiting({ request }) {
  const { t } = useTranslation();
  const canShare = usePermission("share", request);
  if (useIsUnsent(request)) {
    const message = t("serviceRequest.unsent", { name: getRecipientName(request) });
    return <Notice icon="cloud-upload-outline" message={message} />;
  }
  if (!canShare) return null;
  return request.email ? (
    <RequestLink request={request} />
  ) : (
    <Notice message={t("serviceRequest.waitingHelp")} />
  );
}

function Booking({ request: { startedAt, scheduledAt } }) {
  const { t } = useTranslation();
  const visitFormat = useVisitFormat();
  if (!startedAt) return null;
  const title =
    scheduledAt > startedAt &&
    t("serviceRequest.bookedFor", { time: visitFormat.start(scheduledAt) });
  return <Notice title={title} message={t("serviceRequest.startedHelp")} />;
}

function Outcome({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entry = useRow("serviceRecords", request.serviceRecordId);
  const delivery = useRecords(selectDelivery, request.jobId);
  if (entry) return <RowCard rows={[entry]} Row={EntryRow} alone />;
  if (!request.jobId || delivery?.status === "claimed") return null;
  if (!delivery) return <Notice message={t("serviceRequest.reportToCome")} />;
  const open = {
    label: t("serviceRequest.openReport"),
    onPress: () => navigation.navigate("Delivery", { id: delivery.id }),
  };
  return <Notice message={t("serviceRequest.reportWaiting")} actions={[open]} />;
}

function Declined({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canShare = usePermission("share", request);
  const askOther = {
    label: t("serviceRequest.askOther"),
    onPress: () => navigation.navigate("AskForService", { sourceId: request.id }),
  };
  const message = request.isFirmUnavailable
    ? t("errors.firm_unavailable")
    : t("serviceRequest.declinedHelp", { name: getRecipientName(request) });
  return <Notice tone="warning" message={message} actions={canShare ? [askOther] : []} />;
}

const STAGES = {
  sent: Waiting,
  booked: Booking,
  submitted: Submission,
  done: Outcome,
  declined: Declined,
};

/** How a request stands, and what can be done about it next. */
export default function RequestProgress({ request }) {
  const Stage = STAGES[request.status];
  return Stage ? <Stage request={request} /> : null;
}
