import { insert } from "@tendbook/domain/commands/rows.js";
import { derivedId } from "@tendbook/domain/utils/ids.js";

/** Records an opt-out, once. It also replays the access journal's entry after a database restore. */
export const saveOptOut = async (ctx, { businessId, emailDigest }) => {
  const firm = await ctx.db.get("businesses", businessId);
  const optOuts = await ctx.db.find("reminderOptOuts", { businessId, emailDigest });
  if (!firm || optOuts.length) return;
  const id = derivedId("reminderOptOut", businessId, emailDigest);
  insert(ctx, "reminderOptOuts", { id, scope: firm.scope, businessId, emailDigest });
};
