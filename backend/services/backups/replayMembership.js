import { ROLES } from "@tendbook/domain/access/roles.js";
import { insert } from "@tendbook/domain/commands/rows.js";
import { clearFormerAssignees } from "@tendbook/domain/features/maintenance/assignees.js";
import { removeMember } from "@tendbook/domain/features/members/commands/removeMember.js";
import { moveOut } from "@tendbook/domain/features/rentals/commands/occupancy.js";

/**
 * Inserts a membership that began after the backup, since its member may be the only owner or
 * admin who is left. A tenant's is left out, because it needs its tenancy.
 */
const insertMissingMembership = async (ctx, { id, scope, userId, role, status }) => {
  const { scopeType } = ROLES[role];
  const user = await ctx.db.get("users", userId);
  const [sibling] = await ctx.db.find("memberships", { scope, scopeType });
  if (!user || !sibling || scopeType === "unit") return null;
  const { scopeId, scopeName } = sibling;
  const member = { userId, inviteEmail: user.email, displayName: user.displayName };
  return insert(ctx, "memberships", {
    id,
    scope,
    scopeType,
    scopeId,
    scopeName,
    role,
    status,
    ...member,
  });
};

const endMembership = async (ctx, membership) => {
  if (membership.status === "removed") return;
  await removeMember(ctx, membership);
  if (membership.tenancyId) await moveOut(ctx, membership);
};

/** `editedAt` keeps a device from replaying an earlier change of role over this one. */
const activateMembership = async ({ db, now }, membership, { userId, role }) => {
  const user = await db.get("users", userId);
  if (!user || membership.tenancyId) return;
  const changes = { status: "active", userId, inviteEmail: user.email, role };
  db.put("memberships", { ...membership, ...changes, editedAt: { role: now } });
  await clearFormerAssignees(db, membership.scope);
};

/** A sale that the backup lacks can be made again, but the seller's links stay closed. */
const closeLinks = async ({ db }, { id, userId }) => {
  for (const link of await db.find("shareLinks", { createdBy: userId })) {
    const membershipIds = link.membershipIds.filter((membershipId) => membershipId !== id);
    db.put("shareLinks", { ...link, membershipIds });
  }
};

const updateOwnerId = async ({ db }, { scope, scopeId }) => {
  const property = await db.get("properties", scopeId);
  const owners = await db.find("memberships", { scope, role: "owner", status: "active" });
  if (!owners.length || owners.some(({ userId }) => userId === property.ownerId)) return;
  db.put("properties", { ...property, ownerId: owners[0].userId });
};

/** The address that an invitation was corrected from must not be able to accept it. */
const endReaddressedInvitation = async (ctx, { id, emailHash }) => {
  const membership = await ctx.db.get("memberships", id);
  const isReaddressed = ctx.journalKey.hash(membership.inviteEmail) !== emailHash;
  if (membership.status === "invited" && isReaddressed) await endMembership(ctx, membership);
};

/** Gives a membership the status and the role that it last had. */
export const replayMembership = async (ctx, entry) => {
  const isRemoved = entry.status === "removed";
  const membership =
    (await ctx.db.get("memberships", entry.id)) ?? (await insertMissingMembership(ctx, entry));
  if (!membership) {
    // Otherwise a device could replay the invitation.
    if (isRemoved) ctx.db.put("tombstones", { id: entry.id });
    return;
  }
  if (isRemoved) await endMembership(ctx, membership);
  if (entry.status === "active") await activateMembership(ctx, membership, entry);
  if (
    entry.status === "invited" &&
    membership.status === "invited" &&
    membership.role !== entry.role
  ) {
    ctx.db.put("memberships", { ...membership, role: entry.role });
  }
  await endReaddressedInvitation(ctx, entry);
  if (entry.readOnly && !membership.readOnly) await closeLinks(ctx, entry);
  if (membership.scopeType === "property") await updateOwnerId(ctx, membership);
};
