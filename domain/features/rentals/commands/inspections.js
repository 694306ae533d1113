import { z } from "zod";
import { isPermitted, loadPermitted, loadWholeRow } from "../../../access/permissions.js";
import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import { mergeFields, overwrite, purge } from "../../../commands/rows.js";
import { invalidField, refused } from "../../../errors/refusal.js";
import { id, optional, text } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { contentRule, INSPECTION_KINDS } from "../entities/inspectionRules.js";
import { tenancyNameRule } from "../entities/tenancies.js";
import {
  inferCheckInTenancy,
  inferCheckOutTenancy,
  inferUninvitedTenancy,
} from "../inferTenancy.js";
import { buildEquipmentList } from "../inspectionEquipment.js";
import { blankRoom, PARTIES } from "../inspections.js";
import { partyTo } from "../parties.js";
import { isRenterInspection } from "../renterRecords.js";
import { isCheckedOut } from "../tenancies.js";
import { checkTenancyId, loadTenancies, purgeUnusedTenancy, startTenancy } from "./occupancy.js";
import { loadRentedHome } from "./rentedHome.js";
import { loadCheckInSnapshot, refreshCheckOuts, reviseInspection } from "./revision.js";
import { applySignature, loadUnlocked, saveInspection } from "./signing.js";

const TABLE = "inspections";

const { inputSchema } = ENTITIES[TABLE];

/** A signature sent as a field signs the result. One that was there already is only an echo. */
const withSignatures = (ctx, row, sent, earlier = {}) =>
  PARTIES.reduce((result, party) => {
    const signatureKey = sent[`${party}Sig`];
    const isNew = signatureKey !== undefined && signatureKey !== earlier[`${party}Sig`];
    return isNew ? applySignature(ctx, result, { party, signatureKey }) : result;
  }, row);

/**
 * Returns the id of the inspection's tenancy, or nothing if it starts a new one. A device names the
 * tenancy, since by the time that it syncs the next one may have begun.
 */
const findTenancyId = async (ctx, { unitId, kind, tenancyId, tenantName }) => {
  if (tenancyId && tenantName) throw invalidField("tenantName", "tenancy_named_twice");
  if (tenantName) return null;
  const tenancies = await loadTenancies(ctx.db, unitId);
  // A check-in after a signed check-out is the next tenant's, whatever an outdated device says.
  const isPast = tenancies.some((tenancy) => tenancy.id === tenancyId && isCheckedOut(tenancy));
  if (kind === "check_in" && isPast) return null;
  if (tenancyId) return checkTenancyId(ctx, { unitId, tenancyId });
  // A null `tenancyId` says that the inspection is for someone who has no invitation.
  const isUninvited = tenancyId === null;
  if (kind === "check_in") return isUninvited ? null : inferCheckInTenancy(tenancies)?.id;
  const inferTenancy = isUninvited ? inferUninvitedTenancy : inferCheckOutTenancy;
  return inferTenancy(tenancies, ctx.getToday())?.id;
};

/** A tenancy that is first recorded at its check-out has ended, so that nobody can join it. */
const startInspectedTenancy = (ctx, unit, { id, kind, date, tenantName }) =>
  startTenancy(ctx, unit, {
    seed: `inspection ${id}`,
    name: tenantName,
    startDate: date,
    endDate: kind === "check_out" ? date : null,
  });

const loadEquipment = async (db, unitId) => buildEquipmentList(await db.find("items", { unitId }));

/** Saves a new inspection. A check-out that names no rooms gets those of its check-in. */
const insertInspection = async (ctx, values) => {
  const checkIn = values.kind === "check_out" ? await loadCheckInSnapshot(ctx.db, values) : null;
  const row = reviseInspection({
    ...values,
    checkIn,
    rooms: values.rooms ?? checkIn?.rooms.map(({ room }) => blankRoom(room)) ?? [],
    commentsDevice: values.tenantComments && values.recordedBy,
    keeperIds: [],
  });
  return saveInspection(ctx, withSignatures(ctx, row, values));
};

const startInput = inputSchema.extend({ kind: z.enum(INSPECTION_KINDS) });

export const startInspection = defineCreateCommand({
  table: TABLE,
  capability: "edit",
  input: startInput.extend({
    unitId: id,
    tenancyId: optional(id),
    tenantName: tenancyNameRule,
    // An older app does not send it, and the signatures that it has queued cover no equipment.
    listsEquipment: z.boolean().default(false),
  }),
  run: async (ctx, input) => {
    const { tenantName, listsEquipment, date = ctx.getToday(), ...values } = input;
    const unit = await loadPermitted(ctx, "units", input.unitId);
    const tenancyId =
      (await findTenancyId(ctx, input)) ??
      (await startInspectedTenancy(ctx, unit, { ...input, date })).id;
    return insertInspection(ctx, {
      ...values,
      recordedBy: "landlord",
      scope: unit.scope,
      propertyId: unit.propertyId,
      tenancyId,
      date,
      equipment: listsEquipment ? await loadEquipment(ctx.db, unit.id) : [],
    });
  },
});

/** Starts a renter's own record of their home, for a landlord who has no account. */
export const startRenterInspection = defineCreateCommand({
  table: TABLE,
  capability: "edit",
  input: startInput.extend({ propertyId: id }),
  run: async (ctx, { date = ctx.getToday(), ...values }) => {
    const { scope } = await loadRentedHome(ctx, values.propertyId);
    return insertInspection(ctx, {
      ...values,
      recordedBy: "tenant",
      scope,
      date,
      createdAt: ctx.now,
    });
  },
});

/** Lists the unit's equipment as its tenant sees it now. */
export const updateInspectionEquipment = defineUpdateCommand({
  table: TABLE,
  capability: "edit",
  load: loadUnlocked,
  run: async (ctx, row) => {
    if (isRenterInspection(row)) return row;
    const equipment = await loadEquipment(ctx.db, row.unitId);
    return saveInspection(ctx, reviseInspection({ ...row, equipment }));
  },
});

/** A landlord may type what the tenant dictates, but not change what the tenant saved themselves. */
const withComments = (ctx, row, tenantComments) => {
  if (tenantComments === undefined || tenantComments === row.tenantComments) return row;
  const device = partyTo(ctx.viewer, row);
  if (device === "landlord" && row.commentsDevice === "tenant") throw refused("comments_by_tenant");
  const merge = device === row.commentsDevice ? mergeFields : overwrite;
  const merged = merge(ctx, row, { tenantComments });
  return reviseInspection({ ...merged, commentsDevice: merged.tenantComments && device });
};

/** The findings are the landlord's to write. A tenant adds their comments and their signature. */
export const editInspection = defineUpdateCommand({
  table: TABLE,
  capability: "signInspections",
  input: inputSchema,
  load: loadUnlocked,
  run: (ctx, row, { landlordSig, tenantSig, tenantComments, ...findings }) => {
    const found = reviseInspection(mergeFields(ctx, row, findings));
    if (found.contentDigest !== row.contentDigest && !isPermitted(ctx.viewer, "edit", row)) {
      throw refused("read_only");
    }
    const commented = withComments(ctx, found, tenantComments);
    return saveInspection(ctx, withSignatures(ctx, commented, { landlordSig, tenantSig }, row));
  },
});

/** `contentDigest` and `content` are the inspection's, as the signer was shown it. */
export const signInspection = defineUpdateCommand({
  table: TABLE,
  capability: "signInspections",
  input: z.object({
    party: z.enum(PARTIES),
    signatureKey: id,
    signerName: text(80).optional(),
    contentDigest: z.hash("sha256"),
    content: contentRule.optional(),
  }),
  load: loadUnlocked,
  run: (ctx, row, signature) => saveInspection(ctx, applySignature(ctx, row, signature)),
});

/** Locks an inspection as "tenant did not sign". A signature that came meanwhile stands. */
export const closeInspection = defineUpdateCommand({
  table: TABLE,
  capability: "edit",
  run: (ctx, row) => {
    if (row.lockedAt) return row;
    if (!row.landlordSig) throw refused("inspection_unsigned");
    return saveInspection(ctx, { ...row, unsignedParty: "tenant" });
  },
});

/** Nobody deletes another person's evidence. */
const loadDeletable = async (ctx, table, inspectionId) => {
  const row = await loadWholeRow(ctx, table, inspectionId);
  await (isRenterInspection(row) ? loadPermitted : loadUnlocked)(ctx, table, inspectionId);
  const { viewer } = ctx;
  if (row.keeperIds.some((userId) => userId !== viewer.user.id)) throw refused("kept_by_flatmate");
  if (row.tenantPhotos?.length && partyTo(viewer, row) !== "tenant")
    throw refused("photos_by_tenant");
  return row;
};

export const deleteInspection = defineUpdateCommand({
  table: TABLE,
  capability: "delete",
  load: loadDeletable,
  run: async (ctx, row) => {
    await purge(ctx, TABLE, [row]);
    await refreshCheckOuts(ctx, row);
    if (row.tenancyId) await purgeUnusedTenancy(ctx, row);
  },
});
