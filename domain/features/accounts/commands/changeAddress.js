import { addressAudience } from "../../../access/audiences.js";
import { purge, purgeScope } from "../../../commands/rows.js";
import { groupBy } from "../../../utils/lists.js";
import { removeMember } from "../../members/commands/removeMember.js";

const moveMemberships = async (ctx, oldEmail, newEmail) => {
  const { db } = ctx;
  // An ended membership keeps the old address: a former landlord or partner must not learn the new one.
  const status = ["active", "invited"];
  for (const membership of await db.find("memberships", { inviteEmail: oldEmail, status })) {
    db.put("memberships", { ...membership, inviteEmail: newEmail });
  }
  // Both addresses may have been invited to one place, where a user has only one membership.
  const memberships = await db.find("memberships", { inviteEmail: newEmail, status });
  for (const group of groupBy(memberships, ({ scopeId }) => scopeId).values()) {
    const kept = group.find((membership) => membership.status === "active") ?? group[0];
    for (const membership of group) if (membership !== kept) await removeMember(ctx, membership);
  }
};

const moveOffers = async ({ db }, user, newEmail) => {
  const buyerEmail = [user.email, newEmail];
  for (const offer of await db.find("handovers", { buyerEmail, status: "offered" })) {
    const status = offer.sellerId === user.id ? "withdrawn" : "offered";
    db.put("handovers", { ...offer, buyerEmail: newEmail, status });
  }
};

/** Of two copies of one job's report, the one that is filed in a home is kept. */
const moveDeliveries = async (ctx, oldEmail, newEmail) => {
  const { db } = ctx;
  const scope = addressAudience(newEmail);
  for (const delivery of await db.find("deliveries", { scope: addressAudience(oldEmail) })) {
    const duplicates = await db.find("deliveries", { jobId: delivery.jobId, scope });
    if (duplicates.length && delivery.status !== "claimed") {
      await purge(ctx, "deliveries", [delivery]);
    } else {
      await purge(ctx, "deliveries", duplicates);
      const formerScopes = [...(delivery.formerScopes ?? []), delivery.scope];
      db.put("deliveries", { ...delivery, scope, formerScopes });
    }
  }
};

/**
 * Gives `user` the address `email`, with all that was addressed to the old one. It is not a
 * command that a device can send: the caller must have proof of the address.
 */
export const changeAddress = async (ctx, user, email) => {
  await moveMemberships(ctx, user.email, email);
  await moveOffers(ctx, user, email);
  await moveDeliveries(ctx, user.email, email);
  await purgeScope(ctx, addressAudience(user.email));
  // The old mailbox holds the unsubscribe link.
  return ctx.db.put("users", { ...user, email, unsubscribeToken: null });
};
