import { addressAudience } from "../../../access/audiences.js";
import { purge, purgeScope } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { sortedBy } from "../../../utils/lists.js";
import { passOnInspections } from "../../rentals/commands/custody.js";
import { detachTenancyHomes } from "../../rentals/commands/rentedHome.js";
import { withdrawRequests } from "../../serviceRequests/commands/withdrawal.js";
import { isLastInRole } from "../members.js";
import { endMembership } from "./memberships.js";
import { removeMember } from "./removeMember.js";

/** Purges a scope, but for the signed records in it that another party keeps. */
export const dissolve = async (ctx, scope) => {
  await withdrawRequests(ctx, { scope });
  await detachTenancyHomes(ctx, scope);
  await passOnInspections(ctx, scope);
  const tenants = await ctx.db.find("memberships", { scope, role: "tenant", status: "active" });
  for (const tenant of tenants) await removeMember(ctx, tenant, { purgesScope: true });
  await purgeScope(ctx, scope);
};

const isLast = async (db, membership, role) =>
  isLastInRole(membership, role, await db.find("memberships", { scope: membership.scope }));

/** Ends one of the viewer's memberships. A property goes with its last owner. */
export const giveUp = async (ctx, membership) => {
  if (await isLast(ctx.db, membership, "owner")) await dissolve(ctx, membership.scope);
  else await endMembership.run(ctx, membership);
};

/** A firm's records are not one person's, so they never go with an account. */
export const checkFreeToGo = async ({ db, viewer }) => {
  for (const membership of viewer.memberships) {
    if (await isLast(db, membership, "admin")) throw refused("last_admin");
  }
};

const findMembershipsOf = async (db, { id, email }) => [
  ...(await db.find("memberships", { userId: id })),
  ...(await db.find("memberships", { inviteEmail: email, userId: null })),
];

/** Takes the viewer out of everything that they share, and purges all that is theirs alone. */
export const removeViewer = async (ctx) => {
  const { user } = ctx.viewer;
  // Tenancies end first, because a tenant who leaves their home would be given a new one.
  const memberships = await findMembershipsOf(ctx.db, user);
  for (const { id } of sortedBy(memberships, ({ tenancyId }) => (tenancyId ? 0 : 1))) {
    // A property that goes takes the viewer's other memberships of it along.
    const membership = await ctx.db.get("memberships", id);
    if (membership) await giveUp(ctx, membership);
  }
  await purge(ctx, "memberships", await findMembershipsOf(ctx.db, user));
  await dissolve(ctx, addressAudience(user.email));
  await dissolve(ctx, user.scope);
};
