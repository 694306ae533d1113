import { z } from "zod";
import { isPermitted, loadPermitted } from "../../../access/permissions.js";
import {
  defineCommand,
  defineCreateCommand,
  defineUpdateCommand,
} from "../../../commands/define.js";
import { insert } from "../../../commands/rows.js";
import { invalidField, notFound, refused } from "../../../errors/refusal.js";
import { date, id, ids, optional } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { derivedId } from "../../../utils/ids.js";
import { unique } from "../../../utils/lists.js";
import { queueMail } from "../../mail/queueMail.js";
import { joinTenancy, moveIn, revokeInviteeLinks } from "../../rentals/commands/occupancy.js";
import { refreshTenantNames } from "../../rentals/commands/tenantNames.js";
import { disclosuresRule } from "../../sharing/decisions.js";
import { checkRoleFits, findInvitedTogether, findOwnMembership } from "../members.js";
import { saveMemberDecisions } from "./memberDecisions.js";

const SCOPE_TABLES = { property: "properties", unit: "units", business: "businesses" };

const MAX_SCOPES = 500;

const invitationInput = ENTITIES.memberships.inputSchema.extend({
  scopeId: id.optional(),
  scopeIds: ids(MAX_SCOPES).optional(),
  tenancyId: optional(id),
  startDate: optional(date),
  disclosures: disclosuresRule,
});

const saveInvitation = (ctx, membership) => {
  const { user } = ctx.viewer;
  const invitedByName = user.displayName ?? user.email;
  return insert(ctx, "memberships", {
    ...membership,
    invitedAt: ctx.now,
    invitedBy: user.id,
    invitedByName,
  });
};

const notifyInvitee = async (ctx, { id: membershipId, scope, inviteEmail }) => {
  ctx.emit("invited", { membershipId });
  await queueMail(ctx, { kind: "invitation", scope, membershipId, to: inviteEmail });
};

const checkNotMember = async (db, { id: membershipId, scopeType, scopeId, inviteEmail }) => {
  const status = ["invited", "active"];
  const existing = await db.find("memberships", { scopeId, inviteEmail, scopeType, status });
  if (existing.some((other) => other.id !== membershipId)) throw refused("already_member");
};

const inviteToScope = async (ctx, { tenancyId, startDate, disclosures: decisions, ...values }) => {
  const { scopeType, scopeId, role } = values;
  const place = await loadPermitted(ctx, SCOPE_TABLES[scopeType], scopeId);
  // A customer's site has no members of its own: one would see the whole business.
  if (place.businessId) throw invalidField("scopeId", "invalid_value");
  checkRoleFits(role, scopeType);
  await checkNotMember(ctx.db, values);
  if (await ctx.db.get("memberships", values.id)) throw refused("id_taken");

  await saveMemberDecisions(ctx.db, values, decisions);
  return saveInvitation(ctx, {
    ...values,
    scope: place.scope,
    scopeName: place.name,
    status: "invited",
    ...(scopeType === "unit" &&
      (await joinTenancy(ctx, place, { seed: values.id, tenancyId, startDate }))),
  });
};

/** Invites an address to `scopeId`, or to all the properties of `scopeIds` with one mail. */
export const invite = defineCreateCommand({
  table: "memberships",
  capability: "invite",
  input: invitationInput,
  run: async (ctx, { scopeId, scopeIds = [], ...input }) => {
    const [firstId, ...otherIds] = unique([scopeId, ...scopeIds]).filter(Boolean);
    if (!firstId) throw invalidField("scopeId", "required");
    if (otherIds.length && input.scopeType !== "property")
      throw invalidField("scopeIds", "too_many:1");
    const values = { ...input, invitationId: input.id };
    const membership = await inviteToScope(ctx, { ...values, scopeId: firstId });
    for (const otherId of otherIds) {
      const membershipId = derivedId("invitation", input.id, otherId);
      await inviteToScope(ctx, { ...values, id: membershipId, scopeId: otherId });
    }
    await refreshTenantNames(ctx, membership.tenancyId);
    await notifyInvitee(ctx, membership);
    return membership;
  },
});

export const resendInvitation = defineUpdateCommand({
  table: "memberships",
  capability: "invite",
  run: async (ctx, membership) => {
    if (membership.status !== "invited") throw refused("invitation_closed");
    await notifyInvitee(ctx, membership);
    return saveInvitation(ctx, membership);
  },
});

/**
 * Readdresses an open invitation, on each of its properties where the viewer may invite. Its
 * memberships keep their ids, and so their tenancy. The previous address can no longer accept it.
 */
export const correctInvitation = defineUpdateCommand({
  table: "memberships",
  capability: "invite",
  input: ENTITIES.memberships.inputSchema.pick({ inviteEmail: true }),
  run: async (ctx, membership, { inviteEmail }) => {
    if (membership.status !== "invited") throw refused("invitation_closed");
    const memberships = await findInvitedTogether(ctx.db, membership);
    for (const invited of memberships.filter((row) => isPermitted(ctx.viewer, "invite", row))) {
      await checkNotMember(ctx.db, { ...invited, inviteEmail });
      saveInvitation(ctx, { ...invited, inviteEmail });
    }
    const corrected = await ctx.db.get("memberships", membership.id);
    if (inviteEmail !== membership.inviteEmail) await revokeInviteeLinks(ctx, membership);
    await refreshTenantNames(ctx, corrected.tenancyId);
    await notifyInvitee(ctx, corrected);
    return corrected;
  },
});

/** Accepts every membership of the invitation that the membership `id` belongs to. */
export const acceptInvitation = defineCommand({
  table: "memberships",
  capability: "manageOwnAccount",
  input: z.object({ id }),
  run: async (ctx, input) => {
    const membership = await findOwnMembership(ctx, input.id);
    if (!membership) throw notFound();
    if (membership.status === "removed") throw refused("invitation_closed");
    const { id: userId, displayName } = ctx.viewer.user;
    for (const invited of await findInvitedTogether(ctx.db, membership)) {
      if (invited.tenancyId) await moveIn(ctx, invited);
      ctx.db.put("memberships", { ...invited, status: "active", userId, displayName });
    }
    return ctx.db.get("memberships", membership.id);
  },
});
