import { loadPermitted } from "../../../access/permissions.js";
import { hasCapability } from "../../../access/roles.js";
import { defineUpdateCommand } from "../../../commands/define.js";
import { edit } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { ENTITIES } from "../../../schema/registry.js";
import { clearFormerAssignees } from "../../maintenance/assignees.js";
import { cancelFormerMembersVisits } from "../../rentals/commands/followVisitors.js";
import { moveOut } from "../../rentals/commands/occupancy.js";
import { ensureRentedHome } from "../../rentals/commands/rentedHome.js";
import { disclosuresRule } from "../../sharing/decisions.js";
import { checkRoleFits, findInvitedTogether, findOwnMembership } from "../members.js";
import { saveMemberDecisions } from "./memberDecisions.js";
import { removeMember } from "./removeMember.js";

/** A property always keeps an owner, and a business an admin. */
const passOnAdministration = async (ctx, { scope, scopeId, scopeType, role, userId }) => {
  const [successor] = await ctx.db.find("memberships", { scope, role, status: "active" });
  if (!successor) throw refused(scopeType === "property" ? "last_owner" : "last_admin");
  if (scopeType !== "property") return;
  const property = await ctx.db.get("properties", scopeId);
  if (property.ownerId === userId)
    ctx.db.put("properties", { ...property, ownerId: successor.userId });
};

const terminateMembership = async (ctx, membership) => {
  const ended = await removeMember(ctx, membership);
  if (membership.tenancyId) await moveOut(ctx, membership);
  return ended;
};

/** Otherwise a member could invite another address of their own, and return through it. */
const withdrawInvitationsBy = async (ctx, { scope, userId }) => {
  const invitations = await ctx.db.find("memberships", {
    scope,
    invitedBy: userId,
    status: "invited",
  });
  for (const invitation of invitations) await terminateMembership(ctx, invitation);
};

/** Settles what rested on the capabilities that a membership had `before` and lacks `after`. */
const settleLostCapabilities = async (ctx, before, after) => {
  const isLost = (capability) =>
    hasCapability(before, capability) && !hasCapability(after, capability);
  // A seller's read-only copy has no capabilities to lose, but it too needs an owner.
  if (isLost("administer") || before.readOnly) await passOnAdministration(ctx, before);
  if (isLost("invite")) await withdrawInvitationsBy(ctx, before);
  if (isLost("administer")) await ensureRentedHome(ctx, before.userId);
};

/** Declines or withdraws an invitation, leaves, or removes a member. */
export const endMembership = defineUpdateCommand({
  table: "memberships",
  capability: "invite",
  load: async (ctx, table, id) =>
    (await findOwnMembership(ctx, id)) ?? loadPermitted(ctx, table, id),
  run: async (ctx, membership) => {
    const { status, inviteEmail } = membership;
    if (status === "removed") return membership;
    const isDeclined = status === "invited" && inviteEmail === ctx.viewer.user.email;
    for (const ending of isDeclined
      ? await findInvitedTogether(ctx.db, membership)
      : [membership]) {
      await settleLostCapabilities(ctx, ending, await terminateMembership(ctx, ending));
    }
    return ctx.db.get("memberships", membership.id);
  },
});

/** Gives a member another role on the same property or business. */
export const changeRole = defineUpdateCommand({
  table: "memberships",
  capability: "invite",
  input: ENTITIES.memberships.inputSchema
    .pick({ role: true })
    .extend({ disclosures: disclosuresRule }),
  run: async (ctx, membership, { role, disclosures: decisions }) => {
    checkRoleFits(role, membership.scopeType);
    const changed = edit(ctx, "memberships", membership, { role });
    await settleLostCapabilities(ctx, membership, changed);
    await clearFormerAssignees(ctx.db, changed.scope);
    await cancelFormerMembersVisits(ctx, changed.scope);
    await saveMemberDecisions(ctx.db, changed, decisions);
    return changed;
  },
});
