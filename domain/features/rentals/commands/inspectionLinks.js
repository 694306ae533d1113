import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { refused } from "../../../errors/refusal.js";
import { email, id } from "../../../schema/fieldRules.js";
import { defineLinkCommand } from "../../links/defineLinkCommand.js";
import { insertPublicLink, mailPublicLink, revokePublicLinks } from "../../links/publicLinks.js";
import {
  getObstacleToInspectionLink,
  INSPECTION_LINK_DAYS,
  INSPECTION_LINK_KIND,
} from "../inspectionLinks.js";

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
