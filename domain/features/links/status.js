import { hasCapability } from "../../access/roles.js";

/**
 * Returns "open", "used", "expired" or "revoked", for any kind of link. `makerMembership` is the
 * row that its `membershipId` names, if it has one.
 */
export const getLinkStatus = (link, now, makerMembership) => {
  const hasLostMaker = link.membershipId && !hasCapability(makerMembership ?? {}, link.capability);
  if (link.revokedAt || hasLostMaker) return "revoked";
  if (link.expiresAt && link.expiresAt <= now) return "expired";
  return link.usedAt ? "used" : "open";
};

export const loadLinkStatus = async (db, link, now) =>
  getLinkStatus(link, now, await db.get("memberships", link.membershipId));
