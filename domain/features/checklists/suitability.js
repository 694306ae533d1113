import { TYPES } from "../equipment/catalog/equipment.js";

/** True if a checklist is for the item's type or, where the item has none, for its category. */
export const suitsItem = ({ types }, { type, category }) => {
  if (!types.length) return true;
  if (type) return types.includes(type);
  return category !== "other" && types.some((key) => TYPES[key].category === category);
};
