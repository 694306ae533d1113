import { z } from "zod";
import { hasCapability } from "../../access/roles.js";
import { id, ids, optional, wholeNumber } from "../../schema/fieldRules.js";
import { disclosuresRule } from "./decisions.js";

export const EXPIRY_DAYS = [7, 30, 90];
export const MAX_SHARED_ITEMS = 500;

const itemIds = ids(MAX_SHARED_ITEMS).refine((chosen) => chosen.length > 0, "choose_items");

const expiry = wholeNumber(0, 9999).refine((days) => EXPIRY_DAYS.includes(days), "invalid_expiry");

export const newShareLink = z.object({
  id: id.optional(),
  itemIds,
  expiresInDays: optional(expiry),
  disclosures: disclosuresRule,
});

export const newStickers = z.object({ itemIds, disclosures: disclosuresRule });

/** The ids of the memberships by which the viewer may share `item`. */
export const membershipsOver = (viewer, item) =>
  viewer.memberships
    .filter((membership) => membership.scope === item.scope && hasCapability(membership, "share"))
    .map((membership) => membership.id);
