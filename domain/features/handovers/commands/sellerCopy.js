import { loadVisible } from "../../../access/permissions.js";
import { defineUpdateCommand } from "../../../commands/define.js";
import { refused } from "../../../errors/refusal.js";
import { giveUp } from "../../members/commands/departure.js";

/** A seller deletes their read-only copy of a home. Any other seller keeps theirs. */
export const deleteSoldHome = defineUpdateCommand({
  table: "properties",
  capability: "manageOwnAccount",
  load: loadVisible,
  run: async (ctx, property) => {
    if (!property.soldAt) throw refused("not_sold");
    const isHere = ({ scope, status }) => scope === property.scope && status === "active";
    await giveUp(ctx, ctx.viewer.memberships.find(isHere));
  },
});
