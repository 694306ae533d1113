/** Marks a membership as removed. A tenant whom someone else removes is told by mail. */
export const removeMember = (ctx, membership) => {
  const { role, status, userId, scopeName } = membership;
  if (role === "tenant" && status === "active" && userId !== ctx.viewer.user.id) {
    ctx.emit("tenantRemoved", { userId, scopeName });
  }
  return ctx.db.put("memberships", { ...membership, status: "removed", endedAt: ctx.now });
};
