import { isPermitted } from "../../access/permissions.js";

/** The viewer's membership of the unit's open tenancy, if they rent it. */
export const membershipAt = (viewer, unitId) =>
  viewer.memberships.find(
    ({ role, status, scopeId }) => role === "tenant" && status === "active" && scopeId === unitId,
  );

/** What the viewer is today to an inspection's unit: "landlord", "tenant" or null. */
export const partyTo = (viewer, { unitId, scope }) => {
  if (unitId && isPermitted(viewer, "edit", { scope })) return "landlord";
  return membershipAt(viewer, unitId) ? "tenant" : null;
};

/** A tenant's report is theirs alone to take back, and a landlord's repair any owner's. */
export const mayWithdraw = (viewer, { tenancyId, reportedBy, scope }) =>
  tenancyId ? reportedBy === viewer.user.id : isPermitted(viewer, "edit", { scope });
