import { substituteValue } from "../../../utils/lists.js";
import { findLinksInScope } from "../linkAccess.js";

/** Puts `itemIds` in the place of `item` in every link to it. A link left empty is revoked. */
export const substituteLinkedItem = async ({ db, receivedAt }, item, itemIds) => {
  const links = await findLinksInScope(db, item.scope);
  for (const link of links.filter((one) => one.itemIds.includes(item.id))) {
    const linkedIds = substituteValue(link.itemIds, item.id, itemIds);
    const revokedAt = link.revokedAt ?? (linkedIds.length ? null : receivedAt);
    db.put("shareLinks", { ...link, itemIds: linkedIds, revokedAt });
  }
};
