import { isRenterInspection } from "@tendbook/domain/features/rentals/renterRecords.js";
import { listFiles } from "@tendbook/domain/schema/files.js";
import { unique } from "@tendbook/domain/utils/lists.js";
import { usePrefetchFiles } from "../../../hooks/usePrefetchFiles";
import { selectStayOf } from "../renter/selectors";

/** Returns the room thumbnails of drafts and of the inspections of open tenancies and stays. */
const selectThumbnails = (view) => {
  const isCurrent = (inspection) =>
    isRenterInspection(inspection)
      ? !selectStayOf(view, inspection).checkOut?.lockedAt
      : !inspection.lockedAt || view.get("tenancies", inspection.tenancyId)?.endDate === null;
  const keys = view
    .find("inspections")
    .filter(isCurrent)
    .flatMap(({ rooms, tenantPhotos }) => listFiles("inspections", { rooms, tenantPhotos }));
  return unique(keys).map((key) => ({ key, thumbnail: true }));
};

/** Downloads inspection thumbnails while online, so an offline check-out shows the check-in's. */
export default function ThumbnailPrefetcher() {
  usePrefetchFiles(selectThumbnails);
  return null;
}
