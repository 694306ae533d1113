/** Each category's palette colour, alike in every chart. */
export const CATEGORY_COLORS = {
  appliance: "success",
  hvac: "link",
  water_heater: "accent",
  fixture: "warning",
  other: "inputEdge",
};
