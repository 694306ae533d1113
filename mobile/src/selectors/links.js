import { getLinkStatus } from "@tendbook/domain/features/links/status.js";

/**
 * Returns the link that `where` finds, with its `status`, unless it was withdrawn or used. A new
 * link withdraws the one before it, so there is at most one.
 */
export const selectPendingLink = (view, where) => {
  const [link] = view.find("publicLinks", { ...where, revokedAt: null, usedAt: null });
  if (!link) return null;
  const makerMembership = view.get("memberships", link.membershipId);
  return { ...link, status: getLinkStatus(link, new Date().toISOString(), makerMembership) };
};
