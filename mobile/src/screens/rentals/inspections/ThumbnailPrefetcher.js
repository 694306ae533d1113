import { unique } from "@tendbook/domain/rules/lists.js";
import { useEffect } from "react";
import { useClient, useRecords, useSyncStatus } from "../../../context/RecordsContext";

/**
 * Returns the room photo keys of drafts and of open tenancies' inspections. They are joined into
 * one string, so an unchanged list does not restart the effect.
 */
const selectPhotoKeys = (view) => {
  const isCurrent = ({ lockedAt, tenancyId }) =>
    !lockedAt || view.get("tenancies", tenancyId)?.endDate === null;
  const rooms = view
    .find("inspections")
    .filter(isCurrent)
    .flatMap((inspection) => inspection.rooms);
  return unique(rooms.flatMap(({ photoKeys }) => photoKeys)).join();
};

/** Downloads inspection thumbnails while online, so an offline check-out shows the check-in's. */
export default function ThumbnailPrefetcher() {
  const client = useClient();
  const isOnline = useSyncStatus(({ connection }) => connection === "online");
  const photoKeys = useRecords(selectPhotoKeys);

  useEffect(() => {
    if (!isOnline || !photoKeys) return undefined;
    let isCancelled = false;
    const downloadThumbnails = async () => {
      for (const key of photoKeys.split(",")) {
        if (isCancelled) return;
        // A failed download is retried when the thumbnail is displayed.
        await client.uriOf(key, { thumbnail: true }).catch(() => {});
      }
    };
    downloadThumbnails();
    return () => {
      isCancelled = true;
    };
  }, [client, isOnline, photoKeys]);

  return null;
}
