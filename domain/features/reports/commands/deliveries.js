import { z } from "zod";
import { loadWholeRow } from "../../../access/permissions.js";
import { defineUpdateCommand } from "../../../commands/define.js";
import { purge } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { id, optional } from "../../../schema/fieldRules.js";
import { addFirmContact } from "../../contacts/commands/keepContact.js";
import { loadOwnProperty } from "../../properties/commands/workspaces.js";
import { completeReportedRequest } from "../../serviceRequests/commands/fileRequestedReport.js";
import { fileCopy } from "./fileCopy.js";

const TABLE = "deliveries";

// An address has no members: whoever sees what was sent there decides about it.

const claim = z.object({ propertyId: id, choices: z.record(id, optional(id)).default({}) });

/**
 * Adds a report to a home. `choices` may name, for a piece of equipment, the item that it is, or
 * null for a new one; the other pieces are matched.
 */
export const claimDelivery = defineUpdateCommand({
  table: TABLE,
  capability: "edit",
  input: claim,
  load: loadWholeRow,
  run: async (ctx, delivery, { propertyId, choices }) => {
    const home = await loadOwnProperty(ctx, propertyId);
    const isSameHome = delivery.propertyId === propertyId;
    if (delivery.status === "claimed" && isSameHome) return delivery;
    if (delivery.status === "claimed") throw refused("already_claimed");
    const placements = isSameHome ? delivery.placements : null;
    await addFirmContact(ctx, delivery, home);
    const claimedBy = ctx.viewer.user.id;
    const filed = await fileCopy(ctx, { ...delivery, placements, claimedBy }, home, choices);
    if (ctx.onServer) await completeReportedRequest(ctx, delivery);
    return filed;
  },
  copiesFiles: true,
});

export const dismissDelivery = defineUpdateCommand({
  table: TABLE,
  capability: "manageOwnAccount",
  load: loadWholeRow,
  run: (ctx, delivery) => purge(ctx, TABLE, [delivery]),
});
