import { loadPermitted } from "../../../access/permissions.js";
import { invalidField } from "../../../errors/refusal.js";
import { id, optional } from "../../../schema/fieldRules.js";

export const PARENT_INPUT = { itemId: optional(id), propertyId: optional(id) };

/**
 * Returns the `scope`, `itemId` and `propertyId` of a record whose parent the input names.
 * A `propertyId` beside an `itemId` must be that item's property.
 */
export const loadParentFields = async (ctx, { itemId, propertyId }) => {
  if (!itemId && !propertyId) throw invalidField("itemId", "required");
  if (!itemId) {
    const { scope } = await loadPermitted(ctx, "properties", propertyId);
    return { scope, itemId: null, propertyId };
  }
  const item = await loadPermitted(ctx, "items", itemId);
  if (propertyId && propertyId !== item.propertyId)
    throw invalidField("propertyId", "invalid_value");
  return { scope: item.scope, itemId, propertyId: null };
};
