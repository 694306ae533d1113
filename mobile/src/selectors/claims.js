import { isClaimOpen } from "@tendbook/domain/features/claims/status.js";
import { isInForce } from "@tendbook/domain/features/equipment/warranty.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { findOfItems, selectWarranties } from "./equipment";

const sortNewestFirst = (claims) => sortedBy(claims, ({ createdAt }) => createdAt).reverse();

export const selectItemClaims = (view, itemId) => sortNewestFirst(view.find("claims", { itemId }));

export const selectOpenClaims = (view, scopes) =>
  sortNewestFirst(findOfItems(view, "claims", { scope: scopes }).filter(isClaimOpen));

export const selectWarrantiesInForce = (view, itemId, date) =>
  selectWarranties(view, itemId).filter((warranty) => isInForce(warranty, date));
