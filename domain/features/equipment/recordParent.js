// A document, a task or a service record belongs to an item, or else to the property itself.

export const RECORD_PARENTS = { propertyId: "properties", itemId: "items" };

export const hasOneParent = ({ itemId, propertyId }) => !itemId !== !propertyId;

export const belongsToItem = ({ itemId }) => Boolean(itemId);

export const getParentId = ({ itemId, propertyId }) => itemId ?? propertyId;

export const hasSameParent = (record, other) => getParentId(record) === getParentId(other);

/** Returns `{ itemId }` or `{ propertyId }`, for a query or a command's input. */
export const pickParent = ({ itemId, propertyId }) => (itemId ? { itemId } : { propertyId });
