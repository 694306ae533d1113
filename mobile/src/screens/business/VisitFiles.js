import { useEffect } from "react";
import { useClient, useRecords, useSyncStatus } from "../../context/RecordsContext";
import { idsOf, selectSiteItems } from "./selectors";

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

// As text, an unchanged list is the same value, and the fetching does not start over.
const selectWanted = (view, technicianId) => {
  const jobs = view.find("jobs", {
    status: ["in_progress", "scheduled", "requested"],
    technicianId,
  });
  return JSON.stringify(jobs.flatMap((job) => filesFor(view, job)));
};

/** Fetches the manuals and photos for a technician's jobs while there is still a signal. */
export default function VisitFiles() {
  const client = useClient();
  const online = useSyncStatus(({ connection }) => connection === "online");
  const wanted = useRecords(selectWanted, client.user.id);

  useEffect(() => {
    const queue = online ? JSON.parse(wanted) : [];
    const fetchAll = async () => {
      // One that fails is fetched when the connection next returns, or when it is opened.
      for (const { key, ...size } of queue) await client.fetchFile(key, size).catch(() => {});
    };
    fetchAll();
    return () => void queue.splice(0);
  }, [client, online, wanted]);

  return null;
}
