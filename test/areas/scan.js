import { nothing } from "./household.js";

export default {
  doors: [["POST /labels/read", null, nothing]],
  screens: { "owner@tendbook.test": ["edit/item?propertyId={properties}&scan=true"] },
};
