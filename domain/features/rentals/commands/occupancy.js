import { insert } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { later } from "../../../utils/dates.js";
import { derivedId } from "../../../utils/ids.js";
import { unique } from "../../../utils/lists.js";
import { addProperty } from "../../properties/commands/properties.js";
import { buildCheckOutFilter } from "../inspections.js";
import { unitName } from "../units.js";

// What inviting, accepting and removing a tenant do to the unit's tenancy.

export const openTenancyOf = async (db, unitId) =>
  (await db.find("tenancies", { unitId, endDate: null }))[0];

export const peopleOf = (db, tenancyId) =>
  db.find("memberships", { tenancyId, status: ["invited", "active"] });

const startTenancy = async (ctx, unit, { seed, startDate }) => {
  const { id: unitId, scope, propertyId } = unit;
  const id = derivedId("tenancy", seed);
  // A check-in prepared while the unit stood empty is for these people, if no one else wrote in it.
  const prepared = {
    unitId,
    tenancyId: null,
    kind: "check_in",
    tenantSig: null,
    tenantComments: null,
  };
  for (const checkIn of await ctx.db.find("inspections", prepared)) {
    ctx.db.put("inspections", { ...checkIn, tenancyId: id });
  }
  return insert(ctx, "tenancies", {
    id,
    scope,
    propertyId,
    unitId,
    startDate: startDate ?? ctx.getToday(),
  });
};

/** The fields that put an invitation in the unit's open tenancy, which starts now if need be. */
export const joinTenancy = async (ctx, unit, start) => {
  const tenancy = (await openTenancyOf(ctx.db, unit.id)) ?? (await startTenancy(ctx, unit, start));
  // An invitee after a signed check-out is the next tenant, who must not see this tenancy's records.
  const checkOuts = await ctx.db.find("inspections", buildCheckOutFilter(tenancy.id));
  if (checkOuts.length) throw refused("tenancy_checked_out");
  const building = await ctx.db.get("properties", unit.propertyId);
  return { tenancyId: tenancy.id, scopeName: unitName(building.name, unit.label) };
};

/** The landlord could work this id out and use it first, so one that is taken is passed over. */
const unusedHomeId = async (db, seed) => {
  const id = derivedId("rented home", seed);
  const taken = (await db.get("properties", id)) ?? (await db.get("tombstones", id));
  return taken ? unusedHomeId(db, id) : id;
};

const ensureOwnHome = async (ctx, membership) => {
  const { db, viewer } = ctx;
  const owned = viewer.memberships.filter(
    ({ role, status, readOnly }) => role === "owner" && status === "active" && !readOnly,
  );
  const homes = await db.find("properties", {
    id: owned.map(({ scopeId }) => scopeId),
    kind: "home",
  });
  if (homes.length) return;
  // A device has neither row until the server has let the tenant in.
  const unit = await db.get("units", membership.scopeId);
  const building = await db.get("properties", unit?.propertyId);
  await addProperty.run(ctx, {
    id: await unusedHomeId(db, membership.id),
    name: [...membership.scopeName].slice(-80).join(""),
    rented: true,
    ...(building && { address: building.address, currency: building.currency }),
  });
};

/** Grants `userIds` permanent read access to a locked `inspection`, and mails each the PDF. */
export const shareLockedInspection = (ctx, inspection, userIds) => {
  const keeperIds = unique([...inspection.keeperIds, ...userIds]);
  ctx.db.put("inspections", { ...inspection, keeperIds });
  for (const userId of userIds) {
    ctx.emit("inspectionShared", { inspectionId: inspection.id, userId });
  }
};

/** Creates the accepting tenant's own property if needed, and shares the locked inspections. */
export const moveIn = async (ctx, membership) => {
  const checkOuts = await ctx.db.find("inspections", buildCheckOutFilter(membership.tenancyId));
  // Unless a check-out names only this invitee, they may be the next tenant.
  const names = checkOuts.flatMap(({ tenantNames }) => tenantNames);
  if (names.some((name) => name !== membership.inviteEmail)) {
    throw refused("previous_tenancy_open");
  }
  await ensureOwnHome(ctx, membership);
  const whereLocked = { tenancyId: membership.tenancyId, lockedAt: { not: null } };
  for (const inspection of await ctx.db.find("inspections", whereLocked)) {
    shareLockedInspection(ctx, inspection, [ctx.viewer.user.id]);
  }
};

export const closeTenancy = (ctx, tenancy, endDate = later(ctx.getToday(), tenancy.startDate)) =>
  ctx.db.put("tenancies", { ...tenancy, endDate });

/**
 * A tenancy ends when its last tenant leaves, or its last invitation is withdrawn. Anyone still
 * invited then may well be the next tenant, so they start a tenancy of their own.
 */
export const moveOut = async (ctx, leaver) => {
  const tenancy = await ctx.db.get("tenancies", leaver.tenancyId);
  const others = await peopleOf(ctx.db, leaver.tenancyId);
  const keepsItOpen = ({ status }) => status === "active" || leaver.status === "invited";
  if (!tenancy || others.some(keepsItOpen)) return;
  closeTenancy(ctx, tenancy);
  if (!others.length) return;
  const unit = await ctx.db.get("units", tenancy.unitId);
  const next = await startTenancy(ctx, unit, { seed: `after ${tenancy.id}` });
  for (const invitee of others) ctx.db.put("memberships", { ...invitee, tenancyId: next.id });
};
