/** Returns the item or property `id` as a record's parent, or null. Only an item has an `item`. */
export const selectParent = (view, id) => {
  const item = view.get("items", id);
  const row = item ?? view.get("properties", id);
  if (!row) return null;
  const { name, scope } = row;
  return { item, name, scope, itemId: item?.id ?? null, propertyId: item?.propertyId ?? id };
};
