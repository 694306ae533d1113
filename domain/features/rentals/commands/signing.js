import { checkPermitted, loadWholeRow } from "../../../access/permissions.js";
import { insert } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { later } from "../../../utils/dates.js";
import { unique } from "../../../utils/lists.js";
import { MAX_INSPECTION_PHOTOS, MAX_ROOMS } from "../entities/inspections.js";
import { inspectionDigest } from "../inspections.js";
import { partyTo } from "../parties.js";

// How an inspection is revised, signed and locked, whichever command does it.

const UNSIGNED = { landlordSig: null, landlordSigning: null, tenantSig: null, tenantSigning: null };

export const loadUnlocked = async (ctx, table, id) => {
  const row = await loadWholeRow(ctx, table, id);
  if (row.lockedAt) throw refused("inspection_locked");
  checkPermitted(ctx.viewer, ctx.capability, row);
  return row;
};

/** An edited inspection. Signatures were given for what it said before, so a change clears them. */
export const revised = (row) => {
  if (row.rooms.length > MAX_ROOMS) throw refused(`too_many_rooms:${MAX_ROOMS}`);
  if (row.rooms.flatMap(({ photoKeys }) => photoKeys).length > MAX_INSPECTION_PHOTOS) {
    throw refused(`too_many_inspection_photos:${MAX_INSPECTION_PHOTOS}`);
  }
  const contentDigest = inspectionDigest(row);
  return contentDigest === row.contentDigest ? row : { ...row, contentDigest, ...UNSIGNED };
};

/** A tenant signs on their own device or on the landlord's; a landlord only on their own. */
export const signedBy = (ctx, row, { party, signatureKey, signerName, contentDigest }) => {
  const { user } = ctx.viewer;
  const device = partyTo(ctx.viewer, row);
  if (party === "landlord" && device !== party) throw refused("read_only");
  if (contentDigest && contentDigest !== row.contentDigest) throw refused("inspection_changed");
  const name = signerName ?? (device === party ? (user.displayName ?? user.email) : null);
  const signing = signatureKey && { name, device, at: ctx.now, date: ctx.getToday() };
  return { ...row, [`${party}Sig`]: signatureKey, [`${party}Signing`]: signing };
};

/** The tenancy's people when this was done, which offline may be days ago, or else its last. */
const findTenants = async (ctx, { tenancyId, kind }) => {
  const everyone = tenancyId ? await ctx.db.find("memberships", { tenancyId }) : [];
  const stayedUntil = ({ endedAt }) => (endedAt && endedAt < ctx.now ? endedAt : ctx.now);
  const last = everyone.map(stayedUntil).reduce(later, "");
  const tenants = everyone.filter((person) => stayedUntil(person) === last);
  const acceptedTenants = tenants.filter(({ userId }) => userId);
  // Someone who is only invited when another tenant checks out may be the next tenant.
  return kind === "check_out" && acceptedTenants.length ? acceptedTenants : tenants;
};

const loadDisplayNames = async ({ db }, { unitId, propertyId, tenantSigning }, tenants) => {
  const { name: buildingName, address } = await db.get("properties", propertyId);
  const { label: unitLabel } = await db.get("units", unitId);
  // With no tenancy, the only name on record is the one typed at signing.
  const names = tenants.length
    ? tenants.map(({ displayName, inviteEmail }) => displayName ?? inviteEmail)
    : [tenantSigning?.name].filter(Boolean);
  return { buildingName, address, unitLabel, tenantNames: unique(names).sort() };
};

const lock = async (ctx, { id: inspectionId, scope }, tenants) => {
  const userIdsOf = (people) => unique(people.map(({ userId }) => userId)).filter(Boolean);
  const owners = await ctx.db.find("memberships", { scope, role: "owner", status: "active" });
  for (const userId of userIdsOf([...owners, ...tenants])) {
    ctx.emit("inspectionShared", { inspectionId, userId });
  }
  return { lockedAt: ctx.now, keeperIds: userIdsOf(tenants).sort() };
};

/** Saves an inspection under today's names, and locks it once both have signed. */
export const saveInspection = async (ctx, row) => {
  const tenants = await findTenants(ctx, row);
  return insert(ctx, "inspections", {
    ...row,
    ...(await loadDisplayNames(ctx, row, tenants)),
    ...(row.landlordSig && row.tenantSig && (await lock(ctx, row, tenants))),
  });
};
