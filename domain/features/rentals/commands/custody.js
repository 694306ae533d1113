import { userAudience } from "../../../access/audiences.js";
import { refused } from "../../../errors/refusal.js";
import { sortedBy } from "../../../utils/lists.js";
import { isRenterInspection } from "../renterRecords.js";

// What keeps a unit, a building or a tenant's home from being deleted.

/** A signed inspection and a tenant's photos are evidence, which no party can make go away. */
export const checkNoEvidence = async ({ db }, where) => {
  const inspections = await db.find("inspections", where);
  const signed = inspections.filter(({ lockedAt }) => lockedAt);
  if (signed.length) {
    throw refused(
      signed.every(isRenterInspection) ? "signed_renter_records" : "signed_inspections",
    );
  }
  if (inspections.some((row) => !isRenterInspection(row) && row.tenantPhotos?.length)) {
    throw refused("tenant_photos_kept");
  }
};

/** True if anyone rents, or is invited to rent, a unit whose memberships match `where`. */
export const hasTenants = async (db, where) => {
  const status = ["invited", "active"];
  return (await db.find("memberships", { ...where, role: "tenant", status })).length > 0;
};

/** Returns the unsold homes that the user owns, oldest first. */
export const findOwnHomes = async (db, userId) => {
  const owned = await db.find("memberships", { userId, role: "owner", status: "active" });
  const where = { id: owned.map(({ scopeId }) => scopeId), kind: "home", soldAt: null };
  return sortedBy(await db.find("properties", where), ({ createdAt }) => createdAt);
};

/** A tenancy shows inside the tenant's own home, so their last home stays while they rent. */
export const checkNotLastRentedHome = async ({ db, viewer }, property) => {
  if (!viewer.memberships.some(({ tenancyId, status }) => tenancyId && status === "active")) return;
  const homes = await findOwnHomes(db, viewer.user.id);
  if (homes.length === 1 && homes[0].id === property.id) throw refused("home_rented");
};

/**
 * Call before purging a scope whose account is deleted. Each signed inspection in it passes to
 * one of the tenants who keep it, and the others still see it.
 */
export const passOnInspections = async (ctx, scope) => {
  for (const inspection of await ctx.db.find("inspections", { scope, lockedAt: { not: null } })) {
    const keepers = await ctx.db.find("users", { id: inspection.keeperIds });
    const [heir, ...keeperIds] = keepers.map(({ id }) => id).sort();
    if (heir) ctx.db.put("inspections", { ...inspection, scope: userAudience(heir), keeperIds });
  }
};
