import { useClient } from "../../context/RecordsContext";
import { usePrefetchFiles } from "../../hooks/usePrefetchFiles";
import { idsOf, selectSiteItems } from "../../selectors/business";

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

const selectVisitFiles = (view, technicianId) => {
  const jobs = view.find("jobs", {
    status: ["in_progress", "scheduled", "requested"],
    technicianId,
  });
  return jobs.flatMap((job) => filesFor(view, job));
};

/** Downloads the manuals and photos of the user's assigned jobs while online. */
export default function VisitFiles() {
  usePrefetchFiles(selectVisitFiles, useClient().user.id);
  return null;
}
