import { wasQueued } from "../../../commands/define.js";
import { invalidField } from "../../../errors/refusal.js";

export const isOnTeam = async (ctx, scope, userId) =>
  Boolean(userId) &&
  (await ctx.db.find("memberships", { userId, scope, status: "active" })).length > 0;

/** Returns `userId`, or null if work was given offline to someone who has left since. */
export const checkTechnician = async (ctx, scope, userId) => {
  if (!userId) return null;
  if (await isOnTeam(ctx, scope, userId)) return userId;
  const memberships = await ctx.db.find("memberships", { userId, scope });
  if (memberships.length && wasQueued(ctx)) return null;
  throw invalidField("technicianId", "not_on_team");
};
