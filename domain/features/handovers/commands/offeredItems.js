import { substituteValue } from "../../../utils/lists.js";

/** Puts `itemIds` in the place of `item` in its home's open offer, if that includes the item. */
export const substituteOfferedItem = async ({ db }, item, itemIds) => {
  const offers = await db.find("handovers", { scope: item.scope, status: "offered" });
  for (const offer of offers.filter((one) => one.itemIds.includes(item.id))) {
    db.put("handovers", { ...offer, itemIds: substituteValue(offer.itemIds, item.id, itemIds) });
  }
};
