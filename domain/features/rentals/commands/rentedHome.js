import { propertyAudience } from "../../../access/audiences.js";
import { loadPermitted } from "../../../access/permissions.js";
import { insert, overwrite } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { derivedId } from "../../../utils/ids.js";
import { sortedBy } from "../../../utils/lists.js";
import { addFounder } from "../../properties/commands/workspaces.js";
import { findOwnHomes } from "./custody.js";

// A tenant sees what their landlord shares inside a home of their own, which follows the tenancy.

/** The landlord could work this id out and use it first, so one that is taken is passed over. */
const findUnusedHomeId = async (db, seed) => {
  const id = derivedId("rented home", seed);
  const taken = (await db.get("properties", id)) ?? (await db.get("tombstones", id));
  return taken ? findUnusedHomeId(db, id) : id;
};

const loadHomeDefaults = async (db, { scopeId, scopeName }) => {
  // A device has neither row until the server has let the tenant in.
  const unit = await db.get("units", scopeId);
  const building = await db.get("properties", unit?.propertyId);
  const name = [...scopeName].slice(-80).join("");
  return { name, address: building?.address ?? null, currency: building?.currency };
};

const findRentedHome = async (db, userId) =>
  (await findOwnHomes(db, userId)).findLast(({ rented }) => rented);

/** Stores on the user which of their homes stands for the unit that they have just joined. */
export const setTenancyHome = async (ctx, userId) => {
  const user = await ctx.db.get("users", userId);
  const home = await findRentedHome(ctx.db, userId);
  if (user && home) ctx.db.put("users", { ...user, tenancyHomeId: home.id });
};

/**
 * For a building that is sold or loses its landlord, before its tenants are removed: those who have
 * not checked out still live there, so their home stops standing for the tenancy.
 */
export const detachTenancyHomes = async ({ db }, scope) => {
  const activeTenants = { role: "tenant", status: "active" };
  for (const { userId, tenancyId } of await db.find("memberships", { ...activeTenants, scope })) {
    const checkOut = { tenancyId, kind: "check_out", lockedAt: { not: null } };
    const isCheckedOut = (await db.find("inspections", checkOut)).length > 0;
    const memberships = await db.find("memberships", { ...activeTenants, userId });
    const rentsElsewhere = memberships.some((membership) => membership.scope !== scope);
    const user = await db.get("users", userId);
    if (user && !isCheckedOut && !rentsElsewhere) db.put("users", { ...user, tenancyHomeId: null });
  }
};

/**
 * Gives the user's rented home the name and address of the unit that they rent now, where it still
 * has those of one that they have left. What they typed themselves stays.
 */
export const updateRentedHome = async (ctx, userId) => {
  const { db } = ctx;
  const home = await findRentedHome(db, userId);
  const memberships = await db.find("memberships", { userId, role: "tenant" });
  const loadDefaults = (status) =>
    Promise.all(
      sortedBy(memberships, ({ createdAt }) => createdAt)
        .filter((membership) => membership.status === status)
        .map((membership) => loadHomeDefaults(db, membership)),
    );
  const [current, former] = [await loadDefaults("active"), await loadDefaults("removed")];
  if (!home || !current.length) return;

  const hasValueOf = (places, field) => places.some((place) => place[field] === home[field]);
  const changes = ["name", "address"]
    .filter((field) => hasValueOf(former, field) && !hasValueOf(current, field))
    .map((field) => [field, current.at(-1)[field]]);
  if (changes.length) db.put("properties", overwrite(ctx, home, Object.fromEntries(changes)));
};

/** Gives the user a new home if they rent a unit and own no home, as after selling or leaving it. */
export const ensureRentedHome = async (ctx, userId) => {
  const { db } = ctx;
  const user = await db.get("users", userId);
  if (!user) return;
  const [membership] = await db.find("memberships", { userId, role: "tenant", status: "active" });
  if (!membership || (await findOwnHomes(db, userId)).length) return;
  const id = await findUnusedHomeId(db, membership.id);
  const home = insert(ctx, "properties", {
    ...(await loadHomeDefaults(db, membership)),
    id,
    scope: propertyAudience(id),
    ownerId: userId,
    rented: true,
  });
  addFounder({ ...ctx, viewer: { user } }, home, { scopeType: "property", role: "owner" });
};

/** Loads a home that the viewer rents, for a record that they keep without their landlord. */
export const loadRentedHome = async (ctx, propertyId) => {
  const home = await loadPermitted(ctx, "properties", propertyId, "edit");
  if (!home.rented || home.businessId) throw refused("home_not_rented");
  return home;
};

export const ensureRentedHomes = async (ctx, userIds) => {
  for (const userId of userIds) await ensureRentedHome(ctx, userId);
};
