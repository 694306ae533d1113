import { isAssignedTo, listVisits } from "@tendbook/domain/features/visits/visits.js";
import { getLocalPeriod } from "@tendbook/domain/utils/dates.js";
import { useClient } from "../../context/RecordsContext";
import { usePrefetchFiles } from "../../hooks/usePrefetchFiles";
import { useToday } from "../../hooks/useToday";
import { idsOf, selectSiteItems } from "../../selectors/business";

/** Next year's tune-ups would otherwise fill the phone. */
const PREFETCH_DAYS = 30;

const filesFor = (view, job) => {
  const itemId = job.itemIds.length ? job.itemIds : idsOf(selectSiteItems(view, job.propertyId));
  const manuals = idsOf(view.find("documents", { itemId, type: "manual" }), "mediaKey");
  const whole = [view.get("businesses", job.businessId)?.logoKey, ...manuals, ...job.photoKeys];
  const history = view.find("serviceRecords", { itemId }).flatMap(({ photoKeys }) => photoKeys);
  return [
    ...whole.filter(Boolean).map((key) => ({ key })),
    ...history.map((key) => ({ key, thumbnail: true })),
  ];
};

const selectVisitFiles = (view, userId, today) => {
  const { end } = getLocalPeriod(today, PREFETCH_DAYS);
  const isNear = (job) => !job.scheduledAt || job.startedAt || listVisits(job)[0].scheduledAt < end;
  return view
    .find("jobs", { status: ["in_progress", "scheduled", "requested"] })
    .filter((job) => isAssignedTo(job, userId) && isNear(job))
    .flatMap((job) => filesFor(view, job));
};

/** Downloads the manuals and photos of the user's assigned jobs while online. */
export default function VisitFiles() {
  usePrefetchFiles(selectVisitFiles, useClient().user.id, useToday());
  return null;
}
