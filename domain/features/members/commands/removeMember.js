import { derivedId } from "../../../utils/ids.js";
import { queueMail } from "../../mail/queueMail.js";
import { clearFormerAssignees } from "../../maintenance/assignees.js";
import { cancelFormerMembersVisits } from "../../rentals/commands/followVisitors.js";

/**
 * Marks a membership as removed. A tenant whom someone else removes is told by mail. With
 * `purgesScope`, that mail names no record, so that it outlasts the scope.
 */
export const removeMember = async (ctx, membership, { purgesScope = false } = {}) => {
  const { id: membershipId, scope, role, status, userId, scopeName } = membership;
  const removed = ctx.db.put("memberships", { ...membership, status: "removed", endedAt: ctx.now });
  await clearFormerAssignees(ctx.db, scope);
  if (role !== "tenant") await cancelFormerMembersVisits(ctx, scope);
  if (role === "tenant" && status === "active" && userId !== ctx.viewer.user.id) {
    await queueMail(ctx, {
      kind: "tenancyEnd",
      recipientId: userId,
      params: { scopeName },
      ...(purgesScope ? { id: derivedId("tenancy end", membershipId) } : { scope, membershipId }),
    });
  }
  return removed;
};
