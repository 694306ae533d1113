import { hasCapability } from "../../access/roles.js";
import { invalidField } from "../../errors/refusal.js";

/** A task can be given to any member who can mark it done. */
export const isAssignable = (membership) => hasCapability(membership, "logWork");

/** Returns the `assigneeId` to store. A task given offline to someone who has left is kept. */
export const checkAssignee = async (ctx, { scope, assigneeId: userId }) => {
  if (!userId) return null;
  if ((await ctx.db.find("memberships", { userId, scope })).some(isAssignable)) return userId;
  if (ctx.now < ctx.receivedAt) return null;
  throw invalidField("assigneeId", "not_assignable");
};

/** Gives the owners back each task of `scope` whose assignee can no longer log work there. */
export const clearFormerAssignees = async (db, scope) => {
  const tasks = await db.find("tasks", { scope, assigneeId: { not: null } });
  if (!tasks.length) return;
  const members = (await db.find("memberships", { scope })).filter(isAssignable);
  for (const task of tasks) {
    if (members.some(({ userId }) => userId === task.assigneeId)) continue;
    db.put("tasks", { ...task, assigneeId: null });
  }
};
