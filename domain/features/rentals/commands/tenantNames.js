import { isRenterInspection } from "../renterRecords.js";
import { listTenantNames, selectTenantsAt } from "../tenancies.js";

/** Returns the tenants of `inspection` when the command was given, which offline may be days ago. */
export const findTenants = async (ctx, inspection) => {
  const { scope, tenancyId, kind } = inspection;
  if (isRenterInspection(inspection)) {
    return ctx.db.find("memberships", { scope, role: "owner", status: "active" });
  }
  const members = tenancyId ? await ctx.db.find("memberships", { tenancyId }) : [];
  const accepted = members.filter(({ userId }) => userId);
  // Someone who is only invited when another tenant checks out may be the next tenant.
  return selectTenantsAt(kind === "check_out" && accepted.length ? accepted : members, ctx.now);
};

export const loadTenantNames = async (ctx, inspection) =>
  listTenantNames(
    await ctx.db.get("tenancies", inspection.tenancyId),
    await findTenants(ctx, inspection),
    inspection.tenantSigning?.name,
  );

/** True for a signed inspection that names an invited address, and that no tenant has received. */
const isAddressUnconfirmed = ({ tenantNames, keeperIds }) =>
  !keeperIds.length && tenantNames.some((name) => name.includes("@"));

/**
 * Call after a tenancy's name or people change. Its drafts take the new names, and so does a signed
 * inspection whose address may have been mistyped.
 */
export const refreshTenantNames = async (ctx, tenancyId) => {
  if (!tenancyId) return;
  for (const inspection of await ctx.db.find("inspections", { tenancyId })) {
    const tenantNames = await loadTenantNames(ctx, inspection);
    const hasTenants = (await findTenants(ctx, inspection)).length > 0;
    if (!inspection.lockedAt || (hasTenants && isAddressUnconfirmed(inspection))) {
      ctx.db.put("inspections", { ...inspection, tenantNames });
    }
  }
};
