import { isPermitted } from "../../access/permissions.js";
import { isRenterInspection } from "./renterRecords.js";

/** The viewer's membership of the unit's open tenancy, if they rent it. */
export const membershipAt = (viewer, unitId) =>
  viewer.memberships.find(
    ({ role, status, scopeId }) => role === "tenant" && status === "active" && scopeId === unitId,
  );

/** What the viewer is today to an inspected place: "landlord", "tenant" or null. */
export const partyTo = (viewer, inspection) => {
  const { unitId } = inspection;
  const mayEdit = isPermitted(viewer, "edit", inspection);
  if (isRenterInspection(inspection)) return mayEdit ? "tenant" : null;
  if (unitId && mayEdit) return "landlord";
  return membershipAt(viewer, unitId) ? "tenant" : null;
};

/** A tenant's report is theirs alone to take back, and a landlord's repair any owner's. */
export const mayWithdraw = (viewer, { tenancyId, reportedBy, scope }) =>
  tenancyId ? reportedBy === viewer.user.id : isPermitted(viewer, "edit", { scope });
