import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { useViewer } from "../context/RecordsContext";

/** True if the user has `capability` on `row`, which may be null. See `domain/access/roles.js`. */
export const usePermission = (capability, row) => {
  const viewer = useViewer();
  return Boolean(row) && isPermitted(viewer, capability, row);
};

/** Returns the user's role in the scope of `row`. A role on the property comes before a tenant's. */
export const useRole = ({ scope }) => {
  const held = useViewer().memberships.filter(
    (one) => one.scope === scope && one.status === "active",
  );
  return (held.find(({ tenancyId }) => !tenancyId) ?? held[0])?.role;
};
