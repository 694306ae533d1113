import { loadPermitted, loadWholeRow } from "../../../access/permissions.js";
import { insert } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { later } from "../../../utils/dates.js";
import { unique } from "../../../utils/lists.js";
import { diffContent, inspectionDigest } from "../inspections.js";
import { partyTo } from "../parties.js";
import { findLandlordIds, mailInspection } from "./mails.js";
import { closeTenancy } from "./occupancy.js";
import { refreshCheckOuts, reviseInspection, UNSIGNED } from "./revision.js";
import { findTenants, loadTenantNames } from "./tenantNames.js";

// How an inspection is signed, locked and saved, whichever command does it.

export const loadUnlocked = async (ctx, table, id) => {
  const row = await loadWholeRow(ctx, table, id);
  if (row.lockedAt) throw refused("inspection_locked");
  return loadPermitted(ctx, table, id);
};

const withSignature = (row, { party, signatureKey, signing }) => ({
  ...row,
  [`${party}Sig`]: signatureKey,
  [`${party}Signing`]: signing,
});

/**
 * Handles a signature on `content` that another device has changed since. Alone, it is set aside.
 * Once both parties have signed that content, it stands, and the changes are kept beside it.
 */
const withOutdatedSignature = (row, signature, content) => {
  const first = row.supersededSignature;
  if (first?.contentDigest !== signature.contentDigest || first.party === signature.party) {
    return { ...row, supersededSignature: signature };
  }
  const unsignedChanges = diffContent(content, row);
  const signedVersion = reviseInspection({ ...row, ...UNSIGNED, ...content, unsignedChanges });
  return [first, signature].reduce(withSignature, signedVersion);
};

/** A tenant signs on their own device or on the landlord's; a landlord only on their own. */
export const applySignature = (ctx, row, input) => {
  const { party, signatureKey, signerName, content, contentDigest = row.contentDigest } = input;
  const { user } = ctx.viewer;
  const device = partyTo(ctx.viewer, row);
  if (party === "landlord" && device !== party) throw refused("read_only");
  const name = signerName ?? (device === party ? (user.displayName ?? user.email) : null);
  const signing = signatureKey && { name, device, at: ctx.now, date: ctx.getToday() };
  const signature = { party, signatureKey, signing, contentDigest };
  if (contentDigest === row.contentDigest) return withSignature(row, signature);

  const isSignedContent = content && inspectionDigest({ ...row, ...content }) === contentDigest;
  if (device !== "landlord" || !isSignedContent) throw refused("inspection_changed");
  return withOutdatedSignature(row, signature, content);
};

const loadPlaceNames = async (db, { unitId, propertyId }) => {
  const { name: buildingName, address } = await db.get("properties", propertyId);
  const { label: unitLabel } = await db.get("units", unitId);
  return { buildingName, address, unitLabel };
};

/** With nobody in it who could leave, a tenancy is over once its check-out is signed. */
const closeUninvitedTenancy = async (ctx, { tenancyId, date }) => {
  const tenancy = await ctx.db.get("tenancies", tenancyId);
  if (!tenancy || tenancy.endDate) return;
  const people = await ctx.db.find("memberships", { tenancyId, status: ["invited", "active"] });
  if (!people.length) closeTenancy(ctx, tenancy, later(date, tenancy.startDate));
};

const lockInspection = async (ctx, row) => {
  const tenants = await findTenants(ctx, row);
  const keeperIds = unique(tenants.flatMap(({ userId }) => userId ?? [])).sort();
  await mailInspection(ctx, row, [...(await findLandlordIds(ctx.db, row.scope)), ...keeperIds]);
  if (row.kind === "check_out") await closeUninvitedTenancy(ctx, row);
  return { lockedAt: ctx.now, keeperIds, supersededSignature: null };
};

/** Saves an inspection under today's names, and locks it once both have signed. */
export const saveInspection = async (ctx, row) => {
  const saved = insert(ctx, "inspections", {
    ...row,
    ...(await loadPlaceNames(ctx.db, row)),
    tenantNames: await loadTenantNames(ctx, row),
    ...(row.landlordSig && row.tenantSig && (await lockInspection(ctx, row))),
  });
  if (saved.kind === "check_in") await refreshCheckOuts(ctx, saved.tenancyId);
  return saved;
};
