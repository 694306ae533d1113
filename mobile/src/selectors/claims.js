import { isClaimOpen } from "@tendbook/domain/features/claims/status.js";
import { isInForce } from "@tendbook/domain/features/equipment/warranty.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { selectWarranties } from "./equipment";

const sortNewestFirst = (claims) => sortedBy(claims, ({ createdAt }) => createdAt).reverse();

export const selectItemClaims = (view, itemId) => sortNewestFirst(view.find("claims", { itemId }));

/** Reads only the items that have a claim, so that Home need not wait for all of them to load. */
export const selectOpenClaims = (view, scopes) =>
  sortNewestFirst(view.find("claims", { scope: scopes }))
    .filter(isClaimOpen)
    .filter(({ itemId }) => !view.get("items", itemId)?.deletedAt);

export const selectWarrantiesInForce = (view, itemId, date) =>
  selectWarranties(view, itemId).filter((warranty) => isInForce(warranty, date));
