import { z } from "zod";
import { isPermitted, loadPermitted } from "../../../access/permissions.js";
import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import { checkLink, mergeFields, purge } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { id, optional, text } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { sortedBy } from "../../../utils/lists.js";
import { INSPECTION_KINDS } from "../entities/inspections.js";
import { blankRoom, PARTIES, READINGS } from "../inspections.js";
import { openTenancyOf } from "./occupancy.js";
import { loadUnlocked, revised, saveInspection, signedBy } from "./signing.js";

const TABLE = "inspections";

const { inputSchema } = ENTITIES[TABLE];

/** A signature sent as a field signs the result. One that was there already is only an echo. */
const withSignatures = (ctx, row, sent, earlier = {}) =>
  PARTIES.reduce((result, party) => {
    const signatureKey = sent[`${party}Sig`];
    const isNew = signatureKey !== undefined && signatureKey !== earlier[`${party}Sig`];
    return isNew ? signedBy(ctx, result, { party, signatureKey }) : result;
  }, row);

/** A device names the tenancy, since by the time that it syncs the next one may have begun. */
const tenancyFor = async (ctx, row) =>
  row.tenancyId === undefined
    ? ((await openTenancyOf(ctx.db, row.unitId))?.id ?? null)
    : checkLink(ctx, { table: "tenancies", field: "tenancyId", row, sharing: "unitId" });

/** What the same tenancy's check-in found. A signed one comes before any draft. */
const checkInOf = async ({ db }, where) => {
  const checkIns = await db.find(TABLE, { ...where, kind: "check_in" });
  const best = sortedBy(checkIns, (one) => `${one.lockedAt ? 1 : 0}${one.createdAt}`).at(-1);
  const copied = ["id", "date", "lockedAt", "rooms", ...READINGS];
  return best ? Object.fromEntries(copied.map((field) => [field, best[field]])) : null;
};

export const startInspection = defineCreateCommand({
  table: TABLE,
  capability: "edit",
  input: inputSchema.extend({
    unitId: id,
    tenancyId: optional(id),
    kind: z.enum(INSPECTION_KINDS),
  }),
  run: async (ctx, input) => {
    const { id: unitId, scope, propertyId } = await loadPermitted(ctx, "units", input.unitId);
    const tenancyId = await tenancyFor(ctx, input);
    const checkIn = input.kind === "check_out" ? await checkInOf(ctx, { unitId, tenancyId }) : null;
    const row = revised({
      ...input,
      scope,
      propertyId,
      tenancyId,
      checkIn,
      date: input.date ?? ctx.getToday(),
      rooms: input.rooms ?? checkIn?.rooms.map(({ room }) => blankRoom(room)) ?? [],
      keeperIds: [],
    });
    return saveInspection(ctx, withSignatures(ctx, row, input));
  },
});

/** The findings are the landlord's to write. A tenant adds their comments and their signature. */
export const editInspection = defineUpdateCommand({
  table: TABLE,
  capability: "signInspections",
  input: inputSchema,
  load: loadUnlocked,
  run: (ctx, row, { landlordSig, tenantSig, tenantComments, ...findings }) => {
    const found = revised(mergeFields(ctx, row, findings));
    if (found.contentDigest !== row.contentDigest && !isPermitted(ctx.viewer, "edit", row)) {
      throw refused("read_only");
    }
    const commented = revised(mergeFields(ctx, found, { tenantComments }));
    return saveInspection(ctx, withSignatures(ctx, commented, { landlordSig, tenantSig }, row));
  },
});

/** `contentDigest` is the inspection's, as the signer was shown it. */
export const signInspection = defineUpdateCommand({
  table: TABLE,
  capability: "signInspections",
  input: z.object({
    party: z.enum(PARTIES),
    signatureKey: id,
    signerName: text(80).optional(),
    contentDigest: z.hash("sha256"),
  }),
  load: loadUnlocked,
  run: (ctx, row, signature) => saveInspection(ctx, signedBy(ctx, row, signature)),
});

export const deleteInspection = defineUpdateCommand({
  table: TABLE,
  capability: "delete",
  load: loadUnlocked,
  run: (ctx, row) => purge(ctx, TABLE, [row]),
});
