import {
  buildStayQueries,
  getRenterInspectionFilter,
  selectStay,
} from "@tendbook/domain/features/rentals/renterRecords.js";
import { findAllSync } from "@tendbook/domain/store/queries.js";
import { latestFirst } from "../../../selectors/rentals";

/** Returns the stay in which `record` was made or, with no `createdAt`, its home's current stay. */
export const selectStayOf = (view, { propertyId, createdAt }) =>
  selectStay(findAllSync(view, buildStayQueries(propertyId)), createdAt);

/** Returns the stay of a home's newest inspection, which a signed check-out may have ended. */
export const selectLatestStay = (view, propertyId) => {
  const [latest] = latestFirst(view.find("inspections", getRenterInspectionFilter(propertyId)));
  return selectStayOf(view, latest ?? { propertyId });
};

/** Returns the last address that was not refused during the stay of `record`, if there is one. */
export const selectLandlordEmail = (view, record) => {
  const { checkIn, checkOut, problems } = selectStayOf(view, record);
  const inspectionId = [checkIn, checkOut].filter(Boolean).map(({ id }) => id);
  const mails = [
    ...view.find("publicLinks", { inspectionId, revokedAt: null }),
    ...problems.flatMap(({ sendings }) => sendings),
  ].flatMap(({ mailId }) => view.get("mails", mailId) ?? []);
  return (
    latestFirst(mails).find(({ status }) => status !== "failed")?.to ?? checkIn?.mailing?.email
  );
};
