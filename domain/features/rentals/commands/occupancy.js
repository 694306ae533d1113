import { checkLink, insert, purge } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { findAll } from "../../../store/queries.js";
import { later } from "../../../utils/dates.js";
import { derivedId } from "../../../utils/ids.js";
import { unique } from "../../../utils/lists.js";
import { revokeLink } from "../../links/publicLinks.js";
import { inferInvitationTenancy } from "../inferTenancy.js";
import { buildTenancyQueries, isCheckedOut, isUsed, summarizeTenancies } from "../tenancies.js";
import { unitName } from "../units.js";
import { findLandlordIds, mailInspection, queueMails } from "./mails.js";
import { ensureRentedHome, setTenancyHome, updateRentedHome } from "./rentedHome.js";
import { refreshTenantNames } from "./tenantNames.js";

// What inviting, accepting and removing a tenant do to a unit's tenancies.

export const loadTenancies = async (db, unitId) => {
  const tenancies = await db.find("tenancies", { unitId });
  return summarizeTenancies(tenancies, await findAll(db, buildTenancyQueries(tenancies)));
};

const loadTenancy = async (db, unitId, tenancyId) =>
  (await loadTenancies(db, unitId)).find((tenancy) => tenancy.id === tenancyId);

/** Returns `tenancyId` if it names a tenancy of the unit, or null if that has been purged. */
export const checkTenancyId = (ctx, row) =>
  checkLink(ctx, { table: "tenancies", field: "tenancyId", row, sharing: "unitId" });

export const startTenancy = async (ctx, unit, { seed, startDate, ...values }) => {
  const { id: unitId, scope, propertyId } = unit;
  const row = { ...values, id: derivedId("tenancy", seed), scope, propertyId, unitId };
  if (await ctx.db.get("tenancies", row.id)) throw refused("id_taken");
  return insert(ctx, "tenancies", { ...row, startDate: startDate ?? ctx.getToday() });
};

export const closeTenancy = (ctx, tenancy, endDate = later(ctx.getToday(), tenancy.startDate)) =>
  ctx.db.put("tenancies", { ...tenancy, endDate });

/** Purges a tenancy that has lost its only inspection, unless someone is or was in it. */
export const purgeUnusedTenancy = async (ctx, { unitId, tenancyId }) => {
  const tenancy = await loadTenancy(ctx.db, unitId, tenancyId);
  if (tenancy && !isUsed(tenancy)) await purge(ctx, "tenancies", [tenancy]);
};

const findTenancyToJoin = async (ctx, unit, chosenId) => {
  const tenancies = await loadTenancies(ctx.db, unit.id);
  if (chosenId === undefined) return inferInvitationTenancy(tenancies, ctx.getToday());
  const tenancyId = await checkTenancyId(ctx, { unitId: unit.id, tenancyId: chosenId });
  const tenancy = tenancies.find(({ id }) => id === tenancyId);
  if (tenancy?.endDate) throw refused("tenancy_ended");
  // An invitee after a signed check-out is the next tenant, who must not see this tenancy's records.
  if (tenancy && isCheckedOut(tenancy)) throw refused("tenancy_checked_out");
  return tenancy;
};

/** Returns the fields that put an invitation in a tenancy. A null `tenancyId` starts a new one. */
export const joinTenancy = async (ctx, unit, { seed, startDate, tenancyId }) => {
  const { db } = ctx;
  const existing = await findTenancyToJoin(ctx, unit, tenancyId);
  if (existing && startDate && !existing.members.length) {
    db.put("tenancies", { ...(await db.get("tenancies", existing.id)), startDate });
  }
  const tenancy = existing ?? (await startTenancy(ctx, unit, { seed, startDate }));
  const building = await db.get("properties", unit.propertyId);
  return { tenancyId: tenancy.id, scopeName: unitName(building.name, unit.label) };
};

/** Grants `userIds` permanent read access to a locked `inspection`, and mails each the PDF once. */
export const shareLockedInspection = async (ctx, inspection, userIds) => {
  const keeperIds = unique([...inspection.keeperIds, ...userIds]);
  ctx.db.put("inspections", { ...inspection, keeperIds });
  await mailInspection(ctx, inspection, keeperIds.slice(inspection.keeperIds.length));
};

/** Call when an invitation is corrected or withdrawn: a link to its address may be with a stranger. */
export const revokeInviteeLinks = async (ctx, { tenancyId, inviteEmail }) => {
  if (!tenancyId) return;
  const inspections = await ctx.db.find("inspections", { tenancyId });
  const links = await ctx.db.find("publicLinks", { inspectionId: inspections.map(({ id }) => id) });
  for (const link of links.filter(({ params }) => params.email === inviteEmail)) {
    await revokeLink(ctx, link);
  }
};

/** Unless the invitee was the tenancy's only person at its check-out, they may be the next tenant. */
const checkNotNextTenant = async (db, { id: membershipId, scopeId, tenancyId }) => {
  const tenancy = await loadTenancy(db, scopeId, tenancyId);
  if (!tenancy || !isCheckedOut(tenancy)) return;
  const wasPresent = ({ userId, endedAt }) =>
    userId || !endedAt || endedAt >= tenancy.checkOut.lockedAt;
  if (tenancy.members.some((member) => member.id !== membershipId && wasPresent(member))) {
    throw refused("previous_tenancy_open");
  }
};

/** Admits the viewer as a tenant: they get a home if they need one, and the signed inspections. */
export const moveIn = async (ctx, membership) => {
  const { db } = ctx;
  const { tenancyId } = membership;
  const { id: userId, displayName } = ctx.viewer.user;
  await checkNotNextTenant(db, membership);
  db.put("memberships", { ...membership, status: "active", userId, displayName });
  await ensureRentedHome(ctx, userId);
  await updateRentedHome(ctx, userId);
  await setTenancyHome(ctx, userId);
  await refreshTenantNames(ctx, tenancyId);
  for (const inspection of await db.find("inspections", { tenancyId, lockedAt: { not: null } })) {
    await shareLockedInspection(ctx, inspection, [userId]);
  }
};

/** Anyone still invited when the last tenant leaves may well be the next one. */
const moveInviteesToNewTenancy = async (ctx, { id, unitId, people }) => {
  if (!people.length) return;
  const next = await startTenancy(ctx, await ctx.db.get("units", unitId), { seed: `after ${id}` });
  for (const invitee of people) ctx.db.put("memberships", { ...invitee, tenancyId: next.id });
};

/** A tenancy with a check-in outlasts a withdrawn invitation, so that an address can be corrected. */
const staysOpenWithout = (leaver, tenancy) =>
  leaver.status === "invited"
    ? tenancy.people.length > 0 || (Boolean(tenancy.checkIn) && !isCheckedOut(tenancy))
    : tenancy.people.some(({ status }) => status === "active");

/** Call once the membership `leaver` is removed. A tenancy ends when its last tenant leaves. */
export const moveOut = async (ctx, leaver) => {
  const { db, viewer } = ctx;
  const { id: membershipId, scope, scopeId, tenancyId, userId } = leaver;
  const tenancy = await loadTenancy(db, scopeId, tenancyId);
  if (!tenancy) return;
  if (leaver.status === "invited") await revokeInviteeLinks(ctx, leaver);
  if (!staysOpenWithout(leaver, tenancy)) {
    closeTenancy(ctx, await db.get("tenancies", tenancyId));
    await moveInviteesToNewTenancy(ctx, tenancy);
  }
  await refreshTenantNames(ctx, tenancyId);
  if (userId) await updateRentedHome(ctx, userId);
  if (userId !== viewer.user.id) return;
  await queueMails(
    ctx,
    { kind: "tenantLeft", scope, membershipId },
    await findLandlordIds(db, scope),
  );
};
