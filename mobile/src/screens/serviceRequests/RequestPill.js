import { useTranslation } from "react-i18next";
import { Pill } from "../../components/Common";
import { useVisitFormat } from "../../components/Visits/useVisitFormat";
import { useSyncStatus } from "../../context/RecordsContext";

export const REQUEST_ICON = "account-wrench-outline";

export const REQUEST_LOOKS = {
  unsent: { icon: "cloud-clock-outline", tone: "neutral" },
  sent: { icon: "clock-outline", tone: "brand" },
  booked: { icon: "calendar-check-outline", tone: "success" },
  submitted: { icon: "clipboard-check-outline", tone: "warning" },
  done: { icon: "check-circle-outline", tone: "success" },
  declined: { icon: "close-circle-outline", tone: "danger" },
  withdrawn: { icon: "undo", tone: "neutral" },
};

export const useIsUnsent = ({ id }) =>
  useSyncStatus(({ outbox }) =>
    outbox.some(({ name, input }) => name === "requestService" && input.id === id),
  );

/** A request's status. A booked one gives the time of the visit. */
export default function RequestPill({ request }) {
  const { t } = useTranslation();
  const visitFormat = useVisitFormat();
  const status = useIsUnsent(request) && request.status === "sent" ? "unsent" : request.status;
  const describeBooking = () =>
    request.startedAt
      ? t("serviceRequest.started")
      : t("serviceRequest.bookedFor", { time: visitFormat.start(request.scheduledAt) });
  const label = status === "booked" ? describeBooking() : t(`serviceRequest.statuses.${status}`);
  return <Pill {...REQUEST_LOOKS[status]} label={label} />;
}
