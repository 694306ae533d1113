import { ROLES } from "../../access/roles.js";
import { invalidField } from "../../errors/refusal.js";

/** True if `membership` is the only one that holds `role` among the `members` of its place. */
export const isLastInRole = (membership, role, members) => {
  const holders = members.filter((one) => one.role === role && one.status === "active");
  return holders.length === 1 && holders[0].id === membership.id;
};

export const checkRoleFits = (role, scopeType) => {
  if (ROLES[role]?.scopeType !== scopeType) throw invalidField("role", "invalid_value");
};

/** Returns the membership `id` if the viewer accepted it, or if nobody has and it is for their address. */
export const findOwnMembership = async ({ db, viewer }, id) => {
  const membership = await db.get("memberships", id);
  const { user } = viewer;
  const isOwn = membership?.userId
    ? membership.userId === user.id
    : membership?.inviteEmail === user.email;
  return isOwn ? membership : null;
};

/** Returns the unanswered memberships of the invitation that `membership` belongs to. */
export const findInvitedTogether = async (db, membership) => {
  const { invitationId, inviteEmail, status } = membership;
  if (status !== "invited") return [];
  return invitationId
    ? db.find("memberships", { inviteEmail, invitationId, status })
    : [membership];
};

export const findOwners = (db, scope) =>
  db.find("memberships", { scope, role: "owner", status: "active" });
