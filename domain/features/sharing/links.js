import { z } from "zod";
import { canManage } from "../../access/permissions.js";
import { id, ids, optional, wholeNumber } from "../../schema/fieldRules.js";

export const EXPIRY_DAYS = [7, 30, 90];
export const MAX_SHARED_ITEMS = 500;

const itemIds = ids(MAX_SHARED_ITEMS).refine((chosen) => chosen.length > 0, "choose_items");

const expiry = wholeNumber(0, 9999).refine((days) => EXPIRY_DAYS.includes(days), "invalid_expiry");

export const newShareLink = z.object({
  id: id.optional(),
  itemIds,
  expiresInDays: optional(expiry),
});

export const newStickers = z.object({ itemIds });

export const linkStatus = ({ revokedAt, expiresAt }, now) => {
  if (revokedAt) return "revoked";
  return expiresAt && expiresAt <= now ? "expired" : "open";
};

/** The ids of the memberships by which someone holds an item. */
export const membershipsOver = (viewer, item) =>
  viewer.memberships
    .filter(({ scope, status }) => scope === item.scope && status === "active")
    .map((membership) => membership.id);

/**
 * Whether a link still shows one of its items. It rests on the membership that it was made under,
 * so inviting its maker back does not reopen it.
 */
export const linkShows = (link, maker, item) =>
  !item.deletedAt &&
  canManage(maker, item) &&
  membershipsOver(maker, item).some((held) => link.membershipIds.includes(held));
