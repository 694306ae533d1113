import { useNavigation } from "@react-navigation/native";
import { buildServiceJobRequests } from "@tendbook/domain/features/visits/servicesDue.js";
import { plusDays } from "@tendbook/domain/utils/dates.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Common";
import { useVisitFormat } from "../../components/Visits/useVisitFormat";
import { BLANK_VISIT, readScheduledAt, toVisitValues } from "../../components/Visits/visitForm";
import { useClient, useRecords } from "../../context/RecordsContext";
import { useFormat } from "../../hooks/useFormat";
import { useToday } from "../../hooks/useToday";
import { selectNextService } from "../../selectors/servicesDue";
import { selectActiveTechnicianId } from "../../selectors/visits";

const OFFER_DAYS = 30;
const ICON = "calendar-refresh-outline";

function Offer({ job, service: { date, title, requests, tasks, nextJob } }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const format = useFormat();
  const visitFormat = useVisitFormat();
  const values = { date: format.date(date), title: title ?? t("suggestions.checkUp") };

  // The next job has this one's time of day, length and technician.
  const book = () => {
    const visit = {
      scheduledAt: readScheduledAt({ ...BLANK_VISIT, ...toVisitValues(job), date }),
      durationMinutes: job.durationMinutes,
      technicianId: selectActiveTechnicianId(client.view, job),
    };
    const { customerId, propertyId } = job;
    return client.runAll(
      buildServiceJobRequests({ id: newId(), customerId, propertyId, ...visit }, tasks),
    );
  };

  const describeOffer = () => {
    if (requests) {
      return {
        title: t("nextService.planTitle"),
        message: t("nextService.planHelp", values),
        action: { label: t("nextService.plan"), onPress: () => client.runAll(requests) },
      };
    }
    if (!nextJob) {
      return {
        title: t("nextService.dueTitle", values),
        message: t("nextService.dueHelp"),
        action: { label: t("nextService.book"), onPress: book },
      };
    }
    const open = () => navigation.push("Job", { id: nextJob.id });
    return {
      title: t("nextService.bookedTitle"),
      message: nextJob.scheduledAt ? visitFormat.start(nextJob.scheduledAt) : t("job.notBooked"),
      action: { label: t("nextService.open"), onPress: open },
    };
  };
  const { action, ...text } = describeOffer();
  return <Notice icon={ICON} {...text} actions={[action]} />;
}

function NextService({ job }) {
  const service = useRecords(selectNextService, job);
  return service && <Offer job={job} service={service} />;
}

/** On a job that was completed lately: plans its equipment's next service, or books it. */
export default function NextServiceOffer({ job }) {
  const isRecent = job.completedDate >= plusDays(useToday(), -OFFER_DAYS);
  return isRecent && job.status !== "cancelled" && <NextService job={job} />;
}
