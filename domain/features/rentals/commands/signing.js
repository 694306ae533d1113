import { isPermitted, loadPermitted, loadWholeRow } from "../../../access/permissions.js";
import { insert } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { findAll } from "../../../store/queries.js";
import { later } from "../../../utils/dates.js";
import { unique } from "../../../utils/lists.js";
import { getLinkParty } from "../inspectionLinks.js";
import {
  diffContent,
  includesPhoto,
  inspectionDigest,
  isSigningOver,
  selectContent,
} from "../inspections.js";
import { partyTo } from "../parties.js";
import {
  buildStayQueries,
  isRenterInspection,
  selectStay,
  summarizeRepairRequests,
} from "../renterRecords.js";
import { mailInspectionCopies } from "./mails.js";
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

/** Puts `row` back to the `content` that has these `signatures`, and keeps the changes beside it. */
const withSignedContent = (row, content, signatures) => {
  const unsignedChanges = diffContent(content, row);
  const signedVersion = reviseInspection({ ...row, ...UNSIGNED, ...content, unsignedChanges });
  return signatures.reduce(withSignature, signedVersion);
};

/**
 * Handles a signature on `content` that another device has changed since. Alone, it is set aside.
 * Once both parties have signed that content, it stands. A renter's own record needs only theirs.
 */
const withOutdatedSignature = (row, signature, content) => {
  if (isRenterInspection(row)) return withSignedContent(row, content, [signature]);
  const first = row.supersededSignature;
  if (first?.contentDigest !== signature.contentDigest || first.party === signature.party) {
    return { ...row, supersededSignature: signature };
  }
  return withSignedContent(row, content, [first, signature]);
};

/** True if `content` has the signed digest, and credits the tenant with no photo that is not theirs. */
const isSignedContent = (row, content, contentDigest) =>
  Boolean(content) &&
  inspectionDigest({ ...row, ...content }) === contentDigest &&
  content.tenantPhotos.every((photo) => includesPhoto(selectContent(row).tenantPhotos, photo));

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

  if (!isPermitted(ctx.viewer, "edit", row) || !isSignedContent(row, content, contentDigest)) {
    throw refused("inspection_changed");
  }
  return withOutdatedSignature(row, signature, content);
};

const loadPlaceNames = async (db, { unitId, propertyId }) => {
  const { name: buildingName, address } = await db.get("properties", propertyId);
  const unit = await db.get("units", unitId);
  return { buildingName, address, unitLabel: unit?.label };
};

/** With nobody in it who could leave, a tenancy is over once its check-out is signed. */
const closeUninvitedTenancy = async (ctx, { tenancyId, date }) => {
  const tenancy = await ctx.db.get("tenancies", tenancyId);
  if (!tenancy || tenancy.endDate) return;
  const people = await ctx.db.find("memberships", { tenancyId, status: ["invited", "active"] });
  if (!people.length) closeTenancy(ctx, tenancy, later(date, tenancy.startDate));
};

const loadRepairRequests = async ({ db, now }, { propertyId, createdAt = now }) => {
  const records = await findAll(db, buildStayQueries(propertyId));
  return summarizeRepairRequests(selectStay(records, createdAt).problems);
};

const lockInspection = async (ctx, row) => {
  const tenants = await findTenants(ctx, row);
  const keeperIds = unique(tenants.flatMap(({ userId }) => userId ?? [])).sort();
  const locked = { ...row, lockedAt: ctx.now, keeperIds, supersededSignature: null };
  await mailInspectionCopies(ctx, locked);
  if (row.kind === "check_in") return locked;
  if (isRenterInspection(row)) {
    return { ...locked, repairRequests: await loadRepairRequests(ctx, row) };
  }
  await closeUninvitedTenancy(ctx, row);
  return locked;
};

/** Stores an inspection as it is, locked or not. */
export const putInspection = async (ctx, row) => {
  const saved = insert(ctx, "inspections", row);
  if (saved.kind === "check_in") await refreshCheckOuts(ctx, saved);
  return saved;
};

/**
 * Saves an unlocked inspection under today's names, and locks it once signing is over. A renter's
 * own record does not wait for the landlord.
 */
export const saveInspection = async (ctx, row) => {
  const isSignedAlone = isRenterInspection(row) && row.tenantSig && !row.landlordSig;
  const named = {
    ...row,
    ...(await loadPlaceNames(ctx.db, row)),
    tenantNames: await loadTenantNames(ctx, row),
    ...(isSignedAlone && { unsignedParty: "landlord" }),
  };
  return putInspection(ctx, isSigningOver(named) ? await lockInspection(ctx, named) : named);
};

/** Adds the signature that came by link. A landlord's goes on a renter's record that is locked. */
export const saveLinkSignature = async (ctx, row, { signatureKey, signerName }) => {
  const signing = { name: signerName, device: "link", at: ctx.now, date: ctx.getToday() };
  const signed = withSignature(row, { party: getLinkParty(row), signatureKey, signing });
  if (!row.lockedAt) return saveInspection(ctx, signed);
  await mailInspectionCopies(ctx, row);
  return putInspection(ctx, { ...signed, unsignedParty: null });
};
