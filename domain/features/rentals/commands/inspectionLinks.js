import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { defineUpdateCommand } from "../../../commands/define.js";
import { refused } from "../../../errors/refusal.js";
import { email, id } from "../../../schema/fieldRules.js";
import { defineLinkCommand } from "../../links/defineLinkCommand.js";
import { insertPublicLink, mailPublicLink, revokePublicLinks } from "../../links/publicLinks.js";
import {
  getObstacleToInspectionLink,
  INSPECTION_LINK_DAYS,
  INSPECTION_LINK_KIND,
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

/**
 * Takes the signature of someone who is not their landlord off a renter's own record, and ends that
 * person's link. With `signatureKey`, a removal that was made offline cannot reach a later signature.
 */
export const removeCountersignature = defineUpdateCommand({
  table: "inspections",
  capability: "share",
  input: z.object({ signatureKey: id.optional() }),
  run: async (ctx, row, { signatureKey = row.landlordSig }) => {
    if (!isRenterInspection(row)) throw refused("home_not_rented");
    if (!signatureKey || signatureKey !== row.landlordSig) return row;
    for (const link of await ctx.db.find("publicLinks", {
      inspectionId: row.id,
      revokedAt: null,
    })) {
      ctx.db.put("publicLinks", { ...link, revokedAt: ctx.receivedAt });
    }
    const unsigned = { landlordSig: null, landlordSigning: null, unsignedParty: "landlord" };
    return putInspection(ctx, { ...row, ...unsigned });
  },
});
