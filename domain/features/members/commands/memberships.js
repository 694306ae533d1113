import { z } from "zod";
import { loadAdministered } from "../../../access/permissions.js";
import { changing, creating, noInput } from "../../../commands/define.js";
import { insert } from "../../../commands/rows.js";
import { invalidField, notFound, refused } from "../../../errors/refusal.js";
import { date, email, id, optional } from "../../../schema/fieldRules.js";
import { joinTenancy, moveIn, moveOut } from "../../rentals/commands/occupancy.js";
import { removeMember } from "./removeMember.js";

const SCOPE_TYPES = {
  property: { table: "properties", roles: ["owner"] },
  unit: { table: "units", roles: ["tenant"] },
  business: { table: "businesses", roles: ["admin", "technician"] },
};

const invitation = z.object({
  scopeType: z.enum(Object.keys(SCOPE_TYPES)),
  scopeId: id,
  role: z.string(),
  inviteEmail: email,
  startDate: optional(date),
});

const sendInvitation = (ctx, membership) => {
  const { user } = ctx.viewer;
  ctx.emit("invited", { membershipId: membership.id, language: user.language });
  const sent = { invitedAt: ctx.now, invitedByName: user.displayName ?? user.email };
  return insert(ctx, "memberships", { ...membership, ...sent });
};

export const invite = creating("memberships", invitation, async (ctx, { startDate, ...input }) => {
  const { scopeType, scopeId, role, inviteEmail } = input;
  const place = await loadAdministered(ctx, SCOPE_TYPES[scopeType].table, scopeId);
  // A customer's site has no members of its own: one would see the whole business.
  if (place.businessId) throw invalidField("scopeId", "invalid_value");
  if (!SCOPE_TYPES[scopeType].roles.includes(role)) throw invalidField("role", "invalid_value");

  const status = ["invited", "active"];
  const twins = await ctx.db.find("memberships", { scopeId, inviteEmail, scopeType, status });
  if (twins.length) throw refused("already_member");
  return sendInvitation(ctx, {
    ...input,
    scope: place.scope,
    scopeName: place.name,
    status: "invited",
    ...(role === "tenant" && (await joinTenancy(ctx, place, { seed: input.id, startDate }))),
  });
});

export const resendInvitation = changing(
  "memberships",
  noInput,
  (ctx, membership) => {
    if (membership.status !== "invited") throw refused("invitation_closed");
    return sendInvitation(ctx, membership);
  },
  loadAdministered,
);

const findOwn = async ({ db, viewer }, membershipId) => {
  const membership = await db.get("memberships", membershipId);
  return membership?.inviteEmail === viewer.user.email ? membership : null;
};

export const acceptInvitation = {
  table: "memberships",
  input: z.object({ id }),
  run: async (ctx, input) => {
    const membership = await findOwn(ctx, input.id);
    if (!membership) throw notFound();
    if (membership.status === "removed") throw refused("invitation_closed");
    const { id: userId, displayName } = ctx.viewer.user;
    if (membership.role === "tenant" && membership.status === "invited")
      await moveIn(ctx, membership);
    return ctx.db.put("memberships", { ...membership, status: "active", userId, displayName });
  },
};

/** A property always keeps an owner, and a business an admin. */
const leaveInGoodHands = async (ctx, { scope, scopeId, role, userId }) => {
  const [heir] = await ctx.db.find("memberships", { scope, role, status: "active" });
  if (!heir) throw refused(role === "owner" ? "last_owner" : "last_admin");
  if (role !== "owner") return;
  const property = await ctx.db.get("properties", scopeId);
  if (property.ownerId === userId) ctx.db.put("properties", { ...property, ownerId: heir.userId });
};

/** Declines or withdraws an invitation, leaves, or removes a member. */
export const endMembership = changing(
  "memberships",
  noInput,
  async (ctx, membership) => {
    if (membership.status === "removed") return membership;
    const ended = removeMember(ctx, membership);
    if (membership.role === "tenant") await moveOut(ctx, membership);
    const inCharge = membership.status === "active" && ["owner", "admin"].includes(membership.role);
    if (inCharge) await leaveInGoodHands(ctx, membership);
    return ended;
  },
  async (ctx, table, membershipId) =>
    (await findOwn(ctx, membershipId)) ?? loadAdministered(ctx, table, membershipId),
);

/** Makes a technician an admin, or the other way round. */
export const changeRole = changing(
  "memberships",
  z.object({ role: z.enum(["admin", "technician"]) }),
  async (ctx, membership, { role }) => {
    if (membership.scopeType !== "business") throw invalidField("role", "invalid_value");
    const changed = ctx.db.put("memberships", { ...membership, role });
    const admins = { scope: membership.scope, role: "admin", status: "active" };
    if (!(await ctx.db.find("memberships", admins)).length) throw refused("last_admin");
    return changed;
  },
  loadAdministered,
);
