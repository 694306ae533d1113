import { unique } from "@tendbook/domain/utils/lists.js";
import { usePrefetchFiles } from "../../../hooks/usePrefetchFiles";

/** Returns the room thumbnails of drafts and of open tenancies' inspections. */
const selectThumbnails = (view) => {
  const isCurrent = ({ lockedAt, tenancyId }) =>
    !lockedAt || view.get("tenancies", tenancyId)?.endDate === null;
  const rooms = view
    .find("inspections")
    .filter(isCurrent)
    .flatMap((inspection) => inspection.rooms);
  return unique(rooms.flatMap(({ photoKeys }) => photoKeys)).map((key) => ({
    key,
    thumbnail: true,
  }));
};

/** Downloads inspection thumbnails while online, so an offline check-out shows the check-in's. */
export default function ThumbnailPrefetcher() {
  usePrefetchFiles(selectThumbnails);
  return null;
}
