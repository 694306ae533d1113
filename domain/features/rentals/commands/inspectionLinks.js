import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { defineUpdateCommand } from "../../../commands/define.js";
import { refused } from "../../../errors/refusal.js";
import { email, id } from "../../../schema/fieldRules.js";
import { defineLinkCommand } from "../../links/defineLinkCommand.js";
import { insertPublicLink, mailPublicLink, revokePublicLinks } from "../../links/publicLinks.js";
import {
  getLinkParty,
  getObstacleToInspectionLink,
  INSPECTION_LINK_DAYS,
  INSPECTION_LINK_KIND,
  isLinkSignatureRemovable,
} from "../inspectionLinks.js";
import { isRenterInspection } from "../renterRecords.js";
import { putInspection } from "./signing.js";

/** Mails the absent party a link to sign. It replaces the last one, which may have been misaddressed. */
export const sendInspectionLink = defineLinkCommand({
  capability: "share",
  input: z.object({ inspectionId: id, email }),
  run: async (ctx, input) => {
    const { inspectionId } = input;
    const inspection = await loadPermitted(ctx, "inspections", inspectionId);
    const obstacle = getObstacleToInspectionLink(inspection);
    if (obstacle) throw refused(obstacle);

    await revokePublicLinks(ctx, { inspectionId });
    const link = await insertPublicLink(ctx, {
      id: input.id,
      kind: INSPECTION_LINK_KIND,
      scope: inspection.scope,
      inspectionId,
      params: { contentDigest: inspection.contentDigest, email: input.email },
      expiresInDays: INSPECTION_LINK_DAYS,
    });
    return mailPublicLink(ctx, link, { to: input.email, inspectionId });
  },
});

/** A renter's record stays locked by their own signature. A landlord's waits for the tenant again. */
const withoutLinkSignature = (row) =>
  isRenterInspection(row)
    ? { ...row, landlordSig: null, landlordSigning: null, unsignedParty: "landlord" }
    : { ...row, tenantSig: null, tenantSigning: null, lockedAt: null, keeperIds: [] };

/**
 * Takes off a signature that a stranger gave through a misaddressed link, and ends that link. With
 * `signatureKey`, a removal that was made offline cannot reach a later signature.
 */
export const removeCountersignature = defineUpdateCommand({
  table: "inspections",
  capability: "share",
  input: z.object({ signatureKey: id.optional() }),
  run: async (ctx, row, input) => {
    const { db } = ctx;
    const currentKey = row[`${getLinkParty(row)}Sig`];
    const { signatureKey = currentKey } = input;
    if (!currentKey || signatureKey !== currentKey) return row;
    const { tenancyId } = row;
    const memberships = tenancyId ? await db.find("memberships", { tenancyId }) : [];
    if (!isLinkSignatureRemovable(row, { memberships, today: ctx.getToday() })) {
      throw refused("inspection_locked");
    }
    for (const link of await db.find("publicLinks", { inspectionId: row.id, revokedAt: null })) {
      db.put("publicLinks", { ...link, revokedAt: ctx.receivedAt });
    }
    return putInspection(ctx, withoutLinkSignature(row));
  },
});
